import type { ProjectShare } from '@/domain/allocation';
import type { Project } from '@/domain/project';
import type { RecurringRule } from '@/domain/recurringRule';
import type { Transaction, TransactionType } from '@/domain/transaction';
import type { SqlReader } from '@/types/database';

import { listProjects } from './projects';
import { findRecurringRule } from './recurringRules';
import { findTransaction, selectTransactions } from './transactions';

const MAX_RECENT_CATEGORY_COUNT = 20;

interface RecentChoices {
  /** The most recently used first. The empty string stands for no category. */
  categories: string[];
  /** The split of the last created transaction. */
  shares: ProjectShare[];
}

export interface FormChoices {
  projects: Project[];
  recentByType: Record<TransactionType, RecentChoices>;
}

export interface TransactionFormData extends FormChoices {
  /** Null for a new transaction. */
  transaction: Transaction | null;
  /** The rule of which `transaction` is an occurrence. */
  rule: RecurringRule | null;
}

export interface RuleFormData extends FormChoices {
  rule: RecurringRule;
}

async function loadRecentChoices(reader: SqlReader, type: TransactionType): Promise<RecentChoices> {
  // Beside max(), SQLite takes the other result columns from the row that has the maximum.
  const latestPerCategory = await selectTransactions(
    reader,
    `WHERE rowid IN (SELECT latest_rowid FROM (
       SELECT rowid AS latest_rowid, max(created_at_ms) FROM transactions
       WHERE type = ? GROUP BY category_key
     )) ORDER BY created_at_ms DESC LIMIT ?`,
    [type, MAX_RECENT_CATEGORY_COUNT],
  );
  return {
    categories: latestPerCategory.map((transaction) => transaction.category),
    shares: latestPerCategory[0]?.allocations ?? [],
  };
}

async function loadFormChoices(reader: SqlReader): Promise<FormChoices> {
  return {
    projects: await listProjects(reader),
    recentByType: {
      expense: await loadRecentChoices(reader, 'expense'),
      income: await loadRecentChoices(reader, 'income'),
    },
  };
}

/** An `id` of null loads the form for a new transaction. Returns null for an unknown `id`. */
export async function loadTransactionFormData(
  reader: SqlReader,
  id: string | null,
): Promise<TransactionFormData | null> {
  const transaction = id === null ? null : await findTransaction(reader, id);
  if (id !== null && transaction === null) return null;
  const ruleId = transaction?.recurringRuleId;
  const rule = ruleId ? await findRecurringRule(reader, ruleId) : null;
  return { ...(await loadFormChoices(reader)), transaction, rule };
}

/** Returns null for an unknown `id`. */
export async function loadRuleFormData(
  reader: SqlReader,
  id: string,
): Promise<RuleFormData | null> {
  const rule = await findRecurringRule(reader, id);
  return rule && { ...(await loadFormChoices(reader)), rule };
}
