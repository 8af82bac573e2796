import { fireEvent, screen } from 'expo-router/testing-library';

import { buildTimeEntry } from '../builders';
import {
  elapseMinutes,
  openTrackerSheet,
  renderTrackerApp,
  renderWithSession,
  renderWithTimer,
} from '../trackerActions';
import {
  CODING,
  DESIGN,
  INKWELL,
  parseTimeOfDay,
  readEntries,
  readLiveTracker,
  TRAILMARK,
} from '../trackerFixtures';
import { fillField, pressButton, selectOption } from '../userActions';

const HISTORY = {
  timeEntries: [
    buildTimeEntry(INKWELL, CODING, { startMs: parseTimeOfDay('05:00') }),
    buildTimeEntry(TRAILMARK, DESIGN, { startMs: parseTimeOfDay('07:00') }),
  ],
};

function getOption(name: string) {
  return screen.getByRole('radio', { name });
}

describe('quick start', () => {
  test('one tap starts a timer with the project’s last activity', async () => {
    const context = await renderTrackerApp({ records: HISTORY });

    await pressButton('Start timer for Trailmark');

    expect(await readLiveTracker(context)).toMatchObject({ project: TRAILMARK, activity: DESIGN });
  });

  test('a project without a last activity opens the sheet with that project', async () => {
    await renderTrackerApp();

    await pressButton('Start timer for Trailmark');

    expect(getOption('Trailmark')).toBeChecked();
  });

  test('the second tap of a double tap does not stop the timer', async () => {
    const context = await renderTrackerApp({ records: HISTORY });

    await pressButton('Start timer for Inkwell');
    jest.setSystemTime(Date.now() + 50);
    await pressButton('Stop tracking Inkwell');

    expect(await readLiveTracker(context)).toMatchObject({ project: INKWELL });
  });

  test('two taps save the running timer and start another', async () => {
    const context = await renderWithTimer({ records: HISTORY });
    await elapseMinutes(30);

    await pressButton('Start timer for Trailmark');
    await pressButton('Stop and start');

    expect((await readEntries(context)).at(-1)).toMatchObject({ endMs: parseTimeOfDay('09:30') });
    expect(await readLiveTracker(context)).toMatchObject({ project: TRAILMARK });
  });

  test('Cancel in the prompt keeps the running timer', async () => {
    const context = await renderWithTimer({ records: HISTORY });

    await pressButton('Start timer for Trailmark');
    await pressButton('Cancel');

    expect(await readLiveTracker(context)).toMatchObject({ project: INKWELL });
  });

  test('no timer starts when the user keeps a session that is too short to save', async () => {
    const context = await renderWithSession({ records: HISTORY });
    await pressButton('Minimise');

    await pressButton('Start timer for Trailmark');
    await pressButton('Stop and start');
    await pressButton('Keep going');

    expect(await readLiveTracker(context)).toMatchObject({ kind: 'deepWork' });
  });
});

describe('Track time sheet', () => {
  test('starts a timer with an activity created inline and a note', async () => {
    const context = await renderTrackerApp();
    await openTrackerSheet('Start timer');
    await pressButton('New activity');
    await fillField('Activity name', 'Research');
    await pressButton('Add activity');
    await fillField('Note', 'Pricing');

    await pressButton('Start timer');

    expect(await readLiveTracker(context)).toMatchObject({
      activity: { name: 'Research' },
      timer: { note: 'Pricing' },
    });
  });

  test('requires an activity', async () => {
    await renderTrackerApp();
    await openTrackerSheet('Start timer');

    await pressButton('Start timer');

    expect(screen.getByText('Choose an activity')).toBeOnTheScreen();
  });

  test('starts with a typed activity that has not been added yet', async () => {
    const context = await renderTrackerApp({ records: HISTORY });
    await openTrackerSheet('Start timer');
    await pressButton('New activity');
    await fillField('Activity name', 'Research');

    await pressButton('Start timer');

    expect(await readLiveTracker(context)).toMatchObject({ activity: { name: 'Research' } });
  });

  test('restores the selected activity when a new one is cancelled', async () => {
    await renderTrackerApp({ records: HISTORY });
    await openTrackerSheet('Start timer');
    await pressButton('New activity');

    await pressButton('Cancel');

    expect(getOption('Design')).toBeChecked();
  });

  test('selects the last activity of the chosen project', async () => {
    await renderTrackerApp({ records: HISTORY });
    await openTrackerSheet('Start timer');

    await selectOption('Inkwell');

    expect(getOption('Coding')).toBeChecked();
  });

  test('keeps an activity that the user chose when the project changes', async () => {
    await renderTrackerApp({ records: HISTORY });
    await openTrackerSheet('Start timer');
    await selectOption('Design');

    await selectOption('Inkwell');

    expect(getOption('Design')).toBeChecked();
  });

  test('shows the toast and keeps the input after a failed write', async () => {
    const context = await renderTrackerApp({ records: HISTORY });
    await openTrackerSheet('Start timer');
    await fillField('Note', 'Pricing');
    context.databaseDriver.failWrites();

    await pressButton('Start timer');

    expect(screen.getByText('Couldn’t start the timer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Pricing');
  });

  test('keeps a typed note when the user cancels closing it', async () => {
    await renderTrackerApp();
    await openTrackerSheet('Start timer');
    await fillField('Note', 'Pricing');

    await pressButton('Close sheet');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Pricing');
  });

  test('closes without waiting for the notification permission', async () => {
    const { notifier } = await renderTrackerApp({ records: HISTORY });
    const request = jest.spyOn(notifier, 'requestPermission');
    request.mockReturnValue(new Promise(() => undefined));
    await openTrackerSheet('Start timer');

    await pressButton('Start timer');

    expect(request).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Track time')).toBeNull();
  });

  test('leads to the project form and back when no project is active', async () => {
    await renderTrackerApp({ url: '/settings', windowSize: 'medium', records: { projects: [] } });
    await openTrackerSheet('Start timer');

    await pressButton('New project');
    await fillField('Name', 'Pingbird');
    await pressButton('Save project');

    expect(getOption('Pingbird')).toBeChecked();
  });

  test('does not step below 5 minutes', async () => {
    await renderTrackerApp();
    await openTrackerSheet('Deep Work');
    await selectOption('25 minutes');

    for (let count = 0; count < 5; count += 1) await pressButton('5 minutes shorter');

    expect(screen.getByText('5 min')).toBeOnTheScreen();
    expect(screen.getByText('Ends at 9:05 AM')).toBeOnTheScreen();
  });

  test('starts a session without a shield when the toggle is off', async () => {
    const context = await renderTrackerApp({ records: HISTORY });
    await openTrackerSheet('Deep Work');
    await fireEvent(screen.getByRole('switch'), 'valueChange', false);

    await pressButton('Start Deep Work');

    expect(screen.getByText('50:00')).toBeOnTheScreen();
    expect(context.blocker.isShielded).toBe(false);
  });

  test('disables the toggle while no apps are selected', async () => {
    await renderTrackerApp({ settings: { distractionSelection: null } });

    await openTrackerSheet('Deep Work');

    expect(screen.getByRole('switch', { checked: false })).toHaveProp('disabled', true);
  });

  test('is hidden while the distraction picker is open and keeps the set-up', async () => {
    await renderTrackerApp({ settings: { distractionSelection: null } });
    const choices = ['Trailmark', 'Design', '90 minutes'];
    await openTrackerSheet('Deep Work');
    for (const choice of choices) await selectOption(choice);

    await pressButton(/No apps selected/);
    expect(screen.queryByText('Track time')).toBeNull();
    await pressButton('Close');

    choices.forEach((choice) => expect(getOption(choice)).toBeChecked());
  });

  test('replaces the toggle with one line where blocking is unsupported', async () => {
    await renderTrackerApp({ prepare: ({ fakes }) => (fakes.blocker.isSupported = false) });

    await openTrackerSheet('Deep Work');

    expect(screen.getByText('App blocking isn’t available on this device.')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});
