// What is worked out about a video as soon as it is picked, so that the player need not wait.

import { findSmartCrop } from '../analysis/framing/smartCrop';
import type { Pacer } from '../analysis/pacer';
import { analyseClip, type ClipSound } from '../analysis/sync';
import { SYNC_SPAN_MS } from '../constants/limits';
import { readSmartCrop } from '../services/database/videos';
import { decoder } from '../services/decoder';
import { withFrames } from '../services/decoder/withFrames';
import { library } from '../services/library';
import type { VideoRef } from '../types/media';
import { createPrefetch } from './prefetch';

export async function analyseSound(
  video: VideoRef,
  spanMs: number,
  pacer: Pacer,
  onProgress?: (share: number) => void,
): Promise<ClipSound> {
  const uri = await library.locate(video);
  const read = (startMs: number, endMs: number) => decoder.readAudio(uri, startMs, endMs);
  return analyseClip({ durationMs: video.durationMs, read }, spanMs, pacer, onProgress);
}

/** The part of the sound that one tap on Sync searches. */
export const openingSounds = createPrefetch((video, pacer) =>
  analyseSound(video, SYNC_SPAN_MS, pacer),
);

export const smartCrops = createPrefetch(async (video, pacer) => {
  const cached = await readSmartCrop(video);
  if (cached) return cached;
  return withFrames(await library.locate(video), reader => findSmartCrop(reader, video, pacer));
});
