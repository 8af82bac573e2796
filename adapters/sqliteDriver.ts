import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from '@/types/database';

const DATABASE_NAME = 'worthwhile.db';

// iOS gives every failed deletion the same error code, so only the message identifies this case.
function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && /Database .+ not found/.test(error.message);
}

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
  async deleteFile() {
    try {
      // This also deletes the -wal, -shm and -journal files.
      await deleteDatabaseAsync(DATABASE_NAME);
    } catch (error) {
      if (!isMissingFileError(error)) throw error;
    }
  },
};
