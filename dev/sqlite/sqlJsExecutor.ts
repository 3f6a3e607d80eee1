import type {Database} from 'sql.js';
import type {
  SqlExecutor,
  SqlValue,
} from '../../src/services/device/types/storage';

/** Runs the phone's SQL on a sql.js database. */
export function createSqlJsExecutor(database: Database): SqlExecutor {
  return {
    async executeStatement(sql, parameters = []) {
      database.run(sql, parameters);
    },
    async queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
