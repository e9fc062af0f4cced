// A pane's track is a row of segments, one for each box that was drawn or proposed. Times are on
// that pane's own video.

import { LOST_AFTER_MS, LOST_CONFIDENCE } from '../../constants/limits';
import type { TrackFrame, TrackSeed, TrackTarget } from '../../types/tracking';

/** A box holds this long beyond the last tracked frame, which is about the gap between two. */
export const HOLD_MS = 150;

export interface Segment {
  target: TrackTarget;
  frames: TrackFrame[];
  /** The video could not be read beyond the last frame. Not stored, so reopening tries again. */
  failed?: boolean;
}

export type Standing = 'untracked' | 'following' | 'catchingUp' | 'lost' | 'failed';

/** Each holds until the next. */
export interface StandingChange {
  fromMs: number;
  standing: Standing;
}

export const isConfident = (frame: TrackFrame): boolean => frame.confidence >= LOST_CONFIDENCE;

export function frontierOf({ target, frames }: Segment): number {
  return frames.at(-1)?.tMs ?? target.startMs;
}

export function endOf(segments: readonly Segment[], index: number, durationMs: number): number {
  return segments[index + 1]?.target.startMs ?? durationMs;
}

/** Where a new tracker takes a segment up: the last place that the old one was sure of. */
export function resumeSeed({ target, frames }: Segment): TrackSeed {
  return frames.findLast(isConfident) ?? { tMs: target.startMs, box: target.initialBox };
}

/** Puts `target` in place of whatever lay from its start until `untilMs`. The earlier track stays. */
export function withTarget(
  segments: readonly Segment[],
  target: TrackTarget,
  untilMs: number,
): Segment[] {
  const earlier = segments
    .filter(segment => segment.target.startMs < target.startMs)
    .map(segment => ({
      ...segment,
      frames: segment.frames.filter(frame => frame.tMs < target.startMs),
    }));
  const later = segments.filter(segment => segment.target.startMs >= untilMs);
  return [...earlier, { target, frames: [] }, ...later];
}

/** Until its first batch arrives, a segment's only frame is the box that started it. */
function shownFrames({ target, frames }: Segment): TrackFrame[] {
  if (frames.length > 0) return frames;
  return [{ tMs: target.startMs, box: target.initialBox, confidence: 1, cut: false }];
}

export function allFrames(segments: readonly Segment[]): TrackFrame[] {
  return segments.flatMap(shownFrames);
}

export function standingsOf(segments: readonly Segment[], durationMs: number): StandingChange[] {
  const changes: StandingChange[] = [{ fromMs: -Infinity, standing: 'untracked' }];
  const change = (fromMs: number, standing: Standing) => {
    if (standing !== changes[changes.length - 1].standing) changes.push({ fromMs, standing });
  };
  segments.forEach((segment, index) => {
    change(segment.target.startMs - HOLD_MS, 'following');
    let unsureSinceMs = Infinity;
    for (const frame of segment.frames) {
      unsureSinceMs = isConfident(frame) ? Infinity : Math.min(unsureSinceMs, frame.tMs);
      change(frame.tMs, frame.tMs - unsureSinceMs >= LOST_AFTER_MS ? 'lost' : 'following');
    }
    const { status } = segment.target;
    const frontierMs = frontierOf(segment);
    if (status === 'done' || frontierMs + 2 * HOLD_MS >= endOf(segments, index, durationMs)) return;
    if (status === 'lost') change(frontierMs, 'lost');
    else change(frontierMs + HOLD_MS, segment.failed ? 'failed' : 'catchingUp');
  });
  return changes;
}

/** How much of what has to be tracked is done, 0–1. */
export function progressOf(segments: readonly Segment[], durationMs: number): number {
  let done = 0;
  let total = 0;
  segments.forEach((segment, index) => {
    const { startMs, status } = segment.target;
    const length = Math.max(0, endOf(segments, index, durationMs) - startMs);
    const ended = status === 'done' || status === 'lost' || segment.failed;
    total += length;
    done += ended ? length : Math.min(length, frontierOf(segment) - startMs);
  });
  return total > 0 ? done / total : 1;
}
