import { useEffect } from 'react';
import { openingSounds, smartCrops } from '../stores/analyses';
import type { VideoRef } from '../types/media';
import type { Session } from '../types/session';

/** Analyses a video for its player while the screen shows it, and cancels that on leaving. */
export function usePrefetch(video: VideoRef | null | undefined, kind?: Session['kind']): void {
  useEffect(() => (video ? smartCrops.hold(video) : undefined), [video]);
  useEffect(
    () => (video?.hasAudio && kind === 'compare' ? openingSounds.hold(video) : undefined),
    [video, kind],
  );
}
