import { act, screen } from 'expo-router/testing-library';

import { relaunchApp } from '../renderApp';
import { pressGuardedButton } from '../timedActions';
import { elapseMinutes, renderWithSession } from '../trackerActions';
import { advanceMinutes, readEntries } from '../trackerFixtures';
import { fillField, flushUpdates, pressButton } from '../userActions';

describe('summary', () => {
  async function renderSummary() {
    const context = await renderWithSession();
    await elapseMinutes(50);
    return context;
  }

  test('shows the focused time and the cost', async () => {
    await renderSummary();

    expect(screen.getByText('50m')).toBeOnTheScreen();
    expect(screen.getByText('$50.00')).toBeOnTheScreen();
  });

  test('Done saves the note on the entry', async () => {
    const context = await renderSummary();
    await fillField('Note', 'Offline tiles');

    await pressGuardedButton('Done');

    expect(await readEntries(context)).toMatchObject([{ note: 'Offline tiles' }]);
  });

  test('refuses a note over 2000 characters', async () => {
    await renderSummary();
    await fillField('Note', 'x'.repeat(2001));

    await pressGuardedButton('Done');

    expect(screen.getByText(/^Use at most 2,?000 characters$/)).toBeOnTheScreen();
  });

  test('shows the toast and keeps the note after a failed write', async () => {
    const { databaseDriver } = await renderSummary();
    await fillField('Note', 'Offline tiles');
    databaseDriver.failWrites();

    await pressGuardedButton('Done');

    expect(screen.getByText('Couldn’t save the note')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Offline tiles');
  });

  test('asks before it closes with an unsaved note', async () => {
    await renderSummary();
    await fillField('Note', 'Offline tiles');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('reopens at each launch until it is dismissed', async () => {
    const context = await renderSummary();

    await relaunchApp(context);
    await pressGuardedButton('Done');
    await relaunchApp(context);

    expect(screen.queryByText('Session complete')).toBeNull();
  });

  test('is opened once by a launch, the expiry and an alert tap together', async () => {
    const context = await renderWithSession();
    advanceMinutes(180);
    await relaunchApp(context);
    await act(() => context.notifier.emitTap('deepWorkEnd'));
    await flushUpdates();

    await pressGuardedButton('Done');

    expect(screen.queryByText('Session complete')).toBeNull();
  });

  test('is not closed by the second tap of a double tap on End early', async () => {
    await renderWithSession();
    await elapseMinutes(10);

    await pressButton('End early');
    await pressButton('Done');

    expect(screen.getByText('Session ended early')).toBeOnTheScreen();
  });
});
