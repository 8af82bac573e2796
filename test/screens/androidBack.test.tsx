import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { buildActivity, buildProject, buildTimeEntry } from '../builders';
import { renderApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

const backListeners = new Set<() => boolean>();

function pressBack() {
  return act(() => [...backListeners].findLast((listener) => listener()));
}

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  const project = buildProject();
  const activity = buildActivity();
  const timeEntries = [buildTimeEntry(project, activity)];
  await renderApp({
    url: '/time',
    records: { projects: [project], activities: [activity], timeEntries },
  });
  await pressButton('Search');
});

test('Back cancels an open search', async () => {
  await pressBack();

  expect(screen.getByRole('heading', { name: 'Time' })).toBeOnTheScreen();
});

test('Back closes a sheet before the search behind it', async () => {
  await pressButton('Add');

  await pressBack();

  expect(screen.queryByRole('button', { name: 'Close sheet' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Cancel search' })).toBeOnTheScreen();
});

test('Back on another tab leaves the search open', async () => {
  await openTab('Money');

  await pressBack();

  await openTab('Time');
  expect(screen.getByRole('button', { name: 'Cancel search' })).toBeOnTheScreen();
});
