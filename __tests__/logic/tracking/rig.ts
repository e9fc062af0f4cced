import { overlapRatio, WHOLE_FRAME } from '../../../src/analysis/geometry';
import type { Pacer } from '../../../src/analysis/pacer';
import { createTracker, type Tracker, type TrackerOptions } from '../../../src/analysis/tracking';
import type { Rect } from '../../../src/types/geometry';
import type { TrackFrame } from '../../../src/types/tracking';
import {
  drawnReader,
  drawnVideo,
  figure,
  layered,
  room,
  type DrawnReader,
  type Scene,
} from '../../support/drawnReader';

/** Where a dancer is at a time. */
export type Path = (tMs: number) => Rect;

export const unhurried: Pacer = { due: () => false, rest: async () => {} };

/** A dancer `h` of the frame tall, with their middle at `x` and their feet at `feet`. */
export function standing(x: number, h = 0.4, feet = 0.8): Rect {
  return { x: x - 0.14 * h, y: feet - h, w: 0.28 * h, h };
}

export const strolling: Path = tMs => standing(0.3 + tMs / 20_000);

export function solo(path: Path): Scene {
  return tMs => layered(room, figure(path(tMs), tMs));
}

export function setUp(
  scene: Scene,
  path: Path,
  durationMs: number,
  options: Partial<TrackerOptions> = {},
): { tracker: Tracker; open(): DrawnReader } {
  const video = drawnVideo(durationMs);
  const seed = { tMs: 0, box: path(0) };
  return {
    tracker: createTracker({ video, seed, picture: WHOLE_FRAME, redetect: true, ...options }),
    open: () => drawnReader(video, scene),
  };
}

export async function trackAll(
  ...args: Parameters<typeof setUp>
): Promise<{ frames: TrackFrame[]; state: Tracker['state'] }> {
  const { tracker, open } = setUp(...args);
  return { frames: await tracker.run(open(), Infinity, unhurried), state: tracker.state };
}

export function between(frames: TrackFrame[], fromMs: number, toMs = Infinity): TrackFrame[] {
  const within = frames.filter(({ tMs }) => tMs >= fromMs && tMs <= toMs);
  expect(within).not.toHaveLength(0);
  return within;
}

/** The frames are confident, and their boxes lie on the dancer. */
export function expectFollowed(frames: TrackFrame[], path: Path, leastOverlap = 0.7): void {
  const overlaps = frames.map(({ tMs, box }) => overlapRatio(box, path(tMs)));
  expect(overlaps.reduce((a, b) => a + b) / overlaps.length).toBeGreaterThan(leastOverlap);
  expect(Math.min(...frames.map(frame => frame.confidence))).toBeGreaterThanOrEqual(0.2);
}
