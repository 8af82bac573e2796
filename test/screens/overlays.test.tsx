import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Keyboard, ScrollView, StyleSheet, TextInput } from 'react-native';

import { showErrorToast, showToast } from '@/utils/feedback/toasts';

import { buildProject } from '../builders';
import { renderApp, resizeWindow } from '../renderApp';
import { fillField, flushUpdates, pressButton, runTimers } from '../userActions';

type HostElement = ReturnType<typeof screen.getByText>;

function findAncestor(element: HostElement, isMatch: (ancestor: HostElement) => boolean) {
  let ancestor = element.parent;
  while (ancestor && !isMatch(ancestor)) ancestor = ancestor.parent;
  return ancestor;
}

function resizeContainer(element: HostElement, height: number) {
  const container = findAncestor(element, ({ props }) => props.onLayout !== undefined);
  return fireEvent(container, 'layout', { nativeEvent: { layout: { width: 393, height } } });
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('a sheet closes although the library drops its first dismissal', async () => {
  await renderApp();
  await pressButton('Add');
  Object.assign(BottomSheetModal, { shouldDropDismissal: true });

  await pressButton('Close sheet');
  await runTimers(500);

  expect(screen.queryByText('Log time', { includeHiddenElements: true })).toBeNull();
});

test('a sheet that the keyboard shrinks scrolls the focused input above its footer', async () => {
  await renderApp({ records: { projects: [buildProject()] } });
  await pressButton('Add');
  await pressButton(/^Start timer\./);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 500, 361, 44),
  });
  await resizeContainer(screen.getByRole('button', { name: 'Start timer' }), 100);

  await resizeContainer(screen.getByText('Project'), 400);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 270, animated: false });
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await renderApp();
  const heading = screen.getByText('Create your first project');

  await pressButton('Add');

  expect(findAncestor(heading, ({ props }) => props['aria-hidden'] === true)).not.toBeNull();
});

test('opening a sheet dismisses the toast that would cover it', async () => {
  await renderApp();
  await act(() => showToast('Saved'));

  await pressButton('Add');

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a toast is shown above the pinned footer of a form', async () => {
  await renderApp({ url: '/project' });
  await resizeContainer(screen.getByRole('button', { name: 'Save project' }), 130);

  await act(() => showToast('Saved'));

  const isAboveFooter = ({ props }: HostElement) => StyleSheet.flatten(props.style)?.bottom > 130;
  expect(findAncestor(screen.getByText('Saved'), isAboveFooter)).not.toBeNull();
});

test('a toast is shown above a tab bar that the tracker banner has made taller', async () => {
  await renderApp({ url: '/time' });
  await resizeContainer(screen.getByRole('tab', { name: 'Time' }), 190);

  await act(() => showToast('Saved'));

  const isAboveTabBar = ({ props }: HostElement) => StyleSheet.flatten(props.style)?.bottom > 190;
  expect(findAncestor(screen.getByText('Saved'), isAboveTabBar)).not.toBeNull();
});

test('each error toast gets a new window overlay, which iOS adds above an open sheet', async () => {
  const findOverlay = (text: string) =>
    findAncestor(screen.getByText(text), ({ type }) => type === 'RNSFullWindowOverlay');
  await renderApp();
  await act(() => showErrorToast('First error', 'Try again.'));
  const firstOverlay = findOverlay('First error');

  await act(() => showErrorToast('Second error', 'Try again.'));

  expect(findOverlay('Second error') === firstOverlay).toBe(false);
});

test('a dialog’s cancel button does not scroll with its content', async () => {
  await renderApp({ url: '/settings' });

  await pressButton('Erase all data');

  const cancelButton = screen.getByRole('button', { name: 'Cancel' });
  expect(findAncestor(cancelButton, ({ type }) => type === 'RCTScrollView')).toBeNull();
});

test('a modal form dismisses the keyboard of the screen behind it', async () => {
  await renderApp({ url: '/time' });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await act(() => router.navigate('/release'));
  await flushUpdates();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a form that finishes closing behind another modal leaves that modal open', async () => {
  await renderApp({ url: '/project' });
  await fillField('Name', 'Inkwell');
  await pressButton('Close');
  await act(() => router.navigate('/release'));
  await flushUpdates();

  await pressButton('Discard changes');

  expect(screen.getByText('Create a project first')).toBeOnTheScreen();
});

test('the header of a form scrolls with its fields on a phone in landscape', async () => {
  await renderApp({ url: '/project' });
  await fillField('Name', 'Inkwell');

  await resizeWindow('short');

  const closeButton = screen.getByRole('button', { name: 'Close' });
  expect(findAncestor(closeButton, ({ type }) => type === 'RCTScrollView')).toContainElement(
    screen.getByDisplayValue('Inkwell'),
  );
});
