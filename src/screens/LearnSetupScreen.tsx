import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AutoTip } from '../components/AutoTip';
import { CardPair } from '../components/CardPair';
import { Screen } from '../components/Screen';
import { SetupActions } from '../components/setup/SetupActions';
import { VideoSlot } from '../components/setup/VideoSlot';
import { tints } from '../constants/theme';
import { useVideoSlot } from '../hooks/useVideoSlot';

export function LearnSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const slot = useVideoSlot();

  return (
    <Screen title={t('home.learn')} footer={<SetupActions a={slot} />}>
      <CardPair grow>
        <VideoSlot
          label={t('learn.video')}
          title={t('learn.holds')}
          tint={tints.learn}
          video={slot.video}
          busy={slot.busy}
          onPress={slot.pick}
        />
      </CardPair>
      <AutoTip id="learnSetup" message={t('learn.setupTip')} />
    </Screen>
  );
}
