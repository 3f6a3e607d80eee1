export interface SecureStorage {
  /** Resolves to null when `key` is absent; rejects when the store is unreadable. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Executes one SQL statement with positional `?` parameters. */
  executeStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlDatabase extends SqlExecutor {
  /**
   * Commits when `task` resolves and rolls back when it rejects. Other calls
   * wait until then, so `task` must use only its `transaction` argument.
   */
  runTransaction<Result>(
    task: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}

export interface SqliteService {
  /** Opens one connection to the database file, creating the file if needed. */
  openConnection(fileName: string): Promise<SqlExecutor>;
}
