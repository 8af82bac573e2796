import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { sqliteDriver } from '@/adapters/sqliteDriver';

jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

test('run resolves to the number of changed rows', async () => {
  const runAsync = jest.fn().mockResolvedValue({ changes: 3, lastInsertRowId: 9 });
  jest.mocked(openDatabaseAsync).mockResolvedValue({ runAsync });
  const connection = await sqliteDriver.openConnection();
  expect(await connection.run('DELETE FROM releases')).toBe(3);
});

test.each([
  ['iOS', 'Database /Documents/SQLite/worthwhile.db not found'],
  ['Android', "Database '/files/SQLite/worthwhile.db' not found"],
])('deleteFile resolves when %s reports a missing file', async (_platform, message) => {
  jest.mocked(deleteDatabaseAsync).mockRejectedValue(new Error(message));
  await expect(sqliteDriver.deleteFile()).resolves.toBeUndefined();
});

test('deleteFile rejects when the file cannot be deleted', async () => {
  const error = new Error("Unable to delete database 'worthwhile.db' that is currently open.");
  jest.mocked(deleteDatabaseAsync).mockRejectedValue(error);
  await expect(sqliteDriver.deleteFile()).rejects.toBe(error);
});
