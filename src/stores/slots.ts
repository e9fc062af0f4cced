import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { MAX_SLOTS, MIN_LOOP_MS } from '../constants/limits';
import type { TimeRange } from '../playback/types';
import { eraseSlot, readSlots, writeSlot, type PracticeSlot } from '../services/database/slots';
import type { Session } from '../types/session';

export type SlotProblem = 'unmarked' | 'tooShort' | 'outside' | 'tooMany';

/** The slots of each session that has been opened, in order. */
export const useSlots = create<Record<string, PracticeSlot[] | undefined>>(() => ({}));

const oneAtATime = pLimit(1);

/** Changes run in order on what is stored, and show only once they are stored too. */
function change<Result>(sessionId: string, work: () => Promise<Result>): Promise<Result> {
  return oneAtATime(async () => {
    const result = await work();
    useSlots.setState({ [sessionId]: await readSlots(sessionId) });
    return result;
  });
}

export function loadSlots(sessionId: string): Promise<void> {
  return change(sessionId, async () => {});
}

/** Why a stretch cannot be looped in a video of this length. Null when it can. */
export function rangeProblem({ inMs, outMs }: TimeRange, durationMs: number): SlotProblem | null {
  if (inMs < 0 || outMs > durationMs) return 'outside';
  return outMs - inMs < MIN_LOOP_MS ? 'tooShort' : null;
}

/** Stores the session's marks as a slot, or gives the rule that forbids it. */
export function addSlot(session: Session): Promise<SlotProblem | null> {
  const { id: sessionId, loopInMs: inMs, loopOutMs: outMs } = session;
  return change(sessionId, async () => {
    const slots = await readSlots(sessionId);
    if (slots.length >= MAX_SLOTS) return 'tooMany';
    if (inMs === null || outMs === null) return 'unmarked';
    const problem = rangeProblem({ inMs, outMs }, session.videoA.durationMs);
    if (problem) return problem;
    const order = (slots.at(-1)?.order ?? 0) + 1;
    const name = t('learn.slots.defaultName', { number: order });
    await writeSlot({ id: randomUUID(), sessionId, name, inMs, outMs, order });
    return null;
  });
}

export function renameSlot(slot: PracticeSlot, name: string): Promise<void> {
  return change(slot.sessionId, () => writeSlot({ ...slot, name }));
}

export function deleteSlot(slot: PracticeSlot): Promise<void> {
  return change(slot.sessionId, () => eraseSlot(slot.id));
}
