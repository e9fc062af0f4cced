import type { Pacer } from '../pacer';
import { sumOf, type Agreement } from './agreement';
import { binPlaces, createComplex, fft, inverseFft, type Complex } from './fft';
import type { ClipSound } from './types';
import { HOP } from './units';

/** In samples. The response spans half of this on each side of the lag. */
export const BLOCK = 2048;
/** Blocks add up in phase for 1.5 s: in longer stretches a hand-held phone moves too far. */
const STRETCH_BLOCKS = 6;
const MAX_STRETCHES = 5;
const FRAMES_PER_BLOCK = BLOCK / HOP;
/** 300 to 3,800 Hz. */
const FIRST_BIN = 77;
const END_BIN = 973;
/**
 * A bin is divided by a blend of its own size and its neighbours'. Its own alone (PHAT) would give
 * the gaps between partials as much say as the partials.
 */
const OWN_SHARE = 0.4;
const NEIGHBOUR_RATE = 0.06;

/** Flat over the middle half, so that few samples are wasted. */
const WINDOW = Float64Array.from({ length: BLOCK }, (_, i) => {
  const fromEdge = Math.min(i, BLOCK - i) / BLOCK;
  return Math.sin(2 * Math.PI * Math.min(fromEdge, 0.25)) ** 2;
});

/** The first frames of the stretches where the envelopes agree most: music, not talk or a pause. */
function bestStretches(agreement: Agreement, frames: number): number[] {
  const best: { from: number; sum: number }[] = [];
  for (let from = 0; from + frames <= agreement.frames; from += frames) {
    const sum = sumOf(agreement, from, frames);
    if (best.length === MAX_STRETCHES && sum <= best[MAX_STRETCHES - 1].sum) continue;
    best.push({ from, sum });
    best.sort((x, y) => y.sum - x.sum).splice(MAX_STRETCHES);
  }
  return best.map(stretch => stretch.from);
}

const pair = createComplex(BLOCK);

/** Adds the whitened cross-spectrum of one block of each clip, in natural bin order. */
function addBlock(a: Float32Array, b: Float32Array, start: number, sum: Complex): void {
  const { re, im } = pair;
  const { re: sumRe, im: sumIm } = sum;
  const window = WINDOW;
  for (let i = 0, at = start; i < BLOCK; i++, at++) {
    const weight = window[i];
    re[i] = a[at] * weight;
    im[i] = b[at] * weight;
  }
  fft(pair);
  const places = binPlaces(BLOCK);
  let neighbours = 0;
  for (let bin = FIRST_BIN; bin < END_BIN; bin++) {
    const up = places[bin];
    const down = places[BLOCK - bin];
    const aRe = re[up] + re[down];
    const aIm = im[up] - im[down];
    const bRe = im[up] + im[down];
    const bIm = re[down] - re[up];
    const x = aRe * bRe + aIm * bIm;
    const y = aRe * bIm - aIm * bRe;
    const size = Math.sqrt(x * x + y * y);
    if (size === 0) continue;
    neighbours = neighbours === 0 ? size : neighbours + NEIGHBOUR_RATE * (size - neighbours);
    const divisor = neighbours + OWN_SHARE * (size - neighbours);
    sumRe[bin] += x / divisor;
    sumIm[bin] += y / divisor;
  }
}

/**
 * The power of the path from A's waveform to B's, by delay: the room's echo pattern if the clips
 * hold the same recording, and noise if not. Index BLOCK / 2 is a delay of `lagSamples`.
 */
export async function measureResponse(
  a: ClipSound,
  b: ClipSound,
  lagSamples: number,
  agreement: Agreement,
  pacer: Pacer,
): Promise<Float64Array> {
  const blocks = Math.min(STRETCH_BLOCKS, Math.floor(agreement.frames / FRAMES_PER_BLOCK));
  const length = blocks * BLOCK;
  const stretches = bestStretches(agreement, blocks * FRAMES_PER_BLOCK);
  const scale = 1 / (stretches.length * (blocks * (END_BIN - FIRST_BIN)) ** 2);
  const places = binPlaces(BLOCK);
  const power = new Float64Array(BLOCK);
  for (const from of stretches) {
    const start = (agreement.startA + from) * HOP;
    const samplesA = await a.samples(start, start + length, pacer);
    const samplesB = await b.samples(start + lagSamples, start + lagSamples + length, pacer);
    const sum = createComplex(BLOCK);
    for (let at = 0; at < length; at += BLOCK) {
      if (pacer.due()) await pacer.rest();
      addBlock(samplesA, samplesB, at, sum);
    }
    // With positive frequencies only, the size is an envelope that ignores phase and polarity.
    inverseFft(sum);
    for (let i = 0; i < BLOCK; i++) {
      const place = places[i ^ (BLOCK / 2)];
      power[i] += scale * (sum.re[place] ** 2 + sum.im[place] ** 2);
    }
  }
  return power;
}
