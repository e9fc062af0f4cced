import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, faces, radii, spacing, TOUCH } from '../constants/theme';
import { layout } from '../styles/layout.styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';

interface Props extends TouchProps {
  look?: keyof typeof LOOKS;
  /** 44 points high in place of the main button's 60. */
  small?: boolean;
  icon?: IconName;
  /** Shows a spinner and disables the button. */
  busy?: boolean;
}

const LOOKS = {
  accent: { backgroundColor: colors.accent, ink: colors.onAccent },
  quiet: { backgroundColor: colors.wash, ink: colors.text },
  danger: { backgroundColor: colors.danger, ink: colors.onAccent },
};

export function PillButton({
  look = 'accent',
  small,
  icon,
  busy,
  disabled,
  style,
  ...props
}: Props): ReactNode {
  const { backgroundColor, ink } = LOOKS[look];
  return (
    <Touch
      sink={0.03}
      disabled={disabled || busy}
      {...props}
      style={[layout.spacedRow, styles.pill, small && styles.small, { backgroundColor }, style]}
    >
      {busy && <ActivityIndicator color={ink} aria-hidden />}
      {!busy && icon && <Icon name={icon} size={small ? 17 : 20} color={ink} />}
      <AppText variant={small ? 'control' : 'label'} color={ink} centred style={styles.text}>
        {props.label}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 60,
    justifyContent: 'center',
    paddingHorizontal: spacing.inset,
    borderRadius: radii.round,
  },
  small: { minHeight: TOUCH, paddingHorizontal: 14 },
  text: { ...faces.bold, flexShrink: 1 },
});
