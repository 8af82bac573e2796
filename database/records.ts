import type { Records } from '@/domain/records';
import type { SqlWriter } from '@/types/database';

import { insertActivities } from './activities';
import { insertSessions } from './deepWorkSessions';
import { insertProjects } from './projects';
import { insertRecurringRules } from './recurringRules';
import { insertReleases } from './releases';
import { insertTimeEntries } from './timeEntries';
import { insertTransactions } from './transactions';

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
