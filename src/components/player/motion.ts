import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { MOVE_MS } from '../../constants/theme';

/** Bars, panes and views share one timing, so that a change of layout reads as one move. */
export const MOVE = { duration: MOVE_MS, easing: Easing.out(Easing.cubic) };

/** A shared value that eases to `target` whenever that changes. */
export function useEased(target: number): SharedValue<number> {
  const value = useSharedValue(target);
  useEffect(() => value.set(withTiming(target, MOVE)), [value, target]);
  return value;
}
