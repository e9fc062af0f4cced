import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';

/** Arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  spacedRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  stack: { gap: spacing.gap },
  untouchable: { pointerEvents: 'none' },
  /** Only its children take touches. */
  passThrough: { pointerEvents: 'box-none' },
});
