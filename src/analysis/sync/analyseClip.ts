import { SYNC_SPAN_MS } from '../../constants/limits';
import type { AudioSource } from '../../types/media';
import type { Pacer } from '../pacer';
import { BAND_COUNT, measureFrame } from './bandEnergy';
import { createEnvelopeWriter } from './envelopes';
import { readMono } from './mono';
import { createOnsetWriter } from './onsetCurve';
import type { ClipSound, OnProgress } from './types';
import { FRAME, HOP, SAMPLES_PER_MS } from './units';

/** In samples. The default search takes one read. */
const CHUNK = SYNC_SPAN_MS * SAMPLES_PER_MS;
/** Up to this length (10 MB) the samples are kept. A longer clip is read again where it matches. */
const MAX_KEPT = 5 * CHUNK;

/** Analyses the first `spanMs` of a clip, or all of a shorter one. */
export async function analyseClip(
  source: AudioSource,
  spanMs: number,
  pacer: Pacer,
  onProgress?: OnProgress,
): Promise<ClipSound> {
  const analysedMs = Math.min(spanMs, source.durationMs);
  const length = Math.floor(analysedMs) * SAMPLES_PER_MS;
  const frames = Math.max(0, Math.floor((length - FRAME) / HOP) + 1);
  const envelopes = createEnvelopeWriter(frames);
  const onsets = createOnsetWriter(frames);
  const energies = new Float64Array(BAND_COUNT);
  const kept = length <= MAX_KEPT ? new Float32Array(length) : null;

  let start = 0;
  while (start + FRAME <= length) {
    const end = Math.min(length, start + CHUNK);
    const chunk = kept?.subarray(start, end) ?? new Float32Array(end - start);
    await readMono(source, start, chunk, pacer);
    for (let at = 0; start + FRAME <= end; at += HOP, start += HOP) {
      if (pacer.due()) {
        onProgress?.(start / length);
        await pacer.rest();
      }
      measureFrame(chunk, at, energies);
      onsets.push(envelopes.push(energies));
    }
  }
  onProgress?.(1);

  return {
    spanMs: analysedMs,
    durationMs: source.durationMs,
    onsets: onsets.curve,
    bands: envelopes.bands,
    energyBefore: envelopes.energyBefore,
    async samples(from, to, readPacer) {
      if (kept) return kept.subarray(from, to);
      const mono = new Float32Array(to - from);
      await readMono(source, from, mono, readPacer);
      return mono;
    },
  };
}
