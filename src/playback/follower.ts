import { clamp } from '../analysis/geometry';
import type { VideoInfo } from '../types/media';
import type { Deck } from './deck';
import { withinClip } from './frameIndex';

/** The most that a rate is trimmed by, as a share of the speed. */
const MAX_TRIM = 0.5;
/** Readings are no finer than this, so a smaller gap is left alone. */
const DEAD_BAND_MS = 2;
/** Trimming closes a gap of this much wall time in about a second. A wider one takes a seek. */
const MAX_TRIMMED_GAP_MS = 250;
/** A rate takes about this long to act. Correcting faster than that would overshoot. */
const RATE_LAG_MS = 100;
/** Preserving pitch makes a clock wobble by this much wall time. Chasing that fast would add to it. */
const WOBBLE_MS = 7;
const CLOSE_WOBBLE_IN_MS = 600;
/** Room for a seek to take longer than the one before. */
const SEEK_MARGIN_MS = 60;

export interface Correction {
  /** The share by which B should run slower than A. Null when B is parked. */
  trim: number | null;
  /** Wall time until B has to start or stop. */
  dueInMs: number;
}

/**
 * Brings B towards `wantedMs` while A plays.
 *
 * A seek into a rolling player lands late by however long it took. So B is parked a little ahead
 * and started when A gets there, which is also how it waits on its first frame.
 */
export function follow(deck: Deck, clip: VideoInfo, wantedMs: number, speed: number): Correction {
  const lastMs = withinClip(clip, Infinity);
  const wait = (atMs: number) => {
    deck.park(atMs);
    const dueInMs = atMs > wantedMs ? (atMs - wantedMs) / speed : Infinity;
    return { trim: null, dueInMs };
  };
  if (wantedMs >= lastMs) return wait(lastMs);
  if (!deck.isSettled) return { trim: null, dueInMs: Infinity };

  const { parkedAtMs } = deck;
  const gapMs = (parkedAtMs ?? deck.driver.positionMs()) - wantedMs;
  const leadMs = (deck.lastSeekMs + SEEK_MARGIN_MS) * speed;
  const reachMs = MAX_TRIMMED_GAP_MS * speed;
  const isEarly = gapMs > DEAD_BAND_MS;

  if (parkedAtMs !== null && isEarly && gapMs <= leadMs + reachMs) {
    if (wantedMs >= 0 || parkedAtMs === 0) return wait(parkedAtMs);
  }
  if (wantedMs < -DEAD_BAND_MS) return wait(0);
  if (Math.abs(gapMs) > reachMs) return wait(withinClip(clip, wantedMs + leadMs));
  return { trim: trimFor(gapMs, speed, deck.driver.pollMs), dueInMs: (lastMs - wantedMs) / speed };
}

function trimFor(gapMs: number, speed: number, pollMs: number): number {
  if (Math.abs(gapMs) <= DEAD_BAND_MS) return 0;
  const wallMs = gapMs / speed;
  const wobbleMs = clamp(wallMs, -WOBBLE_MS, WOBBLE_MS);
  const trim = wobbleMs / CLOSE_WOBBLE_IN_MS + (wallMs - wobbleMs) / (pollMs + RATE_LAG_MS);
  return clamp(trim, -MAX_TRIM, MAX_TRIM);
}
