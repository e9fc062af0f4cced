import { LOST_AFTER_MS, LOST_CONFIDENCE } from '../../../constants/limits';
import type { TrackFrame } from '../../../types/tracking';
import { CAMERA_LOOK_AHEAD_MS } from './timing';
import type { TimeRange } from './types';

/** The camera waits out a loss this short, since it can see the dancer coming back. */
export const BRIDGED_GAP_MS = CAMERA_LOOK_AHEAD_MS;
const EASE_OUT_MS = BRIDGED_GAP_MS - LOST_AFTER_MS;
const EASE_IN_MS = 1200;
/** A dancer found this soon after a cut or the clip's start is framed from that moment. */
const PROMPT_MS = 1000;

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

/** Splits a track where the video cuts, and where the dancer is gone for long. */
export function findRuns(frames: readonly TrackFrame[]): Run[] {
  const runs: Run[] = [];
  let run: Run | null = null;
  let shotStartMs = 0;
  let seenMs = 0;
  for (let i = 0; i < frames.length; i++) {
    const frame = frames[i];
    if (frame.cut) {
      // The cut lies somewhere between two frames.
      shotStartMs =
        i > 0 ? Math.max((frames[i - 1].tMs + frame.tMs) / 2, frame.tMs - 100) : frame.tMs;
      if (run && shotStartMs < run.fadeOut.toMs) run.fadeOut = instant(shotStartMs);
      run = null;
    }
    if (frame.confidence < LOST_CONFIDENCE) continue;
    if (!run || frame.tMs - seenMs > BRIDGED_GAP_MS) {
      run = startRun(frame.tMs, shotStartMs);
      runs.push(run);
    }
    seenMs = frame.tMs;
    run.frames.push(frame);
    run.fadeOut.fromMs = seenMs + LOST_AFTER_MS;
    run.fadeOut.toMs = run.fadeOut.fromMs + EASE_OUT_MS;
  }
  return runs;
}
