import fc from 'fast-check';
import { addCorrelation } from '../../../src/analysis/sync/correlateBands';
import { binPlaces, fft, inverseFft } from '../../../src/analysis/sync/fft';
import { song } from '../../support/music';
import { tireless } from './rig';

const noise = song(1, 20_000);
const valuesFrom = (start: number, length: number) => noise.subarray(start, start + length);

test.each([4, 8, 64, 512])('the transform of %i values is the DFT, and inverts', size => {
  const [re, im] = [valuesFrom(0, size), valuesFrom(4000, size)];
  const signal = { re: Float64Array.from(re), im: Float64Array.from(im) };
  const places = binPlaces(size);
  fft(signal);
  const inOrder = (values: Float64Array) => values.map((_, k) => values[places[k]]);
  const spectrum = { re: inOrder(signal.re), im: inOrder(signal.im) };
  for (const bin of [0, 1, 3, size / 2, size - 1]) {
    const angle = (i: number) => (-2 * Math.PI * bin * i) / size;
    const real = re.reduce(
      (sum, x, i) => sum + x * Math.cos(angle(i)) - im[i] * Math.sin(angle(i)),
      0,
    );
    expect(spectrum.re[bin]).toBeCloseTo(real, 8);
  }
  inverseFft(spectrum);
  inOrder(spectrum.re).forEach((value, i) => expect(value / size).toBeCloseTo(re[i], 8));
  inOrder(spectrum.im).forEach((value, i) => expect(value / size).toBeCloseTo(im[i], 8));
});

test('the correlation equals the plain sum, in one block or several', async () => {
  const lengths = fc.oneof(
    fc.integer({ min: 2, max: 300 }),
    fc.integer({ min: 4000, max: 13_000 }),
  );
  const bandsOf = (frames: number, start: number) =>
    [0, 1, 2, 3].map(band =>
      Int8Array.from(valuesFrom(start + 15_000 * band, frames), x => 100 * x),
    );
  const property = fc.asyncProperty(lengths, lengths, async (framesA, framesB) => {
    const [a, b] = [bandsOf(framesA, 0), bandsOf(framesB, 70_000)];
    const correlation = new Float32Array(framesA + framesB);
    await addCorrelation(a, b, correlation, tireless, () => {});
    const lags = [1 - framesA, -4097, -4096, -1, 0, 1, 4095, 4096, 8200, framesB - 1];
    for (const lag of lags.filter(each => each > -framesA && each < framesB)) {
      let sum = 0;
      a.forEach((band, k) => band.forEach((x, t) => (sum += x * (b[k][t + lag] ?? 0))));
      expect(correlation[lag + framesA]).toBeCloseTo(sum, 0);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 12 });
});
