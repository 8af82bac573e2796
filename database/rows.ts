import { BATCH_ROW_COUNT } from '@/constants/limits';
import type { SqlValue, SqlWriter } from '@/types/database';
import { splitIntoBatches } from '@/utils/collections';

/** Values by column name. Table and column names are source constants, never user input. */
export type Row = Record<string, SqlValue>;

/** Inserts `rows` in batches. Every row must have the same columns in the same order. */
export async function insertRows(writer: SqlWriter, table: string, rows: Row[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;
  for (const batch of splitIntoBatches(rows, BATCH_ROW_COUNT)) {
    const placeholders = batch.map(() => rowPlaceholder).join(',');
    await writer.run(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${placeholders}`,
      batch.flatMap((row) => Object.values(row)),
    );
  }
}

/** Updates the row that has `row.id`. Throws when no such row exists. */
export async function updateRow(writer: SqlWriter, table: string, row: Row): Promise<void> {
  const { id = null, ...values } = row;
  const assignments = Object.keys(values).map((column) => `${column} = ?`);
  const changedRowCount = await writer.run(
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(values), id],
  );
  if (changedRowCount === 0) throw new Error(`Table ${table} has no row with id ${id}`);
}

export async function deleteRows(writer: SqlWriter, table: string, ids: string[]): Promise<void> {
  await writer.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);
}
