import {createSerialQueue} from '../../utils/serialQueue';
import type {
  SqlDatabase,
  SqlExecutor,
  SqliteService,
} from '../device/types/storage';
import {MIGRATIONS, type Migration} from './migrations';

/** Queues all calls, so that no statement joins another caller's transaction. */
function serializeConnection(connection: SqlExecutor): SqlDatabase {
  const enqueue = createSerialQueue();
  return {
    executeStatement: (sql, parameters) =>
      enqueue(() => connection.executeStatement(sql, parameters)),
    queryRows: (sql, parameters) =>
      enqueue(() => connection.queryRows(sql, parameters)),
    runTransaction: task =>
      enqueue(async () => {
        await connection.executeStatement('BEGIN IMMEDIATE');
        try {
          const result = await task(connection);
          await connection.executeStatement('COMMIT');
          return result;
        } catch (error) {
          // After a full disk, SQLite has already rolled back and ROLLBACK fails.
          await connection.executeStatement('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}

async function applyMigrations(
  transaction: SqlExecutor,
  migrations: Migration[],
): Promise<void> {
  await transaction.executeStatement(
    'CREATE TABLE IF NOT EXISTS applied_migrations (name TEXT PRIMARY KEY)',
  );
  const rows = await transaction.queryRows<{name: string}>(
    'SELECT name FROM applied_migrations',
  );
  const appliedNames = new Set(rows.map(row => row.name));
  for (const {name, statements} of migrations) {
    if (appliedNames.has(name)) {
      continue;
    }
    for (const statement of statements) {
      await transaction.executeStatement(statement);
    }
    await transaction.executeStatement(
      'INSERT INTO applied_migrations (name) VALUES (?)',
      [name],
    );
  }
}

/** Opens the user's own database file and applies its pending migrations. */
export async function openUserDatabase(
  sqlite: SqliteService,
  userId: string,
  migrations: Migration[] = MIGRATIONS,
): Promise<SqlDatabase> {
  const connection = await sqlite.openConnection(`user-${userId}.db`);
  await connection.executeStatement('PRAGMA foreign_keys = ON');
  const database = serializeConnection(connection);
  await database.runTransaction(transaction =>
    applyMigrations(transaction, migrations),
  );
  return database;
}

/** Deletes every row of user data, and rewrites the file so that none remains in free pages. */
export async function eraseDatabase(database: SqlDatabase): Promise<void> {
  await database.runTransaction(async transaction => {
    await transaction.executeStatement('PRAGMA defer_foreign_keys = ON');
    const tables = await transaction.queryRows<{name: string}>(
      `SELECT name FROM sqlite_master
       WHERE type = 'table' AND name != 'applied_migrations'`,
    );
    for (const {name} of tables) {
      await transaction.executeStatement(`DELETE FROM "${name}"`);
    }
  });
  await database.executeStatement('VACUUM');
  // In WAL mode, the old pages stay in both files until a checkpoint.
  await database.queryRows('PRAGMA wal_checkpoint(TRUNCATE)');
}
