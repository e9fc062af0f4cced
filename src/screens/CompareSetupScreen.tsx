import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AutoTip } from '../components/AutoTip';
import { CardPair } from '../components/CardPair';
import { Screen } from '../components/Screen';
import { SetupActions } from '../components/setup/SetupActions';
import { VideoSlot } from '../components/setup/VideoSlot';
import { paneTints } from '../constants/theme';
import { usePrefetch } from '../hooks/usePrefetch';
import { useVideoSlot } from '../hooks/useVideoSlot';
import { PANES } from '../types/session';

export function CompareSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const slots = { A: useVideoSlot(), B: useVideoSlot() };
  usePrefetch(slots.A.video?.ref, 'compare');
  usePrefetch(slots.B.video?.ref, 'compare');

  return (
    <Screen title={t('home.compare')} footer={<SetupActions a={slots.A} b={slots.B} />}>
      <CardPair grow>
        {PANES.map(pane => (
          <VideoSlot
            key={pane}
            pane={pane}
            label={t('setup.video', { pane })}
            title={t(`setup.holds.${pane}`)}
            tint={paneTints[pane]}
            video={slots[pane].video}
            busy={slots[pane].busy}
            onPress={slots[pane].pick}
          />
        ))}
      </CardPair>
      <AutoTip id="compareSetup" message={t('setup.tip')} />
    </Screen>
  );
}
