import { t } from 'i18next';
import { useRef, useState } from 'react';
import { library } from '../services/library';
import type { SampleClip } from '../services/library/types';
import { toMediaError, type MediaError } from '../services/mediaError';
import type { PickedVideo } from '../types/media';

export interface VideoSlotState {
  video: PickedVideo | null;
  busy: boolean;
  /** Why the last choice was refused. The slot keeps what it had. */
  error: MediaError | null;
  /** Each gives the video that it put in the slot, if any. */
  pick(): Promise<PickedVideo | null>;
  loadSample(clip: SampleClip): Promise<PickedVideo | null>;
}

export function useVideoSlot(): VideoSlotState {
  const [video, setVideo] = useState<PickedVideo | null>(null);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<MediaError | null>(null);
  const latest = useRef<Promise<unknown>>(null);

  async function fill(choice: Promise<PickedVideo | null>): Promise<PickedVideo | null> {
    latest.current = choice;
    setBusy(true);
    setError(null);
    const [outcome] = await Promise.allSettled([choice]);
    if (latest.current !== choice) return null;
    setBusy(false);
    if (outcome.status === 'rejected') {
      setError(toMediaError(outcome.reason));
      return null;
    }
    if (outcome.value) setVideo(outcome.value);
    return outcome.value;
  }

  return {
    video,
    busy,
    error,
    pick: () => fill(library.pick()),
    loadSample: clip =>
      fill(
        library.sample(clip).then(sample => ({ ...sample, name: t(`setup.sampleNames.${clip}`) })),
      ),
  };
}
