import type { Database, DatabaseConnection, DatabaseDriver, SqlWriter } from '@/types/database';
import { createObservable } from '@/utils/observable';
import { createTaskQueue } from '@/utils/taskQueue';

import { migrateDatabase } from './migrate';
import { runInTransaction } from './runInTransaction';

// cache_size is in KiB and allocated on demand. The default 2 MB does not hold the index pages of
// a 12-month report. temp_store is expo-sqlite's native default; other builds use temporary files.
export const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY`;

export function createDatabase(driver: DatabaseDriver): Database {
  const queue = createTaskQueue();
  const revision = createObservable(0);
  let currentConnection: DatabaseConnection | null = null;

  function getConnection(): DatabaseConnection {
    if (!currentConnection) throw new Error('The database connection is not open');
    return currentConnection;
  }

  function incrementRevision(): void {
    revision.setValue(revision.getValue() + 1);
  }

  async function openConnection(): Promise<void> {
    if (currentConnection) return;
    const connection = await driver.openConnection();
    try {
      // Migration comes first: switching to WAL would modify a file that migration rejects.
      await migrateDatabase(connection);
      await connection.executeScript(CONNECTION_PRAGMAS);
    } catch (error) {
      await connection.close();
      throw error;
    }
    currentConnection = connection;
  }

  async function closeConnection(): Promise<void> {
    await currentConnection?.close();
    currentConnection = null;
  }

  async function recreateFile(): Promise<void> {
    await closeConnection();
    try {
      await driver.deleteFile();
    } finally {
      await openConnection();
    }
    incrementRevision();
  }

  async function commitWork<Result>(work: (writer: SqlWriter) => Promise<Result>): Promise<Result> {
    const connection = getConnection();
    let hasChanges = false;
    const writer: SqlWriter = {
      getAll: (sql, parameters) => connection.getAll(sql, parameters),
      async run(sql, parameters) {
        const changedRowCount = await connection.run(sql, parameters);
        hasChanges ||= changedRowCount > 0;
        return changedRowCount;
      },
    };
    const result = await runInTransaction(connection, () => work(writer));
    if (hasChanges) incrementRevision();
    return result;
  }

  return {
    open: () => queue.enqueue(openConnection),
    close: () => queue.enqueue(closeConnection),
    recreate: () => queue.enqueue(recreateFile),
    read: (work) => queue.enqueue(() => work(getConnection())),
    write: (work) => queue.enqueue(() => commitWork(work)),
    getRevision: revision.getValue,
    subscribe: revision.subscribe,
  };
}
