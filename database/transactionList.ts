import { allocateAmount } from '@/domain/allocation';
import type { DateRange } from '@/domain/dateRange';
import type { Project } from '@/domain/project';
import type { Frequency } from '@/domain/recurringRule';
import { normalizeSearchText } from '@/domain/text';
import type { Transaction, TransactionType } from '@/domain/transaction';
import type { SqlReader } from '@/types/database';
import type { PageRequest } from '@/types/paging';
import { indexById } from '@/utils/collections';

import { type Condition, findMatchingIdsJson, joinConditions } from './conditions';
import { listProjects } from './projects';
import { listRecurringRules } from './recurringRules';
import { selectTransactions } from './transactions';

/** Null and the empty string do not restrict the list. */
export interface TransactionFilter {
  type: TransactionType | null;
  projectId: string | null;
  range: DateRange | null;
  searchText: string;
}

export const EMPTY_TRANSACTION_FILTER: TransactionFilter = {
  type: null,
  projectId: null,
  range: null,
  searchText: '',
};

export interface TransactionListItem extends Transaction {
  /** In the order of the allocations. */
  projects: Project[];
  /** The filtered project's part of a shared expense. Null when the whole amount applies. */
  projectAmountMinor: number | null;
  frequency: Frequency | null;
  /** Income minus expenses of all the day's matches, including those on other pages. */
  dayTotalMinor: number;
}

// A unary plus keeps SQLite from choosing a slower index by that column.

function buildSearchCondition(searchText: string, projects: Project[]): Condition | null {
  const searchKey = normalizeSearchText(searchText);
  if (searchKey === '') return null;
  const textCondition = {
    sql: 'instr(note_key, $searchKey) OR instr(category_key, $searchKey)',
    parameters: { $searchKey: searchKey },
  };
  const matchingIdsJson = findMatchingIdsJson(projects, searchKey);
  if (matchingIdsJson === null) return textCondition;
  const projectCondition = {
    sql: `EXISTS (SELECT 1 FROM allocations WHERE transaction_id = transactions.id
      AND +project_id IN (SELECT value FROM json_each($matchingIds)))`,
    parameters: { $matchingIds: matchingIdsJson },
  };
  return joinConditions([textCondition, projectCondition], 'OR');
}

function buildFilterCondition(filter: TransactionFilter, projects: Project[]): Condition {
  const { type, projectId, range, searchText } = filter;
  const projectCondition = {
    sql: 'id IN (SELECT transaction_id FROM allocations WHERE project_id = $projectId)',
    parameters: { $projectId: projectId },
  };
  return joinConditions(
    [
      type && { sql: '+type = $type', parameters: { $type: type } },
      projectId === null ? null : projectCondition,
      range && {
        sql: 'date BETWEEN $startDate AND $endDate',
        parameters: { $startDate: range.startDate, $endDate: range.endDate },
      },
      buildSearchCondition(searchText, projects),
    ],
    'AND',
  );
}

function buildCursorCondition({ date, createdAtMs, id }: Transaction): Condition {
  return {
    sql: '(date, created_at_ms, id) < ($date, $createdAtMs, $id)',
    parameters: { $date: date, $createdAtMs: createdAtMs, $id: id },
  };
}

async function sumMatchesByDate(
  reader: SqlReader,
  filter: TransactionFilter,
  projects: Project[],
  dates: string[],
): Promise<Map<string, number>> {
  const { projectId } = filter;
  // The amount is NULL for another project's transaction, so the sum needs no project condition.
  const { sql, parameters } = buildFilterCondition({ ...filter, projectId: null }, projects);
  const amountSql = projectId
    ? `(SELECT amount_minor FROM allocations
        WHERE transaction_id = transactions.id AND project_id = $projectId)`
    : 'amount_minor';
  const rows = await reader.getAll<{ date: string; totalMinor: number }>(
    `SELECT date, sum(iif(type = 'income', 1, -1) * ${amountSql}) AS totalMinor FROM transactions
     WHERE date IN (SELECT value FROM json_each($dates)) AND ${sql} GROUP BY date`,
    { ...parameters, ...(projectId && { $projectId: projectId }), $dates: JSON.stringify(dates) },
  );
  return new Map(rows.map(({ date, totalMinor }) => [date, totalMinor]));
}

function getProjectAmount(transaction: Transaction, projectId: string | null): number | null {
  const { amountMinor, allocations } = transaction;
  if (projectId === null || allocations.length === 1) return null;
  const sharesBp = allocations.map((allocation) => allocation.shareBp);
  const index = allocations.findIndex((allocation) => allocation.projectId === projectId);
  return allocateAmount(amountMinor, sharesBp)[index] ?? null;
}

/** Returns one page of the matching transactions, newest first. */
export async function loadTransactionPage(
  reader: SqlReader,
  { filter, cursor, limit }: PageRequest<TransactionListItem, TransactionFilter>,
): Promise<TransactionListItem[]> {
  const projects = await listProjects(reader);
  const { sql, parameters } = joinConditions(
    [cursor && buildCursorCondition(cursor), buildFilterCondition(filter, projects)],
    'AND',
  );
  const transactions = await selectTransactions(
    reader,
    `WHERE ${sql} ORDER BY date DESC, created_at_ms DESC, id DESC LIMIT $limit`,
    { ...parameters, $limit: limit },
  );
  if (transactions.length === 0) return [];

  const dates = transactions.map((transaction) => transaction.date);
  const totalsByDate = await sumMatchesByDate(reader, filter, projects, dates);
  const projectsById = indexById(projects);
  const rulesById = indexById(await listRecurringRules(reader));
  return transactions.map((transaction) => ({
    ...transaction,
    projects: transaction.allocations.flatMap(({ projectId }) => projectsById.get(projectId) ?? []),
    projectAmountMinor: getProjectAmount(transaction, filter.projectId),
    frequency: rulesById.get(transaction.recurringRuleId ?? '')?.frequency ?? null,
    dayTotalMinor: totalsByDate.get(transaction.date) ?? 0,
  }));
}
