import { screen } from 'expo-router/testing-library';

import { HOUR_MS } from '@/constants/time';
import type { Records } from '@/domain/records';

import { buildActivity, buildProject, buildTimeEntry, buildTransaction } from '../builders';
import { parseLocalTime } from '../clock';
import { renderApp } from '../renderApp';
import { fillField, openTab, pressButton, selectOption } from '../userActions';

const project = buildProject({ name: 'Inkwell', hourlyRateMinor: 5000 });
const activity = buildActivity();
const startMs = parseLocalTime('2027-01-10T09:00');
const PROJECT_URL = `/projects/${project.id}`;

/** January has income of 500, an expense of 100 and 3 h at 50. December has an expense of 400. */
const RECORDS = {
  projects: [project],
  activities: [activity],
  timeEntries: [
    buildTimeEntry(project, activity, {
      startMs,
      endMs: startMs + 3 * HOUR_MS,
      note: 'Search index',
    }),
  ],
  transactions: [
    buildTransaction([project], { type: 'income', amountMinor: 50_000, date: '2027-01-10' }),
    buildTransaction([project], { amountMinor: 10_000, date: '2027-01-10', note: 'Server' }),
    buildTransaction([project], { amountMinor: 40_000, date: '2026-12-10', note: 'Logo' }),
  ],
};

function renderProject(records: Partial<Records> = {}) {
  return renderApp({ url: PROJECT_URL, records: { ...RECORDS, ...records } });
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

async function confirmDeletion() {
  await pressButton('Delete project');
  await fillField(/Inkwell.*confirm/, 'Inkwell');
  await pressButton('Delete for good');
}

test('the summary shows this month’s exact totals', async () => {
  await renderProject();

  expect(getButton('Profit, +$250.00')).toBeOnTheScreen();
  expect(getButton('ROI, 100 %')).toBeOnTheScreen();
  expect(getButton('Income, $500.00')).toBeOnTheScreen();
  expect(getButton('Expenses, $100.00')).toBeOnTheScreen();
  expect(getButton('Time cost, $150.00')).toBeOnTheScreen();
  expect(getButton('Cash profit, +$400.00')).toBeOnTheScreen();
  expect(getButton('Earned per hour, $133.33')).toBeOnTheScreen();
});

test('the amount to break even covers all time, whatever the period', async () => {
  await renderProject();

  expect(screen.getByText('All time: $150.00 to break even')).toBeOnTheScreen();
});

test('the header shows the default rate for a project without its own', async () => {
  await renderApp({
    url: PROJECT_URL,
    records: { projects: [{ ...project, hourlyRateMinor: null }] },
    settings: { defaultHourlyRateMinor: 6550 },
  });

  expect(screen.getByText('$65.50 an hour')).toBeOnTheScreen();
});

test('the Time tab is selected first', async () => {
  await renderProject();

  expect(screen.getByRole('tab', { name: 'Time' })).toBeSelected();
  expect(screen.getByText('Search index')).toBeOnTheScreen();
});

test('a period chosen on one tab applies to the summary and list of another', async () => {
  await renderProject();

  await pressButton('Period, This month');
  await selectOption('Last month');
  await openTab('Money');

  expect(getButton('Profit, −$400.00')).toBeOnTheScreen();
  expect(screen.getByText('Logo')).toBeOnTheScreen();
  expect(screen.queryByText('Server')).not.toBeOnTheScreen();
});

test('Back leaves the project from any tab', async () => {
  await renderProject();
  await openTab('Money');
  await openTab('Changelog');

  await pressButton('Back');

  expect(screen).toHavePathname('/');
});

test.each([
  ['Time', 'Log time', { pathname: '/time-entry', params: {} }],
  ['Money', 'Add expense', { pathname: '/transaction', params: { type: 'expense' } }],
  ['Money', 'Add income', { pathname: '/transaction', params: { type: 'income' } }],
])('the %s tab’s "%s" presets the project', async (tab, label, { pathname, params }) => {
  await renderProject();
  await openTab(tab);

  await pressButton(label);

  expect(screen).toHavePathname(pathname);
  expect(screen).toHaveSearchParams({ ...params, projectId: project.id });
});

test('the sidebar replaces one project with another', async () => {
  const projects = [project, buildProject({ name: 'Trailmark' })];
  await renderApp({ url: PROJECT_URL, records: { ...RECORDS, projects }, windowSize: 'wide' });

  await openTab('Trailmark');

  expect(screen.getByRole('heading', { name: 'Trailmark' })).toBeOnTheScreen();
  expect(screen.queryByText('Search index')).not.toBeOnTheScreen();
});

test('the header shows the new name after an edit', async () => {
  await renderProject();

  await pressButton('Project menu');
  await pressButton('Edit project');
  await fillField('Name', 'Inkwell Pro');
  await pressButton('Save project');

  expect(screen.getByRole('heading', { name: 'Inkwell Pro' })).toBeOnTheScreen();
});

test('archiving removes the controls that add records', async () => {
  await renderProject();

  await pressButton('Project menu');
  await pressButton('Archive project');
  await pressButton('Archive');

  expect(getButton(/^Archived\./)).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^(Log time|Start )/ })).toEqual([]);
});

test('the notice of an archived project restores it', async () => {
  await renderProject({ projects: [{ ...project, status: 'archived' }] });

  await pressButton(/^Archived\./);

  expect(getButton('Log time')).toBeOnTheScreen();
});

test('deleting a project opened from the archived list returns to the Dashboard', async () => {
  await renderApp({
    url: '/archived',
    records: { projects: [{ ...project, status: 'archived' }] },
  });
  await pressButton('Inkwell');

  await pressButton('Project menu');
  await confirmDeletion();

  expect(screen).toHavePathname('/');
});

test('deleting the project in its form returns to the Dashboard', async () => {
  await renderProject();

  await pressButton('Project menu');
  await pressButton('Edit project');
  await confirmDeletion();

  expect(screen.getByText('Create your first project')).toBeOnTheScreen();
});

test('deleting a project opened above another tab returns to the Dashboard', async () => {
  await renderApp({ url: '/time', records: RECORDS, windowSize: 'wide' });
  await openTab('Inkwell');

  await pressButton('Project menu');
  await confirmDeletion();

  expect(screen).toHavePathname('/');
});

test('a link to an unknown project offers the Dashboard', async () => {
  await renderApp({ url: '/projects/unknown/changelog' });
  expect(screen.getByText('Project not found')).toBeOnTheScreen();

  await pressButton('Go to Dashboard');

  expect(screen).toHavePathname('/');
});

test('"Try again" shows the project after a failed reload', async () => {
  const { databaseDriver } = await renderProject();
  databaseDriver.shouldFail = () => true;
  await pressButton('Period, This month');
  await selectOption('All time');
  databaseDriver.clearFailure();

  await pressButton('Try again');

  expect(getButton('Profit, −$150.00')).toBeOnTheScreen();
});
