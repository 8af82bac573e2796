import { createNodeSqliteDriver } from '@/dev/node/nodeSqliteDriver';

import { migrateDatabase } from './migrate';

const CREATE_FIRST = 'CREATE TABLE first (id TEXT)';
const CREATE_SECOND = 'CREATE TABLE second (id TEXT)';

async function readSchema(connection) {
  const [{ user_version: version }] = await connection.getAll('PRAGMA user_version');
  const tables = await connection.getAll('SELECT name FROM sqlite_schema ORDER BY name');
  return { version, tableNames: tables.map(({ name }) => name) };
}

test('migrateDatabase applies only the pending migrations', async () => {
  const connection = await createNodeSqliteDriver(':memory:').openConnection();
  await migrateDatabase(connection, [CREATE_FIRST]);

  await migrateDatabase(connection, [CREATE_FIRST, CREATE_SECOND]);

  expect(await readSchema(connection)).toEqual({ version: 2, tableNames: ['first', 'second'] });
});

test('a failed migration leaves the previous version intact', async () => {
  const connection = await createNodeSqliteDriver(':memory:').openConnection();

  await expect(
    migrateDatabase(connection, [CREATE_FIRST, `${CREATE_SECOND}; INVALID`]),
  ).rejects.toThrow('syntax error');

  expect(await readSchema(connection)).toEqual({ version: 1, tableNames: ['first'] });
});
