import { MINUTE_MS } from '@/constants/time';
import { createBackupHeader } from '@/domain/backup';
import { mapRecordKinds } from '@/domain/recordKinds';
import type { Records } from '@/domain/records';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import { exportBackup } from '@/services/exportBackup';
import { prepareRestore } from '@/services/prepareRestore';
import { restoreBackup } from '@/services/restoreBackup';
import type { PickedFile } from '@/types/fileTransfer';

import {
  buildActivity,
  buildProject,
  buildRecurringRule,
  buildRelease,
  buildSession,
  buildTimeEntry,
  buildTransaction,
} from '../builders';
import { createPickedFile } from '../fakes/FakeFileTransfer';
import { US_LOCALE } from '../fakes/locales';
import type { TestContext } from '../testContext';

/** Returns records of every kind, with every kind of reference. No recurring rule is due. */
export function buildCompleteRecords(firstProjectName = 'Inkwell'): Records {
  const projects = [buildProject({ name: firstProjectName }), buildProject({ name: 'Trailmark' })];
  const activities = [buildActivity(), buildActivity({ name: 'Écriture' })];
  const session = buildSession(projects[0], activities[0], {
    state: 'completed',
    plannedMinutes: 60,
    startedAtMs: Date.now() - 300 * MINUTE_MS,
  });
  const rule = buildRecurringRule(projects, {
    startDate: '2027-01-10',
    lastOccurrenceDate: '2027-01-10',
  });
  return {
    projects,
    activities,
    deepWorkSessions: [session],
    timeEntries: [
      buildTimeEntry(projects[0], activities[0], {
        source: 'deepwork',
        deepWorkId: session.id,
        startMs: session.startedAtMs,
      }),
      buildTimeEntry(projects[1], activities[1], { note: 'Launch post' }),
    ],
    recurringRules: [rule],
    transactions: [
      buildTransaction(projects, { date: rule.startDate, recurringRuleId: rule.id }),
      buildTransaction([projects[0]], { type: 'income', amountMinor: 50_000 }),
    ],
    releases: [buildRelease(projects[0])],
  };
}

/** Returns context options with a running Deep Work session that requests blocking. */
export function buildDeepWorkOptions() {
  const project = buildProject({ name: 'Pingbird' });
  const activity = buildActivity();
  const session = buildSession(project, activity, { blockingRequested: true });
  return {
    records: { projects: [project], activities: [activity], deepWorkSessions: [session] },
    settings: { distractionSelection: 'selection-token', blockingAuthorized: true },
  };
}

export function buildBackup(records: Partial<Records>, settings: Partial<Settings> = {}) {
  return {
    ...createBackupHeader({ ...createDefaultSettings(US_LOCALE), ...settings }, Date.now()),
    records: { ...mapRecordKinds(() => []), ...records },
  };
}

export function createBackupFile(document: unknown): PickedFile {
  return createPickedFile('backup.json', JSON.stringify(document));
}

export async function exportBackupText(context: TestContext): Promise<string> {
  await exportBackup(context);
  return context.fileTransfer.sharedFiles.at(-1).content;
}

export async function restoreBackupText(context: TestContext, text: string): Promise<void> {
  const plan = await prepareRestore(context, createPickedFile('backup.json', text));
  await restoreBackup(context, plan);
}
