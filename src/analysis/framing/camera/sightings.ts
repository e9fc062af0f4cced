// Reduces a tracker's boxes to what an operator would notice: where the dancer is, how far they
// reach, and how tall they stand.

import type { Rect } from '../../../types/geometry';
import type { TrackFrame } from '../../../types/tracking';
import { clamp } from '../../geometry';
import { HORIZON_KNOTS, KNOT_MS } from './timing';

/** A box this many body heights from its neighbours is on something else; no dancer darts so far and back. */
const STRAY_HEIGHTS = 0.8;
/** Raised arms on a crouching dancer stay under this multiple of the neighbouring boxes' height. */
const STRAY_GROWTH = 1.8;
/** A pose must last over half of this to be taken for the dancer's size. */
const STATURE_KNOTS = 8000 / KNOT_MS;
/** The most that height changes per unit that the feet move, as when the lens zooms on the waist. */
const HEIGHT_PER_FOOT_SHIFT = 2;

/** The dancer around one knot. */
export interface Sighting {
  /** Everything that the boxes cover. */
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** The largest single box. */
  widest: number;
  tallest: number;
  /** The typical box. */
  middle: number;
  feet: number;
  height: number;
  /** The standing height at this distance, whatever the pose. */
  stature: number;
}

function median(values: Float64Array, count: number): number {
  const sorted = values.subarray(0, count).sort();
  return (sorted[(count - 1) >> 1] + sorted[count >> 1]) / 2;
}

/** `around` are the boxes of this knot and its two neighbours, which outvote a brief error. */
function sight(boxes: Rect[], around: Rect[], squareness: number): Sighting | null {
  const count = around.length;
  const middles = new Float64Array(count);
  const bottoms = new Float64Array(count);
  const heights = new Float64Array(count);
  for (let i = 0; i < count; i++) {
    const { x, y, w, h } = around[i];
    middles[i] = x + w / 2;
    bottoms[i] = y + h;
    heights[i] = h;
  }
  const middle = median(middles, count);
  const feet = median(bottoms, count);
  const height = median(heights, count);

  let left = Infinity;
  let right = -Infinity;
  let top = Infinity;
  let bottom = -Infinity;
  let widest = 0;
  let tallest = 0;
  for (const { x, y, w, h } of boxes) {
    const distance = Math.hypot((x + w / 2 - middle) / squareness, y + h - feet);
    if (distance > STRAY_HEIGHTS * height || h > STRAY_GROWTH * height) continue;
    if (x < left) left = x;
    if (x + w > right) right = x + w;
    if (y < top) top = y;
    if (y + h > bottom) bottom = y + h;
    if (w > widest) widest = w;
    if (h > tallest) tallest = h;
  }
  if (tallest === 0) return null;
  return { left, right, top, bottom, widest, tallest, middle, feet, height, stature: height };
}

/**
 * A dancer who comes nearer or goes away moves their feet up or down the frame; one who crouches or
 * reaches does not. So each recent height is brought as near to today's as the feet can explain,
 * and their median is the stature.
 */
function measureStatures(sightings: (Sighting | null)[]): void {
  const votes = new Float64Array(STATURE_KNOTS + HORIZON_KNOTS);
  sightings.forEach((now, index) => {
    if (!now) return;
    // The opening knots have no past, so they share what the camera sees before its first move.
    const end = Math.min(sightings.length, Math.max(index + 1, HORIZON_KNOTS));
    let count = 0;
    for (let i = Math.max(0, index - STATURE_KNOTS); i < end; i++) {
      const then = sightings[i];
      if (!then) continue;
      const explained = then.height + HEIGHT_PER_FOOT_SHIFT * (now.feet - then.feet);
      votes[count++] =
        explained > then.height
          ? clamp(now.height, then.height, explained)
          : clamp(now.height, explained, then.height);
    }
    now.stature = median(votes, count);
  });
}

/** One entry for each of `count` knots from `startMs`; null where the dancer is not seen. */
export function sightDancer(
  frames: readonly TrackFrame[],
  startMs: number,
  count: number,
  squareness: number,
): (Sighting | null)[] {
  const cells = Array.from({ length: count + 1 }, (): Rect[] => []);
  for (const { tMs, box } of frames) cells[Math.round((tMs - startMs) / KNOT_MS)]?.push(box);
  const sightings = cells
    .slice(0, count)
    .map((boxes, i) =>
      boxes.length
        ? sight(boxes, boxes.concat(cells[i - 1] ?? [], cells[i + 1]), squareness)
        : null,
    );
  measureStatures(sightings);
  return sightings;
}
