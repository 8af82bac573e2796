import { screen } from 'expo-router/testing-library';

import { listActivities } from '@/database/activities';

import { buildActivity, buildProject, buildTimeEntry } from '../builders';
import { renderApp } from '../renderApp';
import { fillField, pressButton } from '../userActions';

const url = '/settings/activities';
const project = buildProject();
const usedActivity = buildActivity({ name: 'Coding' });
const records = {
  projects: [project],
  activities: [usedActivity, buildActivity({ name: 'Design' })],
  timeEntries: [buildTimeEntry(project, usedActivity)],
};

async function createActivity(name: string) {
  await pressButton('New activity');
  await fillField('Activity name', name);
  await pressButton('Add activity');
}

async function renameActivity(currentName: string, newName: string) {
  await pressButton(currentName);
  await pressButton('Rename');
  await fillField('Activity name', newName);
  await pressButton('Save name');
}

test.each(['compact', 'wide'] as const)('a %s window lists a new activity', async (windowSize) => {
  await renderApp({ url, windowSize });

  await createActivity('Research');

  expect(screen.getByRole('button', { name: 'Research. Not used' })).toBeOnTheScreen();
});

test('adding an existing name says that the activity exists', async () => {
  await renderApp({ url, records });

  await createActivity('CODING');

  expect(screen.getByText('You already have “Coding”')).toBeOnTheScreen();
});

test('adding a new name reports no duplicate', async () => {
  await renderApp({ url, records });

  await createActivity('Research');

  expect(screen.queryByText(/^You already have/)).toBeNull();
});

test('a failed creation shows the toast and keeps the typed name', async () => {
  const { databaseDriver } = await renderApp({ url, records });
  databaseDriver.failWrites();

  await createActivity('Research');

  expect(screen.getByText('Couldn’t add the activity')).toBeOnTheScreen();
  expect(screen.getByLabelText('Activity name')).toHaveDisplayValue('Research');
});

test('a typed name is kept when the user declines to discard it', async () => {
  await renderApp({ url });
  await pressButton('New activity');
  await fillField('Activity name', 'Research');

  await pressButton('Close sheet');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Activity name')).toHaveDisplayValue('Research');
});

test('the name field is empty again for the next new activity', async () => {
  await renderApp({ url });
  await createActivity('Research');

  await pressButton('New activity');

  expect(screen.getByLabelText('Activity name')).toHaveDisplayValue('');
});

test('a second rename starts from the name of its own activity', async () => {
  await renderApp({ url, records });
  await renameActivity('Coding', 'Programming');

  await pressButton('Design');
  await pressButton('Rename');

  expect(screen.getByLabelText('Activity name')).toHaveDisplayValue('Design');
});

test('a renamed activity keeps its entries', async () => {
  await renderApp({ url, records });

  await renameActivity('Coding', 'Programming');

  expect(screen.getByRole('button', { name: 'Programming. 1 entry' })).toBeOnTheScreen();
});

test('a failed rename shows the toast and keeps the typed name', async () => {
  const { databaseDriver } = await renderApp({ url, records });
  databaseDriver.failWrites();

  await renameActivity('Coding', 'Programming');

  expect(screen.getByText('Couldn’t save the activity')).toBeOnTheScreen();
  expect(screen.getByLabelText('Activity name')).toHaveDisplayValue('Programming');
});

test('an activity in use has no Delete', async () => {
  await renderApp({ url, records });

  await pressButton('Coding');

  expect(
    screen.getByText('An activity in use can be archived, but not deleted.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('an activity in use can be archived', async () => {
  const { database } = await renderApp({ url, records });

  await pressButton('Coding');
  await pressButton('Archive');

  expect(await database.read(listActivities)).toContainEqual({ ...usedActivity, archived: true });
});

test('an archived activity can be restored', async () => {
  const activities = [buildActivity({ name: 'Support', archived: true })];
  const { database } = await renderApp({ url, records: { activities } });

  await pressButton('Support');
  await pressButton('Restore');

  expect(await database.read(listActivities)).toMatchObject([{ archived: false }]);
});

test('an unused activity can be deleted', async () => {
  const { database } = await renderApp({ url, records });

  await pressButton('Design');
  await pressButton('Delete');

  expect(await database.read(listActivities)).toEqual([usedActivity]);
});
