import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import {
  buildActivity,
  buildProject,
  buildSession,
  buildTimeEntry,
  buildTransaction,
} from '@/test/builders';
import { createTestContext } from '@/test/testContext';

import { insertRecords } from './records';

const project = buildProject();
const otherProject = buildProject();
const activity = buildActivity({ name: 'écriture' });
const endedSession = buildSession(project, activity, { state: 'completed' });

const buildEntry = (overrides) => buildTimeEntry(project, activity, { startMs: 0, ...overrides });
const buildSessionEntry = () => buildEntry({ source: 'deepwork', deepWorkId: endedSession.id });

test.each([
  ['an entry that ends at its start', { timeEntries: [buildEntry({ endMs: 0 })] }, 'CHECK'],
  ['an entry over 24 hours', { timeEntries: [buildEntry({ endMs: 24 * HOUR_MS + 1 })] }, 'CHECK'],
  [
    'an entry that is paused for its whole span',
    { timeEntries: [buildEntry({ pausedMs: 60 * MINUTE_MS })] },
    'CHECK',
  ],
  [
    'an entry of an unknown project',
    { timeEntries: [buildEntry({ projectId: 'unknown' })] },
    'FOREIGN KEY',
  ],
  [
    'two entries for one session',
    { timeEntries: [buildSessionEntry(), buildSessionEntry()] },
    'UNIQUE',
  ],
  [
    'an activity name that differs only in case',
    { activities: [buildActivity({ name: 'ÉCRITURE' })] },
    'UNIQUE',
  ],
  [
    'a project name over 60 characters',
    { projects: [buildProject({ name: 'x'.repeat(61) })] },
    'CHECK',
  ],
  [
    'an amount of zero',
    { transactions: [buildTransaction([project], { amountMinor: 0 })] },
    'CHECK',
  ],
  [
    'shared income',
    { transactions: [buildTransaction([project, otherProject], { type: 'income' })] },
    'CHECK',
  ],
  [
    'two live sessions',
    { deepWorkSessions: [buildSession(project, activity), buildSession(project, activity)] },
    'live tracker',
  ],
])('the schema rejects %s', async (_description, records, expectedMessage) => {
  const { database } = await createTestContext({
    records: {
      projects: [project, otherProject],
      activities: [activity],
      deepWorkSessions: [endedSession],
    },
  });

  await expect(database.write((writer) => insertRecords(writer, records))).rejects.toThrow(
    expectedMessage,
  );
});
