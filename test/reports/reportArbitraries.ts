import * as fc from 'fast-check';

import { MAX_AMOUNT_MINOR, MAX_ENTRY_SPAN_MS } from '@/constants/limits';
import { HOUR_MS } from '@/constants/time';
import { addCalendarDays, getDayStart } from '@/domain/calendarDate';
import type { Period } from '@/domain/dateRange';
import { buildActivity, buildProject, buildTimeEntry, buildTransaction } from '@/test/builders';

const PROJECTS = [buildProject(), buildProject(), buildProject({ status: 'archived' })];
const ACTIVITIES = ['Coding', 'Design', 'Support'].map((name) => buildActivity({ name }));

export const CATEGORIES = ['', 'Hosting', 'Écran'];

/** The clock changes of New York, Berlin and Santiago, and the start of a month and of a year. */
const BOUNDARY_DATES = [
  ...['2026-03-08', '2026-11-01', '2026-03-29', '2026-10-25', '2026-04-05', '2026-09-06'],
  ...['2026-04-01', '2027-01-01'],
];

const dateArbitrary = fc
  .tuple(
    fc.constantFrom(...BOUNDARY_DATES),
    fc.oneof(fc.integer({ min: -2, max: 1 }), fc.integer({ min: -40, max: 40 })),
  )
  .map(([date, dayOffset]) => addCalendarDays(date, dayOffset));

/** Whole hours put the ends of an entry exactly on midnight. */
const spanMsArbitrary = fc.oneof(
  fc.integer({ min: 1, max: MAX_ENTRY_SPAN_MS }),
  fc.constantFrom(1, 12, 23, 24).map((hours) => hours * HOUR_MS),
);

const entryArbitrary = fc
  .record({
    project: fc.constantFrom(...PROJECTS),
    activity: fc.constantFrom(...ACTIVITIES),
    date: dateArbitrary,
    offsetMs: spanMsArbitrary,
    spanMs: spanMsArbitrary,
    pausedFraction: fc.constantFrom(0, 0.37, 0.99),
    rateSnapshotMinor: fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
  })
  .map(({ project, activity, date, offsetMs, spanMs, pausedFraction, rateSnapshotMinor }) => {
    const startMs = getDayStart(date).getTime() + offsetMs;
    const pausedMs = Math.floor(spanMs * pausedFraction);
    return buildTimeEntry(project, activity, {
      startMs,
      endMs: startMs + spanMs,
      pausedMs,
      rateSnapshotMinor,
    });
  });

const transactionArbitrary = fc
  .record({
    projects: fc.shuffledSubarray(PROJECTS, { minLength: 1 }),
    type: fc.constantFrom('expense', 'income'),
    amountMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
    category: fc.constantFrom(...CATEGORIES),
    date: dateArbitrary,
  })
  .map(({ projects, ...fields }) =>
    buildTransaction(fields.type === 'income' ? projects.slice(0, 1) : projects, fields),
  );

const periodArbitrary: fc.Arbitrary<Period> = fc.oneof(
  fc.constantFrom('7days', '30days', '90days', '12months', 'allTime', 'thisYear', 'lastYear'),
  fc.tuple(dateArbitrary, dateArbitrary).map((dates) => {
    const [startDate, endDate] = [...dates].sort();
    return { startDate, endDate };
  }),
);

export const recordsArbitrary = fc
  .record({
    timeEntries: fc.array(entryArbitrary, { maxLength: 50, size: 'max' }),
    transactions: fc.array(transactionArbitrary, { maxLength: 30, size: 'max' }),
  })
  .map((records) => ({ projects: PROJECTS, activities: ACTIVITIES, ...records }));

export const insightsQueryArbitrary = fc.record({
  period: periodArbitrary,
  today: dateArbitrary,
  weekStart: fc.integer({ min: 0, max: 6 }),
  projectId: fc.oneof(fc.constant(null), fc.constantFrom(...PROJECTS.map(({ id }) => id))),
});
