import type { TimeRange } from '../../playback/types';
import { getDatabase, transact } from './connection';

/** A saved loop. */
export interface PracticeSlot extends TimeRange {
  id: string;
  sessionId: string;
  name: string;
  order: number;
}

export async function readSlots(sessionId: string): Promise<PracticeSlot[]> {
  const database = await getDatabase();
  return database.getAllAsync<PracticeSlot>(
    `SELECT id, session_id AS sessionId, name, in_ms AS inMs, out_ms AS outMs, sort_order AS "order"
     FROM practice_slots WHERE session_id = ? ORDER BY sort_order`,
    [sessionId],
  );
}

export function writeSlot(slot: PracticeSlot): Promise<void> {
  return transact(database =>
    database.runAsync(
      `INSERT OR REPLACE INTO practice_slots (id, session_id, name, in_ms, out_ms, sort_order)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [slot.id, slot.sessionId, slot.name, slot.inMs, slot.outMs, slot.order],
    ),
  );
}

export function eraseSlot(id: string): Promise<void> {
  return transact(database => database.runAsync('DELETE FROM practice_slots WHERE id = ?', [id]));
}
