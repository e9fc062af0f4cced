import type { CachedEntitlement } from '../billing/types';
import { getDatabase, transact } from './connection';

type Row = Omit<CachedEntitlement, 'isPro'> & { isPro: number };

/** Null until the store has answered once. */
export async function loadEntitlement(): Promise<CachedEntitlement | null> {
  const database = await getDatabase();
  const row = await database.getFirstAsync<Row>(
    `SELECT is_pro AS isPro, product_id AS productId, expires_at AS expiresAt,
       checked_at AS checkedAt FROM entitlement`,
  );
  return row && { ...row, isPro: row.isPro === 1 };
}

export function saveEntitlement(entitlement: CachedEntitlement): Promise<void> {
  const { isPro, productId, expiresAt, checkedAt } = entitlement;
  return transact(database =>
    database.runAsync(
      `INSERT OR REPLACE INTO entitlement (id, is_pro, product_id, expires_at, checked_at)
     VALUES (1, ?, ?, ?, ?)`,
      [Number(isPro), productId, expiresAt, checkedAt],
    ),
  );
}
