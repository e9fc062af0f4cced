import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { layout } from '../styles/layout.styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';

interface Props extends Omit<TouchProps, 'children'> {
  icon: IconName;
  iconColor?: string;
  /** A second, smaller line. */
  detail?: string;
  /** Shown in a pill at the end. */
  value?: string;
  /** Anything else at the end, such as a chevron or a switch. */
  trailing?: ReactNode;
}

/** A rounded row of a list; it is a button when it has `onPress`. */
export function Row({
  icon,
  iconColor = colors.accent,
  detail,
  value,
  trailing,
  ...props
}: Props): ReactNode {
  const content = (
    <>
      <Icon name={icon} color={iconColor} />
      <View style={layout.fill}>
        <AppText variant="label">{props.label}</AppText>
        {detail !== undefined && (
          <AppText variant="note" color={colors.muted}>
            {detail}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="control" tabular style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  return props.onPress ? (
    <Touch sink={0.02} {...props} style={[styles.row, props.style]}>
      {content}
    </Touch>
  ) : (
    <View style={[styles.row, props.style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 64,
    paddingVertical: spacing.gap,
    paddingHorizontal: spacing.inset,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  value: {
    paddingVertical: 7,
    paddingHorizontal: 12,
    borderRadius: radii.value,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
});
