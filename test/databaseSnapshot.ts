import type { ServiceContext } from '@/services/serviceContext';

/** Returns every row of every table, in an order that does not depend on the insertion order. */
export function snapshotDatabase({ database }: Pick<ServiceContext, 'database'>) {
  return database.read(async (reader) => {
    const tables = await reader.getAll<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
    );
    const rowsByTable: Record<string, object[]> = {};
    for (const { name } of tables) {
      rowsByTable[name] = await reader.getAll(`SELECT * FROM ${name} ORDER BY 1, 2`);
    }
    return rowsByTable;
  });
}
