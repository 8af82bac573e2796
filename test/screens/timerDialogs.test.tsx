import { act, screen } from 'expo-router/testing-library';

import { elapseMinutes, openTrackerSheet, renderWithTimer } from '../trackerActions';
import { parseTimeOfDay, readEntries, readLiveTracker } from '../trackerFixtures';
import { flushUpdates, pickDate, pressButton } from '../userActions';

describe('"Still working?"', () => {
  async function renderWithReminder() {
    const context = await renderWithTimer();
    await elapseMinutes(12 * 60);
    return context;
  }

  test('appears when the timer reaches 12 hours', async () => {
    await renderWithTimer();

    await elapseMinutes(12 * 60 - 1);
    expect(screen.queryByText('Still working?')).toBeNull();

    await elapseMinutes(1);
    expect(screen.getByText('Still working?')).toBeOnTheScreen();
  });

  test('Keep going leaves the timer running without asking again', async () => {
    await renderWithReminder();

    await pressButton('Keep going');
    await elapseMinutes(60);

    expect(screen.getByText('13:00:00')).toBeOnTheScreen();
    expect(screen.queryByText('Still working?')).toBeNull();
  });

  test('Stop now saves the whole duration', async () => {
    const context = await renderWithReminder();

    await pressButton('Stop now');

    expect(await readEntries(context)).toMatchObject([{ endMs: parseTimeOfDay('21:00') }]);
  });

  test('Stop at… saves the entry with the chosen end', async () => {
    const context = await renderWithReminder();
    await pressButton('Stop at…');
    await pickDate('End', '2027-01-21T17:00');

    await pressButton('Stop and save');

    expect(await readEntries(context)).toMatchObject([{ endMs: parseTimeOfDay('17:00') }]);
  });

  test('Stop at… shows the toast and keeps the end after a failed write', async () => {
    const context = await renderWithReminder();
    await pressButton('Stop at…');
    await pickDate('End', '2027-01-21T17:00');
    context.databaseDriver.failWrites();

    await pressButton('Stop and save');

    expect(screen.getByText('Couldn’t save your time')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End, Today, 5:00 PM' })).toBeOnTheScreen();
  });

  test('a tap on the alert opens the prompt', async () => {
    const { notifier } = await renderWithReminder();
    await pressButton('Keep going');
    await elapseMinutes(1);

    await act(() => notifier.emitTap('stillWorking'));

    expect(await screen.findByText('Still working?')).toBeOnTheScreen();
  });

  test('a tap on the alert does not add a second prompt', async () => {
    const { notifier } = await renderWithReminder();
    await elapseMinutes(1);
    await act(() => notifier.emitTap('stillWorking'));
    await flushUpdates();

    await pressButton('Keep going');

    expect(screen.queryByText('Still working?')).toBeNull();
  });
});

describe('after 63 hours', () => {
  async function renderWithLongTimer() {
    const context = await renderWithTimer();
    await elapseMinutes(63 * 60);
    await pressButton('Keep going');
    return context;
  }

  test('Stop can keep the time as three entries', async () => {
    const context = await renderWithLongTimer();

    await pressButton('Stop timer');
    await pressButton('Keep it all as 3 entries');

    expect(await readEntries(context)).toHaveLength(3);
  });

  test('Stop can discard the timer', async () => {
    const context = await renderWithLongTimer();

    await pressButton('Stop timer');
    await pressButton('Discard');

    expect(await readLiveTracker(context)).toBeNull();
    expect(await readEntries(context)).toEqual([]);
  });

  test('an end more than 24 hours after the start is refused', async () => {
    await renderWithLongTimer();
    await pressButton('Stop timer');
    await pressButton('Set the end time');

    await pickDate('End', '2027-01-22T09:01');

    expect(screen.getByText('An entry can last at most 24 hours')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stop and save' })).toBeDisabled();
  });

  test('Stop and start continues once the end time is set', async () => {
    const context = await renderWithLongTimer();
    await openTrackerSheet('Deep Work');
    await pressButton('Start Deep Work');
    await pressButton('Stop and start');

    await pressButton('Set the end time');
    await pressButton('Stop and save');

    expect(await readLiveTracker(context)).toMatchObject({ kind: 'deepWork' });
  });
});

describe('with the clock before the start', () => {
  async function renderWithFutureTimer() {
    const context = await renderWithTimer();
    await elapseMinutes(-60);
    return context;
  }

  test('the banner shows no elapsed time', async () => {
    await renderWithFutureTimer();

    expect(screen.getByText('0:00:00')).toBeOnTheScreen();
  });

  test('Stop offers to edit the start', async () => {
    const context = await renderWithFutureTimer();
    await pressButton('Stop timer');

    await pressButton('Edit the start');
    await pickDate('Start', '2027-01-21T07:00');
    await elapseMinutes(1);
    await pressButton('Stop');

    expect(await readEntries(context)).toMatchObject([{ startMs: parseTimeOfDay('07:00') }]);
  });

  test('Stop offers to discard the timer', async () => {
    const context = await renderWithFutureTimer();
    await pressButton('Stop timer');

    await pressButton('Discard');

    expect(await readLiveTracker(context)).toBeNull();
  });
});
