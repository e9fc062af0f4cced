import { binPlaces, createComplex, fft } from './fft';
import { FRAME, HOP } from './units';

/**
 * Bands are two bins (31 Hz) wide, from 312 to 3,812 Hz. They are narrow enough to tell notes
 * apart, and leave out the range where feet and ventilation drown a small speaker.
 */
export const BAND_COUNT = 112;
const FIRST_BIN = 20;

/** Its square overlaps to a constant at half a frame, so no moment counts for less. */
const SINE_WINDOW = Float64Array.from({ length: FRAME }, (_, i) => Math.sin((Math.PI * i) / FRAME));
const scratch = createComplex(FRAME);

/** Measures the frame at `start` and the one after it, as the two halves of one complex transform. */
export function measureFramePair(
  samples: Float32Array,
  start: number,
  first: Float64Array,
  second: Float64Array,
): void {
  const { re, im } = scratch;
  const window = SINE_WINDOW;
  const size = FRAME;
  for (let i = 0, p = start, q = start + HOP; i < size; i++) {
    const weight = window[i];
    re[i] = samples[p++] * weight;
    im[i] = samples[q++] * weight;
  }
  fft(scratch);
  const places = binPlaces(size);
  for (let band = 0, bin = FIRST_BIN, bands = BAND_COUNT; band < bands; band++) {
    let firstSum = 0;
    let secondSum = 0;
    for (const end = bin + 2; bin < end; bin++) {
      const up = places[bin];
      const down = places[size - bin];
      const upRe = re[up];
      const upIm = im[up];
      const downRe = re[down];
      const downIm = im[down];
      let x = upRe + downRe;
      let y = upIm - downIm;
      firstSum += x * x + y * y;
      x = upIm + downIm;
      y = upRe - downRe;
      secondSum += x * x + y * y;
    }
    first[band] = firstSum;
    second[band] = secondSum;
  }
}
