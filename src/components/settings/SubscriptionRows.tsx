import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors, tints } from '../../constants/theme';
import { isFault, useStoreCall, type StoreOutcome } from '../../hooks/useStoreCall';
import { billing } from '../../services/billing';
import { notify } from '../../services/notify';
import { Icon } from '../Icon';
import { Row } from '../Row';

export function SubscriptionRows(): ReactNode {
  const { t } = useTranslation();
  const report = (outcome: StoreOutcome | null) => {
    if (outcome) notify(isFault(outcome) ? 'error' : 'info', t(`pro.outcomes.${outcome}`));
    else notify('success', t('pro.outcomes.restored'));
  };
  const { busy, restore } = useStoreCall(report);
  return (
    <>
      <Row
        icon="credit-card"
        iconColor={tints.pro.text}
        label={t('settings.manage')}
        trailing={<Icon name="arrow-up-right" color={colors.muted} />}
        onPress={() => billing.openManagement().catch(() => report('failed'))}
      />
      <Row
        icon="refresh-ccw"
        iconColor={tints.pro.text}
        label={t('pro.restore')}
        disabled={busy}
        trailing={busy && <ActivityIndicator aria-hidden color={colors.text} />}
        onPress={restore}
      />
    </>
  );
}
