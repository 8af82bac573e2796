import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@/constants/time';
import { listActivities } from '@/database/activities';
import { listProjects } from '@/database/projects';
import { listReleases } from '@/database/releases';
import { addCalendarDays, getCalendarDate } from '@/domain/calendarDate';
import { changeSchedule } from '@/domain/recurrence';
import { deleteActivity, ensureActivity } from '@/services/activities';
import { undoImport } from '@/services/csv/importTime';
import { startSession } from '@/services/deepWork';
import { deleteProject } from '@/services/deleteProject';
import { archiveProject, restoreProject, saveProject } from '@/services/projects';
import { applyRateToPastEntries } from '@/services/rates';
import { reconcileTracker } from '@/services/reconcileTracker';
import { editRecurringRule, stopRecurringRule } from '@/services/recurringRules';
import { deleteRelease, restoreRelease, saveRelease } from '@/services/releases';
import { deleteTimeEntry, restoreTimeEntry, saveTimeEntry } from '@/services/timeEntries';
import { startTimer, stopAndSplitTimer } from '@/services/timer';
import { deleteTransaction, restoreTransaction, saveTransaction } from '@/services/transactions';

import { buildProject, buildRelease, buildSession, buildShares, buildTimeEntry } from '../builders';
import { advanceClock } from '../clock';
import { importText } from '../csvImport';
import { readRecurringRules, readTransactions } from '../moneyRecords';
import type { TestContext } from '../testContext';
import { readEntries, readLiveTracker } from '../trackerFixtures';

/** Selects one stored record of each kind by `seed`. A kind without records gives undefined. */
export async function selectOperands(context: TestContext, seed: number) {
  const selectItem = <Item>(items: Item[]) => items[seed % items.length];
  const projects = await context.database.read(listProjects);
  return {
    seed,
    projects,
    project: selectItem(projects) ?? (await saveProject(context, randomUUID(), buildProject())),
    activity:
      selectItem(await context.database.read(listActivities)) ??
      (await ensureActivity(context, 'Coding')),
    entry: selectItem(await readEntries(context)),
    transaction: selectItem(await readTransactions(context)),
    rule: selectItem(await readRecurringRules(context)),
    release: selectItem(await context.database.read(listReleases)),
    tracker: await readLiveTracker(context),
    date: addCalendarDays(getCalendarDate(Date.now()), (seed % 90) - 60),
    frequency: selectItem([null, null, 'monthly', 'monthly', 'yearly'] as const),
  };
}

/** An action that offers Undo appends it to `undoStack`. */
type WriteAction = (
  context: TestContext,
  operands: Awaited<ReturnType<typeof selectOperands>>,
  undoStack: (() => Promise<void>)[],
) => unknown;

export const WRITE_ACTIONS: Record<string, WriteAction> = {
  archiveProject: (context, { project }) => archiveProject(context, project.id),
  restoreProject: (context, { project }) => restoreProject(context, project.id),
  deleteProject: (context, { project }) => deleteProject(context, project.id),
  deleteActivity: (context, { activity }) => deleteActivity(context, activity.id),
  applyRate: (context, { seed }) =>
    applyRateToPastEntries(context, { projectId: null, rateMinor: seed }),
  startTimer: (context, { project, activity }) =>
    startTimer(context, { projectId: project.id, activityId: activity.id, note: '' }),
  stopTimer: (context, { tracker }) =>
    tracker?.kind === 'timer' && stopAndSplitTimer(context, tracker.timer.id, Date.now()),
  async completeSession(context, { project, activity }) {
    await startSession(context, buildSession(project, activity));
    advanceClock(HOUR_MS);
    await reconcileTracker(context);
  },
  addEntry: (context, { project, activity }) =>
    saveTimeEntry(context, randomUUID(), buildTimeEntry(project, activity)),
  moveEntry: (context, { entry, project, activity }) =>
    entry &&
    saveTimeEntry(context, entry.id, { ...entry, projectId: project.id, activityId: activity.id }),
  async deleteEntry(context, { entry }, undoStack) {
    const deletedEntry = await deleteTimeEntry(context, entry?.id ?? '');
    undoStack.push(() => restoreTimeEntry(context, deletedEntry));
  },
  async importEntries(context, { seed, date, project }, undoStack) {
    const text = `Date,Project,Task,Hours\n${date},${project.name},,1\n${date},P${seed},A${seed},2`;
    const result = await importText(context, text);
    undoStack.push(() => undoImport(context, result));
  },
  saveTransaction(context, { seed, transaction, projects, date, frequency }) {
    const id = transaction && seed % 2 === 0 ? transaction.id : randomUUID();
    const details = { type: 'expense', amountMinor: seed + 1, category: '', note: '' } as const;
    const shares = buildShares(projects.filter(({ status }) => status === 'active'));
    return saveTransaction(context, id, { ...details, date, frequency, shares });
  },
  async deleteTransaction(context, { transaction }, undoStack) {
    const deletedTransaction = await deleteTransaction(context, transaction?.id ?? '');
    undoStack.push(() => restoreTransaction(context, deletedTransaction));
  },
  rescheduleRule: (context, { rule, date }) =>
    rule && editRecurringRule(context, { ...rule, ...changeSchedule(rule, date, 'monthly') }),
  stopRule: (context, { rule }) => rule && stopRecurringRule(context, rule.id),
  addRelease: (context, { project }) => saveRelease(context, buildRelease(project)),
  async deleteRelease(context, { release }, undoStack) {
    const deletedRelease = await deleteRelease(context, release?.id ?? '');
    undoStack.push(() => restoreRelease(context, deletedRelease));
  },
  advanceDays: (_context, { seed }) => advanceClock((seed % 40) * 24 * HOUR_MS),
  undoLastAction: (_context, _operands, undoStack) => undoStack.pop()?.(),
};
