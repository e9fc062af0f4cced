// Follows the camera from frame to frame on a thumbnail of the whole picture, and notices cuts.

import { align, pickLandmarks, travel, type Levels, type Luma } from './alignment';
import { compose, grow, IDENTITY, invert, mapEdges, type Edges, type Transform } from './grid';

const LEVELS = 3;
/** Landmarks are sought in squares this wide, from the finest level to the coarsest. */
const TILES = [6, 3, 2];
/** Less motion than this, in thumbnail pixels, is noise; the plate's own alignment picks it up. */
const STILL_PIXELS = 0.1;
/** A cut leaves this much of the picture's contrast unexplained, beyond what has been usual. */
const CUT_MISMATCH = 0.22;
const USUAL_RATE = 0.3;

interface Thumbnail {
  pyramid: Luma[];
  mean: number;
  deviation: number;
}

export interface CameraMove {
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

/** The mean difference after alignment, each pixel's capped at `contrast`, as a share of that. */
function mismatch(from: Luma, to: Luma, motion: Transform, levels: Levels, contrast: number) {
  let [sum, count] = [0, 0];
  for (let y = 0; y < from.h; y += 2) {
    const toY = Math.floor(motion.y + motion.scale * (y + 0.5));
    if (toY < 0 || toY >= to.h) continue;
    for (let x = 0; x < from.w; x += 2) {
      const toX = Math.floor(motion.x + motion.scale * (x + 0.5));
      if (toX < 0 || toX >= to.w) continue;
      const seen = to.values[toY * to.w + toX] * levels.gain + levels.bias;
      sum += Math.min(contrast, Math.abs(seen - from.values[y * from.w + x]));
      count++;
    }
  }
  return count === 0 ? 1 : sum / (count * contrast);
}

export class Camera {
  private previous: Thumbnail;
  private velocity = IDENTITY;
  private usualMismatch: number | null = null;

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
    for (let level = LEVELS - 1; level >= 0; level--) {
      const reference = from.pyramid[level];
      const area = { left: 0, top: 0, right: reference.w, bottom: reference.h };
      const avoid = grow(mapEdges(shrink(level), dancer), 1, 1);
      const landmarks = pickLandmarks(reference, area, avoid, TILES[level], () => true);
      const refined = align(landmarks, to.pyramid[level], levels, atLevel(motion, level));
      motion = atLevel(refined, -level);
    }
    const unexplained = mismatch(
      from.pyramid[1],
      to.pyramid[1],
      atLevel(motion, 1),
      levels,
      from.deviation,
    );
    const usual = this.usualMismatch ?? unexplained;
    const cut = unexplained > usual + CUT_MISMATCH;
    this.usualMismatch = usual + USUAL_RATE * (unexplained - usual);
    if (cut || travel(motion, luma.w, luma.h) < STILL_PIXELS) motion = IDENTITY;
    this.velocity = motion;
    return { motion, cut };
  }
}
