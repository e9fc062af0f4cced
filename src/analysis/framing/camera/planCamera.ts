// The camera's next move depends on where it stands, and so on all that went before. To keep a seek
// into a long clip cheap, the clip is divided at fixed times into legs. Each is planned from a few
// seconds before its start, and is slowly blended in over the one before it.

import type { TrackFrame } from '../../../types/tracking';
import { createLens } from './lens';
import { operate } from './operator';
import { BRIDGED_GAP_MS, findRuns, framesWithin } from './runs';
import { CAMERA_LOOK_AHEAD_MS } from './timing';
import type { CameraOptions, CameraPath, Leg, TimeRange } from './types';

const LEG_MS = 24_000;
/** Two legs may stand a little apart; closing that gap this slowly does not read as a move. */
const HANDOVER_MS = 6000;
/** `planRange` moves on in these steps, and reaches one step behind and two ahead. */
const RANGE_STEP_MS = 4000;

/**
 * The range to plan for a playhead. It changes every 4 s of video and always reaches at least 4 s
 * either way, so plan again whenever its `fromMs` changes.
 */
export function planRange(playheadMs: number): TimeRange {
  'worklet';
  const step = Math.floor(playheadMs / RANGE_STEP_MS);
  return { fromMs: Math.max(0, step - 1) * RANGE_STEP_MS, toMs: (step + 2) * RANGE_STEP_MS };
}

/**
 * Plans the views for `range`, from frames in time order, which may have gaps.
 *
 * The view at a moment is the same whichever range holds it, and depends on no frame more than
 * `CAMERA_LOOK_AHEAD_MS` later or 40 s earlier. The cost grows with the range, not with the clip.
 * The camera is already on the dancer at a track's first frame, having eased in from `rest`.
 */
export function planCamera(
  frames: readonly TrackFrame[],
  options: CameraOptions,
  range: TimeRange,
): CameraPath {
  const lens = createLens(options);
  const legs: Leg[] = [];
  const first = Math.max(0, Math.floor(range.fromMs / LEG_MS));
  const last = Math.max(0, Math.floor((range.toMs + HANDOVER_MS) / LEG_MS));
  for (let index = first; index <= last; index++) {
    const startMs = index * LEG_MS;
    const handover = { fromMs: startMs - HANDOVER_MS, toMs: startMs };
    const untilMs = Math.min(range.toMs, startMs + LEG_MS);
    const seen = framesWithin(frames, {
      fromMs: handover.fromMs - BRIDGED_GAP_MS,
      toMs: untilMs + CAMERA_LOOK_AHEAD_MS,
    });
    const runs = findRuns(seen).filter(run => run.fadeIn.fromMs <= untilMs);
    legs.push({ handover, shots: runs.map(run => operate(run, lens, untilMs)) });
  }
  const fromMs = Math.max(0, range.fromMs);
  return { range: { fromMs, toMs: Math.max(fromMs, range.toMs) }, rest: lens.rest, legs };
}
