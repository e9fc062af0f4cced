import fc from 'fast-check';
import { cut, filmed, join, silence, song } from '../../support/music';
import { expectMatch, near, sync, syncWhole } from './rig';

const music = song(1, 100_000);
const reference = cut(music, 0, 30_000);
const seeds = fc.integer({ min: 0, max: 999 });
const NONE = { kind: 'none' };
/** Within 50 ms. */
const roughly = (ms: number) => ({ kind: 'match', offsetMs: expect.closeTo(ms, -2) });

describe('one song in both clips', () => {
  test('a take that starts 2 s later has an offset of −2 s', async () => {
    expectMatch(await sync(reference, cut(music, 2000, 20_000)), -2000);
  });

  test('any offset is found through echo and stomps, whichever clip has them', async () => {
    const offsets = fc.integer({ min: -6000, max: 6000 });
    const property = fc.asyncProperty(seeds, offsets, async (seed, offsetMs) => {
      const tune = song(seed, 24_000);
      const clean = cut(tune, 6000, 12_000);
      const take = filmed(cut(tune, 6000 - offsetMs, 12_000), seed);
      expectMatch(await sync(clean, take), offsetMs);
      expectMatch(await sync(take, clean), -offsetMs);
    });
    await fc.assert(property, { seed: 1, numRuns: 8 });
  });

  test('hiss that is louder than the music does not hide it', async () => {
    const result = await sync(reference, filmed(cut(music, 4321, 20_000), 1, 0.6));
    expect(result).toMatchObject(roughly(-4321));
  });

  test('a take may start with a long wait', async () => {
    const take = filmed(join(silence(15_000), cut(music, 0, 10_000)), 1);
    expectMatch(await sync(reference, take), 15_000);
  });

  test('a take of three seconds is placed', async () => {
    expectMatch(await sync(reference, cut(music, 9000, 3000)), -9000);
  });

  test('a phone that is carried about still matches', async () => {
    const take = filmed(cut(music, 5000, 20_000), 1);
    const carried = take.map((_, i) => take[i + Math.round(24 * Math.sin(i / 5000))] ?? 0);
    const result = await sync(reference, carried);
    expect(result).toMatchObject(roughly(-5000));
  });
});

describe('the limits of the default search', () => {
  test('20 s is inside', async () => {
    expectMatch(await sync(reference, filmed(cut(music, 20_000, 10_000), 1)), -20_000);
  });

  test.each([21_000, 80_000])('a take from %i ms needs the whole videos', async startMs => {
    const take = filmed(cut(music, startMs, 15_000), 1);
    expect(await sync(music, take)).toEqual(NONE);
    expectMatch(await syncWhole(music, take), -startMs);
  });

  test('a better place outside vetoes a partial fit inside', async () => {
    const chorus = cut(music, 0, 12_000);
    const a = join(cut(chorus, 0, 6000), song(2, 24_000), chorus);
    expect(await sync(a, filmed(chorus, 1))).toEqual(NONE);
  });

  test('a blurred fit in a repetitive song is refused while much of it is unheard', async () => {
    const bar = cut(music, 0, 4000);
    const backing = join(...Array<Float32Array>(20).fill(bar));
    const melody = song(2, 80_000);
    const a = backing.map((value, i) => value + melody[i]);
    const take = filmed(cut(a, 68_000, 12_000), 1, 0.5);
    expect(await sync(a, take)).toEqual(NONE);
    expect(await syncWhole(a, take)).toMatchObject(roughly(-68_000));
  });
});

describe('repeats', () => {
  test('every place of a chorus is listed, wherever it falls between frames', async () => {
    const gaps = fc.integer({ min: 1000, max: 1100 });
    const property = fc.asyncProperty(gaps, fc.boolean(), async (gapMs, isFilmed) => {
      const chorus = cut(music, 0, 6000);
      const a = join(song(2, 1000), chorus, song(3, gapMs), chorus, song(4, 1000));
      expect(await sync(a, isFilmed ? filmed(chorus, gapMs) : chorus)).toEqual({
        kind: 'repeats',
        candidatesMs: [near(-7000 - gapMs), near(-1000)],
      });
    });
    await fc.assert(property, { seed: 1, numRuns: 12 });
  });

  test('the longest overlap does not win an exact loop', async () => {
    const loop = join(...Array<Float32Array>(6).fill(cut(music, 0, 4010)));
    expect(await sync(loop, filmed(cut(loop, 500, 20_000), 1))).toEqual({
      kind: 'repeats',
      candidatesMs: expect.arrayContaining([near(-4510), near(-500), near(3510)]),
    });
  });

  test('a melody over a loop settles it', async () => {
    const melody = song(2, 24_000);
    const loop = join(...Array<Float32Array>(6).fill(cut(music, 0, 4000)));
    const a = loop.map((value, i) => value + 0.7 * melody[i]);
    expectMatch(await sync(a, filmed(cut(a, 8500, 12_000), 1)), -8500);
  });
});

describe('nothing in common', () => {
  test('another song at the same tempo is refused', async () => {
    const property = fc.asyncProperty(seeds, async seed => {
      expect(await sync(reference, filmed(song(seed + 2, 12_000), seed))).toEqual(NONE);
    });
    await fc.assert(property, { seed: 1, numRuns: 8 });
  });

  test.each([
    ['the same song at 0.75×', song(1, 30_000, 500 / 0.75)],
    ['stomps alone', filmed(silence(20_000), 1)],
    ['digital silence', silence(20_000)],
    ['half a second', cut(music, 0, 500)],
    ['an empty clip', silence(0)],
  ])('%s is refused', async (_, take) => {
    expect(await sync(reference, take)).toEqual(NONE);
    expect(await sync(take, reference)).toEqual(NONE);
  });
});
