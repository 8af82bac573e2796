import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { listProjects } from '@/database/projects';
import { findTimeEntry } from '@/database/timeEntries';

import {
  buildActivity,
  buildProject,
  buildRecurringRule,
  buildTimeEntry,
  buildTransaction,
} from '../builders';
import { renderApp } from '../renderApp';
import { fillField, flushUpdates, pressButton, selectOption } from '../userActions';

const project = buildProject({ name: 'Inkwell', hourlyRateMinor: 5000 });
const otherProject = buildProject({ name: 'Trailmark', color: '#D9620F' });
const activity = buildActivity();
const entry = buildTimeEntry(project, activity);

function renderEditForm(records = {}) {
  return renderApp({
    url: `/project?id=${project.id}`,
    records: {
      projects: [project, otherProject],
      activities: [activity],
      timeEntries: [entry],
      ...records,
    },
  });
}

describe('a new project', () => {
  test('is saved with its colour, rate and budget', async () => {
    const { database } = await renderApp({ url: '/project' });

    await fillField('Name', ' Pingbird ');
    await selectOption('Teal');
    await fillField('Hourly rate', '62,50');
    await fillField('Time budget', '10');
    await pressButton('Save project');

    expect(await database.read(listProjects)).toMatchObject([
      { name: 'Pingbird', color: '#0B8F87', hourlyRateMinor: 6250, monthlyBudgetMinutes: 600 },
    ]);
  });

  test('sets the default rate and the currency when it is the first', async () => {
    const { settingsStore } = await renderApp({ url: '/project' });

    await fillField('Name', 'Pingbird');
    await fillField('Default hourly rate', '50');
    await pressButton('Currency, USD');
    await selectOption('Euro');
    await pressButton('Save project');

    await settingsStore.loadSettings();
    expect(settingsStore.getSettings()).toMatchObject({
      defaultHourlyRateMinor: 5000,
      currency: 'EUR',
    });
  });

  test('does not ask for the default rate when it is not the first', async () => {
    await renderApp({ url: '/project', records: { projects: [project] } });

    expect(screen.getByLabelText('Hourly rate')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Default hourly rate')).toBeNull();
  });

  test('shows the typed default rate as the placeholder of its own rate', async () => {
    await renderApp({ url: '/project' });

    await fillField('Default hourly rate', '50');

    expect(screen.getByLabelText('Hourly rate')).toHaveProp('placeholder', '50 (your default)');
  });

  test('requires a name', async () => {
    await renderApp({ url: '/project' });

    await pressButton('Save project');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test('shows the toast and keeps the input after a failed write', async () => {
    const { databaseDriver } = await renderApp({ url: '/project' });
    await fillField('Name', 'Pingbird');
    databaseDriver.failWrites();

    await pressButton('Save project');

    expect(screen.getByText('Couldn’t save the project')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pingbird');
  });
});

describe('leaving a changed form', () => {
  test('keeps the input after "Keep editing"', async () => {
    await renderEditForm();
    await fillField('Name', 'Quill');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Quill');
  });

  test('with the system Back action closes it after "Discard changes"', async () => {
    await renderEditForm();
    await fillField('Name', 'Quill');

    await act(() => router.back());
    await flushUpdates();
    await pressButton('Discard changes');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

describe('a changed rate', () => {
  async function saveNewRate() {
    const context = await renderEditForm();
    await fillField('Hourly rate', '80');
    await pressButton('Save project');
    return context;
  }

  test('offers the total before and after', async () => {
    await saveNewRate();

    expect(screen.getByLabelText('Apply new rate to past entries?')).toHaveTextContent(
      /Entries1Time cost before\$50\.00Time cost after\$80\.00/,
    );
  });

  test('is applied to past entries on request', async () => {
    const { database } = await saveNewRate();

    await pressButton('Apply new rate');

    expect(await database.read((reader) => findTimeEntry(reader, entry.id))).toMatchObject({
      rateSnapshotMinor: 8000,
    });
  });
});

describe('the deletion dialog', () => {
  test('disables deletion until the name is typed', async () => {
    await renderEditForm();

    await pressButton('Delete project');
    await fillField('Type “Inkwell” to confirm', 'Ink');

    expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
  });

  test('says how much expense moves to other projects', async () => {
    await renderEditForm({
      transactions: [buildTransaction([project, otherProject], { sharesBp: [6000, 4000] })],
    });

    await pressButton('Delete project');

    expect(
      screen.getByText('$60.00 of shared expenses moves to other projects.'),
    ).toBeOnTheScreen();
  });

  test('can archive the project instead', async () => {
    const { database } = await renderEditForm();

    await pressButton('Delete project');
    await pressButton('Archive instead');
    await pressButton('Archive');

    expect(await database.read(listProjects)).toMatchObject([
      { status: 'archived' },
      { status: 'active' },
    ]);
  });
});

test('the archive dialog says that recurring expenses are re-split', async () => {
  await renderEditForm({ recurringRules: [buildRecurringRule([project, otherProject])] });

  await pressButton('Archive project');

  expect(screen.getByText(/Shared ones are split between the other projects/)).toBeOnTheScreen();
});

test('the form of an unknown project says that it is not found', async () => {
  await renderApp({ url: '/project?id=unknown' });

  expect(screen.getByText('Not found')).toBeOnTheScreen();
});
