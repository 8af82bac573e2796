import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from '@/types/database';

const DATABASE_NAME = 'worthwhile.db';

export const sqliteDriver: DatabaseDriver = {
  async openConnection() {
    const database = await openDatabaseAsync(DATABASE_NAME);
    return {
      getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      run: async (sql, parameters = []) => (await database.runAsync(sql, parameters)).changes,
      executeScript: (sql) => database.execAsync(sql),
      close: () => database.closeAsync(),
    };
  },
  deleteFile: () => deleteDatabaseAsync(DATABASE_NAME),
};
