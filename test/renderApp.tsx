import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';

import { DependenciesProvider } from '@/components/root/DependenciesProvider';
import { dismissToasts } from '@/utils/feedback/toasts';

import { FakeDatePicker } from './fakes/FakeDatePicker';
import { createTemporaryPath } from './temporaryFiles';
import { createTestContext, type TestContext, type TestContextOptions } from './testContext';
import { flushUpdates } from './userActions';

const WINDOW_SIZES = {
  compact: { width: 393, height: 852 },
  medium: { width: 834, height: 1194 },
  wide: { width: 1194, height: 834 },
  short: { width: 852, height: 393 },
};

type WindowSize = keyof typeof WINDOW_SIZES;

interface RenderAppOptions extends TestContextOptions {
  url?: string;
  windowSize?: WindowSize;
  /** Runs before the launch, to call services or configure the fakes. */
  prepare?: (context: TestContext) => unknown;
}

const appStateListeners = new Set<(state: string) => void>();

afterEach(() => act(() => dismissToasts()));

export async function resizeWindow(windowSize: WindowSize) {
  const size = { ...WINDOW_SIZES[windowSize], scale: 2, fontScale: 1 };
  await act(() => Dimensions.set({ window: size, screen: size }));
}

async function launchApp(context: TestContext, url: string) {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const dependencies = { ...context.fakes, DatePicker: FakeDatePicker };
  await renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <DependenciesProvider dependencies={dependencies}>{children}</DependenciesProvider>
    ),
  });
  await flushUpdates();
}

/**
 * Launches the real routes over a real SQLite file. The returned context shares the app's fakes
 * and has its own connection to the file: use it to read, because the app is not notified of its
 * writes.
 */
export async function renderApp({
  url = '/',
  windowSize = 'compact',
  prepare,
  ...contextOptions
}: RenderAppOptions = {}): Promise<TestContext> {
  const context = await createTestContext({
    databasePath: createTemporaryPath(),
    ...contextOptions,
  });
  await prepare?.(context);
  await resizeWindow(windowSize);
  await launchApp(context, url);
  return context;
}

/** Simulates a process restart: the stored data and the device's state remain. */
export async function relaunchApp(context: TestContext, url = '/') {
  await screen.unmount();
  await launchApp(context, url);
}

export async function returnToForeground() {
  await act(() => [...appStateListeners].forEach((listener) => listener('active')));
  await flushUpdates();
}
