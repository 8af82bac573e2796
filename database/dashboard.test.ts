import { HOUR_MS } from '@/constants/time';
import type { Records } from '@/domain/records';
import {
  buildActivity,
  buildProject,
  buildRelease,
  buildTimeEntry,
  buildTransaction,
} from '@/test/builders';
import { parseLocalTime } from '@/test/clock';
import { createTestContext } from '@/test/testContext';

import { type DashboardPeriod, loadDashboard } from './dashboard';

const TODAY = '2027-02-10';
const project = buildProject();
const activity = buildActivity();

async function queryDashboard(records: Partial<Records>, period: DashboardPeriod = 'thisMonth') {
  const { database, databaseDriver } = await createTestContext({
    records: { projects: [project], activities: [activity], ...records },
  });
  const initialCount = databaseDriver.statements.length;
  const dashboard = await database.read((reader) =>
    loadDashboard(reader, { period, today: TODAY }),
  );
  return { ...dashboard, statementCount: databaseDriver.statements.length - initialCount };
}

test.each([
  ['lastMonth', 1, 5000],
  ['thisMonth', 1.5, 7500],
  ['allTime', 2.5, 12_500],
] as const)(
  'loadDashboard gives %s its part of an entry that crosses a month',
  async (period, hours, timeCostMinor) => {
    const entry = buildTimeEntry(project, activity, {
      startMs: parseLocalTime('2027-01-31T23:00'),
      endMs: parseLocalTime('2027-02-01T01:30'),
    });

    const { overviews } = await queryDashboard({ timeEntries: [entry] }, period);

    expect(overviews[0].totals).toMatchObject({ durationMs: hours * HOUR_MS, timeCostMinor });
  },
);

test('loadDashboard counts an archived project in the total only', async () => {
  const projects = [project, buildProject({ status: 'archived' })];

  const dashboard = await queryDashboard({
    projects,
    transactions: [buildTransaction(projects, { date: TODAY })],
  });

  expect(dashboard).toMatchObject({
    totals: { expenseMinor: 10_000 },
    overviews: [{ project, totals: { expenseMinor: 5000 } }],
    archivedCount: 1,
  });
});

test('loadDashboard counts income dated later in this month', async () => {
  const income = buildTransaction([project], { type: 'income', date: '2027-02-28' });

  const { totals } = await queryDashboard({ transactions: [income] });

  expect(totals.incomeMinor).toBe(10_000);
});

test('loadDashboard accumulates the profit of the period only', async () => {
  const transactions = [
    buildTransaction([project], { amountMinor: 900, date: '2027-01-31' }),
    buildTransaction([project], { amountMinor: 2, date: '2027-02-03' }),
    buildTransaction([project], { type: 'income', amountMinor: 7, date: '2027-02-08' }),
  ];

  const { overviews } = await queryDashboard({ transactions });

  expect(overviews[0].cumulativeProfitsMinor).toEqual([0, 0, 0, -2, -2, -2, -2, -2, 5, 5, 5]);
});

test('loadDashboard selects the latest release by ship date, then by creation time', async () => {
  const releases = [
    buildRelease(project, { version: '1.1', shippedOn: '2026-06-01', createdAtMs: 1 }),
    buildRelease(project, { version: '1.1.1', shippedOn: '2026-06-01', createdAtMs: 2 }),
    buildRelease(project, { version: '1.0', shippedOn: '2026-05-01', createdAtMs: 3 }),
  ];

  const { overviews } = await queryDashboard({ projects: [project, buildProject()], releases });

  expect(overviews.map(({ latestRelease }) => latestRelease)).toEqual([releases[1], null]);
});

test('a release with a future ship date is not the latest release', async () => {
  const releases = [TODAY, '2027-02-11'].map((shippedOn) => buildRelease(project, { shippedOn }));

  const { overviews } = await queryDashboard({ releases });

  expect(overviews[0].latestRelease).toEqual(releases[0]);
});

test.each(['thisMonth', 'allTime'] as const)(
  'loadDashboard runs as many statements for 40 projects as for 1 (%s)',
  async (period) => {
    async function countStatements(projectCount: number) {
      const projects = Array.from({ length: projectCount }, () => buildProject());
      const records = {
        projects,
        timeEntries: projects.map((owner) => buildTimeEntry(owner, activity)),
        transactions: projects.map((owner) => buildTransaction([owner], { date: TODAY })),
        releases: projects.map((owner) => buildRelease(owner)),
      };
      return (await queryDashboard(records, period)).statementCount;
    }

    expect(await countStatements(40)).toBe(await countStatements(1));
  },
);
