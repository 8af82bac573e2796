import { screen } from 'expo-router/testing-library';

import { pressGuardedButton } from '../timedActions';
import { elapseMinutes, openTrackerSheet, renderTrackerApp } from '../trackerActions';
import { readEntries, readLiveTracker, SELECTION_TOKEN } from '../trackerFixtures';
import { openTab, pressButton, selectOption } from '../userActions';

async function startDeepWork(duration = '50 minutes') {
  await openTrackerSheet('Deep Work');
  await selectOption('Coding');
  await selectOption(duration);
  await pressButton('Start Deep Work');
}

test('acceptance 3: starting Deep Work during a timer asks to stop the timer first', async () => {
  const context = await renderTrackerApp();
  await openTrackerSheet('Start timer');
  await selectOption('Coding');
  await pressButton('Start timer');

  await startDeepWork();

  expect(screen.getByRole('heading', { name: 'Stop the timer first?' })).toBeOnTheScreen();
  expect(await readLiveTracker(context)).toMatchObject({ kind: 'timer' });
});

test('acceptance 4: a 25-minute session with a 5-minute pause logs one 25-minute entry', async () => {
  const context = await renderTrackerApp();
  await startDeepWork('25 minutes');
  await elapseMinutes(10);
  await pressButton('Pause');
  await elapseMinutes(5);
  await pressButton('Resume');

  await elapseMinutes(15);
  await pressGuardedButton('Done');
  await openTab('Time');

  const entryLabel = 'Coding, Inkwell, 9:00 AM, 25m, $25.00, Deep Work';
  expect(await screen.findByRole('button', { name: entryLabel })).toBeOnTheScreen();
  expect(await readEntries(context)).toMatchObject([{ source: 'deepwork' }]);
});

test('acceptance 5: the selected apps are shielded from the start until End early', async () => {
  const { blocker } = await renderTrackerApp();

  await startDeepWork();
  expect(blocker.shieldedToken).toBe(SELECTION_TOKEN);
  expect(screen.getByText('Distractions blocked')).toBeOnTheScreen();

  await elapseMinutes(10);
  await pressButton('End early');
  expect(blocker.isShielded).toBe(false);
});

test('acceptance 6: with permission denied the session runs and shows the notice', async () => {
  const { blocker } = await renderTrackerApp();
  blocker.authorization = 'deny';

  await startDeepWork();
  await elapseMinutes(1);

  expect(screen.getByText('49:00')).toBeOnTheScreen();
  expect(
    screen.getByText('Blocking is off — grant screen-time access in Settings'),
  ).toBeOnTheScreen();
  expect(blocker.isShielded).toBe(false);
});
