import { useEffect, useState, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MOVE_MS } from '../../constants/theme';
import { useEased } from './motion';

interface Props extends ViewProps {
  visible: boolean;
  /** How far it slides down as it leaves, in points. */
  slide?: number;
}

/** Fades its children in and out, and unmounts them once they are gone. */
export function Fading({ visible, slide = 0, style, ...props }: Props): ReactNode {
  const shown = useEased(visible ? 1 : 0);
  const [gone, setGone] = useState(!visible);
  if (visible && gone) setGone(false);
  useEffect(() => {
    if (visible) return;
    const timer = setTimeout(() => setGone(true), MOVE_MS);
    return () => clearTimeout(timer);
  }, [visible]);
  const motion = useAnimatedStyle(() => ({
    // Liquid Glass stops drawing for good if it is mounted under an opacity of 0.
    opacity: Math.max(0.02, shown.get()),
    transform: [{ translateY: slide * (1 - shown.get()) }],
  }));

  if (gone) return null;
  // As a style, `box-none` would be inlined by Reanimated, where the web does not understand it.
  const touch = visible ? 'box-none' : 'none';
  return <Animated.View {...props} pointerEvents={touch} style={[style, motion]} />;
}
