import type { Pacer } from '../../pacer';
import { estimateCameraMotion, NO_MOTION, type CameraMotion } from '../../vision/cameraMotion';
import { movedEdges } from '../../vision/change';
import { steepnessAt, type Grey } from '../../vision/grey';
import { findLandmarks } from '../../vision/landmarks';
import type { Dot } from '../../vision/profile';
import { changeThreshold } from '../../vision/threshold';

/** Several frames have to agree, so each may be judged by a lower threshold than the crop's. */
const THRESHOLD_SHARE = 0.7;
/** An edge weighs in full from this many thresholds. Softer ones are shadows and the floor's gloss. */
const FULL_EDGE = 10;
/** A frame that misfits the first by this many pixels has half a vote. */
const HALF_VOTE_MISFIT = 0.3;

/** Near enough for a first guess, as both are small. */
function followedBy(a: CameraMotion, { dx, dy, zoom, turn }: CameraMotion): CameraMotion {
  return { ...a, dx: a.dx + dx, dy: a.dy + dy, zoom: a.zoom + zoom, turn: a.turn + turn };
}

/**
 * The edges of the first frame that do not stay with the room. Each weighs by the share of the later
 * frames in which it has gone, so scenery that a dancer only passes in front of weighs little.
 */
export async function movingOutline(frames: Grey[], pacer: Pacer): Promise<Dot[]> {
  const [first] = frames;
  const { w } = first;
  const threshold = THRESHOLD_SHARE * changeThreshold(first, frames[1]);
  const landmarks = findLandmarks(first);
  const votes = new Map<number, number>();
  let allVotes = 0;
  let motion = NO_MOTION;
  for (let k = 1; k < frames.length; k++) {
    if (pacer.due()) await pacer.rest();
    const step = estimateCameraMotion(frames[k - 1], findLandmarks(frames[k - 1]), frames[k]);
    motion = estimateCameraMotion(first, landmarks, frames[k], followedBy(motion, step));
    const vote = 1 / (1 + (motion.misfit / HALF_VOTE_MISFIT) ** 2);
    allVotes += vote;
    for (const i of movedEdges(first, frames[k], motion, threshold).indices) {
      votes.set(i, (votes.get(i) ?? 0) + vote);
    }
  }
  return Array.from(votes, ([i, count]) => {
    const sharpness = Math.min(1, steepnessAt(first, i) / (FULL_EDGE * threshold));
    return { x: i % w, y: Math.floor(i / w), weight: sharpness * (count / allVotes) ** 2 };
  }).filter(({ weight }) => weight > 0);
}
