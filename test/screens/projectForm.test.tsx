import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { HOUR_MS } from '@/constants/time';
import { findLiveTracker } from '@/database/liveTracker';
import { listProjects } from '@/database/projects';
import { findTimeEntry } from '@/database/timeEntries';

import {
  buildActivity,
  buildProject,
  buildRecurringRule,
  buildTimeEntry,
  buildTransaction,
} from '../builders';
import { advanceClock } from '../clock';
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
    await fillField('Monthly time budget', '10');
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

    expect(screen.getByLabelText('Hourly rate')).toHaveProp('placeholder', '50');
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

  test('is previewed with the entry count and the total before and after', async () => {
    await saveNewRate();

    expect(screen.getByLabelText('Apply new rate to past entries?')).toHaveTextContent(
      /1 entry would cost \$80 an hour\..*Time cost before\$50\.00Time cost after\$80\.00/,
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

describe('the button that applies the rate to past entries', () => {
  test('keeps an unchanged form open', async () => {
    await renderEditForm({ projects: [{ ...project, hourlyRateMinor: 8000 }] });

    await pressButton('Apply new rate to past entries');
    await pressButton('Keep past entries');

    expect(screen.getByLabelText('Hourly rate')).toHaveDisplayValue('80');
  });

  test('saves a changed form, as its label says', async () => {
    const { database } = await renderEditForm({ projects: [project] });
    await fillField('Hourly rate', '90');

    await pressButton('Save and apply rate to past entries');
    await pressButton('Keep past entries');

    expect(await database.read(listProjects)).toMatchObject([{ hourlyRateMinor: 9000 }]);
  });
});

describe('the status field', () => {
  async function submitArchivedStatus() {
    await selectOption('Archived');
    await pressButton('Save project');
  }

  test('marks the form as changed', async () => {
    await renderEditForm();
    await selectOption('Archived');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('archives the project and saves the other fields after confirmation', async () => {
    const { database } = await renderEditForm({ projects: [project] });
    await fillField('Name', 'Quill');

    await submitArchivedStatus();
    await pressButton('Archive');

    expect(await database.read(listProjects)).toMatchObject([
      { name: 'Quill', status: 'archived' },
    ]);
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('saves nothing and keeps the form open when the dialog is cancelled', async () => {
    const { database } = await renderEditForm({ projects: [project] });
    await fillField('Name', 'Quill');

    await submitArchivedStatus();
    await pressButton('Cancel');

    expect(await database.read(listProjects)).toEqual([project]);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Quill');
  });

  test('stops the project’s timer before archiving', async () => {
    const { database } = await renderApp({
      url: `/projects/${project.id}`,
      records: { projects: [project], activities: [activity], timeEntries: [entry] },
    });
    await pressButton('Start timer for Inkwell');
    expect(await database.read(findLiveTracker)).not.toBeNull();
    advanceClock(HOUR_MS);
    await pressButton('Project menu');
    await pressButton('Edit project');

    await submitArchivedStatus();
    await pressButton('Archive');

    expect(await database.read(findLiveTracker)).toBeNull();
    expect(await database.read(listProjects)).toMatchObject([{ status: 'archived' }]);
  });

  test('warns that archiving re-splits recurring expenses', async () => {
    await renderEditForm({ recurringRules: [buildRecurringRule([project, otherProject])] });

    await submitArchivedStatus();

    expect(screen.getByText(/Shared ones are split between the other projects/)).toBeOnTheScreen();
  });

  test('restores an archived project on save', async () => {
    const { database } = await renderEditForm({ projects: [{ ...project, status: 'archived' }] });

    await selectOption('Active');
    await pressButton('Save project');

    expect(await database.read(listProjects)).toMatchObject([{ status: 'active' }]);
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

  test('updates the status field after "Archive instead"', async () => {
    await renderEditForm();

    await pressButton('Delete project');
    await pressButton('Archive instead');
    await pressButton('Archive');

    expect(screen.getByRole('radio', { name: 'Archived' })).toBeChecked();
  });
});

test('the form of an unknown project says that it is not found', async () => {
  await renderApp({ url: '/project?id=unknown' });

  expect(screen.getByText('Not found')).toBeOnTheScreen();
});
