import { screen } from 'expo-router/testing-library';

import { listProjects } from '@/database/projects';

import { buildProject, buildRelease } from '../builders';
import { renderApp } from '../renderApp';
import { fillField, openTab, pressButton } from '../userActions';

test('acceptance 1: a fresh install shows the empty state and no projects', async () => {
  const { database } = await renderApp();

  expect(screen.getByRole('heading', { name: 'Create your first project' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New project' })).toBeOnTheScreen();
  expect(await database.read(listProjects)).toEqual([]);
});

test('acceptance 12: a release dated today is first in the Changelog and on the card', async () => {
  const project = buildProject({ name: 'Inkwell' });
  const earlierRelease = buildRelease(project, { version: '1.1', shippedOn: '2026-12-14' });
  await renderApp({ records: { projects: [project], releases: [earlierRelease] } });

  await pressButton(/^Inkwell,/);
  await openTab('Changelog');
  await pressButton('Add release');
  await fillField('Version', '1.2');
  await fillField('What shipped', 'Markdown tables');
  await pressButton('Save release');

  const [firstRelease, secondRelease] = screen.getAllByRole('button', { name: /^1\.\d,/ });
  expect(firstRelease).toHaveAccessibleName(/^1\.2, 21 Jan 2027, Markdown tables/);
  expect(secondRelease).toHaveAccessibleName(/^1\.1,/);
  await pressButton('Back');
  expect(screen.getByRole('button', { name: /^Inkwell,/ })).toHaveTextContent(/1\.2 · Today/);
});
