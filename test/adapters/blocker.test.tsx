import { blocker } from '@/adapters/blocker';
import { findBlockerModule } from '@/modules/blocker';

import { describeOnPlatform } from './describeOnPlatform';

jest.mock('@/modules/blocker');

const CALLS = [
  { method: 'requestAuthorization', parameters: [], result: true },
  { method: 'pickSelection', parameters: ['current-token'], result: 'picked-token' },
  { method: 'scheduleEnd', parameters: [1_800_000_000_000], result: undefined },
  { method: 'apply', parameters: ['token'], result: undefined },
  { method: 'clear', parameters: [], result: undefined },
];

beforeEach(() => {
  jest.mocked(findBlockerModule).mockReturnValue(null);
});

describeOnPlatform('ios', () => {
  test.each(CALLS)('$method calls the native module', async ({ method, parameters, result }) => {
    const nativeMethod = jest.fn().mockResolvedValue(result);
    jest.mocked(findBlockerModule).mockReturnValue({ [method]: nativeMethod });

    expect(await blocker[method](...parameters)).toBe(result);
    expect(nativeMethod).toHaveBeenCalledWith(...parameters);
  });

  test('blocking is supported without the native module', () => {
    expect(blocker.isSupported).toBe(true);
  });

  test.each(CALLS)('$method rejects without the native module', async ({ method, parameters }) => {
    await expect(blocker[method](...parameters)).rejects.toThrow('"Blocker" is not linked');
  });
});

describeOnPlatform('android', () => {
  test('blocking is unsupported', () => {
    expect(blocker.isSupported).toBe(false);
  });

  test('clear resolves without the native module', async () => {
    await expect(blocker.clear()).resolves.toBeUndefined();
  });
});
