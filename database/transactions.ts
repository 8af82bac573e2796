import { normalizeSearchText } from '@/domain/text';
import type { Transaction } from '@/domain/transaction';
import type { SqlParameters, SqlReader, SqlWriter } from '@/types/database';

import { attachAllocations, insertAllocations } from './allocations';
import { deleteRows, insertRows, type Row } from './rows';

function convertToRow(transaction: Transaction): Row {
  return {
    id: transaction.id,
    type: transaction.type,
    amount_minor: transaction.amountMinor,
    date: transaction.date,
    category: transaction.category,
    category_key: normalizeSearchText(transaction.category),
    note: transaction.note,
    note_key: normalizeSearchText(transaction.note),
    recurring_rule_id: transaction.recurringRuleId,
    created_at_ms: transaction.createdAtMs,
  };
}

/** Returns transactions with their allocations. `clause` is the SQL after `FROM transactions`. */
export async function selectTransactions(
  reader: SqlReader,
  clause: string,
  parameters?: SqlParameters,
): Promise<Transaction[]> {
  const transactions = await reader.getAll<Omit<Transaction, 'allocations'>>(
    `SELECT id, type, amount_minor AS amountMinor, category, note, date,
       recurring_rule_id AS recurringRuleId, created_at_ms AS createdAtMs
     FROM transactions ${clause}`,
    parameters,
  );
  return attachAllocations(reader, transactions);
}

export async function findTransaction(reader: SqlReader, id: string): Promise<Transaction | null> {
  const [transaction] = await selectTransactions(reader, 'WHERE id = ?', [id]);
  return transaction ?? null;
}

export function listProjectTransactions(
  reader: SqlReader,
  projectId: string,
): Promise<Transaction[]> {
  return selectTransactions(
    reader,
    'WHERE id IN (SELECT transaction_id FROM allocations WHERE project_id = ?)',
    [projectId],
  );
}

export async function insertTransactions(
  writer: SqlWriter,
  transactions: Transaction[],
): Promise<void> {
  await insertRows(writer, 'transactions', transactions.map(convertToRow));
  await insertAllocations(writer, transactions);
}

export function deleteTransactions(writer: SqlWriter, ids: string[]): Promise<void> {
  return deleteRows(writer, 'transactions', ids);
}

/** Inserts or overwrites transactions. Their allocations are always rewritten with them. */
export async function replaceTransactions(
  writer: SqlWriter,
  transactions: Transaction[],
): Promise<void> {
  const ids = transactions.map((transaction) => transaction.id);
  await deleteTransactions(writer, ids);
  await insertTransactions(writer, transactions);
}
