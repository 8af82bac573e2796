import { BATCH_ROW_COUNT } from '@/constants/limits';
import type { RecordKind } from '@/domain/recordKinds';
import type { SqlParameters, SqlReader } from '@/types/database';

import { listActivities } from './activities';
import { listEndedSessions } from './deepWorkSessions';
import { listProjects } from './projects';
import { listRecurringRules } from './recurringRules';
import { listReleases } from './releases';
import { TIME_ENTRY_COLUMNS } from './timeEntries';
import { selectTransactions } from './transactions';

type Page = { id: string }[];
type PageVisitor = (page: Page) => Promise<void>;

/** Selects, in insertion order, the page after the row whose id is `$lastId`. */
function buildPageClause(table: string): string {
  return `rowid > coalesce((SELECT rowid FROM ${table} WHERE id = $lastId), 0)
    ORDER BY rowid LIMIT $limit`;
}

async function visitKeysetPages(
  selectPage: (parameters: SqlParameters) => Promise<Page>,
  visitPage: PageVisitor,
): Promise<void> {
  let page: Page = [];
  do {
    page = await selectPage({ $lastId: page.at(-1)?.id ?? null, $limit: BATCH_ROW_COUNT });
    await visitPage(page);
  } while (page.length === BATCH_ROW_COUNT);
}

const SELECT_ENTRY_PAGE = `SELECT ${TIME_ENTRY_COLUMNS} FROM time_entries AS entry
  WHERE end_ms IS NOT NULL AND ${buildPageClause('time_entries')}`;

const TRANSACTION_PAGE_CLAUSE = `WHERE ${buildPageClause('transactions')}`;

const SINGLE_PAGE_QUERIES = {
  projects: listProjects,
  activities: listActivities,
  deepWorkSessions: listEndedSessions,
  recurringRules: listRecurringRules,
  releases: listReleases,
};

/** Passes every record of `kind`, except a live tracker, to `visitPage`. A page can be empty. */
export async function visitRecordPages(
  reader: SqlReader,
  kind: RecordKind,
  visitPage: PageVisitor,
): Promise<void> {
  switch (kind) {
    case 'timeEntries':
      return visitKeysetPages(
        (parameters) => reader.getAll(SELECT_ENTRY_PAGE, parameters),
        visitPage,
      );
    case 'transactions':
      return visitKeysetPages(
        (parameters) => selectTransactions(reader, TRANSACTION_PAGE_CLAUSE, parameters),
        visitPage,
      );
    default:
      return visitPage(await SINGLE_PAGE_QUERIES[kind](reader));
  }
}
