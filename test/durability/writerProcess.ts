import { randomUUID } from 'node:crypto';
import { writeSync } from 'node:fs';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { findLiveTracker } from '@/database/liveTracker';
import { listProjects } from '@/database/projects';
import { interceptStatements } from '@/dev/interceptStatements';
import { createNodeSqliteDriver } from '@/dev/node/nodeSqliteDriver';
import { getCalendarDate } from '@/domain/calendarDate';
import { ensureActivity } from '@/services/activities';
import { endSession, startSession } from '@/services/deepWork';
import { deleteProject } from '@/services/deleteProject';
import { openStorage } from '@/services/openStorage';
import { saveProject } from '@/services/projects';
import { applyRateToPastEntries } from '@/services/rates';
import { saveRelease } from '@/services/releases';
import { createServiceContext } from '@/services/serviceContext';
import { saveTimeEntry } from '@/services/timeEntries';
import { startTimer, stopTimer } from '@/services/timer';
import { saveTransaction } from '@/services/transactions';

import { exportBackupText, restoreBackupText } from '../backup/backupFiles';
import { buildProject, buildRelease, buildShares, buildTimeEntry } from '../builders';
import { FakeBlocker } from '../fakes/FakeBlocker';
import { FakeFileTransfer } from '../fakes/FakeFileTransfer';
import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import { FakeNotifier } from '../fakes/FakeNotifier';
import { US_LOCALE } from '../fakes/locales';

// Usage: writerProcess DATABASE_PATH NOW_MS. Writes through the services until it is killed.
// Prints "statement" before each SQL statement, and "saved ID" for each entry that must survive.

const [databasePath, nowMsText] = process.argv.slice(2);

let nowMs = Number(nowMsText);
Date.now = () => nowMs;

function printLine(line: string) {
  writeSync(1, `${line}\n`);
}

const context = createServiceContext({
  databaseDriver: interceptStatements(createNodeSqliteDriver(databasePath), () =>
    printLine('statement'),
  ),
  keyValueStore: new FakeKeyValueStore(),
  blocker: new FakeBlocker(),
  notifier: new FakeNotifier(),
  fileTransfer: new FakeFileTransfer(),
  getDeviceLocale: () => US_LOCALE,
});

async function trackTime(projectId: string, activityId: string) {
  const timerId = await startTimer(context, { projectId, activityId, note: '' });
  nowMs += HOUR_MS;
  await stopTimer(context, timerId);

  const sessionId = await startSession(context, {
    projectId,
    activityId,
    plannedMinutes: 50,
    blockingRequested: false,
  });
  nowMs += 20 * MINUTE_MS;
  await endSession(context, sessionId);
}

async function runWriteCycle() {
  const permanentProjects = (await context.database.read(listProjects)).slice(0, 2);
  const activity = await ensureActivity(context, 'Coding');
  const entry = buildTimeEntry(permanentProjects[0], activity);
  await saveTimeEntry(context, entry.id, entry);
  printLine(`saved ${entry.id}`);

  const project = buildProject({ name: 'Temporary', createdAtMs: nowMs });
  await saveProject(context, project.id, project);
  await saveTransaction(context, randomUUID(), {
    type: 'expense',
    amountMinor: 1000,
    category: 'Hosting',
    note: '',
    date: getCalendarDate(nowMs),
    frequency: 'monthly',
    shares: buildShares([project, ...permanentProjects]),
  });
  await saveRelease(context, buildRelease(project));
  await trackTime(project.id, activity.id);
  await applyRateToPastEntries(context, { projectId: null, rateMinor: 6500 });
  await deleteProject(context, project.id);
  await restoreBackupText(context, await exportBackupText(context));
}

async function writeUntilKilled() {
  await openStorage(context);
  const tracker = await context.database.read(findLiveTracker);
  if (tracker) await deleteProject(context, tracker.project.id);
  for (;;) await runWriteCycle();
}

void writeUntilKilled();
