import { SYNC_SAMPLE_RATE } from '../../constants/limits';

export const AUDIO_CHANNELS = 2;
export const THUMBNAIL_SIDE = 320;

/** A stretch of the player's clock, counted in samples of one channel. */
export interface SampleRange {
  first: number;
  count: number;
}

/** Rounds both ends onto one grid, so that adjoining reads neither overlap nor leave a gap. */
export function sampleRange(startMs: number, endMs: number): SampleRange {
  const [first, end] = [startMs, endMs].map(ms => Math.round((ms * SYNC_SAMPLE_RATE) / 1000));
  return { first, count: Math.max(0, end - first) };
}

/** Audio codecs and the low-pass filter need some sound beyond the samples that count. */
export const AUDIO_MARGIN_MS = 250;
