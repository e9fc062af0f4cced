// expo-sqlite's calls over a real SQLite file, which outlives a restart of the app.

import { DatabaseSync } from 'node:sqlite';

export const disk = {
  path: ':memory:',
  /** Every statement that matches fails, as on a full disk. */
  failing: null as RegExp | null,
};

export const defaultDatabaseDirectory = '/documents/SQLite';

export async function openDatabaseAsync() {
  // Like the real one, it leaves foreign keys off.
  const file = new DatabaseSync(disk.path, { enableForeignKeyConstraints: false });
  const checked = async (sql: string) => {
    if (disk.failing?.test(sql)) throw new Error('database or disk is full');
    return sql;
  };
  const prepare = async (sql: string) => file.prepare(await checked(sql));
  const database = {
    execAsync: async (sql: string) => file.exec(await checked(sql)),
    runAsync: async (sql: string, values = []) => (await prepare(sql)).run(...values),
    getAllAsync: async (sql: string, values = []) =>
      (await prepare(sql)).all(...values).map(row => ({ ...row })),
    getFirstAsync: async (sql: string, values = []) =>
      (await database.getAllAsync(sql, values))[0] ?? null,
    async withTransactionAsync(task: () => Promise<void>) {
      try {
        await database.execAsync('BEGIN');
        await task();
        await database.execAsync('COMMIT');
      } catch (error) {
        if (file.isTransaction) file.exec('ROLLBACK');
        throw error;
      }
    },
  };
  return database;
}
