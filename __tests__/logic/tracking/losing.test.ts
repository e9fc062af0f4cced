import { LOST_AFTER_MS, LOST_CONFIDENCE } from '../../../src/constants/limits';
import type { TrackFrame } from '../../../src/types/tracking';
import {
  BLUE,
  figure,
  layered,
  room,
  type Layer,
  type Paint,
  type Scene,
} from '../../support/drawnReader';
import { between, expectFollowed, solo, standing, strolling, trackAll, type Path } from './rig';

const otherRoom: Paint = (x, y) => room(1.3 * y + 0.37, 0.8 * x + 0.21);

function expectUnsure(frames: TrackFrame[]) {
  expect(Math.max(...frames.map(frame => frame.confidence))).toBeLessThan(LOST_CONFIDENCE);
}

test('rides out a brief occlusion without searching', async () => {
  const panel: Layer = x => (x > 0.3 && x < 0.6 ? [150, 90, 110] : null);
  const scene: Scene = tMs =>
    tMs > 3000 && tMs < 3700 ? layered(solo(strolling)(tMs), panel) : solo(strolling)(tMs);
  const { frames, state } = await trackAll(scene, strolling, 5000, { redetect: false });
  expectUnsure(between(frames, 3300, 3650));
  expectFollowed(between(frames, 4000), strolling);
  expect(state).toBe('done');
});

describe('a dancer who vanishes, and comes back across the room', () => {
  const path: Path = tMs =>
    tMs < 3000 ? standing(0.2 + tMs / 40_000) : standing(1 - tMs / 30_000);
  const scene: Scene = tMs => (tMs >= 3000 && tMs < 5000 ? room : solo(path)(tMs));

  test('is given up after a second without re-detection', async () => {
    const { frames, state } = await trackAll(scene, path, 7500, { redetect: false });
    const firstUnsure = frames.find(frame => frame.confidence < LOST_CONFIDENCE)!;
    expect(state).toBe('lost');
    expect(firstUnsure.tMs).toBeLessThan(3300);
    expect(frames.at(-1)!.tMs - firstUnsure.tMs).toBeGreaterThanOrEqual(LOST_AFTER_MS);
    expect(frames.at(-1)!.tMs - firstUnsure.tMs).toBeLessThan(LOST_AFTER_MS + 150);
  });

  test('is found again with it', async () => {
    const { frames, state } = await trackAll(scene, path, 7500);
    expectUnsure(between(frames, 3300, 4950));
    expectFollowed(between(frames, 6200), path);
    expect(state).toBe('done');
  });

  test.each<[string, (tMs: number) => Layer]>([
    ['a stranger', tMs => figure(standing(0.7), tMs, BLUE)],
    ['their motionless picture', () => figure(standing(0.7), 0)],
  ])('is not mistaken for %s', async (_, decoy) => {
    const withDecoy: Scene = tMs => layered(tMs < 3000 ? scene(tMs) : room, decoy(tMs));
    const { frames } = await trackAll(withDecoy, path, 6000);
    expectUnsure(between(frames, 3300));
  });
});

describe('a cut', () => {
  const cutTo = (cutMs: number, after: Path) => {
    const path: Path = tMs => (tMs < cutMs ? strolling(tMs) : after(tMs));
    const scene: Scene = tMs => layered(tMs < cutMs ? room : otherRoom, figure(path(tMs), tMs));
    return { path, scene };
  };

  test.each([1000, 3000])(
    'at %d ms is flagged once, and the dancer is found at another size',
    async cutMs => {
      const { path, scene } = cutTo(cutMs, () => standing(0.75, 0.7, 0.9));
      const { frames } = await trackAll(scene, path, cutMs + 2000);
      expect(frames.filter(frame => frame.cut)).toEqual([between(frames, cutMs)[0]]);
      expectFollowed(between(frames, cutMs), path);
    },
  );

  test('that leaves the dancer in place needs no re-detection', async () => {
    const { path, scene } = cutTo(3000, strolling);
    const { frames } = await trackAll(scene, path, 5000, { redetect: false });
    expectFollowed(frames, path);
  });

  test('that moves the dancer loses them without re-detection', async () => {
    const { path, scene } = cutTo(3000, () => standing(0.9));
    const { frames, state } = await trackAll(scene, path, 6000, { redetect: false });
    expectUnsure(between(frames, 3000));
    expect(state).toBe('lost');
  });
});
