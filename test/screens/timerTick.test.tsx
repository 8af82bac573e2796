import { screen } from 'expo-router/testing-library';

import { SECOND_MS } from '@/constants/time';

import { elapseMinutes, renderWithSession, renderWithTimer } from '../trackerActions';
import { runTimers } from '../userActions';

let mockRenderedComponents: Set<string> | null = null;

// React Compiler starts each component and hook with a call to `c`, so its callers are the renders.
jest.mock('react/compiler-runtime', () => {
  const runtime = jest.requireActual('react/compiler-runtime');
  return {
    c(cacheSize: number) {
      const callerFrame = mockRenderedComponents && new Error().stack?.split('\n')[2];
      const componentName = callerFrame?.match(/components\/.*\/(\w+)\.tsx/)?.[1];
      if (componentName) mockRenderedComponents?.add(componentName);
      return runtime.c(cacheSize);
    },
  };
});

/** Returns the file names of the components that render during one second. */
async function recordTick() {
  mockRenderedComponents = new Set();
  await runTimers(SECOND_MS);
  const componentNames = [...mockRenderedComponents].sort();
  mockRenderedComponents = null;
  return componentNames;
}

test('a timer tick re-renders only the clock', async () => {
  await renderWithTimer();
  await elapseMinutes(10);

  expect(await recordTick()).toEqual(['AppText', 'TrackerClock']);
  expect(screen.getByText('0:10:01')).toBeOnTheScreen();
});

test('a session tick re-renders only the ring and the banner’s clock', async () => {
  await renderWithSession();
  await elapseMinutes(10);

  expect(await recordTick()).toEqual(['AppText', 'CountdownRing', 'ProgressRing', 'TrackerClock']);
  expect(screen.getByText('39:59')).toBeOnTheScreen();
});

test.each([
  ['timer', renderWithTimer],
  ['session', renderWithSession],
])('the ticks of a %s run no query', async (_kind, renderWithTracker) => {
  const { databaseDriver } = await renderWithTracker();
  await elapseMinutes(10);
  const statementCount = databaseDriver.statements.length;

  await runTimers(5 * SECOND_MS);

  expect(databaseDriver.statements).toHaveLength(statementCount);
});
