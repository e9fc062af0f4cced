import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GuideSection, type GuideTopic } from '../components/guide/GuideSection';
import { Screen } from '../components/Screen';
import { tints } from '../constants/theme';

const TOPICS: readonly GuideTopic[] = [
  { id: 'compare', icon: 'columns', tint: tints.compare },
  { id: 'learn', icon: 'repeat', tint: tints.learn },
  { id: 'followAlong', icon: 'video', tint: tints.alert },
  { id: 'saving', icon: 'download', tint: tints.time },
];

export function GuideScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.guide')}>
      {TOPICS.map(topic => (
        <GuideSection key={topic.id} {...topic} />
      ))}
    </Screen>
  );
}
