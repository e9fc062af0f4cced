import type { SQLiteDatabase } from 'expo-sqlite';
import type { SmartCrop } from '../../types/framing';
import type { PickedVideo, VideoRef } from '../../types/media';
import { getDatabase, transact } from './connection';

/** Picking a video again keeps its smart crop and every session's tracks, unless it has been edited since. */
export async function putVideo(
  database: SQLiteDatabase,
  { ref, thumbnail }: PickedVideo,
): Promise<void> {
  await database.runAsync(
    `DELETE FROM track_targets WHERE EXISTS (
       SELECT 1 FROM sessions JOIN videos ON asset_id = iif(pane = 'A', video_a, video_b)
       WHERE sessions.id = session_id AND asset_id = ? AND (duration_ms, width, height) != (?, ?, ?))`,
    [ref.assetId, ref.durationMs, ref.width, ref.height],
  );
  await database.runAsync(
    `INSERT INTO videos (asset_id, uri, duration_ms, width, height, fps, has_audio, thumbnail)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (asset_id) DO UPDATE SET
       smart_crop = CASE WHEN (duration_ms, width, height) =
         (excluded.duration_ms, excluded.width, excluded.height) THEN smart_crop END,
       uri = excluded.uri, duration_ms = excluded.duration_ms, width = excluded.width,
       height = excluded.height, fps = excluded.fps, has_audio = excluded.has_audio,
       thumbnail = excluded.thumbnail`,
    [
      ref.assetId,
      ref.uri,
      ref.durationMs,
      ref.width,
      ref.height,
      ref.fps,
      +ref.hasAudio,
      thumbnail,
    ],
  );
}

export async function readVideos(): Promise<Map<string, VideoRef>> {
  const database = await getDatabase();
  const rows = await database.getAllAsync<Omit<VideoRef, 'hasAudio'> & { hasAudio: number }>(
    `SELECT asset_id AS assetId, uri, duration_ms AS durationMs, width, height, fps,
       has_audio AS hasAudio FROM videos`,
  );
  return new Map(rows.map(row => [row.assetId, { ...row, hasAudio: row.hasAudio === 1 }]));
}

export async function readThumbnail(assetId: string): Promise<string | null> {
  const database = await getDatabase();
  const row = await database.getFirstAsync<{ thumbnail: string }>(
    'SELECT thumbnail FROM videos WHERE asset_id = ?',
    [assetId],
  );
  return row?.thumbnail ?? null;
}

/** Null when there is none, or the video has been edited since. */
export async function readSmartCrop(video: VideoRef): Promise<SmartCrop | null> {
  const database = await getDatabase();
  const row = await database.getFirstAsync<{ crop: string | null }>(
    `SELECT smart_crop AS crop FROM videos
     WHERE (asset_id, duration_ms, width, height) = (?, ?, ?, ?)`,
    [video.assetId, video.durationMs, video.width, video.height],
  );
  return row?.crop ? (JSON.parse(row.crop) as SmartCrop) : null;
}

export function writeSmartCrop(assetId: string, crop: SmartCrop): Promise<void> {
  return transact(database =>
    database.runAsync('UPDATE videos SET smart_crop = ? WHERE asset_id = ?', [
      JSON.stringify(crop),
      assetId,
    ]),
  );
}

export async function deleteUnusedVideos(database: SQLiteDatabase): Promise<void> {
  await database.runAsync(
    `DELETE FROM videos WHERE asset_id NOT IN
       (SELECT video_a FROM sessions UNION SELECT video_b FROM sessions WHERE video_b NOT NULL)`,
  );
}
