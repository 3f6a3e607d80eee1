import {openDatabaseAsync} from 'expo-sqlite';
import type {SqliteService} from '../types/storage';

export const nativeSqlite: SqliteService = {
  async openConnection(fileName) {
    const connection = await openDatabaseAsync(fileName);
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
