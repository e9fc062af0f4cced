import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { paneTints } from '../../constants/theme';
import { useVideoSlot } from '../../hooks/useVideoSlot';
import type { MediaError } from '../../services/mediaError';
import { reportSaveFailure } from '../../services/notify';
import { replaceVideo } from '../../stores/sessions';
import type { Pane } from '../../types/session';
import { MediaNotice } from './MediaNotice';
import { VideoSlot } from './VideoSlot';

interface Props {
  sessionId: string;
  pane: Pane;
  error: MediaError;
  onRetry(): void;
}

/** The slot of a session's video that cannot be opened. */
export function MissingVideo({ sessionId, pane, error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const slot = useVideoSlot();
  const chooseAgain = async () => {
    const video = await slot.pick();
    if (video)
      await replaceVideo(sessionId, pane, video, 'missing').then(onRetry, reportSaveFailure);
  };
  return (
    <>
      <VideoSlot
        pane={pane}
        label={t('setup.video', { pane })}
        title={error.reason === 'missing' ? t('media.missing') : t('media.unavailable')}
        tint={paneTints[pane]}
        video={null}
        busy={slot.busy}
        onPress={chooseAgain}
      />
      <MediaNotice
        error={slot.error ?? error}
        onRetry={error.reason === 'missing' ? undefined : onRetry}
      />
    </>
  );
}
