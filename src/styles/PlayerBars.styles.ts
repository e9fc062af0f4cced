import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';

/** The glass bars of both players. */
export const bars = StyleSheet.create({
  /** One row of controls, 44 high. */
  strip: { flexDirection: 'row', alignItems: 'center' },
  /** Several rows. */
  panel: {
    paddingHorizontal: spacing.tight,
    paddingTop: spacing.tight,
    paddingBottom: 2,
    borderRadius: 28,
  },
  inset: { paddingHorizontal: 5 },
  grow: { flexGrow: 1 },
});
