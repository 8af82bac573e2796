import { screen } from 'expo-router/testing-library';

import { findTimeEntry } from '@/database/timeEntries';

import { buildActivity, buildProject, buildTimeEntry } from '../builders';
import { relaunchApp, renderApp } from '../renderApp';
import { fillField, pressButton, selectOption } from '../userActions';

const project = buildProject();
const activity = buildActivity();
const entry = buildTimeEntry(project, activity);

function renderSettings() {
  return renderApp({
    url: '/settings',
    settings: { defaultHourlyRateMinor: 5000 },
    records: {
      projects: [project],
      activities: [activity],
      timeEntries: [entry],
    },
  });
}

async function typeDefaultRate(text: string) {
  await pressButton(/^Default hourly rate, /);
  await fillField('Default hourly rate', text);
}

async function saveDefaultRate(text: string) {
  await typeDefaultRate(text);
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

  test('keeps the typed text when the user declines to discard it', async () => {
    await renderSettings();
    await typeDefaultRate('80');

    await pressButton('Close sheet');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Default hourly rate')).toHaveDisplayValue('80');
  });

  test('reopens with the saved rate after the typed text is discarded', async () => {
    await renderSettings();
    await typeDefaultRate('80');
    await pressButton('Close sheet');
    await pressButton('Discard changes');

    await pressButton('Default hourly rate, $50.00');

    expect(screen.getByLabelText('Default hourly rate')).toHaveDisplayValue('50');
  });

  test('reopens with the new rate after a save', async () => {
    await renderApp({ url: '/settings' });
    await saveDefaultRate('80');

    await pressButton('Default hourly rate, $80.00');

    expect(screen.getByLabelText('Default hourly rate')).toHaveDisplayValue('80');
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
  await pressButton('Week start, Sunday');
  await selectOption('Monday');

  await relaunchApp(context, '/settings');

  expect(screen.getByRole('button', { name: 'Week start, Monday' })).toBeOnTheScreen();
});
