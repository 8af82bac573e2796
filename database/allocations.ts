import { allocateAmount } from '@/domain/allocation';
import type { Allocation, Transaction } from '@/domain/transaction';
import type { SqlReader, SqlWriter } from '@/types/database';
import { groupItems } from '@/utils/collections';

import { insertRows, type Row } from './rows';

function convertToRows(transaction: Transaction): Row[] {
  const sharesBp = transaction.allocations.map((allocation) => allocation.shareBp);
  const amountsMinor = allocateAmount(transaction.amountMinor, sharesBp);
  return transaction.allocations.map((allocation, position) => ({
    id: allocation.id,
    transaction_id: transaction.id,
    position,
    project_id: allocation.projectId,
    share_bp: allocation.shareBp,
    amount_minor: amountsMinor[position] ?? null,
    type: transaction.type,
    date: transaction.date,
  }));
}

export function insertAllocations(writer: SqlWriter, transactions: Transaction[]): Promise<void> {
  return insertRows(writer, 'allocations', transactions.flatMap(convertToRows));
}

/** Adds each transaction's allocations, in their stored order, with one statement. */
export async function attachAllocations<Selected extends { id: string }>(
  reader: SqlReader,
  transactions: Selected[],
): Promise<(Selected & { allocations: Allocation[] })[]> {
  const rows = await reader.getAll<Allocation & { transactionId: string }>(
    `SELECT transaction_id AS transactionId, id, project_id AS projectId, share_bp AS shareBp
     FROM allocations WHERE transaction_id IN (SELECT value FROM json_each(?))
     ORDER BY transaction_id, position`,
    [JSON.stringify(transactions.map((transaction) => transaction.id))],
  );
  const rowsByTransactionId = groupItems(rows, (row) => row.transactionId);
  return transactions.map((transaction) => {
    const ownRows = rowsByTransactionId.get(transaction.id) ?? [];
    const allocations = ownRows.map(({ id, projectId, shareBp }) => ({ id, projectId, shareBp }));
    return { ...transaction, allocations };
  });
}
