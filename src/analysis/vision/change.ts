import { clamp } from '../geometry';
import { levelAt, travelOf, type CameraMotion } from './cameraMotion';
import { contrastOf, type Grey } from './grey';

/** Pixels, by index, and how much each counts. */
export interface Marks {
  indices: number[];
  weights: number[];
}

const { abs } = Math;

/** A change counts from this share of the image's contrast, so dim video is judged like bright. */
const CHANGE_SHARE = 0.09;
const MIN_CHANGE_LEVELS = 4;
/** The gradient must change by this many thresholds, which a shadow's or a floor's gloss does not. */
const SHARPNESS = 2;
/** Pixels of misalignment that are forgiven: some always, and more for parallax as the camera moves. */
const BASE_SLACK = 0.3;
const SLACK_PER_TRAVEL = 0.2;
const MAX_SLACK = 1.5;
/** Keeps a few stark pixels from outweighing a whole faint body. */
const MAX_WEIGHT = 2;

/** The least change, in grey levels, that is motion rather than noise. */
export function changeThreshold(image: Grey): number {
  return Math.max(MIN_CHANGE_LEVELS, CHANGE_SHARE * contrastOf(image));
}

/**
 * The sharp edges that moved between two images, other than with the camera, at their places in
 * `from`. Every other pixel is tried, as on a chessboard. A mark weighs 1 at the threshold.
 */
export function movedEdges(from: Grey, to: Grey, motion: CameraMotion, threshold: number): Marks {
  const { w, h, data: a } = from;
  const b = to.data;
  const { zoom, turn, gain } = motion;
  const scale = 1 + zoom;
  const slack = clamp(BASE_SLACK + SLACK_PER_TRAVEL * travelOf(motion, from), 0, MAX_SLACK);
  const sharp = threshold * SHARPNESS;
  const exposed = new Int16Array(256);
  for (let level = 0; level < 256; level++) exposed[level] = level * gain + 0.5;
  const marks: Marks = { indices: [], weights: [] };
  for (let y = 1; y < h - 1; y++) {
    const rowU = w / 2 + motion.dx - (scale * w) / 2 - turn * (y - h / 2);
    const rowV = h / 2 + motion.dy - (turn * w) / 2 + scale * (y - h / 2);
    for (let x = 1 + (y & 1), i = y * w + x; x < w - 1; x += 2, i += 2) {
      const u = rowU + scale * x;
      const v = rowV + turn * x;
      const j = ((v + 0.5) | 0) * w + ((u + 0.5) | 0);
      const level = exposed[a[i]];
      const rough = level - b[j];
      if (rough < threshold && rough > -threshold) continue;
      if (u < 1 || v < 1 || u > w - 2 || v > h - 2) continue;
      const ax = a[i + 1] - a[i - 1];
      const ay = a[i + w] - a[i - w];
      const bx = b[j + 1] - b[j - 1];
      const by = b[j + w] - b[j - w];
      const edge = (ax > bx ? ax - bx : bx - ax) + (ay > by ? ay - by : by - ay);
      if (edge < sharp) continue;
      const slope = (abs(ax) + abs(ay) + abs(bx) + abs(by)) / 4;
      const excess = abs(level - levelAt(b, w, u, v)) - slack * slope;
      if (excess < threshold) continue;
      marks.indices.push(i);
      marks.weights.push(Math.min(excess / threshold, edge / sharp, MAX_WEIGHT));
    }
  }
  return marks;
}
