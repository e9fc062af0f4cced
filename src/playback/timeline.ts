import type { TimeRange } from './types';

/** The stretch of A's timeline in which B has picture too. Null when the clips never meet. */
export function overlapOf(
  aDurationMs: number,
  bDurationMs: number,
  offsetMs: number,
): TimeRange | null {
  const inMs = Math.max(0, -offsetMs);
  const outMs = Math.min(aDurationMs, bDurationMs - offsetMs);
  return outMs > inMs ? { inMs, outMs } : null;
}

export function clampOffset(offsetMs: number, aDurationMs: number, bDurationMs: number): number {
  const limitMs = aDurationMs + bDurationMs;
  return Math.min(limitMs, Math.max(-limitMs, offsetMs));
}

/** One frame in whole milliseconds, as a nudge counts it. */
export function frameMs(fps: number): number {
  return Math.round(1000 / fps);
}
