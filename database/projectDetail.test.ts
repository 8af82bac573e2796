import { MINUTE_MS } from '@/constants/time';
import type { Period } from '@/domain/dateRange';
import type { Records } from '@/domain/records';
import { buildActivity, buildProject, buildTimeEntry, buildTransaction } from '@/test/builders';
import { parseLocalTime } from '@/test/clock';
import { createTestContext } from '@/test/testContext';

import { loadProjectDetail } from './projectDetail';

const project = buildProject();
const activity = buildActivity();

async function queryProjectDetail(records: Partial<Records>, period: Period = 'thisMonth') {
  const { database } = await createTestContext({
    records: { projects: [project], activities: [activity], ...records },
  });
  return database.read((reader) =>
    loadProjectDetail(reader, { projectId: project.id, period, today: '2027-01-21' }),
  );
}

test('loadProjectDetail returns null for an unknown project', async () => {
  expect(await queryProjectDetail({ projects: [] })).toBeNull();
});

test('loadProjectDetail sums only the project’s part of a shared expense', async () => {
  const projects = [buildProject(), project, buildProject()];

  const detail = await queryProjectDetail({ projects, transactions: [buildTransaction(projects)] });

  expect(detail.totals.expenseMinor).toBe(3333);
});

test('loadProjectDetail returns all-time totals beside those of the period', async () => {
  const transactions = [
    buildTransaction([project]),
    buildTransaction([project], { date: '2024-03-01' }),
  ];

  expect(await queryProjectDetail({ transactions })).toMatchObject({
    range: { startDate: '2027-01-01', endDate: '2027-01-31' },
    totals: { expenseMinor: 10_000 },
    allTimeTotals: { expenseMinor: 20_000 },
  });
});

test('loadProjectDetail covers past and future records in all time', async () => {
  const transactions = ['2024-03-01', '2028-03-01'].map((date) =>
    buildTransaction([project], { date }),
  );

  expect(await queryProjectDetail({ transactions }, 'allTime')).toMatchObject({
    range: null,
    totals: { expenseMinor: 20_000 },
  });
});

test('loadProjectDetail includes the last day of a custom range', async () => {
  const entry = buildTimeEntry(project, activity, {
    startMs: parseLocalTime('2026-06-14T23:00'),
    endMs: parseLocalTime('2026-06-14T23:59'),
  });
  const range = { startDate: '2026-06-08', endDate: '2026-06-14' };

  const detail = await queryProjectDetail({ timeEntries: [entry] }, range);

  expect(detail.totals.durationMs).toBe(59 * MINUTE_MS);
});
