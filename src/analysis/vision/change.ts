import { clamp } from '../geometry';
import { levelAt, travelOf, type CameraMotion } from './cameraMotion';
import type { Grey } from './grey';

/** Pixels, by index, and how much each counts. */
export interface Marks {
  indices: number[];
  weights: number[];
}

/** In fixed point, with 16 bits of fraction. */
const ONE = 1 << 16;

/** The gradient must change by this many thresholds, which a shadow's or a floor's gloss does not. */
const SHARPNESS = 3;
/** Pixels of misalignment that are forgiven: some always, and more for parallax as the camera moves. */
const BASE_SLACK = 0.3;
const SLACK_PER_TRAVEL = 0.2;
const SLACK_PER_MISFIT = 0.9;
const MAX_SLACK = 3;
/** Keeps a few stark pixels from outweighing a whole faint body. */
const MAX_WEIGHT = 2;

/**
 * The sharp edges that moved between two images, other than with the camera, at their places in
 * `from`. Every other pixel is tried, as on a chessboard. A mark weighs 1 at the threshold.
 */
export function movedEdges(from: Grey, to: Grey, motion: CameraMotion, threshold: number): Marks {
  const { w, h, data: a } = from;
  const b = to.data;
  const { zoom, turn, gain } = motion;
  const scale = 1 + zoom;
  const slack = clamp(
    BASE_SLACK + SLACK_PER_TRAVEL * travelOf(motion, from) + SLACK_PER_MISFIT * motion.misfit,
    0,
    MAX_SLACK,
  );
  const sharp = Math.round(threshold * SHARPNESS);
  const exposed = new Int16Array(256);
  for (let level = 0; level < 256; level++) exposed[level] = level * gain + 0.5;
  const marks: Marks = { indices: [], weights: [] };
  // Places in `to` are in fixed point, since an interpreter is far quicker with whole numbers.
  // It is slow at calls too, so the loop spells out `Math.abs`.
  const stepU = Math.round(2 * scale * ONE);
  const stepV = Math.round(2 * turn * ONE);
  const least = Math.round(threshold);
  const minusLeast = -least;
  for (let y = 1; y < h - 1; y++) {
    const first = 1 + (y & 1);
    const [across, down] = [first - w / 2, y - h / 2];
    // The extra half makes the shifts below round to the nearest pixel.
    let u = ((w / 2 + motion.dx + scale * across - turn * down + 0.5) * ONE) | 0;
    let v = ((h / 2 + motion.dy + turn * across + scale * down + 0.5) * ONE) | 0;
    for (let i = y * w + first, end = y * w + w - 1; i < end; i += 2, u += stepU, v += stepV) {
      const rough = exposed[a[i]] - b[(v >> 16) * w + (u >> 16)];
      if (rough < least && rough > minusLeast) continue;
      const column = u >> 16;
      const row = v >> 16;
      const j = row * w + column;
      if (column < 1 || row < 1 || column > w - 2 || row > h - 2) continue;
      const ax = a[i + 1] - a[i - 1];
      const ay = a[i + w] - a[i - w];
      const bx = b[j + 1] - b[j - 1];
      const by = b[j + w] - b[j - w];
      const edge = (ax > bx ? ax - bx : bx - ax) + (ay > by ? ay - by : by - ay);
      if (edge < sharp) continue;
      const slopeA = (ax < 0 ? -ax : ax) + (ay < 0 ? -ay : ay);
      const slopeB = (bx < 0 ? -bx : bx) + (by < 0 ? -by : by);
      const change = exposed[a[i]] - levelAt(b, w, u / ONE - 0.5, v / ONE - 0.5);
      const excess = (change < 0 ? -change : change) - (slack * (slopeA + slopeB)) / 4;
      if (excess < threshold) continue;
      marks.indices.push(i);
      marks.weights.push(Math.min(excess / threshold, edge / sharp, MAX_WEIGHT));
    }
  }
  return marks;
}
