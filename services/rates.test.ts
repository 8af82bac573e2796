import { MINUTE_MS } from '@/constants/time';
import { previewRateChange } from '@/database/rateSnapshots';
import { buildActivity, buildProject, buildTimeEntry } from '@/test/builders';
import { createTestContext } from '@/test/testContext';

import { applyRateToPastEntries } from './rates';

const inheritingProject = buildProject({ name: 'A' });
const zeroRateProject = buildProject({ name: 'B', hourlyRateMinor: 0 });
const activity = buildActivity();

function createContext(
  timeEntries = [
    buildTimeEntry(inheritingProject, activity),
    buildTimeEntry(zeroRateProject, activity),
  ],
) {
  return createTestContext({
    records: {
      projects: [inheritingProject, zeroRateProject],
      activities: [activity],
      timeEntries,
    },
  });
}

function listStoredCosts({ database }) {
  return database.read((reader) =>
    reader.getAll(
      'SELECT rate_snapshot_minor AS rate, cost_minor AS cost FROM time_entries ORDER BY rowid',
    ),
  );
}

test('applying the default rate skips a project with its own rate', async () => {
  const context = await createContext();

  await applyRateToPastEntries(context, { projectId: null, rateMinor: 8000 });

  expect(await listStoredCosts(context)).toEqual([
    { rate: 8000, cost: 8000 },
    { rate: 5000, cost: 5000 },
  ]);
});

test('applying a project rate changes only that project', async () => {
  const context = await createContext();

  await applyRateToPastEntries(context, { projectId: zeroRateProject.id, rateMinor: 0 });

  expect(await listStoredCosts(context)).toEqual([
    { rate: 5000, cost: 5000 },
    { rate: 0, cost: 0 },
  ]);
});

test('the preview sums costs that are rounded per entry', async () => {
  const span = { startMs: 0, endMs: 20 * MINUTE_MS, rateSnapshotMinor: 6000 };
  const context = await createContext(
    [1, 2, 3].map(() => buildTimeEntry(inheritingProject, activity, span)),
  );

  const preview = await context.database.read((reader) =>
    previewRateChange(reader, { projectId: null, rateMinor: 5000 }),
  );

  expect(preview).toEqual({ entryCount: 3, previousCostMinor: 6000, newCostMinor: 5001 });
});
