import type { SQLiteDatabase } from 'expo-sqlite';
import * as v from 'valibot';
import type { PickedVideo } from '../../types/media';
import { playerState, type Pane, type Session } from '../../types/session';
import { getDatabase, transact } from './connection';
import { deletePaneTargets } from './tracks';
import { deleteUnusedVideos, putVideo, readVideos } from './videos';

type SessionRow = Pick<Session, 'id' | 'kind' | 'title' | 'createdAt' | 'lastOpenedAt'> & {
  assetA: string;
  assetB: string | null;
  state: string;
};

const storedState = v.fallback(
  v.pipe(v.string(), v.parseJson(), playerState),
  v.getFallbacks(playerState),
);

export async function readSessions(): Promise<Session[]> {
  const database = await getDatabase();
  const videos = await readVideos();
  const rows = await database.getAllAsync<SessionRow>(
    `SELECT id, kind, title, video_a AS assetA, video_b AS assetB, player_state AS state,
       created_at AS createdAt, last_opened_at AS lastOpenedAt FROM sessions`,
  );
  return rows.map(({ assetA, assetB, state, ...row }) => ({
    ...row,
    ...v.parse(storedState, state),
    // The foreign keys guarantee both.
    videoA: videos.get(assetA)!,
    videoB: assetB === null ? null : videos.get(assetB)!,
  }));
}

function changingColumns(session: Session): (string | number | null)[] {
  return [
    session.title,
    session.videoA.assetId,
    session.videoB?.assetId ?? null,
    JSON.stringify(v.parse(playerState, session)),
    session.lastOpenedAt,
  ];
}

async function update(database: SQLiteDatabase, session: Session): Promise<void> {
  await database.runAsync(
    `UPDATE sessions SET title = ?, video_a = ?, video_b = ?, player_state = ?, last_opened_at = ?
     WHERE id = ?`,
    [...changingColumns(session), session.id],
  );
}

export function insertSession(session: Session, videos: readonly PickedVideo[]): Promise<void> {
  return transact(async database => {
    for (const video of videos) await putVideo(database, video);
    await database.runAsync(
      `INSERT INTO sessions (title, video_a, video_b, player_state, last_opened_at, id, kind, created_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [...changingColumns(session), session.id, session.kind, session.createdAt],
    );
  });
}

export function writeSession(session: Session): Promise<void> {
  return transact(database => update(database, session));
}

/** `session` already points at `video`. The tracks of `stalePane` described another picture. */
export function writeSessionVideo(
  session: Session,
  video: PickedVideo,
  stalePane: Pane | null,
): Promise<void> {
  return transact(async database => {
    await putVideo(database, video);
    await update(database, session);
    if (stalePane) await deletePaneTargets(database, session.id, stalePane);
    await deleteUnusedVideos(database);
  });
}

export function eraseSession(id: string): Promise<void> {
  return transact(async database => {
    await database.runAsync('DELETE FROM sessions WHERE id = ?', [id]);
    await deleteUnusedVideos(database);
  });
}
