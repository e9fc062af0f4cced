import { StyleSheet } from 'react-native';
import { radii, spacing } from '../constants/theme';

/** The large tinted cards of Home and the setup screens. */
export const bigCard = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.gap,
    minHeight: 172,
    padding: spacing.inset,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  top: { flexDirection: 'row', justifyContent: 'space-between' },
  disc: { width: 44, height: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
});
