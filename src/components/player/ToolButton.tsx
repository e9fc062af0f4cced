import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, tints, TOUCH } from '../../constants/theme';
import { layout } from '../../styles/layout.styles';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touch, type TouchProps } from '../Touch';

interface Props extends TouchProps {
  icon: IconName;
  /** Makes it a toggle. */
  on?: boolean;
  /** Shows the Pro lock. */
  locked?: boolean;
  busy?: boolean;
  /** The colour of the icon and label while it is off. */
  color?: string;
}

/** An icon over a short label, for a player's bars. It shares out the width of its row. */
export function ToolButton({
  icon,
  on,
  locked,
  busy,
  color = colors.text,
  style,
  ...props
}: Props): ReactNode {
  const { t } = useTranslation();
  const ink = on ? colors.onAccent : color;
  return (
    <Touch
      // The web reads the first, and phones the second.
      aria-pressed={on}
      accessibilityState={{ selected: on }}
      accessibilityHint={locked ? t('compare.needsPro') : undefined}
      {...props}
      style={[layout.centre, styles.tool, on && styles.on, style]}
    >
      <View style={[layout.centre, styles.glyph]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={ink} />
        ) : (
          <Icon name={icon} size={20} color={ink} />
        )}
        {locked && (
          <View testID="pro-lock" style={styles.lock}>
            <Icon name="m:lock" size={12} color={tints.pro.text} />
          </View>
        )}
      </View>
      <AppText variant="caption" color={ink} numberOfLines={1}>
        {props.label}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    minWidth: TOUCH,
    height: TOUCH,
    paddingHorizontal: 8,
    borderRadius: radii.round,
  },
  on: { backgroundColor: colors.accent },
  glyph: { width: 22, height: 22 },
  lock: { position: 'absolute', top: -1, right: -12 },
});
