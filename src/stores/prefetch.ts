import type { Pacer } from '../analysis/pacer';
import { pacerFor } from '../services/pacing';
import type { VideoRef } from '../types/media';

/** Long enough for a player to take a video over from its setup screen. */
const HANDOVER_MS = 500;

/** An analysis that starts when a screen first holds a video, and is cancelled when none does. */
export interface Prefetch<Result> {
  /** Gives the function that lets go. */
  hold(video: VideoRef): () => void;
  /** A failure is not remembered, so the next call tries again. */
  result(video: VideoRef): Promise<Result>;
}

interface Entry<Result> {
  holders: number;
  job: AbortController;
  result: Promise<Result> | null;
}

/** A video keeps its id when it is edited in the photo library. */
const keyOf = ({ assetId, durationMs, width, height }: VideoRef) =>
  [assetId, durationMs, width, height].join();

export function createPrefetch<Result>(
  analyse: (video: VideoRef, pacer: Pacer) => Promise<Result>,
): Prefetch<Result> {
  const entries = new Map<string, Entry<Result>>();

  function start(video: VideoRef): { result: Promise<Result>; letGo(): void } {
    const key = keyOf(video);
    const entry = entries.get(key) ?? { holders: 0, job: new AbortController(), result: null };
    entries.set(key, entry);
    entry.holders++;
    if (!entry.result) {
      entry.result = analyse(video, pacerFor(entry.job.signal));
      entry.result.catch(() => (entry.result = null));
    }
    const forget = () => {
      if (--entry.holders > 0) return;
      entry.job.abort();
      entries.delete(key);
    };
    return { result: entry.result, letGo: () => void setTimeout(forget, HANDOVER_MS) };
  }

  return {
    hold: video => start(video).letGo,
    result(video) {
      const { result, letGo } = start(video);
      letGo();
      return result;
    },
  };
}
