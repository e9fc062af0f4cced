import { binPlaces, createComplex, fft, type Complex } from './fft';
import { FRAME } from './units';

/**
 * Bands are two bins (31 Hz) wide, from 312 to 3,812 Hz. They are narrow enough to tell notes
 * apart, and leave out the range where feet and ventilation drown a small speaker.
 */
export const BAND_COUNT = 112;
const FIRST_BIN = 20;
const END_BIN = FIRST_BIN + 2 * BAND_COUNT;
const HALF = FRAME / 2;

const table = (length: number, valueAt: (i: number) => number) =>
  Float64Array.from({ length }, (_, i) => valueAt(i));

/** Its square overlaps to a constant at half a frame, so no moment counts for less. */
const SINE_WINDOW = table(FRAME, i => Math.sin((Math.PI * i) / FRAME));
const COS = table(HALF, bin => Math.cos((2 * Math.PI * bin) / FRAME));
const SIN = table(HALF, bin => Math.sin((2 * Math.PI * bin) / FRAME));
const packed = createComplex(HALF);
const binPower = new Float64Array(HALF);

/** Recovers the power of a real frame's bins, two mirrored ones at a time. */
function unpackPower({ re, im }: Complex, power: Float64Array): void {
  const places = binPlaces(HALF);
  for (let low = HALF - END_BIN, high = END_BIN; low <= high; low++, high--) {
    const lowRe = re[places[low]];
    const lowIm = im[places[low]];
    const highRe = re[places[high]];
    const highIm = im[places[high]];
    const evenRe = lowRe + highRe;
    const evenIm = lowIm - highIm;
    let x = lowIm + highIm;
    let y = highRe - lowRe;
    const cos = COS[low];
    const sin = SIN[low];
    const oddRe = x * cos + y * sin;
    const oddIm = y * cos - x * sin;
    x = evenRe + oddRe;
    y = evenIm + oddIm;
    power[low] = x * x + y * y;
    x = evenRe - oddRe;
    y = evenIm - oddIm;
    power[high] = x * x + y * y;
  }
}

/** Even and odd samples ride as the two parts of a complex transform of half the length. */
export function measureFrame(samples: Float32Array, start: number, energies: Float64Array): void {
  const { re, im } = packed;
  const window = SINE_WINDOW;
  for (let i = 0, j = 0, at = start, half = HALF; i < half; i++) {
    re[i] = samples[at++] * window[j++];
    im[i] = samples[at++] * window[j++];
  }
  fft(packed);
  const power = binPower;
  unpackPower(packed, power);
  for (let band = 0, bin = FIRST_BIN, count = BAND_COUNT; band < count; band++) {
    energies[band] = power[bin++] + power[bin++];
  }
}
