import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DancerIcon } from '../../assets/icons/DancerIcon';
import { PRO_MAX_ZOOM } from '../../constants/limits';
import { colors, radii, spacing, tints } from '../../constants/theme';
import type { ProFeature } from '../../hooks/useProGate';
import { bigCard } from '../../styles/BigCard.styles';
import { layout } from '../../styles/layout.styles';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

const FEATURES: readonly { id: ProFeature; icon: IconName }[] = [
  { id: 'ghost', icon: 'layers' },
  { id: 'autoZoom', icon: 'm:focus-auto' },
  { id: 'zoom', icon: 'zoom-in' },
  { id: 'targets', icon: 'users' },
];

/** What Pro adds. The feature that the user reached for comes first, and is lit. */
export function FeatureCard({ wanted }: { wanted?: ProFeature }): ReactNode {
  const { t } = useTranslation();
  const ordered = [...FEATURES].sort((a, b) => Number(b.id === wanted) - Number(a.id === wanted));
  return (
    <View style={[bigCard.card, styles.card]}>
      <View style={layout.spacedRow}>
        <AppText role="heading" variant="heading" style={layout.fill}>
          {t('pro.pitch')}
        </AppText>
        <DancerIcon pair color={tints.pro.bright} height={60} />
      </View>
      {ordered.map(({ id, icon }) => (
        <View key={id} style={styles.feature}>
          <View style={[layout.centre, styles.badge, id === wanted && styles.lit]}>
            <Icon name={icon} size={19} color={id === wanted ? colors.onAccent : tints.pro.text} />
          </View>
          <View style={layout.fill}>
            <AppText variant="control">
              {t(`pro.features.${id}.name`, { zoom: PRO_MAX_ZOOM })}
            </AppText>
            <AppText variant="note" color={colors.soft}>
              {t(`pro.features.${id}.about`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: tints.pro.card, gap: spacing.edge },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.edge },
  badge: { width: 38, height: 38, borderRadius: radii.value, backgroundColor: colors.wash },
  lit: { backgroundColor: tints.pro.text },
});
