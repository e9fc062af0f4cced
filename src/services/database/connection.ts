import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';
import { excludeFromBackup } from '../backup';
import { MIGRATIONS } from './migrations';

/** A later release wrote the database, so this one must not touch it. */
export class NewerDatabaseError extends Error {}

let opening: Promise<SQLiteDatabase> | undefined;
const oneWriter = pLimit(1);

async function migrate(database: SQLiteDatabase): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const stored = row?.user_version ?? 0;
  if (stored > MIGRATIONS.length) throw new NewerDatabaseError();
  for (let version = stored; version < MIGRATIONS.length; version++) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}

async function open(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('dance-compare.db');
  await excludeFromBackup(defaultDatabaseDirectory);
  await database.execAsync('PRAGMA foreign_keys = ON');
  await migrate(database);
  return database;
}

/** A failed opening is not remembered, so that the next call tries again. */
export function getDatabase(): Promise<SQLiteDatabase> {
  opening ??= open().catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}

/**
 * Runs `work` whole or not at all. Every write goes through here, because a statement that is sent
 * while a transaction is open joins it, and would be rolled back with it.
 */
export function transact(work: (database: SQLiteDatabase) => Promise<unknown>): Promise<void> {
  return oneWriter(async () => {
    const database = await getDatabase();
    await database.withTransactionAsync(async () => void (await work(database)));
  });
}
