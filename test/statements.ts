import { snapshotDatabase } from './databaseSnapshot';
import type { TestContext } from './testContext';

export async function countStatements(
  { databaseDriver }: TestContext,
  action: () => Promise<unknown>,
) {
  const initialCount = databaseDriver.statements.length;
  await action();
  return databaseDriver.statements.length - initialCount;
}

/**
 * Fails each statement of `action` in turn, until `action` succeeds, and expects an unchanged
 * snapshot after each failure. Returns the failure count.
 */
export async function expectAtomicity(
  context: TestContext,
  action: () => Promise<unknown>,
  createSnapshot: (context: TestContext) => Promise<unknown> = snapshotDatabase,
) {
  const { databaseDriver } = context;
  const expectedSnapshot = await createSnapshot(context);
  for (let offset = 0; ; offset += 1) {
    const firstIndex = databaseDriver.statements.length;
    databaseDriver.failStatementAt(offset);
    const [outcome] = await Promise.allSettled([action()]);
    databaseDriver.clearFailure();
    if (outcome.status === 'fulfilled') {
      // Only a failure after the commit may go unreported.
      expect(databaseDriver.statements[firstIndex + offset - 1]).toBe('COMMIT');
      return offset;
    }
    expect(outcome.reason.message).toContain('Injected failure');
    expect(await createSnapshot(context)).toEqual(expectedSnapshot);
  }
}
