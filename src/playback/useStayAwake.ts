import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on while `active`. A browser may refuse, which costs nothing but the dimming. */
export function useStayAwake(active: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!active) return;
    const granted = activateKeepAwakeAsync(tag);
    granted.catch(() => {});
    return () => void granted.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [active, tag]);
}
