/**
 * Entry n takes the database from version n to n + 1. Released entries never change: add one, and
 * add a database that it wrote to __tests__/fixtures.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE videos (
    asset_id TEXT PRIMARY KEY NOT NULL,
    uri TEXT NOT NULL,
    duration_ms REAL NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    fps REAL NOT NULL,
    has_audio INTEGER NOT NULL,
    smart_crop TEXT,
    thumbnail TEXT NOT NULL
  );
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('compare', 'learn')),
    title TEXT NOT NULL,
    video_a TEXT NOT NULL REFERENCES videos,
    video_b TEXT REFERENCES videos,
    player_state TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    last_opened_at INTEGER NOT NULL
  );
  CREATE TABLE track_targets (
    id TEXT PRIMARY KEY NOT NULL,
    session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    pane TEXT NOT NULL CHECK (pane IN ('A', 'B')),
    x REAL NOT NULL, y REAL NOT NULL, w REAL NOT NULL, h REAL NOT NULL,
    start_ms REAL NOT NULL,
    status TEXT NOT NULL,
    created_at INTEGER NOT NULL
  );
  CREATE INDEX track_targets_by_session ON track_targets (session_id);
  CREATE TABLE track_frames (
    target_id TEXT NOT NULL REFERENCES track_targets ON DELETE CASCADE,
    t_ms REAL NOT NULL,
    x REAL NOT NULL, y REAL NOT NULL, w REAL NOT NULL, h REAL NOT NULL,
    confidence REAL NOT NULL,
    cut INTEGER NOT NULL,
    PRIMARY KEY (target_id, t_ms)
  ) WITHOUT ROWID;
  CREATE TABLE practice_slots (
    id TEXT PRIMARY KEY NOT NULL,
    session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    name TEXT NOT NULL,
    in_ms REAL NOT NULL,
    out_ms REAL NOT NULL,
    sort_order INTEGER NOT NULL
  );
  CREATE INDEX practice_slots_by_session ON practice_slots (session_id);
  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    is_pro INTEGER NOT NULL,
    product_id TEXT,
    expires_at INTEGER,
    checked_at INTEGER NOT NULL
  );
  `,
];
