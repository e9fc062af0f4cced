import { t } from 'i18next';
import { MIN_LOOP_MS } from '../../constants/limits';
import type { TimeRange } from '../../playback/types';
import { hapticTick, notify } from '../../services/notify';
import { updateSession } from '../../stores/sessions';
import type { Session } from '../../types/session';

/** What is looped: the marks, with the ends of `whole` for any that is not set. */
export function loopOf(session: Session, whole: TimeRange): TimeRange | null {
  const inMs = session.loopInMs ?? whole.inMs;
  const outMs = Math.min(session.loopOutMs ?? whole.outMs, session.videoA.durationMs);
  if (!session.looping) return null;
  return outMs - inMs >= MIN_LOOP_MS ? { inMs, outMs } : whole;
}

/** An In that leaves no room before the Out starts a new section. */
export function markIn({ id, loopOutMs }: Session, atMs: number): void {
  hapticTick();
  const keepsOut = loopOutMs !== null && loopOutMs - atMs >= MIN_LOOP_MS;
  updateSession(id, { loopInMs: Math.round(atMs), loopOutMs: keepsOut ? loopOutMs : null });
}

/** Closes the section and loops it, or says why it cannot. */
export function markOut({ id, loopInMs }: Session, atMs: number): void {
  const loopOutMs = Math.round(atMs);
  if (loopOutMs - (loopInMs ?? 0) < MIN_LOOP_MS) {
    return notify('error', t('player.loopTooShort', { seconds: MIN_LOOP_MS / 1000 }));
  }
  hapticTick();
  updateSession(id, { loopOutMs, looping: true });
}
