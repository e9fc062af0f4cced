import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../constants/theme';
import { layout } from '../styles/layout.styles';

const WIDE_WINDOW = 600;
const MAX_CARD_HEIGHT = 420;

/** Stacks big cards on a phone, and puts them side by side where there is width. */
export function CardPair({ children, grow }: { children: ReactNode; grow?: boolean }): ReactNode {
  const wide = useWindowDimensions().width >= WIDE_WINDOW;
  return (
    <View style={[styles.pair, grow && styles.grown, wide && styles.wide]}>
      {Children.map(children, card => (
        <View style={wide ? layout.fill : styles.grown}>{card}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.gap },
  grown: { flexGrow: 1 },
  wide: { flexDirection: 'row', maxHeight: MAX_CARD_HEIGHT },
});
