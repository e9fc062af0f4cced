// What a track shows at one moment. These run on the UI thread.

import type { Rect } from '../../types/geometry';
import type { TrackFrame } from '../../types/tracking';
import { lerpRect } from '../geometry';
import { HOLD_MS, type Standing, type StandingChange } from './segments';

export function standingAt(changes: readonly StandingChange[], tMs: number): Standing {
  'worklet';
  let index = changes.length - 1;
  while (index > 0 && changes[index].fromMs > tMs) index--;
  return changes[index].standing;
}

/** The frames that `boxAt` needs for any time in a range. */
export function framesAround(
  frames: readonly TrackFrame[],
  fromMs: number,
  toMs: number,
): TrackFrame[] {
  const first = frames.findLastIndex(frame => frame.tMs <= fromMs);
  const last = frames.findIndex(frame => frame.tMs >= toMs);
  return frames.slice(Math.max(0, first), last < 0 ? undefined : last + 1);
}

/** Between two frames the box glides, but it never crosses a cut or a gap in the track. */
export function boxAt(frames: readonly TrackFrame[], tMs: number): Rect | null {
  'worklet';
  if (frames.length === 0) return null;
  let index = frames.length - 1;
  while (index > 0 && frames[index].tMs > tMs + 1) index--;
  const before = frames[index];
  const after = frames[index + 1];
  if (!after || after.cut || after.tMs - before.tMs > 3 * HOLD_MS) return before.box;
  const share = Math.max(0, tMs - before.tMs) / (after.tMs - before.tMs);
  return lerpRect(before.box, after.box, share);
}
