import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { damping: 22, stiffness: 420, mass: 0.6 };

/**
 * For whatever is tapped over a picture. On Android a view with no background lets the gestures
 * under it have the touch, and they cancel its press.
 */
export const TOUCH_SHIELD = { backgroundColor: '#00000001' };

export interface TouchProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** How far it sinks under a finger; wide things sink less. */
  sink?: number;
}

/** The base of everything that can be tapped: a named button that springs when pressed. */
export function Touch({ label, style, sink = 0.07, disabled, ...props }: TouchProps): ReactNode {
  const pressed = useSharedValue(0);
  const feedback = useAnimatedStyle(() => ({
    opacity: disabled ? 0.4 : 1 - 0.25 * pressed.get(),
    transform: [{ scale: 1 - sink * pressed.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...props}
      style={[TOUCH_SHIELD, style, feedback]}
      onPressIn={event => {
        pressed.set(withSpring(1, SPRING));
        props.onPressIn?.(event);
      }}
      onPressOut={event => {
        pressed.set(withSpring(0, SPRING));
        props.onPressOut?.(event);
      }}
    />
  );
}
