import { listRecurringRules } from '@/database/recurringRules';
import { findTimeEntry } from '@/database/timeEntries';
import {
  buildActivity,
  buildProject,
  buildRecurringRule,
  buildRelease,
  buildSession,
  buildTimeEntry,
  buildTransaction,
} from '@/test/builders';
import { expectAtomicity } from '@/test/statements';
import { createTestContext } from '@/test/testContext';

import { deleteProject } from './deleteProject';

const projects = ['A', 'B', 'C'].map((name) => buildProject({ name }));
const [deletedProject, secondProject] = projects;
const activity = buildActivity();
const session = buildSession(deletedProject, activity, { state: 'completed' });

const OWN_RECORDS = {
  deepWorkSessions: [session],
  timeEntries: [
    buildTimeEntry(deletedProject, activity, { source: 'deepwork', deepWorkId: session.id }),
  ],
  releases: [buildRelease(deletedProject)],
  recurringRules: [buildRecurringRule([deletedProject])],
  transactions: [
    buildTransaction([deletedProject]),
    buildTransaction([deletedProject], { type: 'income' }),
  ],
};
const OWN_TABLES = [
  'deep_work_sessions',
  'time_entries',
  'releases',
  'recurring_rules',
  'recurring_shares',
  'transactions',
  'allocations',
];

function createContext(records) {
  return createTestContext({ records: { projects, activities: [activity], ...records } });
}

function selectRows({ database }, sql) {
  return database.read((reader) => reader.getAll(sql));
}

function dumpTables(context, tables) {
  return Promise.all(tables.map((table) => selectRows(context, `SELECT * FROM ${table}`)));
}

test('deleteProject deletes every record that belongs to the project alone', async () => {
  const context = await createContext(OWN_RECORDS);

  await deleteProject(context, deletedProject.id);

  expect((await dumpTables(context, OWN_TABLES)).flat()).toEqual([]);
});

test('deleteProject re-splits a shared expense proportionally', async () => {
  const context = await createContext({
    transactions: [buildTransaction(projects, { amountMinor: 1000, sharesBp: [5000, 3000, 2000] })],
  });

  await deleteProject(context, deletedProject.id);

  expect(
    await selectRows(context, 'SELECT share_bp, amount_minor FROM allocations ORDER BY position'),
  ).toEqual([
    { share_bp: 6000, amount_minor: 600 },
    { share_bp: 4000, amount_minor: 400 },
  ]);
});

test('deleteProject re-splits a shared recurring rule proportionally', async () => {
  const context = await createContext({
    recurringRules: [buildRecurringRule(projects, { sharesBp: [5000, 3000, 2000] })],
  });

  await deleteProject(context, deletedProject.id);

  const [rule] = await context.database.read(listRecurringRules);
  expect(rule.shares.map(({ shareBp }) => shareBp)).toEqual([6000, 4000]);
});

test('deleteProject keeps a Deep Work entry that was moved to another project', async () => {
  const movedEntry = buildTimeEntry(secondProject, activity, {
    source: 'deepwork',
    deepWorkId: session.id,
  });
  const context = await createContext({ deepWorkSessions: [session], timeEntries: [movedEntry] });

  await deleteProject(context, deletedProject.id);

  const entry = await context.database.read((reader) => findTimeEntry(reader, movedEntry.id));
  expect(entry).toEqual({ ...movedEntry, deepWorkId: null });
});

test('a failure at any statement of deleteProject leaves the data unchanged', async () => {
  const records = {
    ...OWN_RECORDS,
    recurringRules: [...OWN_RECORDS.recurringRules, buildRecurringRule(projects)],
    transactions: [...OWN_RECORDS.transactions, buildTransaction(projects)],
  };
  const context = await createContext(records);

  const failureCount = await expectAtomicity(context, () =>
    deleteProject(context, deletedProject.id),
  );

  expect(failureCount).toBeGreaterThan(6);
});
