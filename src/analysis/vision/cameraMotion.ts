import { quantile, type Grey } from './grey';
import type { Landmark } from './landmarks';

/**
 * How the scenery moves from one image to another. The pixel that is (x, y) from the centre moves
 * by (dx + zoom·x − turn·y, dy + turn·x + zoom·y), and its brightness is multiplied by `gain`.
 */
export interface CameraMotion {
  dx: number;
  dy: number;
  zoom: number;
  turn: number;
  gain: number;
  /** How far most landmarks are from where this puts them, in pixels: parallax, or a failed fit. */
  misfit: number;
}

export const NO_MOTION: CameraMotion = { dx: 0, dy: 0, zoom: 0, turn: 0, gain: 1, misfit: 0 };

/** A prime, so that the pixels that tell the exposure do not line up with the rows. */
const GAIN_STEP = 149;
const MIN_LANDMARKS = 12;
const NOISE_LEVELS = 4;
const NOISE_SQUARED = NOISE_LEVELS ** 2;
/** With this share of the landmarks unchanged, the camera stands still and the fit is skipped. */
const STILL_SHARE = 0.75;
/** Dancers may hold the landmarks beyond this share, so those do not count towards the misfit. */
const SCENERY_SHARE = 0.65;
/** A landmark that is further off than this, in grey levels, counts as simply wrong. */
const MISMATCH_LEVELS = 20;
/** In pixels, sideways. Cameras tilt less than they pan, so it is half that up and down. */
const SEARCH_RADIUS = 12;
/** In grey levels a landmark for each pixel of shift, so that a plain scene counts as still. */
const SHIFT_COST = 1 / 8;
const SEARCH_LANDMARKS = 60;
/** How far a landmark may be from its place and still pull, in pixels, in each round of the fit. */
const FIT_REACHES = [2, 1.5, 1, 0.7, 0.5, 0.4, 0.3];
/** A fit has settled when a round moves the picture by less than this many pixels. */
const SETTLED = 0.05;
/** Holds a parameter that the scene leaves open, such as a slide along stripes. */
const DAMPING = 0.5;

/** The most that the motion moves any pixel, near enough. */
export function travelOf(motion: CameraMotion, { w, h }: Grey): number {
  const radius = Math.hypot(w, h) / 2;
  return Math.hypot(motion.dx, motion.dy) + Math.hypot(motion.zoom, motion.turn) * radius;
}

/** The change of exposure, once `motion` has lined the images up. */
function gainBetween(from: Grey, to: Grey, motion: CameraMotion): number {
  const { w, h, data } = from;
  const ratios: number[] = [];
  for (let i = 0; i < data.length; i += GAIN_STEP) {
    const ratio = movedLevel(to, motion, (i % w) - w / 2, Math.floor(i / w) - h / 2) / data[i];
    if (Number.isFinite(ratio)) ratios.push(ratio);
  }
  return motion.gain * quantile(ratios, 0.5) || 1;
}

function stillShare(landmarks: Landmark[], { data }: Grey, gain: number): number {
  let still = 0;
  for (const { index, level } of landmarks) {
    const error = data[index] - gain * level;
    if (error < NOISE_LEVELS && error > -NOISE_LEVELS) still++;
  }
  return still / landmarks.length;
}

/** The whole-pixel shift that fits best. */
function searchShift(landmarks: Landmark[], { w, data }: Grey, gain: number): CameraMotion {
  const step = Math.ceil(landmarks.length / SEARCH_LANDMARKS);
  const sample = landmarks.filter((_, i) => i % step === 0);
  const indices = sample.map(landmark => landmark.index);
  const levels = sample.map(landmark => Math.round(landmark.level * gain));
  const count = sample.length;
  const last = data.length - 1;
  const best = { ...NO_MOTION, gain };
  let lowest = Infinity;
  for (const { dx, dy, distance } of SHIFTS) {
    const offset = dy * w + dx;
    let cost = SHIFT_COST * distance * count;
    for (let k = 0; k < count && cost < lowest; k++) {
      const i = indices[k] + offset;
      const error = i < 0 || i > last ? MISMATCH_LEVELS : data[i] - levels[k];
      const size = error < 0 ? -error : error;
      cost += size < MISMATCH_LEVELS ? size : MISMATCH_LEVELS;
    }
    if (cost < lowest) {
      lowest = cost;
      best.dx = dx;
      best.dy = dy;
    }
  }
  return best;
}

const SPAN = 2 * SEARCH_RADIUS + 1;
/** Every other shift, as on a chessboard, the nearest first. The fit makes up the last pixel. */
const SHIFTS = Array.from({ length: SPAN * SPAN }, (_, i) => {
  const dx = (i % SPAN) - SEARCH_RADIUS;
  const dy = Math.floor(i / SPAN) - SEARCH_RADIUS;
  return { dx, dy, distance: Math.hypot(dx, dy) };
})
  .filter(({ dx, dy, distance }) => Math.hypot(dx, 2 * dy) <= SEARCH_RADIUS && (dx + dy) % 2 === 0)
  .sort((a, b) => a.distance - b.distance);

/** Solves a positive definite system, given as rows that end in their right-hand sides. */
function solve(rows: number[][]): number[] {
  rows.forEach((pivot, i) => {
    for (const row of rows) {
      if (row === pivot) continue;
      const factor = row[i] / pivot[i];
      for (let k = i; k < row.length; k++) row[k] -= factor * pivot[k];
    }
  });
  return rows.map((row, i) => row[rows.length] / row[i]);
}

/** One Gauss–Newton step, in which a landmark's pull fades as it strays beyond `reach` pixels. */
function fitStep(landmarks: Landmark[], to: Grey, motion: CameraMotion, reach: number): number[] {
  const fade = 1 / (reach * reach);
  // Sums over the derivatives by dx (x), dy (y), zoom (z) and turn (t), and the error (e).
  let [xx, xy, xz, xt, yy, yz, yt, zz, zt, tt] = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0];
  let [xe, ye, ze, te] = [0, 0, 0, 0];
  for (let k = 0; k < landmarks.length; k++) {
    const { x, y, level, gx, gy } = landmarks[k];
    const error = level - movedLevel(to, motion, x, y);
    if (Number.isNaN(error)) continue;
    const steepness = gx * gx + gy * gy + NOISE_SQUARED;
    const stray = 1 + (error * error * fade) / steepness;
    const weight = 1 / (steepness * stray * stray);
    const gz = gx * x + gy * y;
    const gt = gy * x - gx * y;
    const wx = weight * gx;
    const wy = weight * gy;
    const wz = weight * gz;
    const wt = weight * gt;
    xx += wx * gx;
    xy += wx * gy;
    xz += wx * gz;
    xt += wx * gt;
    yy += wy * gy;
    yz += wy * gz;
    yt += wy * gt;
    zz += wz * gz;
    zt += wz * gt;
    tt += wt * gt;
    xe += wx * error;
    ye += wy * error;
    ze += wz * error;
    te += wt * error;
  }
  const atEdge = (DAMPING * (to.w ** 2 + to.h ** 2)) / 4;
  return solve([
    [xx + DAMPING, xy, xz, xt, xe],
    [xy, yy + DAMPING, yz, yt, ye],
    [xz, yz, zz + atEdge, zt, ze],
    [xt, yt, zt, tt + atEdge, te],
  ]);
}

/** Bilinear. The point must lie before the last row and column. */
export function levelAt(data: Uint8Array, w: number, x: number, y: number): number {
  const column = x | 0;
  const row = y | 0;
  const i = row * w + column;
  const across = x - column;
  const above = data[i] + across * (data[i + 1] - data[i]);
  const below = data[i + w] + across * (data[i + w + 1] - data[i + w]);
  return above + (y - row) * (below - above);
}

/** What `to` shows of the point that was (x, y) from the centre, as exposed then. NaN if it has left. */
export function movedLevel(to: Grey, motion: CameraMotion, x: number, y: number): number {
  const { w, h, data } = to;
  const { dx, dy, zoom, turn, gain } = motion;
  const u = w / 2 + dx + x + zoom * x - turn * y;
  const v = h / 2 + dy + y + turn * x + zoom * y;
  return u < 0 || v < 0 || u >= w - 1 || v >= h - 1 ? NaN : levelAt(data, w, u, v) / gain;
}

function misfitOf(landmarks: Landmark[], to: Grey, motion: CameraMotion): number {
  const misses: number[] = [];
  for (const { x, y, level, gx, gy } of landmarks) {
    const error = level - movedLevel(to, motion, x, y);
    if (!Number.isNaN(error)) misses.push((error * error) / (gx * gx + gy * gy + NOISE_SQUARED));
  }
  return misses.length < MIN_LANDMARKS ? Infinity : Math.sqrt(quantile(misses, SCENERY_SHARE));
}

/**
 * Fits the camera's motion to the landmarks of `from`. It starts from `guess`, or else searches
 * shifts of a few pixels. A scene with too few edges to tell counts as still.
 */
export function estimateCameraMotion(
  from: Grey,
  landmarks: Landmark[],
  to: Grey,
  guess?: CameraMotion,
): CameraMotion {
  const gain = gainBetween(from, to, guess ?? NO_MOTION);
  if (landmarks.length < MIN_LANDMARKS || stillShare(landmarks, to, gain) > STILL_SHARE) {
    return { ...NO_MOTION, gain };
  }
  const motion = guess ? { ...guess, gain } : searchShift(landmarks, to, gain);
  for (const reach of FIT_REACHES) {
    const [dx, dy, zoom, turn] = fitStep(landmarks, to, motion, reach);
    motion.dx += dx;
    motion.dy += dy;
    motion.zoom += zoom;
    motion.turn += turn;
    if (travelOf({ ...motion, dx, dy, zoom, turn }, to) < SETTLED) break;
  }
  motion.gain = gainBetween(from, to, motion);
  return { ...motion, misfit: misfitOf(landmarks, to, motion) };
}
