import { BATCH_ROW_COUNT } from '@/constants/limits';
import { PROJECT_COLORS } from '@/constants/projectColors';
import { MINUTE_MS } from '@/constants/time';
import { listActivities } from '@/database/activities';
import { listProjects } from '@/database/projects';
import { insertRecords } from '@/database/records';
import { addCalendarDays } from '@/domain/calendarDate';
import {
  buildActivity,
  buildProject,
  buildRecurringRule,
  buildRelease,
  buildSession,
  buildTimeEntry,
  buildTransaction,
} from '@/test/builders';
import { importText, listStoredEntries, previewText, readCsvFixture } from '@/test/csvImport';
import { snapshotDatabase } from '@/test/databaseSnapshot';
import { expectAtomicity } from '@/test/statements';
import { createTestContext } from '@/test/testContext';

import { importEntries, undoImport } from './importTime';

const TOGGL_FILE = readCsvFixture('toggl-classic.csv');
const ROW = 'Inkwell,Coding,2024-03-04,09:00,10:00';

function buildFile(...rows: string[]) {
  return ['Project,Activity,Date,Start,End', ...rows].join('\n');
}

const TWO_BATCH_FILE = buildFile(
  ...Array.from(
    { length: BATCH_ROW_COUNT + 1 },
    (_, index) => `Trailmark,Design,${addCalendarDays('2020-01-01', index)},09:00,10:00`,
  ),
);

function createContextWithEntry() {
  const [project, activity] = [buildProject(), buildActivity()];
  const timeEntries = [buildTimeEntry(project, activity, { startMs: Date.UTC(2024, 2, 4, 9) })];
  return createTestContext({
    records: { projects: [project], activities: [activity], timeEntries },
  });
}

describe('previewImport', () => {
  test('it sums the entries and lists the new names', async () => {
    const context = await createContextWithEntry();
    await context.settingsStore.updateSettings({ defaultHourlyRateMinor: 6000 });
    expect(await previewText(context, TOGGL_FILE)).toMatchObject({
      totals: { entryCount: 3, durationMs: 155 * MINUTE_MS, costMinor: 15_500 },
      newProjects: [{ name: 'No project' }],
      newActivities: [{ name: 'Design' }, { name: 'General' }],
    });
  });

  test('it writes nothing', async () => {
    const context = await createTestContext();
    const revision = context.database.getRevision();
    await previewText(context, TOGGL_FILE);
    expect(context.database.getRevision()).toBe(revision);
  });

  test('it lists each shortened name once', async () => {
    const [projectName, activityName] = ['🚀'.repeat(61), 'a'.repeat(41)];
    const row = `${projectName},${activityName},2024-03-04,09:00,10:00`;
    const { shortenedNames } = await previewText(await createTestContext(), buildFile(row, row));
    expect(shortenedNames).toEqual([
      { originalName: projectName, name: '🚀'.repeat(60) },
      { originalName: activityName, name: 'a'.repeat(40) },
    ]);
  });
});

describe('importEntries', () => {
  test.each([
    [8000, 8000],
    [0, 0],
    [null, 5000],
  ])(
    'with a project rate of %s, entries are manual and take the rate %d',
    async (hourlyRateMinor, rateSnapshotMinor) => {
      const context = await createTestContext({
        records: { projects: [buildProject({ name: 'Pingbird', hourlyRateMinor })] },
        settings: { defaultHourlyRateMinor: 5000 },
      });
      await importText(context, readCsvFixture('clockify.csv'));
      const expectedEntry = { source: 'manual', rateSnapshotMinor };
      expect(await listStoredEntries(context)).toMatchObject([expectedEntry, expectedEntry]);
    },
  );

  test('names match archived records, in any case and Unicode form', async () => {
    const projects = [buildProject({ name: 'Café', status: 'archived' })];
    const activities = [buildActivity({ name: 'écriture', archived: true })];
    const context = await createTestContext({ records: { projects, activities } });
    await importText(context, buildFile('CAFE\u0301, ÉCRITURE ,2024-03-04,09:00,10:00'));
    expect(await listStoredEntries(context)).toMatchObject([
      { projectName: 'Café', activityName: 'écriture' },
    ]);
  });

  test('an active project is preferred to an archived one of the same name', async () => {
    const projects = [buildProject({ status: 'archived' }), buildProject()];
    const { entries } = await previewText(
      await createTestContext({ records: { projects } }),
      buildFile(ROW),
    );
    expect(entries[0].project.id).toBe(projects[1].id);
  });

  test('new projects take the first unused colours', async () => {
    const context = await createContextWithEntry();
    await importText(context, buildFile(ROW.replace('Inkwell', 'A'), ROW.replace('Inkwell', 'B')));
    expect(await context.database.read(listProjects)).toMatchObject(
      PROJECT_COLORS.slice(0, 3).map(({ hex }) => ({ color: hex })),
    );
  });

  test.each([
    ['times', TOGGL_FILE],
    ['only durations', readCsvFixture('harvest.csv')],
    ['a shortened name', buildFile(ROW.replace('Inkwell', 'word '.repeat(20)))],
  ])('importing a file with %s twice adds nothing', async (_, text) => {
    const context = await createTestContext();
    await importText(context, text);
    const expectedSnapshot = await snapshotDatabase(context);
    await importText(context, text);
    expect(await snapshotDatabase(context)).toEqual(expectedSnapshot);
  });

  test('two concurrent imports of one preview add its entries once', async () => {
    const context = await createTestContext();
    const { drafts } = await previewText(context, TOGGL_FILE);
    await Promise.all([importEntries(context, drafts), importEntries(context, drafts)]);
    expect(await listStoredEntries(context)).toHaveLength(3);
  });

  test('identical rows of one file are all imported', async () => {
    const { entryIds } = await importText(await createTestContext(), buildFile(ROW, ROW));
    expect(entryIds).toHaveLength(2);
  });

  test('progress rises to 1', async () => {
    const context = await createTestContext();
    const { drafts } = await previewText(context, TWO_BATCH_FILE);
    const fractions: number[] = [];
    await importEntries(context, drafts, (fraction) => fractions.push(fraction));
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBe(1);
  });

  test('a failure at any statement leaves the data unchanged', async () => {
    const context = await createContextWithEntry();
    const { drafts } = await previewText(context, TWO_BATCH_FILE);
    expect(await expectAtomicity(context, () => importEntries(context, drafts))).toBeGreaterThan(5);
  });
});

describe('undoImport', () => {
  test('it restores the data as it was', async () => {
    const context = await createContextWithEntry();
    const expectedSnapshot = await snapshotDatabase(context);
    await undoImport(context, await importText(context, `${TWO_BATCH_FILE}\n${ROW}`));
    expect(await snapshotDatabase(context)).toEqual(expectedSnapshot);
  });

  test('it keeps unused projects and activities that existed before', async () => {
    const context = await createTestContext({
      records: { projects: [buildProject()], activities: [buildActivity()] },
    });
    const expectedSnapshot = await snapshotDatabase(context);
    await undoImport(context, await importText(context, buildFile(ROW)));
    expect(await snapshotDatabase(context)).toEqual(expectedSnapshot);
  });

  test.each([
    ['timeEntries', buildTimeEntry, 1],
    ['deepWorkSessions', buildSession, 1],
    ['transactions', (project) => buildTransaction([project]), 0],
    ['recurringRules', (project) => buildRecurringRule([project]), 0],
    ['releases', (project) => buildRelease(project), 0],
  ])('it keeps what later %s use', async (kind, buildRecord, activityCount) => {
    const context = await createTestContext();
    const result = await importText(context, buildFile(ROW));
    const [project] = await context.database.read(listProjects);
    const [activity] = await context.database.read(listActivities);
    await context.database.write((writer) =>
      insertRecords(writer, { [kind]: [buildRecord(project, activity)] }),
    );

    await undoImport(context, result);

    expect(await context.database.read(listProjects)).toEqual([project]);
    expect(await context.database.read(listActivities)).toHaveLength(activityCount);
  });

  test('a failure at any statement leaves the data unchanged', async () => {
    const context = await createContextWithEntry();
    const result = await importText(context, TOGGL_FILE);
    expect(await expectAtomicity(context, () => undoImport(context, result))).toBeGreaterThan(3);
  });
});
