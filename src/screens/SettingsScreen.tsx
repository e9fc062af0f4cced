import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { TestStorePanel } from '../components/paywall/TestStorePanel';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { Preferences } from '../components/settings/Preferences';
import { ProCard } from '../components/settings/ProCard';
import { SubscriptionRows } from '../components/settings/SubscriptionRows';
import { colors, tints } from '../constants/theme';
import type { ScreenProps } from '../navigation/routes';
import { page } from '../styles/page.styles';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ProCard onUpgrade={() => navigation.navigate('Paywall')} />
      <Preferences />
      <Row
        icon="book-open"
        iconColor={tints.learn.text}
        label={t('common.guide')}
        trailing={<Icon name="chevron-right" color={colors.muted} />}
        onPress={() => navigation.navigate('Guide')}
      />
      <SubscriptionRows />
      <AppText variant="note" color={colors.muted} style={page.smallPrint}>
        {t('settings.privacy')}
      </AppText>
      <TestStorePanel />
    </Screen>
  );
}
