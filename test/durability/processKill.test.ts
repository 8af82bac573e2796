import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { buildSync } from 'esbuild';

import { readBackup } from '@/services/readBackup';

import { buildCompleteRecords, exportBackupText } from '../backup/backupFiles';
import { snapshotDatabase } from '../databaseSnapshot';
import { createPickedFile } from '../fakes/FakeFileTransfer';
import { createTemporaryPath } from '../temporaryFiles';
import { createTestContext, type TestContext } from '../testContext';

const KILL_COUNT = 20;
/** Spreads the kills over one write cycle of about 150 statements. */
const KILL_INTERVAL_STATEMENT_COUNT = 8;

/** Each query selects the rows that break one invariant. */
const VIOLATION_QUERIES = [
  "SELECT * FROM pragma_integrity_check WHERE integrity_check != 'ok'",
  'PRAGMA foreign_key_check',
  'SELECT id FROM live_trackers LIMIT 1 OFFSET 1',
  `SELECT id FROM deep_work_sessions AS session
   WHERE (state IN ('completed', 'ended_early'))
     != EXISTS (SELECT 1 FROM time_entries WHERE deep_work_id = session.id)`,
];

/** Sends SIGKILL after `statementCount` statements. Returns the ids of the entries reported as saved. */
async function runWriterUntilKilled(
  scriptPath: string,
  databasePath: string,
  statementCount: number,
) {
  const child = spawn(
    process.execPath,
    ['--no-warnings', scriptPath, databasePath, String(Date.now())],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const savedIds: string[] = [];
  let remainingCount = statementCount;
  createInterface({ input: child.stdout }).on('line', (line) => {
    const [event, id] = line.split(' ');
    if (event === 'saved') savedIds.push(id);
    else remainingCount -= 1;
    if (remainingCount === 0) child.kill('SIGKILL');
  });
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return savedIds;
}

function selectRows({ database }: TestContext, sql: string) {
  return database.read((reader) => reader.getAll(sql));
}

async function assertInvariants(context: TestContext) {
  for (const sql of VIOLATION_QUERIES) expect(await selectRows(context, sql)).toEqual([]);

  // Reading a backup checks every schema and share total. Inserting its records again recomputes
  // the stored costs and allocation amounts.
  const { records } = await readBackup(
    createPickedFile('backup.json', await exportBackupText(context)),
  );
  const expectedTables = await snapshotDatabase(await createTestContext({ records }));
  const [liveTracker] = await selectRows(context, 'SELECT id FROM live_trackers');
  for (const [table, rows] of Object.entries(await snapshotDatabase(context))) {
    expect(rows.filter(({ id }) => !liveTracker || id !== liveTracker.id)).toEqual(
      expectedTables[table],
    );
  }
}

test('killing a writing process breaks no invariant and loses no saved entry', async () => {
  const scriptPath = createTemporaryPath('writerProcess.cjs');
  buildSync({
    entryPoints: [join(__dirname, 'writerProcess.ts')],
    outfile: scriptPath,
    bundle: true,
    platform: 'node',
  });
  const databasePath = createTemporaryPath();
  const records = buildCompleteRecords();
  const context = await createTestContext({ databasePath, records });
  const savedIds = records.timeEntries.map(({ id }) => id);

  for (let killNumber = 1; killNumber <= KILL_COUNT; killNumber += 1) {
    await context.database.close();
    const statementCount = killNumber * KILL_INTERVAL_STATEMENT_COUNT;
    savedIds.push(...(await runWriterUntilKilled(scriptPath, databasePath, statementCount)));
    await context.database.open();

    await assertInvariants(context);
    const storedEntries = await selectRows(context, 'SELECT id FROM time_entries');
    expect(storedEntries.map(({ id }) => id)).toEqual(expect.arrayContaining(savedIds));
  }
});
