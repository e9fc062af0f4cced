import type { SQLiteDatabase } from 'expo-sqlite';
import type { Rect } from '../../types/geometry';
import type { Pane } from '../../types/session';
import type { TrackFrame, TrackTarget } from '../../types/tracking';
import { getDatabase, transact } from './connection';

/** Frames cross to SQLite as one JSON text of these, since a call for each would take a millisecond. */
type PackedFrame = [tMs: number, x: number, y: number, w: number, h: number, number, number];

export async function readTargets(sessionId: string): Promise<TrackTarget[]> {
  const database = await getDatabase();
  const rows = await database.getAllAsync<Omit<TrackTarget, 'initialBox'> & Rect>(
    `SELECT id, session_id AS sessionId, pane, x, y, w, h, start_ms AS startMs, status,
       created_at AS createdAt FROM track_targets WHERE session_id = ? ORDER BY start_ms`,
    [sessionId],
  );
  return rows.map(({ x, y, w, h, ...target }) => ({ ...target, initialBox: { x, y, w, h } }));
}

export async function readFrames(targetId: string): Promise<TrackFrame[]> {
  const database = await getDatabase();
  const row = await database.getFirstAsync<{ frames: string }>(
    `SELECT json_group_array(json_array(t_ms, x, y, w, h, confidence, cut)) AS frames
     FROM (SELECT * FROM track_frames WHERE target_id = ? ORDER BY t_ms)`,
    [targetId],
  );
  return (JSON.parse(row?.frames ?? '[]') as PackedFrame[]).map(
    ([tMs, x, y, w, h, confidence, cut]) => ({ tMs, box: { x, y, w, h }, confidence, cut: !!cut }),
  );
}

/** Stores `target` in place of whatever its pane had from its start until `untilMs`. */
export function insertTarget(target: TrackTarget, untilMs: number): Promise<void> {
  const { id, sessionId, pane, initialBox: box, startMs, status, createdAt } = target;
  const inPane = 'session_id = ? AND pane = ?';
  const span = [sessionId, pane, startMs, untilMs];
  return transact(async database => {
    await database.runAsync(
      `DELETE FROM track_targets WHERE ${inPane} AND start_ms >= ? AND start_ms < ?`,
      span,
    );
    await database.runAsync(
      `DELETE FROM track_frames WHERE target_id IN (SELECT id FROM track_targets WHERE ${inPane})
         AND t_ms >= ? AND t_ms < ?`,
      span,
    );
    await database.runAsync(
      `INSERT INTO track_targets (id, session_id, pane, x, y, w, h, start_ms, status, created_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [id, sessionId, pane, box.x, box.y, box.w, box.h, startMs, status, createdAt],
    );
  });
}

/** Stores a batch of frames, in place of any from its first time on, with the target's status. */
export function appendFrames(target: TrackTarget, frames: readonly TrackFrame[]): Promise<void> {
  const packed = frames.map(({ tMs, box, confidence, cut }): PackedFrame => {
    return [tMs, box.x, box.y, box.w, box.h, confidence, +cut];
  });
  return transact(async database => {
    const { changes } = await database.runAsync(
      'UPDATE track_targets SET status = ? WHERE id = ?',
      [target.status, target.id],
    );
    if (changes === 0 || frames.length === 0) return;
    await database.runAsync('DELETE FROM track_frames WHERE target_id = ? AND t_ms >= ?', [
      target.id,
      frames[0].tMs,
    ]);
    await database.runAsync(
      `INSERT INTO track_frames SELECT ?, value->>0, value->>1, value->>2, value->>3, value->>4,
         value->>5, value->>6 FROM json_each(?)`,
      [target.id, JSON.stringify(packed)],
    );
  });
}

export async function deletePaneTargets(
  database: SQLiteDatabase,
  sessionId: string,
  pane: Pane,
): Promise<void> {
  await database.runAsync('DELETE FROM track_targets WHERE session_id = ? AND pane = ?', [
    sessionId,
    pane,
  ]);
}

export function eraseTargets(sessionId: string, pane: Pane): Promise<void> {
  return transact(database => deletePaneTargets(database, sessionId, pane));
}
