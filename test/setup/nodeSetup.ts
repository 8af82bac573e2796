import { configureGlobal } from 'fast-check';

import { DEFAULT_NOW_MS } from './commonSetup';

configureGlobal({ seed: 20270121 });

// Only Date is faked. Services yield with real timers.
jest.useFakeTimers({
  now: DEFAULT_NOW_MS,
  doNotFake: [
    'setTimeout',
    'clearTimeout',
    'setInterval',
    'clearInterval',
    'setImmediate',
    'clearImmediate',
    'nextTick',
    'queueMicrotask',
    'hrtime',
    'performance',
  ],
});

beforeEach(() => jest.setSystemTime(DEFAULT_NOW_MS));
