import { readFileSync, writeFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import { createNodeSqliteDriver } from '@/dev/node/nodeSqliteDriver';
import { buildProject } from '@/test/builders';
import { createTemporaryPath } from '@/test/temporaryFiles';
import { createTestContext } from '@/test/testContext';

import { createDatabase } from './createDatabase';
import { NewerSchemaError } from './migrate';
import { deleteProjects, insertProjects, listProjects } from './projects';

function createNewerDatabaseFile() {
  const filePath = createTemporaryPath();
  const connection = new DatabaseSync(filePath);
  connection.exec('CREATE TABLE future (id TEXT); PRAGMA user_version = 99');
  connection.close();
  return filePath;
}

async function insertProjectAndThrow(writer) {
  await insertProjects(writer, [buildProject({ name: 'Rolled back' })]);
  throw new Error('Injected failure');
}

test('write rolls back when its callback throws', async () => {
  const { database } = await createTestContext();

  await expect(database.write(insertProjectAndThrow)).rejects.toThrow('Injected failure');

  expect(await database.read(listProjects)).toEqual([]);
});

test('a rollback does not affect a concurrent write', async () => {
  const { database } = await createTestContext();
  const project = buildProject();

  await Promise.allSettled([
    database.write(insertProjectAndThrow),
    database.write((writer) => insertProjects(writer, [project])),
  ]);

  expect(await database.read(listProjects)).toEqual([project]);
});

test('a committed change notifies subscribers once', async () => {
  const { database } = await createTestContext();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write((writer) => insertProjects(writer, [buildProject(), buildProject()]));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a write that changes no row keeps the revision', async () => {
  const { database } = await createTestContext();
  const revision = database.getRevision();

  await database.write((writer) => deleteProjects(writer, ['unknown-id']));

  expect(database.getRevision()).toBe(revision);
});

test('open enables write-ahead logging', async () => {
  const { database } = await createTestContext({ databasePath: createTemporaryPath() });

  const rows = await database.read((reader) => reader.getAll('PRAGMA journal_mode'));

  expect(rows).toEqual([{ journal_mode: 'wal' }]);
});

test('open rejects a newer schema and leaves the file unchanged', async () => {
  const filePath = createNewerDatabaseFile();
  const originalBytes = readFileSync(filePath);

  await expect(createDatabase(createNodeSqliteDriver(filePath)).open()).rejects.toThrow(
    NewerSchemaError,
  );

  expect(readFileSync(filePath)).toEqual(originalBytes);
});

test('open rejects a corrupt file and leaves it unchanged', async () => {
  const filePath = createTemporaryPath();
  writeFileSync(filePath, 'not a database file');

  await expect(createDatabase(createNodeSqliteDriver(filePath)).open()).rejects.toThrow(
    'not a database',
  );

  expect(readFileSync(filePath, 'utf8')).toBe('not a database file');
});

test('recreate opens an empty database after open has failed', async () => {
  const database = createDatabase(createNodeSqliteDriver(createNewerDatabaseFile()));
  await expect(database.open()).rejects.toThrow(NewerSchemaError);

  await database.recreate();

  expect(await database.read(listProjects)).toEqual([]);
});
