import { deleteProjects } from '@/database/projects';
import {
  deleteTransactions,
  insertTransactions,
  listProjectTransactions,
} from '@/database/transactions';
import { removeProjectShare } from '@/domain/allocation';
import { getCalendarDate } from '@/domain/calendarDate';
import type { SqlWriter } from '@/types/database';

import { reconcileTracker } from './reconcileTracker';
import { removeProjectFromRules } from './recurringRules';
import type { ServiceContext } from './serviceContext';

/** Re-splits the project's shared expenses, and deletes the transactions that are its alone. */
async function removeProjectFromTransactions(writer: SqlWriter, projectId: string): Promise<void> {
  const transactions = await listProjectTransactions(writer, projectId);
  const sharedExpenses = transactions
    .filter((transaction) => transaction.allocations.length > 1)
    .map((expense) => ({
      ...expense,
      allocations: removeProjectShare(expense.allocations, projectId),
    }));
  await deleteTransactions(
    writer,
    transactions.map(({ id }) => id),
  );
  await insertTransactions(writer, sharedExpenses);
}

/** Deletes a project with its entries, sessions, releases and income. Its tracker is discarded. */
export async function deleteProject(context: ServiceContext, projectId: string): Promise<void> {
  await context.database.write(async (writer) => {
    await removeProjectFromRules(writer, projectId, getCalendarDate(Date.now()));
    await removeProjectFromTransactions(writer, projectId);
    await deleteProjects(writer, [projectId]);
  });
  await reconcileTracker(context);
}
