import { useEffect, useRef } from 'react';
import type { TouchProps } from '../Touch';

const FIRST_REPEAT_MS = 400;
const REPEAT_MS = 90;

/** Props for a button that acts once on a tap, and again and again while it is held. */
export function useHoldToRepeat(
  action: () => void,
): Pick<TouchProps, 'onPress' | 'onLongPress' | 'onPressOut' | 'delayLongPress'> {
  const timer = useRef<ReturnType<typeof setInterval>>(undefined);
  const stop = () => clearInterval(timer.current);
  useEffect(() => stop, []);
  return {
    delayLongPress: FIRST_REPEAT_MS,
    onPress: action,
    onLongPress: () => {
      stop();
      action();
      timer.current = setInterval(action, REPEAT_MS);
    },
    onPressOut: stop,
  };
}
