import { BATCH_ROW_COUNT } from '@/constants/limits';
import type { RecordCounts } from '@/domain/recordKinds';
import type { Records } from '@/domain/records';
import type { SqlReader, SqlWriter } from '@/types/database';

import { insertActivities } from './activities';
import { insertSessions, SESSION_HAS_ENDED } from './deepWorkSessions';
import { insertProjects } from './projects';
import { insertRecurringRules } from './recurringRules';
import { insertReleases } from './releases';
import { insertTimeEntries } from './timeEntries';
import { insertTransactions } from './transactions';

/** Each table precedes those that it references. Allocations and recurring shares cascade. */
const TABLES_IN_DELETION_ORDER = [
  'releases',
  'transactions',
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

/** Deletes every record, including a live tracker. Reports the running count after each batch. */
export async function deleteAllRecords(
  writer: SqlWriter,
  onBatchDeleted: (deletedCount: number) => void,
): Promise<void> {
  let deletedCount = 0;
  for (const table of TABLES_IN_DELETION_ORDER) {
    let batchRowCount: number;
    do {
      batchRowCount = await writer.run(
        `DELETE FROM ${table} WHERE rowid IN (SELECT rowid FROM ${table} ORDER BY rowid LIMIT ?)`,
        [BATCH_ROW_COUNT],
      );
      deletedCount += batchRowCount;
      onBatchDeleted(deletedCount);
    } while (batchRowCount === BATCH_ROW_COUNT);
  }
}

/** Counts the records of each kind. A live tracker is not counted. */
export async function countStoredRecords(reader: SqlReader): Promise<RecordCounts> {
  const [counts] = await reader.getAll<RecordCounts>(
    `SELECT
       (SELECT count(*) FROM projects) AS projects,
       (SELECT count(*) FROM activities) AS activities,
       (SELECT count(*) FROM deep_work_sessions WHERE ${SESSION_HAS_ENDED}) AS deepWorkSessions,
       (SELECT count(*) FROM completed_time_entries) AS timeEntries,
       (SELECT count(*) FROM recurring_rules) AS recurringRules,
       (SELECT count(*) FROM transactions) AS transactions,
       (SELECT count(*) FROM releases) AS releases`,
  );
  if (!counts) throw new Error('The record count query returned no row');
  return counts;
}
