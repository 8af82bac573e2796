import { buildActivity, buildProject, buildSession } from '@/test/builders';
import { createTestContext } from '@/test/testContext';

import { pickDistractions, requestBlockingAccess } from './distractions';
import { reconcileTracker } from './reconcileTracker';

const SAVED_SELECTION = { blockingAuthorized: true, distractionSelection: 'saved-token' };

async function createShieldedContext() {
  const project = buildProject();
  const activity = buildActivity();
  const session = buildSession(project, activity, { blockingRequested: true });
  const context = await createTestContext({
    settings: SAVED_SELECTION,
    records: { projects: [project], activities: [activity], deepWorkSessions: [session] },
  });
  await reconcileTracker(context);
  expect(context.blocker.shieldedToken).toBe('saved-token');
  return context;
}

describe('requestBlockingAccess', () => {
  test('stores a grant', async () => {
    const context = await createTestContext();
    expect(await requestBlockingAccess(context)).toBe('granted');
    expect(context.settingsStore.getSettings().blockingAuthorized).toBe(true);
  });

  test('stores a refusal and keeps the selection', async () => {
    const context = await createTestContext({ settings: SAVED_SELECTION });
    context.blocker.authorization = 'deny';
    expect(await requestBlockingAccess(context)).toBe('denied');
    expect(context.settingsStore.getSettings()).toMatchObject({
      blockingAuthorized: false,
      distractionSelection: 'saved-token',
    });
  });

  test('discards a token from before a revocation', async () => {
    const settings = { ...SAVED_SELECTION, blockingAuthorized: false };
    const context = await createTestContext({ settings });
    await requestBlockingAccess(context);
    expect(context.settingsStore.getSettings().distractionSelection).toBeNull();
  });
});

describe('pickDistractions', () => {
  test.each(['picked-token', null])('stores the picker result %s', async (pickerResult) => {
    const context = await createTestContext({ settings: SAVED_SELECTION });
    context.blocker.pickerResult = pickerResult;
    await pickDistractions(context);
    expect(context.settingsStore.getSettings().distractionSelection).toBe(pickerResult);
  });

  test('preselects the stored token', async () => {
    const context = await createTestContext({ settings: SAVED_SELECTION });
    const pickSelection = jest.spyOn(context.blocker, 'pickSelection');
    await pickDistractions(context);
    expect(pickSelection).toHaveBeenCalledWith('saved-token');
  });

  test('does not open the picker when access has been revoked', async () => {
    const context = await createTestContext({ settings: SAVED_SELECTION });
    context.blocker.authorization = 'deny';
    expect(await pickDistractions(context)).toBe('denied');
    expect(context.blocker.calls).not.toContain('pickSelection');
  });

  test.each(['requestAuthorization', 'pickSelection'] as const)(
    'keeps the settings when %s throws',
    async (method) => {
      const context = await createTestContext({ settings: SAVED_SELECTION });
      context.blocker.failingMethods.add(method);
      expect(await pickDistractions(context)).toBe('unreachable');
      expect(context.settingsStore.getSettings()).toMatchObject(SAVED_SELECTION);
    },
  );

  test('applies a new selection to the live session', async () => {
    const context = await createShieldedContext();
    context.blocker.pickerResult = 'picked-token';
    await pickDistractions(context);
    expect(context.blocker.shieldedToken).toBe('picked-token');
  });

  test('clears the shield of the live session when the selection is emptied', async () => {
    const context = await createShieldedContext();
    context.blocker.pickerResult = null;
    await pickDistractions(context);
    expect(context.blocker.isShielded).toBe(false);
  });
});
