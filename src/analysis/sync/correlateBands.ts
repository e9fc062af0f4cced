import type { Pacer } from '../pacer';
import { binPlaces, createComplex, fft, inverseFft, type Complex } from './fft';
import type { OnProgress } from './types';

/** The longest transform that leaves room in a slice. */
const MAX_SIZE = 8192;

function addCrossSpectrum(a: Complex, b: Complex, sum: Complex): void {
  const { re: aRe, im: aIm } = a;
  const { re: bRe, im: bIm } = b;
  const { re, im } = sum;
  for (let k = 0, size = re.length; k < size; k++) {
    const w = aRe[k];
    const x = aIm[k];
    const y = bRe[k];
    const z = bIm[k];
    re[k] += w * y + x * z;
    im[k] += w * z - x * y;
  }
}

/** Two bands ride in one transform: the real part of a complex correlation is the sum of theirs. */
function transformBlock(
  bands: Int8Array[],
  band: number,
  start: number,
  length: number,
  out: Complex,
): void {
  out.re.fill(0).set(bands[band].subarray(start, start + length));
  out.im.fill(0).set(bands[band + 1].subarray(start, start + length));
  fft(out);
}

/**
 * Adds the sum over bands and frames of a[t] × b[t + lag] to `correlation`, at lag + a's length.
 * Long clips are cut into blocks; block pairs that lie equally far apart share one inverse transform.
 */
export async function addCorrelation(
  a: Int8Array[],
  b: Int8Array[],
  correlation: Float32Array,
  pacer: Pacer,
  onProgress: OnProgress,
): Promise<void> {
  const framesA = a[0].length;
  const framesB = b[0].length;
  const size = Math.min(MAX_SIZE, 2 ** Math.ceil(Math.log2(framesA + framesB)));
  const whole = framesA + framesB <= size;
  const blockA = whole ? framesA : size / 2;
  const blockB = size - blockA;
  const countA = Math.ceil(framesA / blockA);
  const countB = Math.ceil(framesB / blockB);
  const spectraA = Array.from({ length: countA }, () => createComplex(size));
  const sums = Array.from({ length: countA + countB - 1 }, () => createComplex(size));
  const scratch = createComplex(size);

  for (let band = 0; band < a.length; band += 2) {
    for (let i = 0; i < countA; i++) {
      if (pacer.due()) await pacer.rest();
      transformBlock(a, band, i * blockA, blockA, spectraA[i]);
    }
    for (let j = 0; j < countB; j++) {
      if (pacer.due()) await pacer.rest();
      transformBlock(b, band, j * blockB, blockB, scratch);
      for (let i = 0; i < countA; i++) {
        if (pacer.due()) await pacer.rest();
        addCrossSpectrum(spectraA[i], scratch, sums[j - i + countA - 1]);
      }
    }
    onProgress((band + 2) / a.length);
  }

  const places = binPlaces(size);
  for (const [index, sum] of sums.entries()) {
    if (pacer.due()) await pacer.rest();
    for (let k = 0; k < size; k++) {
      scratch.re[k] = sum.re[places[k]];
      scratch.im[k] = sum.im[places[k]];
    }
    inverseFft(scratch);
    if (pacer.due()) await pacer.rest();
    const origin = framesA + (index - countA + 1) * blockA;
    const end = Math.min(blockB, correlation.length - origin);
    for (let lag = Math.max(1 - blockA, -origin); lag < end; lag++) {
      correlation[origin + lag] += scratch.re[places[lag & (size - 1)]] / size;
    }
  }
}
