import { isLiquidGlassSupported, LiquidGlassView } from '@callstack/liquid-glass';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, rim } from '../constants/theme';

interface Props extends ViewProps {
  /** Blurs what lies behind. Only for what floats over content, as blurring video costs every frame. */
  frosted?: boolean;
}

/** Dark glass with a hairline rim: the players' bars, menus and dialogs. */
export function Glass({ frosted, style, children, ...props }: Props): ReactNode {
  if (isLiquidGlassSupported) {
    return (
      <LiquidGlassView {...props} colorScheme="dark" style={[styles.shape, style]}>
        {children}
      </LiquidGlassView>
    );
  }
  return (
    <View {...props} style={[styles.shape, styles.plain, style]}>
      {frosted && <BlurView tint="dark" intensity={90} style={styles.frost} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: radii.row },
  plain: { ...rim, backgroundColor: colors.glass, overflow: 'hidden' },
  frost: { ...StyleSheet.absoluteFill, zIndex: -1 },
});
