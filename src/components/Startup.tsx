import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../hooks/useLanguage';
import { useStartup, type StartupFault } from '../hooks/useStartup';
import { restart } from '../services/instance';
import { Notice } from './Notice';
import { PillButton } from './PillButton';
import { Screen } from './Screen';

function Halt({ cause }: { cause: StartupFault | 'crashed' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('home.title')}
      leading={null}
      footer={<PillButton label={t('common.retry')} onPress={restart} />}
    >
      <Notice message={t(`common.halt.${cause}`)} />
    </Screen>
  );
}

/** Holds its children back until the stored data is loaded, and offers a restart when it cannot go on. */
export function Startup({ children }: { children: ReactNode }): ReactNode {
  const state = useStartup();
  useLanguage();

  if (state === 'loading') return null;
  if (state !== 'ready') return <Halt cause={state} />;
  return <ErrorBoundary fallback={<Halt cause="crashed" />}>{children}</ErrorBoundary>;
}
