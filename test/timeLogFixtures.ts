import { MINUTE_MS } from '@/constants/time';
import { loadTimeLogPage, type TimeLogItem } from '@/database/timeLog';
import type { TimeLogFilter } from '@/database/timeLogConditions';
import type { TimeEntry } from '@/domain/timeEntry';

import { buildActivity, buildProject, buildTimeEntry } from './builders';
import { parseLocalTime } from './clock';
import type { TestContext } from './testContext';

export const INKWELL = buildProject({ name: 'Inkwell' });
export const TRAILMARK = buildProject({ name: 'Trailmark', hourlyRateMinor: 8000 });
export const ARCHIVED_PROJECT = buildProject({ name: 'Überblick', status: 'archived' });
export const CODING = buildActivity({ name: 'Coding' });
export const SUPPORT = buildActivity({ name: 'Support' });
export const ARCHIVED_ACTIVITY = buildActivity({ name: 'Écriture', archived: true });

/** An Inkwell Coding entry at 50.00 an hour. `start` is a local time such as "2027-01-21T09:00". */
export function buildEntryAt(start: string, minutes = 60, overrides: Partial<TimeEntry> = {}) {
  const startMs = parseLocalTime(start);
  const endMs = startMs + minutes * MINUTE_MS;
  return buildTimeEntry(INKWELL, CODING, { startMs, endMs, ...overrides });
}

/** Options for `createTestContext` and `renderApp`, with a default rate of 50.00. */
export function buildLogOptions(timeEntries: TimeEntry[] = []) {
  return {
    settings: { defaultHourlyRateMinor: 5000 },
    records: {
      projects: [INKWELL, TRAILMARK, ARCHIVED_PROJECT],
      activities: [CODING, SUPPORT, ARCHIVED_ACTIVITY],
      timeEntries,
    },
  };
}

export function readLogPage(
  { database }: TestContext,
  filterOverrides: Partial<TimeLogFilter> = {},
  limit = 100,
  cursor: TimeLogItem | null = null,
) {
  const filter = {
    projectId: null,
    activityId: null,
    range: null,
    searchText: '',
    ...filterOverrides,
  };
  return database.read((reader) => loadTimeLogPage(reader, { filter, cursor, limit }));
}
