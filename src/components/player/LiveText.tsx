import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { faces } from '../../constants/theme';

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

interface Props {
  text: DerivedValue<string>;
  width: number;
  color: string;
  testID?: string;
}

/** A number that the UI thread changes without a render. Only a text field allows that. */
export function LiveText({ text, width, color, testID }: Props): ReactNode {
  const animatedProps = useAnimatedProps(
    () => ({ text: text.get(), defaultValue: text.get() }) as TextInputProps,
  );
  return (
    <AnimatedInput
      aria-hidden
      readOnly
      aria-disabled
      allowFontScaling={false}
      testID={testID}
      animatedProps={animatedProps}
      style={[styles.text, { width, color }]}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    ...faces.semibold,
    fontSize: 13,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    padding: 0,
    pointerEvents: 'none',
  },
});
