import { SYNC_SAMPLE_RATE } from '../../constants/limits';
import { binPlaces, createComplex, fft, hannWindow } from './fft';
import { FRAME, HOP } from './units';

const LOW_HZ = 100;
const HIGH_HZ = 3900;
/** Bands are evenly spaced below this frequency, and logarithmically above it. */
const KNEE_HZ = 700;
export const BAND_COUNT = 64;

/** The first bin of each band, and the end of the last. */
const EDGES = Array.from({ length: BAND_COUNT + 1 }, (_, band) => {
  const ratio = (HIGH_HZ + KNEE_HZ) / (LOW_HZ + KNEE_HZ);
  const hz = (LOW_HZ + KNEE_HZ) * ratio ** (band / BAND_COUNT) - KNEE_HZ;
  return Math.round((hz * FRAME) / SYNC_SAMPLE_RATE);
});
const WINDOW = hannWindow(FRAME);
const scratch = createComplex(FRAME);

/** Measures the frame at `start` and the one after it, as the two halves of one complex transform. */
export function measureFramePair(
  samples: Float32Array,
  start: number,
  first: Float64Array,
  second: Float64Array,
): void {
  const { re, im } = scratch;
  const window = WINDOW;
  const size = FRAME;
  for (let i = 0, p = start, q = start + HOP; i < size; i++) {
    const weight = window[i];
    re[i] = samples[p++] * weight;
    im[i] = samples[q++] * weight;
  }
  fft(scratch);
  const places = binPlaces(size);
  for (let band = 0, bin = EDGES[0]; band < BAND_COUNT; band++) {
    let firstSum = 0;
    let secondSum = 0;
    for (const end = EDGES[band + 1]; bin < end; bin++) {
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
