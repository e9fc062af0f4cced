import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

export const styles = StyleSheet.create({
  section: { marginTop: spacing.edge, marginLeft: spacing.inset - spacing.edge },
  empty: {
    paddingVertical: 28,
    paddingHorizontal: spacing.inset,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});
