import type {CachedOwner, CachedPoint} from '../../types/point';
import type {SqlExecutor} from '../device/types/storage';

/** Each call crosses to native code, so one statement carries many rows. */
const ROWS_PER_STATEMENT = 500;

async function selectJsonRows<Row>(
  executor: SqlExecutor,
  table: 'points' | 'owners',
): Promise<Row[]> {
  const rows = await executor.queryRows<{json: string}>(
    `SELECT json FROM ${table} ORDER BY rowid`,
  );
  return rows.map(row => JSON.parse(row.json) as Row);
}

export function selectPoints(executor: SqlExecutor) {
  return selectJsonRows<CachedPoint>(executor, 'points');
}

export function selectOwners(executor: SqlExecutor) {
  return selectJsonRows<CachedOwner>(executor, 'owners');
}

/** Inserts or replaces `points`, which clears their stale mark. */
export async function upsertPoints(
  executor: SqlExecutor,
  points: CachedPoint[],
): Promise<void> {
  for (let start = 0; start < points.length; start += ROWS_PER_STATEMENT) {
    const batch = points.slice(start, start + ROWS_PER_STATEMENT);
    await executor.executeStatement(
      `INSERT OR REPLACE INTO points (id, owner_id, json)
       VALUES ${batch.map(() => '(?, ?, ?)').join(', ')}`,
      batch.flatMap(point => [point.id, point.ownerId, JSON.stringify(point)]),
    );
  }
}

export async function deletePoints(
  executor: SqlExecutor,
  pointIds: string[],
): Promise<void> {
  if (pointIds.length > 0) {
    await executor.executeStatement(
      'DELETE FROM points WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(pointIds)],
    );
  }
}

export function markPointsStale(executor: SqlExecutor, ownerId: string) {
  return executor.executeStatement(
    'UPDATE points SET is_stale = 1 WHERE owner_id = ?',
    [ownerId],
  );
}

/** Deletes the owner's stale points and returns their ids. */
export async function deleteStalePoints(
  executor: SqlExecutor,
  ownerId: string,
): Promise<string[]> {
  const rows = await executor.queryRows<{id: string}>(
    'DELETE FROM points WHERE owner_id = ? AND is_stale = 1 RETURNING id',
    [ownerId],
  );
  return rows.map(row => row.id);
}

export function upsertOwner(executor: SqlExecutor, owner: CachedOwner) {
  return executor.executeStatement(
    'INSERT OR REPLACE INTO owners (id, json) VALUES (?, ?)',
    [owner.id, JSON.stringify(owner)],
  );
}

/** Deletes the owner and its points, and returns the points' ids. */
export async function deleteOwner(
  executor: SqlExecutor,
  ownerId: string,
): Promise<string[]> {
  await executor.executeStatement('DELETE FROM owners WHERE id = ?', [ownerId]);
  await markPointsStale(executor, ownerId);
  return deleteStalePoints(executor, ownerId);
}

export async function clearTables(executor: SqlExecutor): Promise<void> {
  await executor.executeStatement('DELETE FROM points');
  await executor.executeStatement('DELETE FROM owners');
}
