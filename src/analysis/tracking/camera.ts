// Follows the camera from frame to frame on a thumbnail of the whole picture, and notices cuts.

import { align, pickLandmarks, travel, type Landmark, type Levels, type Luma } from './alignment';
import { compose, grow, IDENTITY, invert, mapEdges, type Edges, type Transform } from './grid';

const LEVELS = 3;
/** Landmarks are sought in squares this wide, from the finest level to the coarsest. */
const TILES = [6, 3, 2];
/** Less motion than this, in thumbnail pixels, is noise; the plate's own alignment picks it up. */
const STILL_PIXELS = 0.1;
/** The camera is also still if that keeps this much more of the edges than the estimate does. */
const STILL_LEAD = 0.05;
/** An edge's slope is at least this share of the picture's contrast, and is kept if its square changes by less than this share. */
const EDGE_SLOPE = 0.12;
const SAME_SLOPE = 0.2;
/** A cut keeps less than this share of the edges, and suddenly: a whip pan loses them for frames on end. */
const CUT_KEPT = 0.12;
const MIN_EDGES = 10;

interface Thumbnail {
  pyramid: Luma[];
  mean: number;
  deviation: number;
}

export interface CameraMove {
  /** The previous thumbnail, and what brings this one's brightness to it. */
  before: Luma;
  levels: Levels;
  /** From the previous thumbnail's pixels to this one's. */
  motion: Transform;
  cut: boolean;
}

function halve({ w, h, values }: Luma): Luma {
  const half = { w: w >> 1, h: h >> 1, values: new Uint8Array((w >> 1) * (h >> 1)) };
  const out = half.values;
  for (let y = 0, o = 0; y < half.h; y++) {
    for (let i = 2 * y * w, end = o + half.w; o < end; o++, i += 2) {
      out[o] = (values[i] + values[i + 1] + values[i + w] + values[i + w + 1] + 2) >> 2;
    }
  }
  return half;
}

function thumbnailOf(luma: Luma): Thumbnail {
  const pyramid = [luma];
  while (pyramid.length < LEVELS) pyramid.push(halve(pyramid[pyramid.length - 1]));
  const { values } = pyramid[LEVELS - 1];
  let [sum, squares] = [0, 0];
  for (let i = 0; i < values.length; i++) {
    sum += values[i];
    squares += values[i] * values[i];
  }
  const mean = sum / values.length;
  return { pyramid, mean, deviation: Math.sqrt(squares / values.length - mean * mean + 4) };
}

const shrink = (level: number): Transform => ({ x: 0, y: 0, scale: 2 ** -level });

function atLevel(motion: Transform, level: number): Transform {
  return compose(shrink(level), compose(motion, invert(shrink(level))));
}

/** The share of the edges that `motion` carries onto an edge of the same slope. */
function edgesKept(edges: Landmark[], { w, h, values }: Luma, motion: Transform, gain: number) {
  let [kept, tried] = [0, 0];
  for (const { x, y, slopeX, slopeY } of edges) {
    const toX = Math.floor(motion.x + motion.scale * (x + 0.5));
    const toY = Math.floor(motion.y + motion.scale * (y + 0.5));
    if (toX < 1 || toY < 1 || toX >= w - 1 || toY >= h - 1) continue;
    const i = toY * w + toX;
    const offX = (gain * (values[i + 1] - values[i - 1])) / 2 - slopeX;
    const offY = (gain * (values[i + w] - values[i - w])) / 2 - slopeY;
    tried++;
    if (offX * offX + offY * offY < SAME_SLOPE * (slopeX * slopeX + slopeY * slopeY)) kept++;
  }
  return kept / Math.max(tried, edges.length / 2, 1);
}

export class Camera {
  private previous: Thumbnail;
  private velocity = IDENTITY;
  private lastKept = 1;

  constructor(first: Luma) {
    this.previous = thumbnailOf(first);
  }

  /** `dancer` is in the thumbnail's pixels, and is left out of the estimate. */
  follow(luma: Luma, dancer: Edges): CameraMove {
    const [from, to] = [this.previous, thumbnailOf(luma)];
    this.previous = to;
    const gain = from.deviation / to.deviation;
    const levels = { gain, bias: from.mean - gain * to.mean };
    let motion = this.velocity;
    let landmarks: Landmark[] = [];
    for (let level = LEVELS - 1; level >= 0; level--) {
      const reference = from.pyramid[level];
      const area = { left: 0, top: 0, right: reference.w, bottom: reference.h };
      const avoid = grow(mapEdges(shrink(level), dancer), 1, 1);
      landmarks = pickLandmarks(reference, area, avoid, TILES[level], () => true);
      const refined = align(landmarks, to.pyramid[level], levels, atLevel(motion, level));
      motion = atLevel(refined, -level);
    }
    const edges = landmarks.filter(
      ({ slopeX, slopeY }) => Math.hypot(slopeX, slopeY) > EDGE_SLOPE * from.deviation,
    );
    const ifMoved = edgesKept(edges, luma, motion, gain);
    const ifStill = edgesKept(edges, luma, IDENTITY, gain);
    const kept = edges.length < MIN_EDGES ? this.lastKept : Math.max(ifMoved, ifStill);
    const cut = kept < CUT_KEPT && this.lastKept > 2 * CUT_KEPT;
    this.lastKept = kept;
    const isStill = ifStill > ifMoved + STILL_LEAD || travel(motion, luma.w, luma.h) < STILL_PIXELS;
    if (cut || isStill) motion = IDENTITY;
    this.velocity = motion;
    return { before: from.pyramid[0], levels, motion, cut };
  }
}
