import { HOUR_MS } from '@/constants/time';
import { addCalendarDays } from '@/domain/calendarDate';
import type { Records } from '@/domain/records';
import {
  buildActivity,
  buildProject,
  buildRelease,
  buildTimeEntry,
  buildTransaction,
} from '@/test/builders';
import { parseLocalTime, setTimeZone } from '@/test/clock';
import { createTestContext } from '@/test/testContext';

import { loadChangelog } from './changelog';

const project = buildProject();
const activity = buildActivity();

async function queryChangelog(records: Partial<Records>) {
  const { database, databaseDriver } = await createTestContext({
    records: { projects: [project], activities: [activity], ...records },
  });
  const initialCount = databaseDriver.statements.length;
  const entries = await database.read((reader) =>
    loadChangelog(reader, { projectId: project.id, today: '2027-01-21' }),
  );
  return { entries, statementCount: databaseDriver.statements.length - initialCount };
}

function buildReleases(shipDates: string[]) {
  return shipDates.map((shippedOn, index) =>
    buildRelease(project, { shippedOn, createdAtMs: index }),
  );
}

function buildOneHourEntries(startTimes: string[]) {
  return startTimes.map((time) =>
    buildTimeEntry(project, activity, { startMs: parseLocalTime(time) }),
  );
}

test('loadChangelog sorts by ship date, then by creation time, newest first', async () => {
  const releases = [
    buildRelease(project, { version: '1.1', shippedOn: '2026-06-01', createdAtMs: 1 }),
    buildRelease(project, { version: '1.1.1', shippedOn: '2026-06-01', createdAtMs: 2 }),
    buildRelease(project, { version: '1.0', shippedOn: '2026-05-01', createdAtMs: 3 }),
  ];

  const { entries } = await queryChangelog({ releases });

  expect(entries.map(({ release }) => release.version)).toEqual(['1.1.1', '1.1', '1.0']);
});

test('loadChangelog sums the first release’s effort from the first record', async () => {
  const { entries } = await queryChangelog({
    releases: buildReleases(['2026-05-01']),
    timeEntries: buildOneHourEntries(['2019-03-04T09:00', '2026-05-01T22:00']),
  });

  expect(entries[0].effort).toMatchObject({ durationMs: 2 * HOUR_MS, timeCostMinor: 10_000 });
});

test('loadChangelog sums effort from the day after the previous release through the ship date', async () => {
  const transactions = [
    buildTransaction([project], { date: '2026-05-01', amountMinor: 1 }),
    buildTransaction([project], { date: '2026-05-02', amountMinor: 20 }),
    buildTransaction([project], { date: '2026-06-01', amountMinor: 300 }),
    buildTransaction([project], { date: '2026-06-02', amountMinor: 4000 }),
  ];

  const { entries } = await queryChangelog({
    releases: buildReleases(['2026-05-01', '2026-06-01']),
    transactions,
  });

  expect(entries.map(({ effort }) => effort.expenseMinor)).toEqual([320, 1]);
});

test('loadChangelog splits an entry at the local midnight that ends a ship date', async () => {
  setTimeZone('Asia/Kolkata');

  const { entries } = await queryChangelog({
    releases: buildReleases(['2026-05-01', '2026-06-01']),
    timeEntries: buildOneHourEntries(['2026-05-01T23:45']),
  });

  expect(entries.map(({ effort }) => effort.timeCostMinor)).toEqual([3750, 1250]);
});

test('loadChangelog gives the effort to the first of two releases on one date', async () => {
  const { entries } = await queryChangelog({
    releases: buildReleases(['2026-05-01', '2026-05-01']),
    timeEntries: buildOneHourEntries(['2026-05-01T23:30']),
    transactions: [buildTransaction([project], { date: '2026-05-01' })],
  });

  expect(entries.map(({ effort }) => effort)).toMatchObject([
    { timeCostMinor: 0, expenseMinor: 0 },
    { timeCostMinor: 2500, expenseMinor: 10_000 },
  ]);
});

test('loadChangelog ignores the records of other projects', async () => {
  const otherProject = buildProject();

  const { entries } = await queryChangelog({
    projects: [project, otherProject],
    releases: [buildRelease(project), buildRelease(otherProject)],
    timeEntries: [buildTimeEntry(otherProject, activity)],
  });

  expect(entries).toMatchObject([{ effort: { durationMs: 0 } }]);
});

test('loadChangelog runs as many statements for 50 releases as for 1', async () => {
  const shipDates = Array.from({ length: 50 }, (_, index) => addCalendarDays('2026-01-01', index));

  const longChangelog = await queryChangelog({ releases: buildReleases(shipDates) });
  const shortChangelog = await queryChangelog({ releases: buildReleases(['2026-01-01']) });

  expect(longChangelog.statementCount).toBe(shortChangelog.statementCount);
});
