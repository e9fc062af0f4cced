import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { describeMediaError } from '../../locales/format';
import type { MediaError } from '../../services/mediaError';
import { Notice } from '../Notice';

/** Says why a video cannot be used, with the way out where there is one. */
export function MediaNotice({
  error,
  onRetry,
}: {
  error: MediaError;
  onRetry?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const action =
    error.reason === 'denied'
      ? { label: t('common.openSettings'), onPress: () => void Linking.openSettings() }
      : onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Notice message={describeMediaError(error)} action={action} />;
}
