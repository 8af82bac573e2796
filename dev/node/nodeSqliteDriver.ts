import { rmSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import type { DatabaseConnection, DatabaseDriver, SqlParameters } from '@/types/database';

function wrapConnection(database: DatabaseSync): DatabaseConnection {
  return {
    async getAll<Row>(sql: string, parameters: SqlParameters = []) {
      const statement = database.prepare(sql);
      const rows = Array.isArray(parameters)
        ? statement.all(...parameters)
        : statement.all(parameters);
      return rows as Row[];
    },
    async run(sql, parameters = []) {
      const statement = database.prepare(sql);
      const result = Array.isArray(parameters)
        ? statement.run(...parameters)
        : statement.run(parameters);
      return Number(result.changes);
    },
    executeScript: async (sql) => database.exec(sql),
    close: async () => database.close(),
  };
}

/** The database driver for tests, benchmarks and scripts. `filePath` may be ":memory:". */
export function createNodeSqliteDriver(filePath: string): DatabaseDriver {
  return {
    // Foreign keys start disabled, as on the device, so that the app's own pragma is exercised.
    openConnection: async () =>
      wrapConnection(new DatabaseSync(filePath, { enableForeignKeyConstraints: false })),
    async deleteFile() {
      for (const suffix of ['', '-wal', '-shm']) rmSync(filePath + suffix, { force: true });
    },
  };
}
