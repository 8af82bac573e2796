import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { getWeekRange } from '@/domain/dateRange';
import { buildProject } from '@/test/builders';
import { createTestContext, type TestContext } from '@/test/testContext';
import {
  buildEntryAt,
  buildLogOptions,
  CODING,
  INKWELL,
  SUPPORT,
  TRAILMARK,
} from '@/test/timeLogFixtures';

import { loadWeekSummary } from './timeWeek';

const MONDAY = 1;

function readWeek(
  { database }: TestContext,
  date: string,
  projectId: string | null = null,
  activityId: string | null = null,
) {
  const range = getWeekRange(date, MONDAY);
  return database.read((reader) => loadWeekSummary(reader, range, projectId, activityId));
}

test('loadWeekSummary lists the projects that have time, most time first', async () => {
  const context = await createTestContext(
    buildLogOptions([
      buildEntryAt('2027-01-18T09:00'),
      buildEntryAt('2027-01-20T09:00', 120, { projectId: TRAILMARK.id }),
    ]),
  );

  expect((await readWeek(context, '2027-01-21')).series).toMatchObject([
    { project: TRAILMARK, dayDurationsMs: [0, 0, 2 * HOUR_MS, 0, 0, 0, 0] },
    { project: INKWELL, dayDurationsMs: [HOUR_MS, 0, 0, 0, 0, 0, 0] },
  ]);
});

test('loadWeekSummary splits an entry from 31 January to 1 February at midnight', async () => {
  const context = await createTestContext(buildLogOptions([buildEntryAt('2027-01-31T23:00', 150)]));

  expect([
    await readWeek(context, '2027-01-31'),
    await readWeek(context, '2027-02-01'),
  ]).toMatchObject([
    { durationMs: HOUR_MS, timeCostMinor: 5000 },
    { durationMs: 90 * MINUTE_MS, timeCostMinor: 7500 },
  ]);
});

test('loadWeekSummary sums costs that were rounded per entry', async () => {
  const entries = ['09', '10', '11'].map((hour) => buildEntryAt(`2027-01-21T${hour}:00`, 20));
  const context = await createTestContext(buildLogOptions(entries));

  expect((await readWeek(context, '2027-01-21')).timeCostMinor).toBe(5001);
});

test('loadWeekSummary applies the project and activity filters', async () => {
  const context = await createTestContext(
    buildLogOptions([
      buildEntryAt('2027-01-18T09:00', 30),
      buildEntryAt('2027-01-19T09:00', 60, { activityId: SUPPORT.id }),
      buildEntryAt('2027-01-20T09:00', 60, { projectId: TRAILMARK.id }),
    ]),
  );

  expect((await readWeek(context, '2027-01-21', INKWELL.id, CODING.id)).durationMs).toBe(
    30 * MINUTE_MS,
  );
});

test('loadWeekSummary combines the projects after the fourth when there are over five', async () => {
  const projects = Array.from({ length: 6 }, () => buildProject());
  const timeEntries = projects.map(({ id }, index) =>
    buildEntryAt('2027-01-18T09:00', 10 * (index + 1), { projectId: id }),
  );
  const context = await createTestContext({
    records: { projects, activities: [CODING], timeEntries },
  });

  expect((await readWeek(context, '2027-01-21')).series.slice(4)).toMatchObject([
    { project: null, projectCount: 2, durationMs: 30 * MINUTE_MS },
  ]);
});
