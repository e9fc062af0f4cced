import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { CardPair } from '../components/CardPair';
import { Checkout } from '../components/paywall/Checkout';
import { FeatureCard } from '../components/paywall/FeatureCard';
import { Plans } from '../components/paywall/Plans';
import { TestStorePanel } from '../components/paywall/TestStorePanel';
import { RoundButton } from '../components/RoundButton';
import { Screen } from '../components/Screen';
import { colors } from '../constants/theme';
import { useOfferings } from '../hooks/useOfferings';
import { useStoreCall } from '../hooks/useStoreCall';
import type { ScreenProps } from '../navigation/routes';
import { useIsPro } from '../stores/entitlement';
import { layout } from '../styles/layout.styles';
import { page } from '../styles/page.styles';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const offerings = useOfferings();
  const call = useStoreCall();
  const isPro = useIsPro();

  // However Pro arrives, by a purchase, a restore or a late approval, the Paywall is done.
  useEffect(() => {
    if (isPro && navigation.isFocused()) navigation.goBack();
  }, [isPro, navigation]);

  return (
    <Screen
      title={t('pro.title')}
      leading={null}
      trailing={
        <RoundButton
          icon="x"
          size={48}
          label={t('pro.close')}
          onPress={() => navigation.goBack()}
        />
      }
      footer={<Checkout offerings={offerings} call={call} />}
    >
      <CardPair>
        <FeatureCard wanted={route.params?.feature} />
        <View style={layout.stack}>
          <Plans offerings={offerings} disabled={call.busy} />
          <AppText variant="note" color={colors.muted} style={page.smallPrint}>
            {t('pro.smallPrint')}
          </AppText>
        </View>
      </CardPair>
      <TestStorePanel />
    </Screen>
  );
}
