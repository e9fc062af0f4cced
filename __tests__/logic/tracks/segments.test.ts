import { boxAt, framesAround, standingAt } from '../../../src/analysis/tracks/playhead';
import { nextBatch } from '../../../src/analysis/tracks/schedule';
import {
  progressOf,
  resumeSeed,
  standingsOf,
  withTarget,
} from '../../../src/analysis/tracks/segments';

const DURATION_MS = 60_000;
const boxOf = (tMs: number) => ({ x: tMs / 100_000, y: 0.2, w: 0.1, h: 0.4 });

/** Frames 100 ms apart, which are unsure within `unsure`. */
function segment(startMs: number, untilMs: number, status = 'tracking', unsure = [0, 0]) {
  const frames = [];
  for (let tMs = startMs; tMs <= untilMs; tMs += 100) {
    const confidence = tMs >= unsure[0] && tMs < unsure[1] ? 0.19 : 0.2;
    frames.push({ tMs, box: boxOf(tMs), confidence, cut: false });
  }
  return { target: { id: `${startMs}`, startMs, initialBox: boxOf(startMs), status }, frames };
}
const standings = (segments, times: number[]) =>
  times.map(tMs => standingAt(standingsOf(segments, DURATION_MS), tMs));

test('a dancer is lost after one second under 0.2, and no sooner', () => {
  expect(standings([segment(0, 9000, 'tracking', [2000, 2900])], [2800, 3000])).not.toContain(
    'lost',
  );
  expect(standings([segment(0, 9000, 'tracking', [2000, 5000])], [2950, 3000, 4950, 5000])).toEqual(
    ['following', 'lost', 'lost', 'following'],
  );
});

test('there is no box before the first, and none that is stale beyond what is done', () => {
  expect(standings([segment(5000, 9000)], [1000, 5000, 9000, 9500])).toEqual([
    'untracked',
    'following',
    'following',
    'catchingUp',
  ]);
});

test('a loss or a failure lasts until the next box', () => {
  const failed = { ...segment(20_000, 22_000), failed: true };
  const segments = [segment(0, 3000, 'lost'), failed, segment(40_000, 60_000, 'done')];
  expect(standings(segments, [10_000, 21_000, 30_000, 59_999])).toEqual([
    'lost',
    'following',
    'failed',
    'following',
  ]);
  expect(progressOf(segments, DURATION_MS)).toBe(1);
});

test('a box that is put before another keeps it', () => {
  const segments = withTarget([segment(30_000, 45_000)], segment(0, 0).target, 30_000);
  expect(segments.map(({ frames }) => frames.length)).toEqual([0, 151]);
  expect(progressOf(segments, DURATION_MS)).toBe(0.25);
});

test('tracking resumes from the last frame that it was sure of', () => {
  expect(resumeSeed(segment(0, 3000, 'lost', [2000, 9000])).tMs).toBe(1900);
});

test('the box glides between frames, but not across a cut', () => {
  const { frames } = segment(0, 9000);
  frames[31].cut = true;
  const near = framesAround(frames, 2050, 4050);
  expect(near).toHaveLength(22);
  expect(boxAt(near, 2050).x).toBeCloseTo(boxOf(2050).x, 9);
  expect(boxAt(near, 3090)).toEqual(boxOf(3000));
});

test('the segment under the playhead is tracked first, in batches that grow with its lead', () => {
  const segments = [segment(0, 1000), segment(30_000, 40_000)];
  const batchAt = (playheadMs: number) => nextBatch(segments, () => true, playheadMs, DURATION_MS);
  expect(batchAt(39_000)).toMatchObject({ segment: segments[1], untilMs: 43_000, last: false });
  expect(batchAt(31_000)).toMatchObject({ segment: segments[1], untilMs: 49_000 });
  expect(batchAt(500)).toMatchObject({ segment: segments[0], untilMs: 4000 });
  expect(nextBatch(segments, () => false, 0, DURATION_MS)).toBeNull();
});
