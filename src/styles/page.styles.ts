import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';

const TITLE_INDENT = spacing.inset - spacing.edge;

/** Text that sits on a page's ground, in line with its title. */
export const page = StyleSheet.create({
  section: { marginTop: spacing.edge, marginLeft: TITLE_INDENT },
  smallPrint: { marginHorizontal: TITLE_INDENT },
});
