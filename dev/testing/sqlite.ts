import initSqlJs, {type Database, type SqlJsStatic} from 'sql.js';
import type {SqlExecutor} from '../../src/services/device/types/storage';
import {createSqlJsExecutor} from '../sqlite/sqlJsExecutor';

let sqlJs: Promise<SqlJsStatic> | undefined;

/** In-memory SQLite whose files outlive a restart of the app. */
export function createTestSqlite() {
  const databases = new Map<string, Database>();
  let processId = 0;

  return {
    async openConnection(fileName: string): Promise<SqlExecutor> {
      const {Database} = await (sqlJs ??= initSqlJs());
      const database = databases.get(fileName) ?? new Database();
      databases.set(fileName, database);
      const executor = createSqlJsExecutor(database);
      const ownerProcessId = processId;
      const runUnlessTerminated = <Result>(task: () => Promise<Result>) =>
        ownerProcessId === processId ? task() : new Promise<never>(() => {});
      return {
        executeStatement: (sql, parameters) =>
          runUnlessTerminated(() => executor.executeStatement(sql, parameters)),
        queryRows: (sql, parameters) =>
          runUnlessTerminated(() => executor.queryRows(sql, parameters)),
      };
    },
    terminateProcess() {
      processId += 1;
      // The savepoint opens a transaction if none is open, so that ROLLBACK cannot fail.
      databases.forEach(database =>
        database.exec('SAVEPOINT killed; ROLLBACK'),
      );
    },
  };
}
