import { estimateCameraMotion } from './cameraMotion';
import { movedEdges } from './change';
import { contrastOf, quantile, steepnessAt, type Grey } from './grey';
import { findLandmarks } from './landmarks';

/** Compression noise stays under this many grey levels. */
const MIN_LEVELS = 4;
/** A change counts from this share of the image's contrast, so dim video is judged like bright. */
const CONTRAST_SHARE = 0.09;
/** Or from this share of the steeper moving edges, for a faint dancer in a stark scene. */
const EDGE_SHARE = 0.11;
/** Those edges are sought at this share of the first threshold, and at least this many are needed. */
const PROBE_SHARE = 0.4;
const MIN_EDGES = 10;

/** The least change between two close frames, in grey levels, that is motion rather than noise. */
export function changeThreshold(from: Grey, to: Grey): number {
  const byContrast = CONTRAST_SHARE * contrastOf(from);
  const motion = estimateCameraMotion(from, findLandmarks(from), to);
  const { indices } = movedEdges(from, to, motion, Math.max(MIN_LEVELS, PROBE_SHARE * byContrast));
  const edges = indices.map(i => steepnessAt(from, i));
  const byEdges = edges.length < MIN_EDGES ? Infinity : EDGE_SHARE * quantile(edges, 0.9);
  return Math.max(MIN_LEVELS, Math.min(byContrast, byEdges));
}
