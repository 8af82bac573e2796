import { HOUR_MS } from '@/constants/time';
import { buildActivity, buildProject, buildTimeEntry, buildTransaction } from '@/test/builders';
import { parseLocalTime, setTimeZone } from '@/test/clock';
import { createTestContext } from '@/test/testContext';

import { getPeriodRange } from './periodRange';
import { sumTotalsByBucket, sumTotalsByProject } from './totals';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };

function createContextWithOvernightEntry() {
  const project = buildProject();
  const activity = buildActivity();
  const entry = buildTimeEntry(project, activity, {
    startMs: parseLocalTime('2027-01-31T23:00'),
    endMs: parseLocalTime('2027-02-01T01:30'),
  });
  return createTestContext({
    records: { projects: [project], activities: [activity], timeEntries: [entry] },
  });
}

test('sumTotalsByBucket splits an entry at local midnight', async () => {
  setTimeZone('Asia/Kolkata');
  const { database } = await createContextWithOvernightEntry();

  const totals = await database.read((reader) =>
    sumTotalsByBucket(reader, { buckets: [JANUARY, FEBRUARY] }),
  );

  expect(totals).toMatchObject([
    { durationMs: HOUR_MS, timeCostMinor: 5000 },
    { durationMs: 1.5 * HOUR_MS, timeCostMinor: 7500 },
  ]);
});

test('getPeriodRange extends all time to the end of a future entry', async () => {
  const { database } = await createContextWithOvernightEntry();

  const range = await database.read((reader) =>
    getPeriodRange(reader, { period: 'allTime', today: '2027-01-21' }),
  );

  expect(range).toEqual({ startDate: '2027-01-21', endDate: '2027-02-01' });
});

test('sumTotalsByProject gives each project its part of a shared expense', async () => {
  const projects = [buildProject(), buildProject(), buildProject()];
  const { database } = await createTestContext({
    records: { projects, transactions: [buildTransaction(projects)] },
  });

  const totals = await database.read((reader) =>
    sumTotalsByProject(reader, { buckets: [JANUARY] }),
  );

  expect(projects.map(({ id }) => totals.get(id)[0].expenseMinor)).toEqual([3334, 3333, 3333]);
});
