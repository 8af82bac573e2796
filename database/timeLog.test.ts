import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { TimeEntry } from '@/domain/timeEntry';
import { startTimer } from '@/services/timer';
import { setTimeZone } from '@/test/clock';
import { countStatements } from '@/test/statements';
import { createTestContext } from '@/test/testContext';
import {
  ARCHIVED_ACTIVITY,
  ARCHIVED_PROJECT,
  buildEntryAt,
  buildLogOptions,
  CODING,
  INKWELL,
  readLogPage,
  SUPPORT,
  TRAILMARK,
} from '@/test/timeLogFixtures';

import type { TimeLogFilter } from './timeLogConditions';

async function listItems(entries: TimeEntry[], filter?: Partial<TimeLogFilter>, limit?: number) {
  return readLogPage(await createTestContext(buildLogOptions(entries)), filter, limit);
}

describe('paging', () => {
  test('lists the latest start first', async () => {
    const entries = [buildEntryAt('2027-01-20T09:00'), buildEntryAt('2027-01-21T09:00')];

    expect(await listItems(entries)).toMatchObject(entries.toReversed());
  });

  test('neither skips nor repeats entries that have the same start', async () => {
    const entries = Array.from({ length: 5 }, () => buildEntryAt('2027-01-21T09:00'));
    const context = await createTestContext(buildLogOptions(entries));

    const firstPage = await readLogPage(context, {}, 3);
    const secondPage = await readLogPage(context, {}, 3, firstPage.at(-1));

    const listedIds = [...firstPage, ...secondPage].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(entries.map(({ id }) => id).sort());
  });

  test('runs the same number of statements for any page size', async () => {
    const entries = Array.from({ length: 9 }, (_, index) =>
      buildEntryAt(`2027-01-0${index + 1}T23:30`),
    );
    const context = await createTestContext(buildLogOptions(entries));
    const countPageStatements = (limit: number) =>
      countStatements(context, () => readLogPage(context, {}, limit));

    expect(await countPageStatements(9)).toBe(await countPageStatements(1));
  });
});

describe('days', () => {
  test('lists an entry under its local start day and totals each day’s part', async () => {
    setTimeZone('America/Los_Angeles');
    const entries = [buildEntryAt('2027-01-31T23:00', 150), buildEntryAt('2027-02-01T09:00', 30)];

    expect(await listItems(entries)).toMatchObject([
      { date: '2027-02-01', dayDurationMs: 2 * HOUR_MS },
      { date: '2027-01-31', dayDurationMs: HOUR_MS },
    ]);
  });

  test('a day’s total includes entries on later pages', async () => {
    const entries = [buildEntryAt('2027-01-21T09:00'), buildEntryAt('2027-01-21T11:00')];

    expect(await listItems(entries, {}, 1)).toMatchObject([{ dayDurationMs: 2 * HOUR_MS }]);
  });

  test('a running timer is not listed, totalled or marked as an overlap', async () => {
    const entry = buildEntryAt('2027-01-21T15:00');
    const context = await createTestContext(buildLogOptions([entry]));
    await startTimer(context, { projectId: INKWELL.id, activityId: CODING.id, note: '' });

    expect(await readLogPage(context)).toMatchObject([
      { id: entry.id, dayDurationMs: HOUR_MS, hasOverlap: false },
    ]);
  });
});

describe('filters', () => {
  test('project and activity restrict the rows and the totals together', async () => {
    const filter = { projectId: TRAILMARK.id, activityId: SUPPORT.id };
    const entries = [
      buildEntryAt('2027-01-21T09:00', 60, { projectId: TRAILMARK.id }),
      buildEntryAt('2027-01-21T10:00', 60, { activityId: SUPPORT.id }),
      buildEntryAt('2027-01-21T11:00', 45, filter),
    ];

    expect(await listItems(entries, filter)).toMatchObject([
      { ...filter, dayDurationMs: 45 * MINUTE_MS },
    ]);
  });

  test('a range includes the last hour of its end date', async () => {
    const entries = ['07T23:00', '14T23:00', '15T00:00'].map((start) =>
      buildEntryAt(`2026-06-${start}`),
    );
    const range = { startDate: '2026-06-08', endDate: '2026-06-14' };

    expect(await listItems(entries, { range })).toMatchObject([{ date: '2026-06-14' }]);
  });

  test('a range lists an entry that runs into it, without a total for the earlier day', async () => {
    const range = { startDate: '2027-02-01', endDate: '2027-02-28' };

    expect(await listItems([buildEntryAt('2027-01-31T23:00', 150)], { range })).toMatchObject([
      { date: '2027-01-31', dayDurationMs: null },
    ]);
  });
});

describe('overlaps', () => {
  test('both entries are marked and count in full', async () => {
    const entries = [buildEntryAt('2027-01-21T09:00'), buildEntryAt('2027-01-21T09:45')];
    const expectedItem = { hasOverlap: true, dayDurationMs: 2 * HOUR_MS };

    expect(await listItems(entries)).toMatchObject([expectedItem, expectedItem]);
  });

  test('an entry is marked when the filter hides the other one', async () => {
    const entries = [
      buildEntryAt('2027-01-21T09:00'),
      buildEntryAt('2027-01-21T09:45', 60, { projectId: TRAILMARK.id }),
    ];

    expect(await listItems(entries, { projectId: INKWELL.id })).toMatchObject([
      { hasOverlap: true },
    ]);
  });

  test('entries that only touch are not marked', async () => {
    const entries = [buildEntryAt('2027-01-21T09:00'), buildEntryAt('2027-01-21T10:00')];

    expect(await listItems(entries)).toMatchObject([{ hasOverlap: false }, { hasOverlap: false }]);
  });

  test('the last minute of a 24-hour entry is within the look-up bound', async () => {
    const entries = [buildEntryAt('2027-01-20T09:00', 24 * 60), buildEntryAt('2027-01-21T08:59')];

    expect(await listItems(entries)).toMatchObject([{ hasOverlap: true }, { hasOverlap: true }]);
  });
});

describe('search', () => {
  test.each<[string, Partial<TimeEntry>]>([
    [' ÉCRAN ', { note: 'Nouvel écran' }],
    ['strasse', { note: 'Straße' }],
    ['überblick', { projectId: ARCHIVED_PROJECT.id }],
    ['écriture', { activityId: ARCHIVED_ACTIVITY.id }],
    ['%', { note: '100% done' }],
    ['_', { note: 'note_key' }],
    [`'s "`, { note: `It's "done"` }],
  ])('finds only the entry that matches %j', async (searchText, overrides) => {
    const entry = buildEntryAt('2027-01-21T09:00', 60, overrides);
    const otherEntry = buildEntryAt('2027-01-21T11:00', 60, { note: 'Unrelated' });

    expect(await listItems([entry, otherEntry], { searchText })).toMatchObject([entry]);
  });

  test('applies together with the filters', async () => {
    const entries = [
      buildEntryAt('2027-01-21T09:00', 60, { note: 'Support page' }),
      buildEntryAt('2027-01-21T10:00', 60, { activityId: SUPPORT.id, projectId: TRAILMARK.id }),
    ];

    expect(
      await listItems(entries, { searchText: 'support', projectId: INKWELL.id }),
    ).toMatchObject([entries[0]]);
  });

  test('a day’s total is the sum of its matching rows on every page', async () => {
    const entries = [
      buildEntryAt('2027-01-20T09:00', 60, { note: 'Maps' }),
      buildEntryAt('2027-01-20T11:00', 45, { note: 'Billing' }),
      buildEntryAt('2027-01-20T23:00', 120, { note: 'Maps' }),
    ];

    expect(await listItems(entries, { searchText: 'maps' }, 1)).toMatchObject([
      { dayDurationMs: 3 * HOUR_MS },
    ]);
  });
});
