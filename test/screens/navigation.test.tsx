import { screen } from 'expo-router/testing-library';

import { buildProject } from '../builders';
import { US_LOCALE } from '../fakes/locales';
import { renderApp, resizeWindow } from '../renderApp';
import { fillField, openTab, pressButton } from '../userActions';

test('an unknown route leads to the Dashboard', async () => {
  await renderApp({ url: '/unknown' });

  await pressButton('Go to Dashboard');

  expect(screen.getByText('Create your first project')).toBeOnTheScreen();
});

test.each(['compact', 'medium', 'wide'])(
  'the %s navigation marks the open tab',
  async (windowSize) => {
    await renderApp({ windowSize });

    await openTab('Money');

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Money');
  },
);

test('the rail keeps its selected tab behind a modal', async () => {
  await renderApp({ windowSize: 'medium', url: '/money' });

  await pressButton('Add');
  await pressButton('Release');

  const selectedTab = screen.getByRole('tab', { selected: true, includeHiddenElements: true });
  expect(selectedTab).toHaveTextContent(/Money/);
});

test('a sidebar tab replaces a pushed screen', async () => {
  await renderApp({ windowSize: 'wide', url: '/settings/activities' });

  await openTab('Dashboard');

  expect(screen.getByText('Create your first project')).toBeOnTheScreen();
});

test('the sidebar lists only active projects', async () => {
  const projects = [
    buildProject({ name: 'Inkwell' }),
    buildProject({ name: 'Quill', status: 'archived' }),
  ];

  await renderApp({ windowSize: 'wide', records: { projects } });

  expect(screen.getByRole('tab', { name: 'Inkwell' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Quill' })).toBeNull();
});

test('a form keeps its input when the window changes width', async () => {
  await renderApp({ url: '/project' });
  await fillField('Name', 'Inkwell');

  await resizeWindow('wide');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Inkwell');
});

test('a load error recovers with "Try again"', async () => {
  const { databaseDriver } = await renderApp({ url: '/settings' });
  databaseDriver.shouldFail = () => true;
  await pressButton('Activities');
  databaseDriver.clearFailure();

  await pressButton('Try again');

  expect(screen.getByText('No activities yet')).toBeOnTheScreen();
});

test('a rendering error recovers with "Try again"', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const locale = { ...US_LOCALE, languageTag: 'not a language tag' };
  await renderApp({ locale });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  locale.languageTag = 'en-US';

  await pressButton('Try again');

  expect(screen.getByText('Create your first project')).toBeOnTheScreen();
  consoleError.mockRestore();
});
