import { clamp } from '../geometry';
import { endOf, frontierOf, type Segment } from './segments';

/**
 * How much video is tracked in one go. Short batches answer sooner, and long ones waste less, as
 * each starts decoding from a keyframe; so they grow with the lead over the playhead.
 */
const BATCH_MS = { min: 3000, max: 12_000 };

export interface Batch {
  segment: Segment;
  untilMs: number;
  /** Whether this batch ends the segment. */
  last: boolean;
  /** How long until the playhead needs it. The lowest goes first. */
  leadMs: number;
}

/** The batch of a pane that its playhead needs soonest. What lies behind the playhead comes last. */
export function nextBatch(
  segments: readonly Segment[],
  isOpen: (segment: Segment) => boolean,
  playheadMs: number,
  durationMs: number,
): Batch | null {
  let best: Batch | null = null;
  for (const [index, segment] of segments.entries()) {
    const endMs = endOf(segments, index, durationMs);
    const frontierMs = frontierOf(segment);
    if (!isOpen(segment)) continue;
    // A box is drawn at the playhead, so the segment that it ends is already behind.
    const behind = endMs <= playheadMs;
    const leadMs = behind ? durationMs + frontierMs : frontierMs - playheadMs;
    const untilMs = Math.min(
      endMs,
      frontierMs + clamp(Math.abs(leadMs), BATCH_MS.min, BATCH_MS.max),
    );
    if (!best || leadMs < best.leadMs) best = { segment, untilMs, last: untilMs === endMs, leadMs };
  }
  return best;
}
