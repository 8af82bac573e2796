import { screen } from 'expo-router/testing-library';

import { relaunchApp, returnToForeground } from '../renderApp';
import { elapseMinutes, renderWithTimer } from '../trackerActions';
import {
  advanceMinutes,
  DESIGN,
  parseTimeOfDay,
  readEntries,
  readLiveTracker,
} from '../trackerFixtures';
import { fillField, pickDate, pressButton, selectOption } from '../userActions';

const BANNER_LABEL = /Inkwell.*\d:\d\d:\d\d/;

describe('banner', () => {
  test.each([
    ['compact', '/'],
    ['compact', '/money'],
    ['medium', '/'],
    ['wide', '/'],
  ] as const)('shows the elapsed time and cost on a %s window at %s', async (windowSize, url) => {
    await renderWithTimer({ windowSize, url });

    await elapseMinutes(42);

    expect(screen.getByRole('button', { name: BANNER_LABEL })).toHaveTextContent(/0:42:00/);
    expect(screen.getByText(/^\$42\.00/)).toBeOnTheScreen();
  });

  test('keeps counting across a restart', async () => {
    const context = await renderWithTimer();
    advanceMinutes(125);

    await relaunchApp(context);

    expect(screen.getByText('2:05:00')).toBeOnTheScreen();
  });

  test('appears on return to the foreground after a failed load', async () => {
    const context = await renderWithTimer();
    context.databaseDriver.shouldFail = (sql) => sql.includes('end_ms IS NULL');
    await relaunchApp(context);
    expect(screen.queryByRole('button', { name: BANNER_LABEL })).toBeNull();
    context.databaseDriver.clearFailure();

    await returnToForeground();

    expect(screen.getByRole('button', { name: BANNER_LABEL })).toBeOnTheScreen();
  });

  test('Stop saves the entry and removes the banner', async () => {
    const context = await renderWithTimer();
    await elapseMinutes(42);

    await pressButton('Stop timer');

    expect(await readEntries(context)).toMatchObject([{ endMs: parseTimeOfDay('09:42') }]);
    expect(screen.queryByRole('button', { name: BANNER_LABEL })).toBeNull();
  });

  test('a failed Stop shows the toast and keeps the timer', async () => {
    const context = await renderWithTimer();
    await elapseMinutes(42);
    context.databaseDriver.failWrites();

    await pressButton('Stop timer');

    expect(screen.getByText('Couldn’t save your time')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BANNER_LABEL })).toBeOnTheScreen();
  });
});

describe('timer sheet', () => {
  async function openSheetWithNote() {
    const context = await renderWithTimer();
    await elapseMinutes(30);
    await pressButton(BANNER_LABEL);
    await fillField('Note', 'Icons');
    return context;
  }

  test.each([
    ['Save', 1],
    ['Stop', 0],
  ])('%s after 12 hours is followed by %i reminders', async (buttonName, expectedCount) => {
    await openSheetWithNote();
    await elapseMinutes(12 * 60);

    await pressButton(buttonName);

    expect(screen.queryAllByText('Still working?')).toHaveLength(expectedCount);
  });

  test('is not interrupted by "Still working?"', async () => {
    await openSheetWithNote();

    await elapseMinutes(12 * 60);

    expect(screen.queryByText('Still working?')).toBeNull();
  });

  test('saves the start, activity and note', async () => {
    const context = await openSheetWithNote();
    await pickDate('Start', '2027-01-21T08:15');
    await selectOption('Design');

    await pressButton('Save');

    expect(await readLiveTracker(context)).toMatchObject({
      timer: { startMs: parseTimeOfDay('08:15'), activityId: DESIGN.id, note: 'Icons' },
    });
  });

  test('refuses a start in the future', async () => {
    await openSheetWithNote();

    await pickDate('Start', '2027-01-21T10:00');
    await pressButton('Save');

    expect(screen.getByText('The start can’t be in the future')).toBeOnTheScreen();
  });

  test('Save includes a typed activity that has not been added yet', async () => {
    const context = await openSheetWithNote();
    await pressButton('New activity');
    await fillField('Activity name', 'Research');

    await pressButton('Save');

    expect(await readLiveTracker(context)).toMatchObject({ activity: { name: 'Research' } });
  });

  test('"Keep editing" keeps a typed activity name', async () => {
    await openSheetWithNote();
    await pressButton('New activity');
    await fillField('Activity name', 'Research');

    await pressButton('Close sheet');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Activity name')).toHaveDisplayValue('Research');
  });

  test('Stop includes the unsaved changes in the entry', async () => {
    const context = await openSheetWithNote();

    await pressButton('Stop');

    expect(await readEntries(context)).toMatchObject([{ note: 'Icons' }]);
  });

  test('shows the toast and keeps the input after a failed write', async () => {
    const context = await openSheetWithNote();
    context.databaseDriver.failWrites();

    await pressButton('Save');

    expect(screen.getByText('Couldn’t save the timer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Icons');
  });

  test('keeps the input when the user cancels closing it', async () => {
    await openSheetWithNote();

    await pressButton('Close sheet');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Icons');
  });

  test('discards the timer after confirmation', async () => {
    const context = await openSheetWithNote();

    await pressButton('Discard timer');
    await pressButton('Discard');

    expect(await readLiveTracker(context)).toBeNull();
    expect(await readEntries(context)).toEqual([]);
  });
});
