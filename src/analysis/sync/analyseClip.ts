import { SYNC_SPAN_MS } from '../../constants/limits';
import type { AudioSource } from '../../types/media';
import type { Pacer } from '../pacer';
import { BAND_COUNT, measureFramePair } from './bandEnergy';
import { readMono } from './mono';
import { createOnsetTracker } from './onsetTracker';
import type { ClipSound, OnProgress } from './types';
import { FRAME, HOP, HOP_MS, SAMPLES_PER_MS } from './units';

/** The default search takes one read. */
const CHUNK = SYNC_SPAN_MS * SAMPLES_PER_MS;
/** Up to this length (19 MB) the samples are kept. A longer clip is read again where it is needed. */
const MAX_KEPT = 10 * CHUNK;
const PAIR = FRAME + HOP;

/** Analyses the first `spanMs` of a clip, or all of a shorter one. */
export async function analyseClip(
  source: AudioSource,
  spanMs: number,
  pacer: Pacer,
  onProgress?: OnProgress,
): Promise<ClipSound> {
  const analysedMs = Math.min(spanMs, source.durationMs);
  const length = Math.floor(analysedMs) * SAMPLES_PER_MS;
  const pairs = Math.max(0, Math.floor((length - PAIR) / (2 * HOP)) + 1);
  const tracker = createOnsetTracker(2 * pairs);
  const first = new Float64Array(BAND_COUNT);
  const second = new Float64Array(BAND_COUNT);
  const kept = length <= MAX_KEPT ? new Float32Array(length) : null;

  for (let start = 0; start + PAIR <= length;) {
    const end = Math.min(length, start + CHUNK);
    const chunk = kept?.subarray(start, end) ?? new Float32Array(end - start);
    await readMono(source, start, chunk, pacer);
    for (let at = 0; start + PAIR <= end; at += 2 * HOP, start += 2 * HOP) {
      if (pacer.due()) {
        onProgress?.(start / length);
        await pacer.rest();
      }
      measureFramePair(chunk, at, first, second);
      tracker.push(first);
      tracker.push(second);
    }
  }
  onProgress?.(1);

  return {
    spanMs: analysedMs,
    onsets: { stepMs: HOP_MS, strength: tracker.strength },
    bands: tracker.bands,
    async samples(start, end) {
      if (kept) return kept.subarray(start, end);
      const mono = new Float32Array(end - start);
      await readMono(source, start, mono, pacer);
      return mono;
    },
  };
}
