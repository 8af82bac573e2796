import { createExtremeRecords } from '@/dev/data/extremeRecords';
import type { Records } from '@/domain/records';
import { ZERO_TOTALS } from '@/domain/totals';
import { startTimer } from '@/services/timer';
import {
  buildActivity,
  buildProject,
  buildRelease,
  buildTimeEntry,
  buildTransaction,
} from '@/test/builders';
import { parseLocalTime, setClock } from '@/test/clock';
import { buildProfitableRecords } from '@/test/insightsRecords';
import { createTestContext } from '@/test/testContext';

import { type InsightsQuery, loadInsights, loadInsightsChoices } from './insights';

const TODAY = '2027-01-21';
const QUERY: InsightsQuery = { period: '30days', today: TODAY, weekStart: 1, projectId: null };

const project = buildProject();
const otherProject = buildProject({ name: 'Trailmark', status: 'archived' });
const activity = buildActivity();
const BASE_RECORDS = { projects: [project, otherProject], activities: [activity] };

async function queryInsights(records: Partial<Records>, query: Partial<InsightsQuery> = {}) {
  const { database } = await createTestContext({ records: { ...BASE_RECORDS, ...records } });
  return database.read((reader) => loadInsights(reader, { ...QUERY, ...query }));
}

async function createContextWithRunningTimer() {
  const context = await createTestContext({ records: BASE_RECORDS });
  setClock('2027-01-20T22:00');
  await startTimer(context, { projectId: project.id, activityId: activity.id, note: '' });
  return context;
}

test('a custom range includes the last hour of its end date', async () => {
  const entry = buildTimeEntry(project, activity, {
    startMs: parseLocalTime('2026-06-14T23:00'),
    endMs: parseLocalTime('2026-06-14T23:59'),
  });

  const { totals } = await queryInsights(
    { timeEntries: [entry] },
    { period: { startDate: '2026-06-08', endDate: '2026-06-14' } },
  );

  expect(totals.durationMs).toBe(entry.endMs - entry.startMs);
});

test('overlapping entries count in full', async () => {
  const timeEntries = [buildTimeEntry(project, activity), buildTimeEntry(project, activity)];

  expect((await queryInsights({ timeEntries })).totals.timeCostMinor).toBe(10_000);
});

test('a running timer counts in no total', async () => {
  const { database } = await createContextWithRunningTimer();

  const { totals } = await database.read((reader) => loadInsights(reader, QUERY));

  expect(totals).toEqual(ZERO_TOTALS);
});

test('a running timer does not set hasRecords', async () => {
  const { database } = await createContextWithRunningTimer();

  const { hasRecords } = await database.read(loadInsightsChoices);

  expect(hasRecords).toBe(false);
});

test('an archived project counts when no project is selected', async () => {
  const { totals } = await queryInsights({ transactions: [buildTransaction([otherProject])] });

  expect(totals.expenseMinor).toBe(10_000);
});

test('a project filter sums that project’s part of a shared expense', async () => {
  const expense = buildTransaction([project, otherProject], {
    category: 'Hosting',
    sharesBp: [7000, 3000],
  });

  const insights = await queryInsights({ transactions: [expense] }, { projectId: project.id });

  expect(insights.categoryExpenses).toEqual([{ category: 'Hosting', amountMinor: 7000 }]);
});

test('categories that differ only in case are summed together', async () => {
  const transactions = ['Écran', 'ÉCRAN'].map((category) =>
    buildTransaction([project], { category }),
  );

  const { categoryExpenses } = await queryInsights({ transactions });

  expect(categoryExpenses).toMatchObject([{ amountMinor: 20_000 }]);
});

test('releases are limited to the range and the project, oldest first', async () => {
  const releases = [
    buildRelease(project, { version: '1.2', shippedOn: TODAY }),
    buildRelease(project, { version: '1.1', shippedOn: '2026-12-23' }),
    buildRelease(project, { version: '1.0', shippedOn: '2026-12-22' }),
    buildRelease(otherProject, { version: '9.0', shippedOn: TODAY }),
  ];

  const insights = await queryInsights({ releases }, { projectId: project.id });

  expect(insights.releases.map(({ version }) => version)).toEqual(['1.1', '1.2']);
});

test('the longest custom range has one bucket per month', async () => {
  const period = { startDate: '1970-01-01', endDate: '2099-12-31' };

  const { bucketTotals, totals } = await queryInsights(buildProfitableRecords(), { period });

  expect(bucketTotals).toHaveLength(130 * 12);
  expect(totals).toMatchObject({
    incomeMinor: 50_000,
    expenseMinor: 10_000,
    timeCostMinor: 15_000,
  });
});

describe.each([
  ['all projects', false],
  ['one project', true],
])('for %s', (_, isFiltered) => {
  async function listQueryPlans(records: Pick<Records, 'projects'>) {
    const { database } = await createTestContext({ records });
    const projectId = isFiltered ? records.projects[0].id : null;
    const plans: string[] = [];
    await database.read(async (reader) => {
      const explainingReader: typeof reader = {
        async getAll(sql, parameters) {
          const steps = await reader.getAll<{ detail: string }>(
            `EXPLAIN QUERY PLAN ${sql}`,
            parameters,
          );
          plans.push(steps.map(({ detail }) => detail).join('\n'));
          return reader.getAll(sql, parameters);
        },
      };
      await loadInsights(explainingReader, { ...QUERY, period: 'allTime', projectId });
    });
    return plans;
  }

  test('the statement count is the same with 1 project and with 40', async () => {
    const smallPlans = await listQueryPlans(buildProfitableRecords());
    const largePlans = await listQueryPlans(createExtremeRecords(Date.now()));

    expect(largePlans).toHaveLength(smallPlans.length);
  });

  test('every sum per bucket or group reads a range of a covering index', async () => {
    const plans = await listQueryPlans(buildProfitableRecords());

    const sumSteps = plans
      .join('\n')
      .match(/(?<=CORRELATED SCALAR SUBQUERY \d+\n).*(time_entries|allocations).*/g);
    expect(sumSteps.length).toBeGreaterThan(0);
    for (const step of sumSteps) expect(step).toMatch(/USING COVERING INDEX .*>\? AND \w+<\?/);
  });
});
