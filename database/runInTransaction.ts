import type { DatabaseConnection } from '@/types/database';

/**
 * Replaces expo-sqlite's helpers: `withTransactionAsync` includes unrelated writes in the
 * transaction, and `withExclusiveTransactionAsync` opens a connection without foreign keys.
 */
export async function runInTransaction<Result>(
  connection: DatabaseConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
