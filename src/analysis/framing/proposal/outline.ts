import type { Pacer } from '../../pacer';
import { estimateCameraMotion, findLandmarks, type CameraMotion } from '../../vision/cameraMotion';
import { changeThreshold, movedEdges, type Marks } from '../../vision/change';
import type { Grey } from '../../vision/grey';

/** An edge of the first frame is at least this many thresholds steep. */
const OWN_EDGE = 1.5;
const THRESHOLD_SHARE = 0.8;

function followedBy(a: CameraMotion, b: CameraMotion): CameraMotion {
  const { dx, dy, zoom, turn } = b;
  return { ...a, dx: a.dx + dx, dy: a.dy + dy, zoom: a.zoom + zoom, turn: a.turn + turn };
}

/**
 * The edges of the first frame that do not stay with the room. Each weighs the share of the later
 * frames in which it has gone, so scenery that a dancer only passes in front of weighs little.
 */
export async function movingOutline([key, ...later]: Grey[], pacer: Pacer): Promise<Marks> {
  const { w, data } = key;
  const threshold = THRESHOLD_SHARE * changeThreshold(key);
  const landmarks = findLandmarks(key);
  const votes = new Map<number, number>();
  let motion: CameraMotion | undefined;
  for (const [k, frame] of later.entries()) {
    if (pacer.due()) await pacer.rest();
    const before = later[k - 1];
    const guess =
      motion && followedBy(motion, estimateCameraMotion(before, findLandmarks(before), frame));
    motion = estimateCameraMotion(key, landmarks, frame, guess);
    for (const i of movedEdges(key, frame, motion, threshold).indices) {
      const steepness = Math.abs(data[i + 1] - data[i - 1]) + Math.abs(data[i + w] - data[i - w]);
      if (steepness >= OWN_EDGE * threshold) votes.set(i, (votes.get(i) ?? 0) + 1 / later.length);
    }
  }
  return { indices: [...votes.keys()], weights: [...votes.values()] };
}
