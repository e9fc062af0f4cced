import * as fc from 'fast-check';
import { sampleRange } from '../../../src/services/decoder/format';
import { mixChunk } from '../../../src/services/decoder/resampleAudio';

const FIRST = 400;
const COUNT = 400;

const wave = (hz: number, seconds: number) => Math.sin(2 * Math.PI * hz * seconds);

/** 50 to 100 ms of a tone that lasts 200 ms, with a gain for each channel. */
function resampleTone(hz: number, sampleRate: number, gains: number[], chunkLength = 1024) {
  const out = new Float32Array(2 * COUNT);
  const channels = gains.length;
  for (let start = 0; start < sampleRate / 5; start += chunkLength) {
    const samples = Float32Array.from(
      { length: chunkLength * channels },
      (_, i) => gains[i % channels] * wave(hz, (start + Math.floor(i / channels)) / sampleRate),
    );
    mixChunk(out, FIRST, { samples, channels, sampleRate, startMs: (1000 * start) / sampleRate });
  }
  return out;
}

function worstError(out: Float32Array, hz: number, gains: [number, number]) {
  const expected = (i: number) => gains[i % 2] * wave(hz, (FIRST + (i >> 1)) / 8000);
  return Math.max(...out.map((value, i) => Math.abs(value - expected(i))));
}

test('a tone keeps its level and its timing at any rate, however it is cut into chunks', () => {
  const rates = fc.constantFrom(8000, 22_050, 44_100, 48_000, 96_000);
  fc.assert(
    fc.property(
      fc.integer({ min: 50, max: 3000 }),
      rates,
      fc.integer({ min: 100, max: 3000 }),
      (hz, rate, chunk) => {
        expect(worstError(resampleTone(hz, rate, [1], chunk), hz, [1, 1])).toBeLessThan(0.02);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test.each([4400, 7000, 15_000])('%i Hz does not fold down into the result', hz => {
  expect(worstError(resampleTone(hz, 44_100, [1]), hz, [0, 0])).toBeLessThan(0.01);
});

test('opposite channels stay apart, and a centre channel is heard', () => {
  expect(worstError(resampleTone(440, 48_000, [1, -1]), 440, [1, -1])).toBeLessThan(0.01);
  const centreOnly = resampleTone(440, 48_000, [0, 0, 1, 0, 0, 0]);
  expect(worstError(centreOnly, 440, [1 / 3, 0])).toBeLessThan(0.01);
});

test('adjoining ranges share no sample and skip none', () => {
  const before = sampleRange(0.07, 1000.06);
  expect(sampleRange(1000.06, 2000).first).toBe(before.first + before.count);
});
