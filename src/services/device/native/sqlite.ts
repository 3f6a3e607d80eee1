import {openDatabaseAsync, type SQLiteDatabase} from 'expo-sqlite';
import type {SqliteService} from '../types/storage';

// Android frees a native connection when its JavaScript object is collected,
// but returns it again for the same file. Each one is kept until the process ends.
const connectionsByFileName = new Map<string, SQLiteDatabase>();

export const nativeSqlite: SqliteService = {
  async openConnection(fileName) {
    const connection =
      connectionsByFileName.get(fileName) ??
      (await openDatabaseAsync(fileName));
    connectionsByFileName.set(fileName, connection);
    await connection.execAsync('PRAGMA journal_mode = WAL');
    return {
      async executeStatement(sql, parameters = []) {
        await connection.runAsync(sql, parameters);
      },
      queryRows: (sql, parameters = []) =>
        connection.getAllAsync(sql, parameters),
    };
  },
};
