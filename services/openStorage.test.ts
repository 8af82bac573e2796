import { createTestContext, restartContext } from '@/test/testContext';

import { exportBackup } from './exportBackup';

test('a launch deletes the temporary files of the previous one', async () => {
  const context = await createTestContext();
  await exportBackup(context);
  expect(context.fileTransfer.temporaryFileCount).toBe(1);

  await restartContext(context);

  expect(context.fileTransfer.temporaryFileCount).toBe(0);
});

test('a launch succeeds when temporary files cannot be deleted', async () => {
  const context = await createTestContext();
  context.fileTransfer.shouldFail = true;

  await expect(restartContext(context)).resolves.toBeDefined();
});

test('a launch clears the shield when the database cannot be opened', async () => {
  const context = await createTestContext();
  await context.blocker.apply('selection-token');
  context.databaseDriver.shouldFail = () => true;

  await expect(restartContext(context)).rejects.toThrow('Injected failure');

  expect(context.blocker.isShielded).toBe(false);
});
