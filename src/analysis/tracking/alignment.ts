// Finds how the camera moved between two pictures, by robust Lucas–Kanade on a few sharp points.

import { holds, type Edges, type Transform } from './grid';

/** Brightness, row by row. */
export interface Luma {
  w: number;
  h: number;
  values: Uint8Array | Int16Array;
}

/** A sharp point of the reference picture, with its brightness and that brightness's slope. */
export interface Landmark {
  x: number;
  y: number;
  value: number;
  slopeX: number;
  slopeY: number;
}

/** Brings a picture's brightness to the reference's: `value × gain + bias`. */
export interface Levels {
  gain: number;
  bias: number;
}

/** A squared slope under this is compression noise. */
const MIN_SHARPNESS = 6;
/** Keeps faint points from counting as much as sharp ones. In squared levels. */
const NOISE = 30;
/** A point that is this many pixels off after the first step belongs to something that moves. */
const OUTLIER_PIXELS = 0.3;
const MAX_STEPS = 4;
const SETTLED_PIXELS = 0.03;
/** Holds still whatever the points say nothing about, such as sliding along a bare skirting board. */
const STIFFNESS = 1;

/**
 * The sharpest point on the diagonal of each `tile`-wide square of `area`, outside `avoid`. `unit` is
 * what one level of brightness is stored as.
 */
export function pickLandmarks(
  { w, values }: Luma,
  area: Edges,
  avoid: Edges,
  tile: number,
  usable: (index: number) => boolean,
  unit = 1,
): Landmark[] {
  const landmarks: Landmark[] = [];
  for (let top = area.top + 1; top + tile < area.bottom; top += tile) {
    for (let left = area.left + 1; left + tile < area.right; left += tile) {
      if (holds(avoid, left + (tile >> 1), top + (tile >> 1))) continue;
      let best = -1;
      let sharpest = 4 * MIN_SHARPNESS * unit * unit;
      for (let step = 0, i = top * w + left; step < tile; step++, i += w + 1) {
        const across = values[i + 1] - values[i - 1];
        const down = values[i + w] - values[i - w];
        const sharpness = across * across + down * down;
        if (sharpness > sharpest) {
          sharpest = sharpness;
          best = i;
        }
      }
      if (best < 0 || !usable(best)) continue;
      landmarks.push({
        x: best % w,
        y: (best / w) | 0,
        value: values[best] / unit,
        slopeX: (values[best + 1] - values[best - 1]) / (2 * unit),
        slopeY: (values[best + w] - values[best - w]) / (2 * unit),
      });
    }
  }
  return landmarks;
}

/** Refines `guess`, which takes the landmarks' picture to `target`. It reaches about two pixels. */
export function align(
  landmarks: Landmark[],
  target: Luma,
  { gain, bias }: Levels,
  guess: Transform,
): Transform {
  const { w, h, values } = target;
  const [midX, midY] = [w / 2, h / 2];
  let { x: shiftX, y: shiftY, scale } = guess;
  for (let step = 0; step < MAX_STEPS; step++) {
    const strictness = 1 / (step === 0 ? 1 : OUTLIER_PIXELS ** 2);
    // A pixel's value belongs to its middle, half a pixel in.
    const originX = shiftX + (scale - 1) / 2;
    const originY = shiftY + (scale - 1) / 2;
    let [xx, xy, xz, yy, yz, zz] = [STIFFNESS, 0, 0, STIFFNESS, 0, STIFFNESS * midX * midY];
    let [ex, ey, ez] = [0, 0, 0];
    for (let n = 0; n < landmarks.length; n++) {
      const { x, y, value, slopeX, slopeY } = landmarks[n];
      const atX = originX + scale * x;
      const atY = originY + scale * y;
      if (atX < 0 || atY < 0 || atX >= w - 1 || atY >= h - 1) continue;
      const i = (atY | 0) * w + (atX | 0);
      const across = atX - (atX | 0);
      const upper = values[i] + (values[i + 1] - values[i]) * across;
      const lower = values[i + w] + (values[i + w + 1] - values[i + w]) * across;
      const error = value - (upper + (lower - upper) * (atY - (atY | 0))) * gain - bias;
      const sharpness = slopeX * slopeX + slopeY * slopeY + NOISE;
      const doubt = sharpness + strictness * error * error;
      const weight = sharpness / (doubt * doubt);
      const slopeZ = slopeX * (x - midX) + slopeY * (y - midY);
      const alongX = weight * slopeX;
      const alongY = weight * slopeY;
      const alongZ = weight * slopeZ;
      xx += alongX * slopeX;
      xy += alongX * slopeY;
      xz += alongX * slopeZ;
      yy += alongY * slopeY;
      yz += alongY * slopeZ;
      zz += alongZ * slopeZ;
      ex += alongX * error;
      ey += alongY * error;
      ez += alongZ * error;
    }
    // The zoom is eliminated first, which leaves two equations for the shift.
    const [a, b, c] = [xx - (xz * xz) / zz, xy - (xz * yz) / zz, yy - (yz * yz) / zz];
    const [p, q] = [ex - (xz * ez) / zz, ey - (yz * ez) / zz];
    const moveX = (c * p - b * q) / (a * c - b * b);
    const moveY = (a * q - b * p) / (a * c - b * b);
    const zoom = (ez - xz * moveX - yz * moveY) / zz;
    shiftX += moveX - zoom * midX;
    shiftY += moveY - zoom * midY;
    scale += zoom;
    if (Math.hypot(moveX, moveY, zoom * midX) < SETTLED_PIXELS) break;
  }
  return { x: shiftX, y: shiftY, scale };
}

/** How far `motion` carries the points of a `w × h` picture, roughly at most. */
export function travel({ x, y, scale }: Transform, w: number, h: number): number {
  const zoom = scale - 1;
  return Math.hypot(x + (zoom * w) / 2, y + (zoom * h) / 2) + (Math.abs(zoom) * h) / 2;
}
