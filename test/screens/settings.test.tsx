import { screen } from 'expo-router/testing-library';

import { listActivities } from '@/database/activities';
import { findTimeEntry } from '@/database/timeEntries';

import { buildActivity, buildProject, buildTimeEntry } from '../builders';
import { relaunchApp, renderApp } from '../renderApp';
import { fillField, pressButton, selectOption } from '../userActions';

const project = buildProject();
const usedActivity = buildActivity({ name: 'Coding' });
const unusedActivity = buildActivity({ name: 'Design' });
const entry = buildTimeEntry(project, usedActivity);

function renderSettings(url = '/settings') {
  return renderApp({
    url,
    settings: { defaultHourlyRateMinor: 5000 },
    records: {
      projects: [project],
      activities: [usedActivity, unusedActivity],
      timeEntries: [entry],
    },
  });
}

async function saveDefaultRate(text) {
  await pressButton(/^Default hourly rate, /);
  await fillField('Default hourly rate', text);
  await pressButton('Save rate');
}

describe('the default rate', () => {
  test('is applied to past entries on request', async () => {
    const { database } = await renderSettings();

    await saveDefaultRate('80');
    await pressButton('Apply new rate');

    expect(await database.read((reader) => findTimeEntry(reader, entry.id))).toMatchObject({
      rateSnapshotMinor: 8000,
    });
  });

  test('says so when no past entry has another rate', async () => {
    await renderSettings();

    await pressButton('Apply new rate to past entries');

    expect(screen.getByText('No past entry needs this rate')).toBeOnTheScreen();
  });

  test('rejects three decimal places', async () => {
    await renderSettings();

    await saveDefaultRate('1.234');

    expect(screen.getByText('Use at most 2 decimal places')).toBeOnTheScreen();
  });

  test('shows the toast and keeps the input after a failed write', async () => {
    const { keyValueStore } = await renderSettings();
    keyValueStore.shouldFailWrites = true;

    await saveDefaultRate('80');

    expect(screen.getByText('Couldn’t save the rate')).toBeOnTheScreen();
    expect(screen.getByLabelText('Default hourly rate')).toHaveDisplayValue('80');
  });
});

describe('the currency', () => {
  test('relabels amounts without converting them', async () => {
    await renderSettings();

    await pressButton('Currency, USD');
    await fillField('Search currencies', 'YEN');
    await selectOption('Japanese Yen');

    expect(screen.getByRole('button', { name: 'Default hourly rate, ¥50' })).toBeOnTheScreen();
  });

  test('search has a state for no results', async () => {
    await renderSettings();

    await pressButton('Currency, USD');
    await fillField('Search currencies', 'doubloon');

    expect(screen.getByText('No currency found')).toBeOnTheScreen();
  });
});

test('the week start survives a restart', async () => {
  const context = await renderSettings();
  await pressButton('Week starts on, Sunday');
  await selectOption('Monday');

  await relaunchApp(context, '/settings');

  expect(screen.getByRole('button', { name: 'Week starts on, Monday' })).toBeOnTheScreen();
});

describe('an activity', () => {
  async function renameCoding(name) {
    await pressButton('Coding, 1 entry');
    await pressButton('Rename');
    await fillField('Activity name', name);
    await pressButton('Save name');
  }

  async function createActivity(name) {
    await pressButton('New activity');
    await fillField('Activity name', name);
    await pressButton('Add activity');
  }

  test.each(['compact', 'wide'] as const)('can be created in a %s window', async (windowSize) => {
    await renderApp({ url: '/settings/activities', windowSize });

    await createActivity('Research');

    expect(screen.getByRole('button', { name: 'Research, Not used' })).toBeOnTheScreen();
  });

  test('that is new keeps its typed name after a failed write', async () => {
    const { databaseDriver } = await renderSettings('/settings/activities');
    databaseDriver.failWrites();

    await createActivity('Research');

    expect(screen.getByText('Couldn’t add the activity')).toBeOnTheScreen();
    expect(screen.getByLabelText('Activity name')).toHaveDisplayValue('Research');
  });

  test('can be renamed', async () => {
    await renderSettings('/settings/activities');

    await renameCoding('Programming');

    expect(screen.getByRole('button', { name: 'Programming, 1 entry' })).toBeOnTheScreen();
  });

  test('shows the toast and keeps the typed name after a failed write', async () => {
    const { databaseDriver } = await renderSettings('/settings/activities');
    databaseDriver.failWrites();

    await renameCoding('Programming');

    expect(screen.getByText('Couldn’t save the activity')).toBeOnTheScreen();
    expect(screen.getByLabelText('Activity name')).toHaveDisplayValue('Programming');
  });

  test('in use has no Delete', async () => {
    await renderSettings('/settings/activities');

    await pressButton('Coding, 1 entry');

    expect(
      screen.getByText('An activity in use can be archived, but not deleted.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('in use can be archived', async () => {
    const { database } = await renderSettings('/settings/activities');

    await pressButton('Coding, 1 entry');
    await pressButton('Archive');

    expect(await database.read(listActivities)).toContainEqual({ ...usedActivity, archived: true });
  });

  test('that is unused can be deleted', async () => {
    const { database } = await renderSettings('/settings/activities');

    await pressButton('Design, Not used');
    await pressButton('Delete');

    expect(await database.read(listActivities)).toEqual([usedActivity]);
  });
});
