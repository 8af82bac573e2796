import { screen } from 'expo-router/testing-library';

import { listReleases } from '@/database/releases';
import type { Records } from '@/domain/records';

import {
  buildActivity,
  buildProject,
  buildRelease,
  buildTimeEntry,
  buildTransaction,
} from '../builders';
import { setClock, setTimeZone } from '../clock';
import { deleteRow } from '../listActions';
import { renderApp } from '../renderApp';
import { fillField, pickDate, pressButton, selectOption } from '../userActions';

const project = buildProject({ name: 'Inkwell' });
const release = buildRelease(project, { version: '2.3', shippedOn: '2026-12-14', createdAtMs: 1 });

function renderChangelog(records: Partial<Records> = {}) {
  return renderApp({
    url: `/projects/${project.id}/changelog`,
    records: { projects: [project], releases: [release], ...records },
  });
}

function renderReleaseForm(projects = [project]) {
  return renderApp({ url: '/release', records: { projects } });
}

describe('changelog', () => {
  test('shows the time and the cost, expenses included, since the previous release', async () => {
    const activity = buildActivity();

    await renderChangelog({
      activities: [activity],
      timeEntries: [buildTimeEntry(project, activity)],
      transactions: [buildTransaction([project])],
      releases: [release, buildRelease(project, { version: '2.4' })],
    });

    expect(screen.getByText('1h and $150 since 2.3')).toBeOnTheScreen();
  });

  test('uses the date as the title of a release without a version', async () => {
    await renderChangelog({ releases: [{ ...release, version: '' }] });

    expect(screen.getByRole('button', { name: /^14 Dec 2026, First release/ })).toBeOnTheScreen();
  });

  test('of an archived project says to restore it before adding a release', async () => {
    await renderChangelog({ projects: [{ ...project, status: 'archived' }], releases: [] });

    expect(screen.getByText('Restore this project to add a release.')).toBeOnTheScreen();
  });

  test('shows an edit after it is saved', async () => {
    await renderChangelog();

    await pressButton(/^2\.3,/);
    await pickDate('Ship date', '2026-12-15');
    await fillField('Why it mattered', 'More yearly plans');
    await pressButton('Save release');

    expect(screen.getByRole('button', { name: /^2\.3,/ })).toHaveAccessibleName(
      /15 Dec 2026, First release, Why it mattered: More yearly plans/,
    );
  });

  test('deletes a release through the row’s accessibility action', async () => {
    await renderChangelog();

    await deleteRow(/^2\.3,/);

    expect(screen.getByRole('heading', { name: 'No releases yet' })).toBeOnTheScreen();
  });

  test('restores the identical release with Undo', async () => {
    const { database } = await renderChangelog();
    await pressButton(/^2\.3,/);
    await pressButton('Delete release');
    expect(await database.read(listReleases)).toEqual([]);

    await pressButton('Undo');

    expect(await database.read(listReleases)).toEqual([release]);
  });

  test('is shared as a Markdown file', async () => {
    const { fileTransfer } = await renderChangelog();

    await pressButton('Project menu');
    await pressButton('Share changelog');

    expect(fileTransfer.sharedFiles).toEqual([
      {
        name: 'inkwell-changelog.md',
        format: 'markdown',
        content: '# Inkwell changelog\n\n## 2.3 – 2026-12-14\n\nFirst release\n',
      },
    ]);
  });

  test('shows the error toast when sharing fails', async () => {
    const { fileTransfer } = await renderChangelog();
    fileTransfer.shouldFail = true;

    await pressButton('Project menu');
    await pressButton('Share changelog');

    expect(screen.getByText('Couldn’t share the changelog')).toBeOnTheScreen();
  });
});

describe('release form', () => {
  test('requires a project and what shipped', async () => {
    await renderReleaseForm([project, buildProject({ name: 'Trailmark' })]);

    await pressButton('Save release');

    expect(screen.getByText('Choose a project')).toBeOnTheScreen();
    expect(screen.getByText('Say what shipped')).toBeOnTheScreen();
  });

  test('saves to the project chosen after opening it from the Add sheet', async () => {
    const otherProject = buildProject({ name: 'Trailmark' });
    const { database } = await renderApp({ records: { projects: [project, otherProject] } });

    await pressButton('Add');
    await pressButton('Release');
    await pressButton('Project, Choose');
    await selectOption('Trailmark');
    await fillField('What shipped', 'Offline maps');
    await pressButton('Save release');

    expect(await database.read(listReleases)).toMatchObject([{ projectId: otherProject.id }]);
  });

  test('defaults to the local date when the UTC date is the next day', async () => {
    setTimeZone('America/Los_Angeles');
    setClock('2026-08-01T17:31');
    const { database } = await renderReleaseForm();

    await fillField('What shipped', 'Offline maps');
    await pressButton('Save release');

    expect(await database.read(listReleases)).toMatchObject([{ shippedOn: '2026-08-01' }]);
  });

  test('shows the toast and keeps the input when the write fails', async () => {
    const { databaseDriver } = await renderReleaseForm();
    await fillField('What shipped', 'Offline maps');
    databaseDriver.failWrites();

    await pressButton('Save release');

    expect(screen.getByText('Couldn’t save the release')).toBeOnTheScreen();
    expect(screen.getByLabelText('What shipped')).toHaveDisplayValue('Offline maps');
  });

  test('asks before discarding changes', async () => {
    await renderReleaseForm();
    await fillField('Version', '1.2');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('continues with a new project when no project is active', async () => {
    await renderReleaseForm([{ ...project, status: 'archived' }]);

    await pressButton('New project');
    await fillField('Name', 'Pingbird');
    await pressButton('Save project');

    expect(screen.getByRole('button', { name: 'Project, Pingbird' })).toBeOnTheScreen();
  });

  test('reports an unknown release', async () => {
    await renderApp({ url: '/release?id=unknown', records: { projects: [project] } });

    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });
});
