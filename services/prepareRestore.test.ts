import { buildBackup, buildCompleteRecords, restoreBackupText } from '@/test/backup/backupFiles';
import { snapshotDatabase } from '@/test/databaseSnapshot';
import { createTemporaryPath } from '@/test/temporaryFiles';
import { createTestContext } from '@/test/testContext';

import { openStorage } from './openStorage';

test('a failed restore keeps an intact database that the launch did not open', async () => {
  const context = await createTestContext({
    records: buildCompleteRecords(),
    databasePath: createTemporaryPath(),
  });
  const expectedTables = await snapshotDatabase(context);
  await context.database.close();
  jest.spyOn(context.keyValueStore, 'getItem').mockRejectedValue(new Error('Injected failure'));
  context.keyValueStore.shouldFailWrites = true;
  await expect(openStorage(context)).rejects.toThrow('Injected failure');

  const backupText = JSON.stringify(buildBackup({}));
  await expect(restoreBackupText(context, backupText)).rejects.toThrow('Injected failure');

  expect(await snapshotDatabase(context)).toEqual(expectedTables);
});
