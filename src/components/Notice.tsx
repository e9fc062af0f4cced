import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, tints, TOUCH, type Tint } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PillButton } from './PillButton';
import { RoundButton } from './RoundButton';

interface Props {
  message: string;
  icon?: IconName;
  tint?: Tint;
  action?: { label: string; onPress(): void };
  onClose?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A tinted banner that says what happened and, with `action`, what to do next. */
export function Notice({
  message,
  icon = 'alert-circle',
  tint = tints.alert,
  action,
  onClose,
  style,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.notice, { backgroundColor: tint.card }, style]}>
      <Icon name={icon} size={20} color={tint.text} />
      <View style={[styles.body, !onClose && styles.unclosable]}>
        <AppText role={tint === tints.alert ? 'alert' : 'status'} variant="note">
          {message}
        </AppText>
        {action && <PillButton small look="quiet" style={styles.action} {...action} />}
      </View>
      {onClose && (
        <RoundButton icon="x" look="bare" label={t('common.dismiss')} onPress={onClose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH,
    paddingLeft: 14,
    borderRadius: radii.row,
  },
  body: { flexShrink: 1, flexGrow: 1, gap: spacing.gap, padding: spacing.gap, paddingRight: 0 },
  unclosable: { paddingRight: 14 },
  action: { alignSelf: 'flex-start' },
});
