import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../hooks/useLanguage';
import { useStartup } from '../hooks/useStartup';
import { Notice } from './Notice';
import { PillButton } from './PillButton';
import { Screen } from './Screen';

/** Holds its children back until the stored data is loaded, and says so when it cannot be. */
export function Startup({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { state, retry } = useStartup();
  useLanguage();

  if (state === 'loading') return null;
  if (state === 'ready') return children;
  return (
    <Screen
      title={t('home.title')}
      leading={null}
      footer={<PillButton label={t('common.retry')} onPress={retry} />}
    >
      <Notice message={t(`common.startup.${state}`)} />
    </Screen>
  );
}
