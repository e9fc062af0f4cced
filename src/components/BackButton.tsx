import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from './RoundButton';

export function BackButton({ size }: { size?: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="chevron-left"
      size={size}
      label={t('common.back')}
      onPress={() => navigation.canGoBack() && navigation.goBack()}
    />
  );
}
