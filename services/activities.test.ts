import { listActivities } from '@/database/activities';
import { buildActivity, buildProject, buildSession, buildTimeEntry } from '@/test/builders';
import { createTestContext } from '@/test/testContext';

import { deleteActivity, ensureActivity, saveActivity } from './activities';

const project = buildProject();
const activity = buildActivity({ name: 'écriture' });

function createContext(records = {}) {
  return createTestContext({
    records: { projects: [project], activities: [activity], ...records },
  });
}

test.each(['ÉCRITURE', ' écriture ', 'e\u0301criture'])(
  'ensureActivity matches "%s" to "écriture"',
  async (name) => {
    expect(await ensureActivity(await createContext(), name)).toEqual(activity);
  },
);

test('ensureActivity restores an archived activity with the same name', async () => {
  const context = await createContext({ activities: [{ ...activity, archived: true }] });

  await ensureActivity(context, activity.name);

  expect(await context.database.read(listActivities)).toEqual([activity]);
});

test('ensureActivity rejects a name over 40 characters', async () => {
  await expect(ensureActivity(await createContext(), 'x'.repeat(41))).rejects.toThrow(
    'Use at most 40 characters',
  );
});

test('saveActivity rejects the name of another activity', async () => {
  const design = buildActivity({ name: 'Design' });
  const context = await createContext({ activities: [activity, design] });

  await expect(saveActivity(context, { ...design, name: 'Écriture' })).rejects.toThrow(
    'already have',
  );
});

test('saveActivity can change the case of its own name', async () => {
  const context = await createContext();

  await saveActivity(context, { ...activity, name: 'Écriture' });

  expect(await context.database.read(listActivities)).toMatchObject([{ name: 'Écriture' }]);
});

test.each([
  ['an entry', { timeEntries: [buildTimeEntry(project, activity)] }],
  ['a live session', { deepWorkSessions: [buildSession(project, activity)] }],
])('deleteActivity rejects an activity used by %s', async (_description, records) => {
  await expect(deleteActivity(await createContext(records), activity.id)).rejects.toThrow('in use');
});

test('deleteActivity deletes an activity whose only Deep Work entry was deleted', async () => {
  const context = await createContext({
    deepWorkSessions: [buildSession(project, activity, { state: 'completed' })],
  });

  await deleteActivity(context, activity.id);

  expect(await context.database.read(listActivities)).toEqual([]);
});
