import type { Pacer } from '../pacer';
import type { BandEnvelopes } from './types';

/** How well two clips' envelopes agree at one lag, frame by frame. */
export interface Agreement {
  /** Where the overlap starts in each clip, in frames. */
  startA: number;
  startB: number;
  frames: number;
  /** The running total: index i holds the sum over the overlap's first i frames. */
  totals: Float64Array;
}

const STEP = 128;

/** Adding the whole lags on both sides of `lag` makes the sum almost independent of its fraction. */
function addProducts(a: Int8Array, b: Int8Array, atA: number, atB: number, sums: Int32Array): void {
  let earlier = b[atB++];
  for (let i = 0, count = sums.length; i < count; i++) {
    const later = b[atB++];
    sums[i] += a[atA++] * (earlier + later);
    earlier = later;
  }
}

export async function measureAgreement(
  a: BandEnvelopes,
  b: BandEnvelopes,
  lag: number,
  pacer: Pacer,
): Promise<Agreement> {
  const startA = Math.max(0, -Math.floor(lag));
  const startB = startA + Math.floor(lag);
  const frames = Math.min(a.bands[0].length - startA, b.bands[0].length - 1 - startB);
  const totals = new Float64Array(frames + 1);
  for (let at = 0; at < frames; at += STEP) {
    if (pacer.due()) await pacer.rest();
    const sums = new Int32Array(Math.min(STEP, frames - at));
    a.bands.forEach((band, i) => addProducts(band, b.bands[i], startA + at, startB + at, sums));
    for (let i = 0; i < sums.length; i++) totals[at + i + 1] = totals[at + i] + sums[i];
  }
  return { startA, startB, frames, totals };
}

/** The total over `count` frames from `from`, which counts from the start of the overlap. */
export function sumOf({ totals }: Agreement, from: number, count: number): number {
  return totals[from + count] - totals[from];
}

/** Stands in, worth two seconds, where two overlaps share few frames or none. */
const PRIOR_FRAMES = 64;

/**
 * The agreement per frame of `one`, over the frames of either clip that `other` covers too. Talk
 * and quiet passages come and go, so two lags can be compared fairly only on the same stretch.
 */
export function sharedLevel(one: Agreement, other: Agreement): number {
  let sum = (PRIOR_FRAMES * sumOf(one, 0, one.frames)) / one.frames;
  let frames = PRIOR_FRAMES;
  for (const start of ['startA', 'startB'] as const) {
    const from = Math.max(0, other[start] - one[start]);
    const count = Math.min(one.frames, other[start] + other.frames - one[start]) - from;
    if (count <= 0) continue;
    sum += sumOf(one, from, count);
    frames += count;
  }
  return sum / frames;
}
