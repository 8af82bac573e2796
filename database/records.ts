import type { RecordCounts } from '@/domain/recordKinds';
import type { Records } from '@/domain/records';
import type { SqlReader, SqlWriter } from '@/types/database';

import { insertActivities } from './activities';
import { insertSessions } from './deepWorkSessions';
import { insertProjects } from './projects';
import { insertRecurringRules } from './recurringRules';
import { insertReleases } from './releases';
import { insertTimeEntries } from './timeEntries';
import { insertTransactions } from './transactions';

/** Each table comes before the tables that it references. */
const TABLES_IN_DELETION_ORDER = [
  'releases',
  'allocations',
  'transactions',
  'recurring_shares',
  'recurring_rules',
  'time_entries',
  'deep_work_sessions',
  'activities',
  'projects',
];

/** Inserts records of several kinds, referenced tables first. */
export async function insertRecords(writer: SqlWriter, records: Partial<Records>): Promise<void> {
  await insertProjects(writer, records.projects ?? []);
  await insertActivities(writer, records.activities ?? []);
  await insertSessions(writer, records.deepWorkSessions ?? []);
  await insertTimeEntries(writer, records.timeEntries ?? []);
  await insertRecurringRules(writer, records.recurringRules ?? []);
  await insertTransactions(writer, records.transactions ?? []);
  await insertReleases(writer, records.releases ?? []);
}

/** Deletes every row, including a live tracker's. */
export async function deleteAllRecords(writer: SqlWriter): Promise<void> {
  for (const table of TABLES_IN_DELETION_ORDER) await writer.run(`DELETE FROM ${table}`);
}

/** Counts the records of each kind. A live tracker is not counted. */
export async function countStoredRecords(reader: SqlReader): Promise<RecordCounts> {
  const [counts] = await reader.getAll<RecordCounts>(
    `SELECT
       (SELECT count(*) FROM projects) AS projects,
       (SELECT count(*) FROM activities) AS activities,
       (SELECT count(*) FROM deep_work_sessions
        WHERE state IN ('completed', 'ended_early')) AS deepWorkSessions,
       (SELECT count(*) FROM completed_time_entries) AS timeEntries,
       (SELECT count(*) FROM recurring_rules) AS recurringRules,
       (SELECT count(*) FROM transactions) AS transactions,
       (SELECT count(*) FROM releases) AS releases`,
  );
  if (!counts) throw new Error('The record count query returned no row');
  return counts;
}
