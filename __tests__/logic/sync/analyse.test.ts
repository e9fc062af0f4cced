import { sourceOver } from '../../../bench/tasks/sync';
import { Cancelled, createPacer, type Pacer } from '../../../src/analysis/pacer';
import { analyseClip, matchClips } from '../../../src/analysis/sync';
import { SYNC_MAX_OFFSET_MS, SYNC_SPAN_MS } from '../../../src/constants/limits';
import { BEAT_MS, cut, filmed, join, silence, song, stereoOf } from '../../support/music';
import { analyse, expectMatch, tireless } from './rig';

const music = song(1, 15_000);
const take = filmed(cut(music, 3000, 10_000), 1);

test.each([
  ['inverted stereo', 1, -1],
  ['a dead left channel', 0, 1],
  ['a dead right channel', 1, 0],
  ['reversed polarity', -1, -1],
  ['very quiet audio', 1e-4, 1e-4],
])('%s matches', async (_, left, right) => {
  const b = await analyseClip(sourceOver(stereoOf(take, left, right)), SYNC_SPAN_MS, tireless);
  expectMatch(await matchClips(await analyse(music), b, SYNC_MAX_OFFSET_MS, tireless), -3000);
});

test('the span stops at the end of the clip', async () => {
  expect((await analyse(music, 5000)).spanMs).toBe(5000);
  expect((await analyse(music, Infinity)).spanMs).toBe(15_000);
});

test('a long clip is read a minute at a time, and again only where it matches', async () => {
  const source = sourceOver(stereoOf(join(silence(300_000), music)));
  const read = jest.spyOn(source, 'read');
  const a = await analyseClip(source, Infinity, tireless);
  expect(Math.max(...read.mock.calls.map(([from, to]) => to - from))).toBe(SYNC_SPAN_MS);
  read.mockClear();
  expectMatch(await matchClips(a, await analyse(take), Infinity, tireless), -303_000);
  expect(read).toHaveBeenCalled();
  expect(Math.min(...read.mock.calls.map(([from]) => from))).toBeGreaterThan(300_000);
});

describe('the onset curve', () => {
  test('peaks on the beats, and stays within 0–1', async () => {
    const { stepMs, strength } = (await analyse(music)).onsets;
    const isOnBeat = (i: number) => (i * stepMs + 40) % BEAT_MS <= 80;
    const beats = Array.from(strength.keys()).filter(i => strength[i] > 0.6);
    expect(beats.length).toBeGreaterThan(20);
    expect(beats.filter(isOnBeat).length / beats.length).toBeGreaterThan(0.9);
    expect(Math.min(...strength)).toBe(0);
    expect(Math.max(...strength)).toBe(1);
  });

  test('is flat for silence', async () => {
    expect(new Set((await analyse(silence(3000))).onsets.strength)).toEqual(new Set([0]));
  });
});

describe.each(['analysis', 'matching'])('%s', stage => {
  async function run(pacer: Pacer, onProgress?: (share: number) => void) {
    return stage === 'analysis'
      ? analyseClip(sourceOver(stereoOf(music)), Infinity, pacer, onProgress)
      : matchClips(await analyse(music), await analyse(take), Infinity, pacer, onProgress);
  }

  test('reports rising progress up to 1', async () => {
    const shares: number[] = [];
    await run({ ...tireless, due: () => true }, share => shares.push(share));
    expect(shares.length).toBeGreaterThan(10);
    expect(shares).toEqual([...shares].sort((x, y) => x - y));
    expect(shares.at(-1)).toBe(1);
  });

  test('stops when cancelled', async () => {
    await expect(run(createPacer(AbortSignal.abort(), async () => {}))).rejects.toThrow(Cancelled);
  });
});

test('jobs that take turns do not disturb each other', async () => {
  const eager = { ...tireless, due: () => true };
  const job = async (b: Float32Array) => {
    const sound = await analyseClip(sourceOver(stereoOf(b)), Infinity, eager);
    return matchClips(await analyse(music), sound, Infinity, eager);
  };
  const other = cut(music, 1234, 10_000);
  expect(await Promise.all([job(take), job(other)])).toEqual([await job(take), await job(other)]);
});
