import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

/** A stored number's twin on the UI thread, which a gesture may move before it is stored again. */
export function useLiveValue(stored: number): SharedValue<number> {
  const live = useSharedValue(stored);
  useEffect(() => live.set(stored), [live, stored]);
  return live;
}
