import fc from 'fast-check';
import { Cancelled, type Pacer } from '../../../src/analysis/pacer';
import type { TrackFrame } from '../../../src/types/tracking';
import { BLACK, drawnVideo, type Scene } from '../../support/drawnReader';
import { expectFollowed, setUp, solo, strolling, trackAll, unhurried } from './rig';

const scene = solo(strolling);

function expectWellFormed(frames: TrackFrame[]) {
  frames.forEach(({ tMs, box, confidence }, n) => {
    expect(tMs).toBeGreaterThan(frames[n - 1]?.tMs ?? -1);
    expect(Math.min(box.w, box.h)).toBeGreaterThan(0);
    expect(Math.min(box.x, box.y, confidence)).toBeGreaterThanOrEqual(0);
    expect(Math.max(box.x + box.w, box.y + box.h, confidence)).toBeLessThan(1.0001);
  });
}

test('gives the same frames in stretches, each from a new reader, as in one go', async () => {
  const { tracker, open } = setUp(scene, strolling, 5000);
  const frames: TrackFrame[] = [];
  for (let untilMs = 700; tracker.state === 'tracking'; untilMs += 700) {
    frames.push(...(await tracker.run(open(), untilMs, unhurried)));
    expect(frames.at(-1)!.tMs).toBeGreaterThanOrEqual(Math.min(untilMs, 4900));
  }
  expect(frames).toEqual((await trackAll(scene, strolling, 5000)).frames);
  expect(await tracker.run(open(), Infinity, unhurried)).toEqual([]);
});

test('starts mid-clip with the seed, and decodes the first stretch only once', async () => {
  const seed = { tMs: 4010, box: strolling(4010) };
  const { tracker, open } = setUp(scene, strolling, 60_000, { seed });
  const reader = open();
  const frames = await tracker.run(reader, 7000, unhurried);
  expect(frames[0]).toEqual({ ...seed, confidence: 1, cut: false });
  expectFollowed(frames, strolling);
  expect(reader.work.seeks).toBe(1);
  expect(reader.work.resampled).toBeLessThan(3 * frames.length);
});

test('loses no frame when it is cancelled again and again', async () => {
  const { tracker, open } = setUp(scene, strolling, 3500);
  let rests = 0;
  const fickle: Pacer = {
    due: () => true,
    async rest() {
      if (++rests % 7 === 0) throw new Cancelled();
    },
  };
  const frames: TrackFrame[] = [];
  for (let finished = false; !finished;) {
    await tracker.run(open(), Infinity, fickle).then(
      last => (finished = frames.push(...last) > 0),
      error => expect(error).toBeInstanceOf(Cancelled),
    );
  }
  const whole = await trackAll(scene, strolling, 3500);
  expect(frames.map(frame => frame.tMs)).toEqual(whole.frames.map(frame => frame.tMs));
  expectFollowed(frames, strolling);
});

test('gives only the seed when it lies past the last frame', async () => {
  const seed = { tMs: 1000, box: strolling(0) };
  expect(await trackAll(scene, strolling, 1000, { seed })).toEqual({
    frames: [{ ...seed, confidence: 1, cut: false }],
    state: 'done',
  });
});

test('gives well-formed frames for any box, on any picture', async () => {
  const share = (min: number) => fc.double({ min, max: 1, noNaN: true });
  const anyBox = fc
    .record({ x: share(0), y: share(0), w: share(0.001), h: share(0.001) })
    .map(({ x, y, w, h }) => ({ x: x * (1 - w), y: y * (1 - h), w, h }));
  const blackout: Scene = tMs => (tMs > 600 ? () => BLACK : scene(tMs));
  const anyScene = fc.constantFrom(scene, blackout, () => () => BLACK);
  const anyVideo = fc.constantFrom(
    drawnVideo(1500),
    drawnVideo(1500, 16, 16),
    drawnVideo(1500, 4000, 40),
  );
  await fc.assert(
    fc.asyncProperty(anyBox, anyScene, anyVideo, async (box, shown, video) => {
      const { frames } = await trackAll(shown, () => box, 1500, { video });
      expect(frames.at(-1)!.tMs).toBeGreaterThan(1300);
      expectWellFormed(frames);
    }),
    { seed: 1, numRuns: 15 },
  );
});
