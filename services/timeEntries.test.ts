import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@/constants/time';
import { findSessionDetail } from '@/database/sessionDetail';
import { findTimeEntry } from '@/database/timeEntries';
import { ValidationError } from '@/domain/validation';
import { buildActivity, buildProject, buildSession, buildTimeEntry } from '@/test/builders';
import { createTestContext, type TestContext } from '@/test/testContext';

import { deleteProject } from './deleteProject';
import { deleteTimeEntry, restoreTimeEntry, saveTimeEntry } from './timeEntries';

const inheritingProject = buildProject();
const paidProject = buildProject({ hourlyRateMinor: 12_000 });
const unpaidProject = buildProject({ hourlyRateMinor: 0 });
const activity = buildActivity();
const session = buildSession(inheritingProject, activity, { state: 'completed' });
const entry = buildTimeEntry(inheritingProject, activity, {
  source: 'deepwork',
  deepWorkId: session.id,
  pausedMs: 5 * MINUTE_MS,
  rateSnapshotMinor: 5000,
});
const newId = randomUUID();

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({
    settings: { defaultHourlyRateMinor: 8000 },
    records: {
      projects: [inheritingProject, paidProject, unpaidProject],
      activities: [activity],
      deepWorkSessions: [session],
      timeEntries: [entry],
    },
  });
});

function readEntry(id: string) {
  return context.database.read((reader) => findTimeEntry(reader, id));
}

describe('saveTimeEntry', () => {
  test('creates a manual entry that belongs to no session', async () => {
    await saveTimeEntry(context, newId, entry);

    expect(await readEntry(newId)).toMatchObject({ source: 'manual', deepWorkId: null });
  });

  test.each([
    ['the default rate when the project has none', inheritingProject, 8000],
    ['the project’s own rate', paidProject, 12_000],
    ['a project rate of 0', unpaidProject, 0],
  ])('gives a new entry %s', async (_description, project, expectedRateMinor) => {
    await saveTimeEntry(context, newId, { ...entry, projectId: project.id });

    expect((await readEntry(newId))?.rateSnapshotMinor).toBe(expectedRateMinor);
  });

  test('keeps the rate, source and session of an edited entry', async () => {
    const editedEntry = { ...entry, endMs: entry.endMs + MINUTE_MS, note: 'Edited' };

    await saveTimeEntry(context, entry.id, editedEntry);

    expect(await readEntry(entry.id)).toEqual(editedEntry);
  });

  test('gives a moved entry the rate of its new project', async () => {
    await saveTimeEntry(context, entry.id, { ...entry, projectId: paidProject.id });

    expect((await readEntry(entry.id))?.rateSnapshotMinor).toBe(12_000);
  });

  test('gives the session summary the project of a moved entry', async () => {
    await saveTimeEntry(context, entry.id, { ...entry, projectId: paidProject.id });

    const detail = await context.database.read((reader) => findSessionDetail(reader, session.id));
    expect(detail?.project).toEqual(paidProject);
  });

  test('creates one entry for two concurrent saves with the same id', async () => {
    await Promise.all([saveTimeEntry(context, newId, entry), saveTimeEntry(context, newId, entry)]);

    const rows = await context.database.read((reader) =>
      reader.getAll("SELECT id FROM time_entries WHERE source = 'manual'"),
    );
    expect(rows).toHaveLength(1);
  });

  test.each([
    ['The end must be after the start', { endMs: entry.startMs }],
    ['Its project has been deleted', { projectId: randomUUID() }],
    ['Its activity has been deleted', { activityId: randomUUID() }],
  ])('rejects with "%s"', async (message, changes) => {
    await expect(saveTimeEntry(context, entry.id, { ...entry, ...changes })).rejects.toMatchObject({
      name: 'ValidationError',
      message,
    });
  });
});

test('deleteTimeEntry removes the entry', async () => {
  await deleteTimeEntry(context, entry.id);

  expect(await readEntry(entry.id)).toBeNull();
});

test('deleteTimeEntry rejects an unknown id', async () => {
  await expect(deleteTimeEntry(context, newId)).rejects.toThrow(ValidationError);
});

test('restoreTimeEntry restores the identical entry', async () => {
  await restoreTimeEntry(context, await deleteTimeEntry(context, entry.id));

  expect(await readEntry(entry.id)).toEqual(entry);
});

test('restoreTimeEntry drops the link to a session that has been deleted', async () => {
  await saveTimeEntry(context, entry.id, { ...entry, projectId: paidProject.id });
  const deletedEntry = await deleteTimeEntry(context, entry.id);
  await deleteProject(context, session.projectId);

  await restoreTimeEntry(context, deletedEntry);

  expect(await readEntry(entry.id)).toEqual({ ...deletedEntry, deepWorkId: null });
});
