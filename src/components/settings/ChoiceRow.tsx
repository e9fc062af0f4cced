import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { Row } from '../Row';
import { Segmented } from '../Segmented';

type Props<Value> = ComponentProps<typeof Segmented<Value>> &
  Pick<ComponentProps<typeof Row>, 'icon' | 'iconColor' | 'detail'>;

/** A row with its choices as chips: beside it where there is room, and otherwise under it. */
export function ChoiceRow<Value>({ icon, iconColor, detail, ...choice }: Props<Value>): ReactNode {
  return (
    <View style={styles.card}>
      <Row
        icon={icon}
        iconColor={iconColor}
        label={choice.label}
        detail={detail}
        style={styles.heading}
      />
      <Segmented {...choice} style={styles.chips} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.gap,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  heading: { flexGrow: 1, flexBasis: 280, minHeight: 44, paddingVertical: 4 },
  chips: {
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 380,
    paddingHorizontal: spacing.edge,
  },
});
