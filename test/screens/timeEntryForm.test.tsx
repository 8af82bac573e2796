import { fireEvent, screen } from 'expo-router/testing-library';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { TimeEntry } from '@/domain/timeEntry';

import { parseLocalTime, setTimeZone } from '../clock';
import { renderApp } from '../renderApp';
import { buildEntryAt, buildLogOptions, readLogPage, SUPPORT, TRAILMARK } from '../timeLogFixtures';
import { fillField, flushUpdates, pickDate, pressButton, selectOption } from '../userActions';

/** The latest entry is Trailmark Support, today from 9:00 to 10:00. */
function renderNewForm() {
  const overrides = { projectId: TRAILMARK.id, activityId: SUPPORT.id };
  const latestEntry = buildEntryAt('2027-01-21T09:00', 60, overrides);
  return renderApp({ url: '/time-entry', ...buildLogOptions([latestEntry]) });
}

function renderEditForm(overrides: Partial<TimeEntry> = {}) {
  const entry = buildEntryAt('2027-01-19T09:00', 30, overrides);
  return renderApp({ url: `/time-entry?id=${entry.id}`, ...buildLogOptions([entry]) });
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('a new entry', () => {
  test('starts with the last project and activity', async () => {
    await renderNewForm();

    expect(getButton('Project, Trailmark')).toBeOnTheScreen();
    expect(getButton('Activity, Support')).toBeOnTheScreen();
  });

  test('a typed duration sets the end and the cost', async () => {
    await renderNewForm();

    await fillField('Duration', '1,5h');

    expect(getButton('End, Today, 4:11 PM')).toBeOnTheScreen();
    expect(screen.getByText('$120.00 at $80 an hour')).toBeOnTheScreen();
  });

  test('a typed duration remains when the start changes', async () => {
    await renderNewForm();

    await fillField('Duration', '90m');
    await pickDate('Start', '2027-01-21T11:00');

    expect(getButton('End, Today, 12:30 PM')).toBeOnTheScreen();
  });

  test('picking an end replaces a typed duration', async () => {
    await renderNewForm();

    await fillField('Duration', '90m');
    await pickDate('End', '2027-01-21T15:01');

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('20m');
  });

  test('the default end remains when an earlier start allows it', async () => {
    await renderNewForm();

    await pickDate('Start', '2027-01-21T13:00');

    expect(getButton('End, Today, 3:41 PM')).toBeOnTheScreen();
  });

  test('the default end follows a start that would make it invalid', async () => {
    await renderNewForm();

    await pickDate('Start', '2027-01-12T09:00');

    expect(getButton('End, 12 Jan, 10:00 AM')).toBeOnTheScreen();
  });

  test('the overlap notice names the other entry', async () => {
    await renderNewForm();

    await pickDate('Start', '2027-01-21T09:45');

    expect(screen.getByText('Overlaps Trailmark · Support by 15m')).toBeOnTheScreen();
  });

  test('an activity can be created inline', async () => {
    await renderNewForm();

    await pressButton('Activity, Support');
    await pressButton('New activity');
    await fillField('Activity name', 'Research');
    await pressButton('Add activity');

    expect(getButton('Activity, Research')).toBeOnTheScreen();
  });

  test.each([
    ['soon', 'Enter a duration like 1h30, 90m or 1:30'],
    ['25h', 'An entry can last at most 24 hours'],
  ])('the duration "%s" blocks saving', async (durationText, expectedMessage) => {
    const context = await renderNewForm();

    await fillField('Duration', durationText);
    await pressButton('Save entry');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readLogPage(context)).toHaveLength(1);
  });

  test('the error of an invalid duration replaces the format hint', async () => {
    await renderNewForm();
    await fireEvent(screen.getByLabelText('Duration'), 'focus');

    await fillField('Duration', 'soon');
    await pressButton('Save entry');

    expect(screen.getAllByText(/like 1h30/, { includeHiddenElements: true })).toHaveLength(1);
  });

  test('two taps on Save create one entry', async () => {
    const context = await renderNewForm();
    const saveButton = getButton('Save entry');

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await flushUpdates();

    expect(await readLogPage(context)).toHaveLength(2);
  });

  test('a failed save shows the toast and keeps the input', async () => {
    const { databaseDriver } = await renderNewForm();
    await fillField('Note', 'Release notes');
    databaseDriver.failWrites();

    await pressButton('Save entry');

    expect(screen.getByText('Couldn’t save the entry')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Release notes');
  });

  test('closing after a change asks first', async () => {
    await renderNewForm();
    await fillField('Duration', '2h');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('with no active project, the form continues after one is created', async () => {
    await renderApp({ url: '/time-entry' });

    await pressButton('New project');
    await fillField('Name', 'Pingbird');
    await pressButton('Save project');

    expect(await screen.findByRole('button', { name: 'Project, Pingbird' })).toBeOnTheScreen();
  });
});

describe('a saved entry', () => {
  test('editing the end keeps a start in the hour that occurs twice', async () => {
    setTimeZone('Europe/Helsinki');
    const startMs = Date.parse('2026-10-25T03:05:00+03:00');
    const context = await renderEditForm({ startMs, endMs: startMs + HOUR_MS });

    await pickDate('End', '2026-10-25T06:00');
    await pressButton('Save entry');

    expect(await readLogPage(context)).toMatchObject([
      { startMs, endMs: startMs + 235 * MINUTE_MS },
    ]);
  });

  test('editing the note keeps the milliseconds of the span', async () => {
    const startMs = parseLocalTime('2027-01-19T09:00:12.345');
    const span = { startMs, endMs: startMs + 1_812_345, pausedMs: 301_234 };
    const context = await renderEditForm(span);

    await fillField('Note', 'Edited');
    await pressButton('Save entry');

    expect(await readLogPage(context)).toMatchObject([{ ...span, note: 'Edited' }]);
  });

  test('choosing another project shows its cost before Save', async () => {
    await renderEditForm();

    await pressButton('Project, Inkwell');
    await selectOption('Trailmark');

    expect(screen.getByText('$40.00 at $80 an hour')).toBeOnTheScreen();
  });

  test('a start after the end shows the error at once', async () => {
    await renderEditForm();

    await pickDate('Start', '2027-01-19T10:00');

    expect(screen.getByText('The end must be after the start')).toBeOnTheScreen();
  });

  test('paused time is subtracted from a Deep Work entry’s duration', async () => {
    await renderEditForm({ source: 'deepwork' });

    await fillField('Paused time', '5');

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('25m');
  });

  test('40 paused minutes in a span of 30 block saving', async () => {
    const context = await renderEditForm({ source: 'deepwork' });

    await fillField('Paused time', '40m');
    await pressButton('Save entry');

    expect(screen.getByText('Paused time must be shorter than the entry')).toBeOnTheScreen();
    expect(await readLogPage(context)).toMatchObject([{ pausedMs: 0 }]);
  });

  test('a manual entry has no paused time field', async () => {
    await renderEditForm();

    expect(screen.queryByLabelText('Paused time')).toBeNull();
  });

  test('a duplicate is dated today and takes the current rate', async () => {
    const context = await renderEditForm({ note: 'Stand-up', rateSnapshotMinor: 3000 });

    await pressButton('Duplicate to today');

    expect(await readLogPage(context)).toMatchObject([
      { note: 'Stand-up', startMs: parseLocalTime('2027-01-21T09:00'), costMinor: 2500 },
      { note: 'Stand-up', startMs: parseLocalTime('2027-01-19T09:00'), costMinor: 1500 },
    ]);
  });

  test('the toast of a duplicate states its start time', async () => {
    await renderEditForm();

    await pressButton('Duplicate to today');

    expect(screen.getByText('Entry duplicated to today, 9:00 AM')).toBeOnTheScreen();
  });

  test('deleting offers Undo', async () => {
    const context = await renderEditForm();

    await pressButton('Delete entry');

    expect(await readLogPage(context)).toEqual([]);
    expect(getButton('Undo')).toBeOnTheScreen();
  });

  test('an unknown id shows "Not found"', async () => {
    await renderApp({ url: '/time-entry?id=unknown' });

    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });
});
