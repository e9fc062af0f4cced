import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, tints } from '../../constants/theme';
import type { Offerings } from '../../hooks/useOfferings';
import { layout } from '../../styles/layout.styles';
import { Row } from '../Row';

/** The plans with the store's prices. Where they could not be loaded, `Checkout` says so. */
export function Plans({
  offerings,
  disabled,
}: {
  offerings: Offerings;
  disabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (offerings.state === 'failed') return null;
  if (offerings.state === 'loading') {
    return (
      <ActivityIndicator aria-label={t('pro.waiting')} color={colors.soft} style={styles.waiting} />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('pro.plan')} style={layout.stack}>
      {offerings.plans.map(plan => {
        const chosen = plan === offerings.chosen;
        const price = t(`pro.price.${plan.period}`, { price: plan.price });
        const name = t(`pro.plans.${plan.period}`);
        return (
          <Row
            key={plan.productId}
            role="radio"
            aria-checked={chosen}
            aria-label={`${name}, ${price}`}
            icon={chosen ? 'm:check-circle' : 'm:circle-outline'}
            iconColor={chosen ? colors.accent : colors.muted}
            label={name}
            value={price}
            disabled={disabled}
            style={chosen && styles.chosen}
            onPress={() => offerings.choose(plan)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  /** As high as two plans, so that nothing jumps when they arrive. */
  waiting: { height: 138 },
  chosen: { backgroundColor: tints.compare.card },
});
