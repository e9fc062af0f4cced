import type { Pacer } from '../pacer';
import { BAND_COUNT } from './bandEnergy';
import type { BandEnvelopes } from './types';
import { HOP_MS } from './units';

export interface Peak {
  /** B's frame minus A's, between whole frames. */
  lag: number;
  /** Roughly in standard deviations of what these two clips give by chance. */
  height: number;
  /** Echo gives a peak a tail: positive when B has more of it, and negative when A has. */
  skew: number;
}

/** About two bars. Less than that fits too many places in a song. */
const MIN_OVERLAP = 4000 / HOP_MS;
/** A clip too short for that must lie almost wholly inside the other. */
const SHORT_CLIP_SHARE = 0.8;
/** Noise reaches this about once in every thousand lags. */
const MIN_HEIGHT = 3;
/** In frames. Closer maxima are one peak, with its echo. */
const PEAK_RADIUS = 5;
/** In frames: just outside a peak that has no echo. */
const SKEW_DISTANCE = 2.5;
/** Also the most repeats that are listed: more than anyone would step through. */
const MAX_PEAKS = 16;
/** The median size of the scaled correlation when one clip is only noise. */
const NOISE_MEDIAN = 0.8;
const CHANCE_SAMPLES = 512;
const STEP = 1024;

function keepHighest(peaks: Peak[]): void {
  peaks.sort((x, y) => y.height - x.height).splice(MAX_PEAKS);
}

function valueAt(values: Float32Array, index: number): number {
  const whole = Math.floor(index);
  return values[whole] + (index - whole) * (values[whole + 1] - values[whole]);
}

function isSummit(values: Float32Array, index: number): boolean {
  for (let distance = 1; distance <= PEAK_RADIUS; distance++) {
    const isAbove = values[index] > values[index - distance];
    if (!(isAbove && values[index] >= values[index + distance])) return false;
  }
  return true;
}

/** The factor that turns the correlation at `index` into standard deviations of white noise. */
function scaleAt(index: number, a: BandEnvelopes, b: BandEnvelopes): number {
  const lag = index - a.bands[0].length;
  const start = Math.max(0, -lag);
  const end = Math.min(a.bands[0].length, b.bands[0].length - lag);
  const energyA = a.energyBefore[end] - a.energyBefore[start];
  const energyB = b.energyBefore[end + lag] - b.energyBefore[start + lag];
  return energyA * energyB === 0
    ? 0
    : Math.sqrt(((end - start) * BAND_COUNT) / (energyA * energyB));
}

/** Clips that share a key or their instruments agree by chance this many times more than noise. */
function chanceFactor(correlation: Float32Array, a: BandEnvelopes, b: BandEnvelopes): number {
  const sizes = Float32Array.from({ length: CHANCE_SAMPLES }, (_, i) => {
    const index = Math.floor(((i + 0.5) * correlation.length) / CHANCE_SAMPLES);
    return Math.abs(correlation[index]) * scaleAt(index, a, b);
  })
    .filter(size => size > 0)
    .sort();
  return (sizes[sizes.length >> 1] ?? 0) / NOISE_MEDIAN;
}

/** The peaks at any lag, highest first. `bandShare` is the share of the bands that were summed. */
export async function findPeaks(
  correlation: Float32Array,
  bandShare: number,
  a: BandEnvelopes,
  b: BandEnvelopes,
  pacer: Pacer,
): Promise<Peak[]> {
  const framesA = a.bands[0].length;
  const shorter = Math.min(framesA, b.bands[0].length);
  const minOverlap = Math.ceil(Math.min(MIN_OVERLAP, SHORT_CLIP_SHARE * shorter));
  const chance = Math.max(Math.sqrt(bandShare), chanceFactor(correlation, a, b));
  const peaks: Peak[] = [];
  for (let index = minOverlap; index <= correlation.length - minOverlap; index++) {
    if (index % STEP === 0 && pacer.due()) await pacer.rest();
    if (!isSummit(correlation, index)) continue;

    // A parabola through the three top values.
    const slope = (correlation[index + 1] - correlation[index - 1]) / 2;
    const bend = 2 * correlation[index] - correlation[index - 1] - correlation[index + 1];
    const shift = slope / bend;
    const top = correlation[index] + (slope * shift) / 2;
    const height = (top * scaleAt(index, a, b)) / chance;
    if (height < MIN_HEIGHT) continue;

    const before = valueAt(correlation, index + shift - SKEW_DISTANCE);
    const after = valueAt(correlation, index + shift + SKEW_DISTANCE);
    peaks.push({ lag: index + shift - framesA, height, skew: (after - before) / top });
    // Hours of one loop make thousands of peaks, and sorting them all would stall.
    if (peaks.length === 8 * MAX_PEAKS) keepHighest(peaks);
  }
  keepHighest(peaks);
  return peaks;
}
