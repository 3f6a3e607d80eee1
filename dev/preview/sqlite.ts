import {get, set} from 'idb-keyval';
import type {Database} from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type {SqliteService} from '../../src/services/device/types/storage';
import {createSqlJsExecutor} from '../sqlite/sqlJsExecutor';

/** Exporting reopens the connection, which resets its foreign_keys pragma. */
function exportDatabase(database: Database): Uint8Array {
  const foreignKeys = database.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
  const bytes = database.export();
  database.run(`PRAGMA foreign_keys = ${foreignKeys}`);
  return bytes;
}

/** SQLite in memory. A write resolves once the file is stored in IndexedDB, so it survives a reload. */
export const previewSqlite: SqliteService = {
  async openConnection(fileName) {
    const sqlJs = await initSqlJs();
    const database = new sqlJs.Database(await get<Uint8Array>(fileName));
    const executor = createSqlJsExecutor(database);
    let isInTransaction = false;
    return {
      queryRows: executor.queryRows,
      async executeStatement(sql, parameters) {
        if (/^(BEGIN|COMMIT|ROLLBACK)\b/.test(sql)) {
          isInTransaction = sql.startsWith('BEGIN');
        }
        await executor.executeStatement(sql, parameters);
        if (!isInTransaction) {
          await set(fileName, exportDatabase(database));
        }
      },
    };
  },
};
