import { fireEvent, screen } from 'expo-router/testing-library';

import { fillField, flushUpdates, pressButton, selectOption } from './userActions';

/** Deletes a swipeable row through its accessibility action. */
export async function deleteRow(name: RegExp) {
  await fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushUpdates();
}

export async function applyFilter(kind: 'project' | 'activity', name: string) {
  await pressButton(new RegExp(`^Filter by ${kind}`));
  await selectOption(name);
}

export async function searchList(text: string) {
  await pressButton('Search');
  await fillField(/^Search /, text);
}
