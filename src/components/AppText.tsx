import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typeScale } from '../constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: string;
  /** For numbers that change. */
  tabular?: boolean;
  centred?: boolean;
}

/** Large system text grows these less, because they sit in bars of a fixed height. */
const COMPACT = new Set<Props['variant']>(['control', 'caption', 'title']);

export function AppText({
  variant = 'body',
  color = colors.text,
  tabular,
  centred,
  style,
  ...props
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={COMPACT.has(variant) ? 1.2 : 2}
      {...(props.role === 'heading' && { 'aria-level': variant === 'title' ? 1 : 2 })}
      {...props}
      style={[
        typeScale[variant],
        { color },
        tabular && styles.tabular,
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
