import { screen } from 'expo-router/testing-library';

import { MINUTE_MS } from '@/constants/time';
import { findLiveTracker } from '@/database/liveTracker';

import { advanceClock, setClock } from '../clock';
import { applyFilter, deleteRow, searchList } from '../listActions';
import { returnToForeground } from '../renderApp';
import {
  ARCHIVED_ACTIVITY,
  ARCHIVED_PROJECT,
  buildEntryAt,
  buildLogOptions,
  readLogPage,
  SUPPORT,
  TRAILMARK,
} from '../timeLogFixtures';
import { listRowTitles, renderLog, TABLES_ROW } from '../timeLogScreen';
import { pressButton } from '../userActions';

describe('rows', () => {
  test('a day’s heading has its total', async () => {
    await renderLog();

    expect(screen.getByRole('heading', { name: 'Today' }).parent).toHaveTextContent(/3h 15m$/);
  });

  test('both overlapping entries have a warning', async () => {
    await renderLog();

    expect(screen.getAllByRole('button', { name: /, Overlaps, / })).toHaveLength(2);
  });

  test('a Deep Work entry is marked', async () => {
    await renderLog();

    expect(screen.getByRole('button', { name: /^Essay, .*Deep Work/ })).toBeOnTheScreen();
  });

  test('an entry that crosses midnight states the next day’s part', async () => {
    await renderLog(buildLogOptions([buildEntryAt('2027-01-20T23:00', 150)]));

    expect(screen.getByText('1h 30m after midnight')).toBeOnTheScreen();
  });

  test('"Today" becomes "Yesterday" on return to the foreground after midnight', async () => {
    await renderLog();

    setClock('2027-01-22T08:00');
    await returnToForeground();

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  test('one tap restarts an entry’s project and activity', async () => {
    const { database } = await renderLog();

    await pressButton('Restart Inbox, Trailmark');

    expect(await database.read(findLiveTracker)).toMatchObject({
      kind: 'timer',
      project: TRAILMARK,
      activity: SUPPORT,
    });
  });

  test('two taps switch the timer to another entry’s project', async () => {
    const { database } = await renderLog();
    await pressButton('Restart Tables, Inkwell');
    advanceClock(10 * MINUTE_MS);

    await pressButton('Restart Inbox, Trailmark');
    await pressButton('Stop and start');

    expect(await database.read(findLiveTracker)).toMatchObject({ project: TRAILMARK });
  });

  test('restarting an entry whose activity is archived asks for an activity', async () => {
    const entry = buildEntryAt('2027-01-21T09:00', 30, {
      note: 'Draft',
      activityId: ARCHIVED_ACTIVITY.id,
    });
    await renderLog(buildLogOptions([entry]));

    await pressButton('Restart Draft, Inkwell');

    expect(screen.getByRole('heading', { name: 'Track time' })).toBeOnTheScreen();
  });

  test('an archived project’s entry cannot be restarted', async () => {
    await renderLog();

    expect(screen.queryByRole('button', { name: /^Restart Essay/ })).toBeNull();
  });
});

describe('deletion', () => {
  test('the accessibility action deletes a row', async () => {
    await renderLog();

    await deleteRow(TABLES_ROW);

    expect(listRowTitles()).toEqual(['Inbox', 'Essay']);
  });

  test('Undo restores the identical entry', async () => {
    const context = await renderLog();
    const initialItems = await readLogPage(context);

    await deleteRow(TABLES_ROW);
    await pressButton('Undo');

    expect(await readLogPage(context)).toEqual(initialItems);
  });

  test('a failure shows the toast and keeps the row', async () => {
    const { databaseDriver } = await renderLog();
    databaseDriver.failWrites();

    await deleteRow(TABLES_ROW);

    expect(screen.getByText('Couldn’t delete the entry')).toBeOnTheScreen();
    expect(listRowTitles()).toContain('Tables');
  });
});

describe('filters and search', () => {
  test.each([
    ['project', ARCHIVED_PROJECT.name],
    ['activity', ARCHIVED_ACTIVITY.name],
  ] as const)('the log can be filtered by an archived %s', async (kind, name) => {
    await renderLog();

    await applyFilter(kind, name);

    expect(listRowTitles()).toEqual(['Essay']);
  });

  test('filters that match nothing can be cleared', async () => {
    await renderLog();
    await applyFilter('project', 'Inkwell');
    await applyFilter('activity', 'Support');

    await pressButton('Clear filters');

    expect(listRowTitles()).toHaveLength(3);
  });

  test('a new entry takes the filtered project', async () => {
    await renderLog();
    await applyFilter('project', 'Inkwell');

    await pressButton('New entry');

    expect(screen.getByRole('button', { name: 'Project, Inkwell' })).toBeOnTheScreen();
  });

  test('a search lists only the matching entries', async () => {
    await renderLog();

    await searchList('TRAIL');

    expect(listRowTitles()).toEqual(['Inbox']);
  });

  test('a search with no match says so', async () => {
    await renderLog();

    await searchList('zebra');

    expect(screen.getByText('No note, project or activity matches “zebra”.')).toBeOnTheScreen();
  });

  test('a search that a filter leaves without a match mentions the filter', async () => {
    await renderLog();
    await applyFilter('project', 'Inkwell');

    await searchList('Inbox');

    expect(screen.getByText(/matches “Inbox” with these filters\.$/)).toBeOnTheScreen();
  });

  test('cancelling a search lists every entry again', async () => {
    await renderLog();
    await searchList('zebra');

    await pressButton('Cancel search');

    expect(listRowTitles()).toHaveLength(3);
  });
});

describe('week chart', () => {
  test.each([
    [0, 'Sunday 50m, Thursday 3h 15m. Inkwell 2h 30m, Überblick 50m, Trailmark 45m.'],
    [1, 'Thursday 3h 15m. Inkwell 2h 30m, Trailmark 45m.'],
  ])('summarises the week that starts on day %i', async (weekStart, expectedSummary) => {
    await renderLog({ settings: { weekStart } });

    expect(screen.getByLabelText(`Week chart. ${expectedSummary}`)).toBeOnTheScreen();
  });

  test('moves to the previous week', async () => {
    await renderLog({ settings: { weekStart: 1 } });

    await pressButton('Previous week');

    expect(screen.getByText('Last week')).toBeOnTheScreen();
    expect(screen.getByLabelText('Week chart. Sunday 50m. Überblick 50m.')).toBeOnTheScreen();
  });

  test('moves forward no further than this week', async () => {
    await renderLog();

    await pressButton('Previous week');
    await pressButton('Next week');

    expect(screen.getByText('This week')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });
});

test('an empty log offers a manual entry', async () => {
  await renderLog(buildLogOptions());

  await pressButton('Log time');

  expect(screen.getByLabelText('Duration')).toBeOnTheScreen();
});

test('"Try again" loads the log after a failed read', async () => {
  const { databaseDriver } = await renderLog({
    prepare: (context) => {
      context.databaseDriver.shouldFail = (sql) => sql.includes('hasOverlap');
    },
  });
  databaseDriver.clearFailure();

  await pressButton('Try again');

  expect(listRowTitles()).toHaveLength(3);
});
