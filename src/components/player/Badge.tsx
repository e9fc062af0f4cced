import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, rim } from '../../constants/theme';
import { layout } from '../../styles/layout.styles';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

interface Props {
  text: string;
  icon: IconName;
  color: string;
}

/** A line of status on a picture. Touches pass through it. */
export function Badge({ text, icon, color }: Props): ReactNode {
  return (
    <View role="status" style={[layout.spacedRow, badge.pill, badge.padded, layout.untouchable]}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

export const badge = StyleSheet.create({
  pill: { ...rim, minHeight: 28, borderRadius: radii.control, backgroundColor: colors.glass },
  padded: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 4 },
});
