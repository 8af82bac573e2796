import { v4 as createUuid } from 'uuid';

import { resolveCategory } from '@/database/categories';
import { listProjects } from '@/database/projects';
import { findRecurringRule } from '@/database/recurringRules';
import { deleteTransactions, findTransaction, replaceTransactions } from '@/database/transactions';
import { getCalendarDate } from '@/domain/calendarDate';
import { recurringRuleSchema } from '@/domain/recurringRule';
import { type Transaction, transactionSchema } from '@/domain/transaction';
import type { TransactionInput } from '@/domain/transactionForm';
import { validateInput, ValidationError } from '@/domain/validation';
import type { SqlReader } from '@/types/database';
import { indexById } from '@/utils/collections';

import { startRecurringRule } from './recurringRules';
import { ALREADY_DELETED_MESSAGE } from './references';
import type { ServiceContext } from './serviceContext';

async function assertProjectsExist(reader: SqlReader, { allocations }: Transaction): Promise<void> {
  const projectsById = indexById(await listProjects(reader));
  if (allocations.some(({ projectId }) => !projectsById.has(projectId))) {
    throw new ValidationError('One of its projects has been deleted');
  }
}

/** Keeps the creation time, the rule and the allocation ids of `storedTransaction`. */
function buildTransaction(
  id: string,
  input: TransactionInput,
  storedTransaction: Transaction | null,
): Transaction {
  const getAllocationId = (projectId: string): string =>
    storedTransaction?.allocations.find((allocation) => allocation.projectId === projectId)?.id ??
    createUuid();
  return validateInput(transactionSchema, {
    ...input,
    id,
    allocations: input.shares.map((share) => ({ ...share, id: getAllocationId(share.projectId) })),
    recurringRuleId: storedTransaction?.recurringRuleId ?? null,
    createdAtMs: storedTransaction?.createdAtMs ?? Date.now(),
  });
}

/**
 * Creates or updates the transaction with `id`. With a `frequency` it becomes the first occurrence
 * of a new rule; a new transaction that is dated in the future is then added only when it is due.
 */
export function saveTransaction(
  context: ServiceContext,
  id: string,
  input: TransactionInput,
): Promise<void> {
  const today = getCalendarDate(Date.now());
  return context.database.write(async (writer) => {
    const storedTransaction = await findTransaction(writer, id);
    const category = await resolveCategory(writer, { ...input, id });
    const transaction = buildTransaction(id, { ...input, category }, storedTransaction);
    await assertProjectsExist(writer, transaction);
    if (input.frequency === null || transaction.recurringRuleId !== null) {
      await replaceTransactions(writer, [transaction]);
      return;
    }

    // The rule takes the transaction's id, so that a repeated save cannot start a second rule.
    if (await findRecurringRule(writer, id)) return;
    const isFirstOccurrenceStored = storedTransaction !== null || transaction.date <= today;
    const rule = validateInput(recurringRuleSchema, {
      ...input,
      id,
      category,
      startDate: transaction.date,
      lastOccurrenceDate: isFirstOccurrenceStored ? transaction.date : null,
      createdAtMs: Date.now(),
    });
    await startRecurringRule(writer, rule, today);
    if (isFirstOccurrenceStored) {
      await replaceTransactions(writer, [{ ...transaction, recurringRuleId: rule.id }]);
    }
  });
}

/** Returns the deleted transaction, for `restoreTransaction`. */
export function deleteTransaction(context: ServiceContext, id: string): Promise<Transaction> {
  return context.database.write(async (writer) => {
    const transaction = await findTransaction(writer, id);
    if (!transaction) throw new ValidationError(ALREADY_DELETED_MESSAGE);
    await deleteTransactions(writer, [id]);
    return transaction;
  });
}

/** Undoes a deletion. The link to a rule that has been stopped since is dropped. */
export function restoreTransaction(
  context: ServiceContext,
  transaction: Transaction,
): Promise<void> {
  return context.database.write(async (writer) => {
    await assertProjectsExist(writer, transaction);
    const { recurringRuleId } = transaction;
    const rule = recurringRuleId === null ? null : await findRecurringRule(writer, recurringRuleId);
    await replaceTransactions(writer, [{ ...transaction, recurringRuleId: rule?.id ?? null }]);
  });
}
