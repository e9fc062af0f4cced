import { LOST_AFTER_MS, LOST_CONFIDENCE } from '../../../constants/limits';
import type { TrackFrame } from '../../../types/tracking';
import { overlapRatio } from '../../geometry';
import { CAMERA_LOOK_AHEAD_MS } from './timing';
import type { TimeRange } from './types';

/** Confidence must last this long to count: a shorter glimmer is usually something else. */
const PROOF_MS = 200;
/** The camera waits out a loss this short, since it can see the dancer coming back. */
export const BRIDGED_GAP_MS = CAMERA_LOOK_AHEAD_MS - PROOF_MS;
const EASE_IN_MS = 2000;
/** A dancer found this soon after a cut or the clip's start is framed from that moment. */
const PROMPT_MS = 1000;
/** Tracked frames are no further apart than this, except across a gap in the track. */
const FRAME_GAP_MS = 200;
/** Two poses of a dancer who has not moved overlap by about this much, or more. */
const SAME_PLACE_OVERLAP = 0.5;

/** The confident frames of one shot, and when the camera takes it up and lets it go. */
export interface Run {
  frames: TrackFrame[];
  fadeIn: TimeRange;
  fadeOut: TimeRange;
}

const instant = (tMs: number): TimeRange => ({ fromMs: tMs, toMs: tMs });

function countBefore(frames: readonly TrackFrame[], tMs: number): number {
  let low = 0;
  let high = frames.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (frames[middle].tMs < tMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function framesWithin(frames: readonly TrackFrame[], range: TimeRange): TrackFrame[] {
  return frames.slice(countBefore(frames, range.fromMs), countBefore(frames, range.toMs));
}

function startRun(tMs: number, shotStartMs: number): Run {
  const fadeIn =
    tMs - shotStartMs <= PROMPT_MS
      ? instant(shotStartMs)
      : { fromMs: Math.max(shotStartMs, tMs - EASE_IN_MS), toMs: tMs };
  return { frames: [], fadeIn, fadeOut: instant(tMs) };
}

function isTrusted(frames: readonly TrackFrame[], index: number): boolean {
  const untilMs = frames[index].tMs + PROOF_MS;
  for (let i = index; i < frames.length && frames[i].tMs < untilMs; i++) {
    if (i > index && frames[i].cut) break;
    if (frames[i].confidence < LOST_CONFIDENCE) return false;
  }
  return true;
}

/** The cut lies somewhere between the frame that reports it and the one before. */
function cutTime(frames: readonly TrackFrame[], index: number): number {
  const { tMs } = frames[index];
  return tMs - Math.min(FRAME_GAP_MS, tMs - (frames[index - 1]?.tMs ?? -Infinity)) / 2;
}

/**
 * Not every cut needs a new framing. The dancer may come back just where they were, as after a
 * flash; or the picture may change again while they are out of sight, as when someone who covered the
 * lens moves on. Gives the time up to which cuts are such interruptions, from the one at `index`.
 */
function interruptionEnd(frames: readonly TrackFrame[], index: number, last: TrackFrame): number {
  let endMs = -Infinity;
  for (let i = index; i < frames.length && frames[i].tMs - last.tMs <= BRIDGED_GAP_MS; i++) {
    const { tMs, box, cut } = frames[i];
    // Cuts on the two frames after the last sight of the dancer are one transition.
    const cutsBack = cut && tMs - last.tMs > 2 * FRAME_GAP_MS;
    if (cutsBack && frames[i - 1].confidence < LOST_CONFIDENCE) endMs = tMs;
    if (!isTrusted(frames, i)) continue;
    if (overlapRatio(box, last.box) < SAME_PLACE_OVERLAP) break;
    endMs = Math.max(endMs, frames[index].tMs);
  }
  return endMs;
}

/** Splits a track where the video cuts, and where the dancer is gone for long. */
export function findRuns(frames: readonly TrackFrame[]): Run[] {
  const runs: Run[] = [];
  let open: { run: Run; last: TrackFrame } | null = null;
  let shotStartMs = 0;
  let ignoreCutsToMs = -Infinity;
  for (let i = 0; i < frames.length; i++) {
    const frame = frames[i];
    if (frame.cut && open && frame.tMs > ignoreCutsToMs) {
      ignoreCutsToMs = interruptionEnd(frames, i, open.last);
    }
    if (frame.cut && frame.tMs > ignoreCutsToMs) {
      shotStartMs = cutTime(frames, i);
      if (open && shotStartMs < open.run.fadeOut.toMs) open.run.fadeOut = instant(shotStartMs);
      open = null;
    }
    if (!isTrusted(frames, i)) continue;
    if (!open || frame.tMs - open.last.tMs > BRIDGED_GAP_MS) {
      open = { run: startRun(frame.tMs, shotStartMs), last: frame };
      runs.push(open.run);
    }
    open.last = frame;
    open.run.frames.push(frame);
    open.run.fadeOut.fromMs = frame.tMs + LOST_AFTER_MS;
    open.run.fadeOut.toMs = frame.tMs + BRIDGED_GAP_MS;
  }
  return runs;
}
