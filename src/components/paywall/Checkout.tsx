import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, tints } from '../../constants/theme';
import type { Offerings } from '../../hooks/useOfferings';
import { isFault, type StoreCall } from '../../hooks/useStoreCall';
import { testStore } from '../../services/billing';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { PillButton } from '../PillButton';
import { StoreLinks } from './StoreLinks';

/** The Paywall's footer: what will be charged or what went wrong, and the buttons. */
export function Checkout({
  offerings,
  call,
}: {
  offerings: Offerings;
  call: StoreCall;
}): ReactNode {
  const { t } = useTranslation();
  const busy = call.busy || offerings.state === 'loading';
  const plan = offerings.state === 'ready' ? offerings.chosen : null;
  const outcome = call.outcome ?? (offerings.state === 'failed' ? offerings.problem : null);
  const retry = () => {
    call.dismiss();
    if (offerings.state === 'failed') offerings.retry();
  };

  return (
    <>
      {outcome && (
        <Notice
          message={t(`pro.outcomes.${outcome}`)}
          {...(!isFault(outcome) && { icon: 'info', tint: tints.learn })}
        />
      )}
      {plan && !outcome && (
        <AppText variant="note" color={colors.soft} centred>
          {t(testStore ? 'pro.test.price' : 'pro.renews', {
            price: t(`pro.price.${plan.period}`, { price: plan.price }),
          })}
        </AppText>
      )}
      <View style={styles.buttons}>
        <PillButton
          label={t(offerings.state === 'failed' ? 'common.retry' : 'pro.subscribe')}
          busy={busy}
          style={styles.main}
          onPress={plan ? () => call.purchase(plan.productId) : retry}
        />
        <StoreLinks busy={busy} onRestore={call.restore} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  /** One row on a wide screen, two on a narrow one. */
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.gap },
  main: { flexGrow: 1, flexBasis: 280 },
});
