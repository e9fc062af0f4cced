import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, PAGE_WIDTH, spacing } from '../constants/theme';
import { layout } from '../styles/layout.styles';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

/** Under this window height, a phone on its side, the title shares the back button's row. */
const SHORT_WINDOW = 500;

interface Props {
  title: string;
  /** Replaces the back button; null for none. */
  leading?: ReactNode;
  /** Sits at the end of the title's row. */
  trailing?: ReactNode;
  /** Stays in view under the content: the main button. */
  footer?: ReactNode;
  /** The child is a list that scrolls by itself, down to the screen's edge. */
  list?: boolean;
  children: ReactNode;
}

/** A page: a large title under a round back button, inside the safe area. */
export function Screen({
  title,
  leading = <BackButton size={48} />,
  trailing,
  footer,
  list,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const short = useWindowDimensions().height < SHORT_WINDOW;
  const paddingBottom = insets.bottom + spacing.edge;
  return (
    <View
      role="main"
      style={[
        styles.ground,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.column, styles.header]}>
        {!short && leading}
        <View style={styles.titleRow}>
          {short && leading}
          <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {trailing}
        </View>
      </View>
      {list ? (
        children
      ) : (
        <ScrollView
          style={layout.fill}
          tabIndex={0}
          contentContainerStyle={[styles.column, styles.content, !footer && { paddingBottom }]}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={[styles.column, styles.footer, { paddingBottom }]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground },
  column: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.edge,
  },
  header: { paddingVertical: spacing.edge, gap: spacing.gap },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, minHeight: 48 },
  title: { flex: 1, marginLeft: spacing.inset - spacing.edge },
  content: { flexGrow: 1, gap: spacing.gap },
  footer: { paddingTop: spacing.gap, gap: spacing.gap },
});

/** The page's width and margins, for a list's content. */
export const pageColumn = styles.column;
