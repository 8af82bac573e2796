import { MINUTE_MS } from '@/constants/time';
import { buildActivity, buildProject, buildTimeEntry } from '@/test/builders';
import { parseLocalTime } from '@/test/clock';

import {
  convertToFormValues,
  createDefaultValues,
  entryFormSchema,
  type EntryFormValues,
} from './timeEntryForm';

const inkwell = buildProject();
const coding = buildActivity();

describe('entryFormSchema', () => {
  const startMs = Date.UTC(2027, 0, 21, 9, 0, 12, 345);
  const span = { startMs, endMs: startMs + 1_812_345, pausedMs: 301_234 };
  const values = convertToFormValues(buildTimeEntry(inkwell, coding, span));

  test('keeps the exact span when no duration is typed', () => {
    expect(entryFormSchema.parse({ ...values, note: 'Edited' })).toMatchObject(span);
  });

  test('sets the end from a typed duration and the paused time', () => {
    const { endMs } = entryFormSchema.parse({ ...values, durationText: '1h30' });

    expect(endMs).toBe(startMs + span.pausedMs + 90 * MINUTE_MS);
  });

  test('reads blank paused time as none and keeps the end', () => {
    expect(entryFormSchema.parse({ ...values, pausedText: '' })).toMatchObject({
      ...span,
      pausedMs: 0,
    });
  });

  test.each<[Partial<EntryFormValues>, string, string]>([
    [{ durationText: 'soon' }, 'durationText', 'Enter a duration like 1h30, 90m or 1:30'],
    [{ durationText: '0m' }, 'durationText', 'Enter a duration above 0'],
    [{ durationText: '25h' }, 'endMs', 'An entry can last at most 24 hours'],
    [{ pausedText: 'a while' }, 'pausedText', 'Enter a duration like 1h30, 90m or 1:30'],
    [{ pausedText: '40m' }, 'pausedMs', 'Paused time must be shorter than the entry'],
    [{ activityId: '' }, 'activityId', 'Choose an activity'],
    [{ note: 'x'.repeat(2001) }, 'note', 'Use at most 2,000 characters'],
  ])('refuses invalid value %# with an error at its field', (changes, field, message) => {
    const { error } = entryFormSchema.safeParse({ ...values, ...changes });

    expect(error?.issues).toMatchObject([{ path: [field], message }]);
  });
});

describe('createDefaultValues', () => {
  const nowMs = Date.UTC(2027, 0, 21, 15, 41, 30);
  const trailmark = buildProject({ name: 'Trailmark' });
  const archivedProject = buildProject({ status: 'archived' });
  const archivedActivity = buildActivity({ archived: true });
  const choices = {
    projects: [archivedProject, inkwell, trailmark],
    activities: [archivedActivity, coding],
    latestEntry: null,
  };

  test('repeats the project and activity of the latest entry', () => {
    const latestEntry = buildTimeEntry(trailmark, coding);

    expect(createDefaultValues({ ...choices, latestEntry }, nowMs)).toMatchObject({
      projectId: trailmark.id,
      activityId: coding.id,
    });
  });

  test('does not repeat an archived project or activity', () => {
    const latestEntry = buildTimeEntry(archivedProject, archivedActivity);

    expect(createDefaultValues({ ...choices, latestEntry }, nowMs)).toMatchObject({
      projectId: inkwell.id,
      activityId: '',
    });
  });

  test('prefers the requested project', () => {
    expect(createDefaultValues(choices, nowMs, trailmark.id)?.projectId).toBe(trailmark.id);
  });

  test('returns null when no project is active', () => {
    expect(createDefaultValues({ ...choices, projects: [archivedProject] }, nowMs)).toBeNull();
  });

  test('spans the last hour in whole minutes', () => {
    expect(createDefaultValues(choices, nowMs)).toMatchObject({
      startMs: parseLocalTime('2027-01-21T14:41'),
      endMs: parseLocalTime('2027-01-21T15:41'),
    });
  });

  test('starts after an entry that ended within the last hour', () => {
    const latestEntry = buildTimeEntry(inkwell, coding, {
      endMs: parseLocalTime('2027-01-21T15:10:20'),
    });

    expect(createDefaultValues({ ...choices, latestEntry }, nowMs)?.startMs).toBe(
      parseLocalTime('2027-01-21T15:11'),
    );
  });
});
