import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DancerIcon } from '../../assets/icons/DancerIcon';
import { radii, spacing, tints } from '../../constants/theme';
import { useIsPro } from '../../stores/entitlement';
import { layout } from '../../styles/layout.styles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touch } from '../Touch';

/** Says that Pro is active, or leads to the Paywall. */
export function ProCard({ onUpgrade }: { onUpgrade(): void }): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const title = t(isPro ? 'settings.proActive' : 'settings.getPro');
  const content = (
    <>
      <DancerIcon pair color={tints.pro.bright} height={52} />
      <View style={layout.fill}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="note" color={tints.pro.text}>
          {t(isPro ? 'settings.proThanks' : 'settings.proOffer')}
        </AppText>
      </View>
      <Icon name={isPro ? 'm:check-circle' : 'chevron-right'} color={tints.pro.text} />
    </>
  );
  return isPro ? (
    <View style={styles.card}>{content}</View>
  ) : (
    <Touch label={title} sink={0.02} style={styles.card} onPress={onUpgrade}>
      {content}
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.edge,
    padding: spacing.inset,
    borderRadius: radii.card,
    backgroundColor: tints.pro.card,
  },
});
