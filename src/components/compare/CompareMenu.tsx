import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sync } from '../../hooks/useSync';
import { describeMediaError } from '../../locales/format';
import { library } from '../../services/library';
import { MediaError } from '../../services/mediaError';
import { notify, reportSaveFailure } from '../../services/notify';
import { replaceVideo, updateSession, type SessionPatch } from '../../stores/sessions';
import { followedPanes, type Tracks } from '../../stores/tracks';
import type { Session } from '../../types/session';
import { Menu } from '../player/Menu';
import type { CompareView } from './useCompareView';

async function replaceTake(sessionId: string): Promise<void> {
  try {
    const take = await library.pick();
    if (take) await replaceVideo(sessionId, 'B', take, 'newTake');
  } catch (error) {
    if (error instanceof MediaError) notify('error', describeMediaError(error));
    else reportSaveFailure();
  }
}

interface Props {
  session: Session;
  view: CompareView;
  sync: Sync;
  tracks: Tracks;
  bothHaveAudio: boolean;
  onClose(): void;
}

export function CompareMenu({
  session,
  view,
  sync,
  tracks,
  bothHaveAudio,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const update = (patch: SessionPatch) => updateSession(session.id, patch);
  const sideBySide = session[view.sideBySideField];
  const beats = sync.stage.kind !== 'closed';
  const study = session.studyTools && !beats;

  return (
    <Menu
      onClose={onClose}
      items={[
        {
          icon: 'repeat',
          label: t('compare.menu.study'),
          checked: study,
          onPress: () => {
            sync.close();
            update({ studyTools: !study });
          },
        },
        {
          icon: 'm:waveform',
          label: t('compare.menu.beats'),
          checked: beats,
          disabled: !bothHaveAudio,
          onPress: beats ? sync.close : sync.showBeats,
        },
        {
          icon: 'columns',
          label: t('compare.menu.sideBySide'),
          checked: sideBySide,
          disabled: view.ghost,
          onPress: () => update({ [view.sideBySideField]: !sideBySide }),
        },
        {
          icon: 'volume-2',
          label: t('compare.menu.soundB'),
          checked: view.sound === 'B',
          disabled: !bothHaveAudio,
          onPress: () => update({ sound: view.sound === 'B' ? 'A' : 'B' }),
        },
        {
          icon: 'film',
          label: t('compare.menu.replace'),
          onPress: () => void replaceTake(session.id),
        },
        {
          icon: 'x-square',
          label: t('compare.menu.clearTracks'),
          disabled: followedPanes(tracks.store.getState(), 1).length === 0,
          onPress: () => {
            update({ autoZoom: false });
            tracks.clear();
          },
        },
      ]}
    />
  );
}
