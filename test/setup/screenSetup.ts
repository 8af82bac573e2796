import 'expo-router/testing-library';

import { DEFAULT_NOW_MS } from './commonSetup';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The router's test library installs Reanimated's mock, whose shared values lack the listeners
// that gesture handlers need. Reanimated itself runs in Jest.
jest.dontMock('react-native-reanimated');

// Libraries pass dependency arrays to Reanimated's hooks, which logs a warning per hook.
const { configureReanimatedLogger, ReanimatedLogLevel } =
  jest.requireActual('react-native-reanimated');
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Records that a test file builds at its top level also get the fixed clock.
jest.useFakeTimers({ now: DEFAULT_NOW_MS });

beforeEach(() => {
  jest.useFakeTimers({ now: DEFAULT_NOW_MS });
});
