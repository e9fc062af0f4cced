import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tints } from '../../constants/theme';
import type { Sync } from '../../hooks/useSync';
import type { Playback } from '../../playback/types';
import type { Session } from '../../types/session';
import { AutoTip } from '../AutoTip';
import { Notice } from '../Notice';
import { StudyTools } from './StudyTools';
import { SyncTray } from './SyncTray';

interface Props {
  session: Session;
  sync: Sync;
  playback: Playback;
  /** Why Sync is disabled, until the user has dismissed it. */
  note: string | null;
  onNoteRead(): void;
}

/** The one extra strip over the bottom bar, so that the videos keep their room. */
export function Tray({ session, sync, playback, note, onNoteRead }: Props): ReactNode {
  const { t } = useTranslation();
  if (sync.stage.kind !== 'closed') {
    return <SyncTray session={session} sync={sync} clock={playback.clock} />;
  }
  if (session.studyTools) return <StudyTools session={session} transport={playback.transport} />;
  if (note) return <Notice icon="volume-x" tint={tints.time} message={note} onClose={onNoteRead} />;
  return <AutoTip id="compare" message={t('compare.tip')} />;
}
