import type { DatabaseConnection } from '@/types/database';

import { VERSION_1_SQL } from './migrations/version1';
import { runInTransaction } from './runInTransaction';

/** The script at index N upgrades schema version N to N + 1. Append only. */
const MIGRATIONS = [VERSION_1_SQL];

export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';
}

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(
  connection: DatabaseConnection,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.getAll<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(
      `Schema version ${storedVersion} is newer than supported version ${migrations.length}`,
    );
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(connection, async () => {
      await connection.executeScript(sql);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
