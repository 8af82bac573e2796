import * as fc from 'fast-check';

import { MAX_AMOUNT_MINOR, MAX_ENTRY_SPAN_MS, TOTAL_SHARE_BP } from '@/constants/limits';
import { getCalendarDate } from '@/domain/calendarDate';
import type { Records } from '@/domain/records';
import { normalizeName } from '@/domain/text';

import {
  buildActivity,
  buildProject,
  buildRecurringRule,
  buildRelease,
  buildSession,
  buildTimeEntry,
  buildTransaction,
} from '../builders';

/** Includes characters that JSON or SQL must escape. */
const character = fc.oneof(
  fc.constantFrom('"', "'", '\\', '\n', '\u2028', '{', ']', ',', ' ', '🚀'),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
);
const text = fc.string({ unit: character, maxLength: 5 }).map((value) => value.trim());
const requiredText = text.filter((value) => value !== '');
const instant = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2027, 0) });
const date = instant.map((instantMs) => getCalendarDate(instantMs));
const rateMinor = fc.nat(MAX_AMOUNT_MINOR);

const project = fc.record({
  name: requiredText,
  hourlyRateMinor: fc.option(rateMinor),
  monthlyBudgetMinutes: fc.option(fc.integer({ min: 1, max: 44_640 })),
  status: fc.constantFrom('active', 'archived'),
  createdAtMs: instant,
  updatedAtMs: instant,
});

const activities = fc.uniqueArray(fc.record({ name: requiredText, archived: fc.boolean() }), {
  minLength: 1,
  maxLength: 3,
  selector: ({ name }) => normalizeName(name),
});

const entrySpan = fc
  .tuple(instant, fc.integer({ min: 1, max: MAX_ENTRY_SPAN_MS }), fc.nat())
  .map(([startMs, spanMs, pausedMs]) => ({
    startMs,
    endMs: startMs + spanMs,
    pausedMs: pausedMs % spanMs,
  }));

const sessionFields = fc.record({
  plannedMinutes: fc.integer({ min: 5, max: 240 }),
  startedAtMs: instant,
  pausedMs: fc.nat(),
  state: fc.constantFrom('completed', 'ended_early'),
  blockingRequested: fc.boolean(),
  blockingApplied: fc.boolean(),
});

/** Generates `count` positive shares that total 100 %. */
function createSharesArbitrary(count: number) {
  return fc
    .array(fc.integer({ min: 1, max: Math.floor(TOTAL_SHARE_BP / count) }), {
      minLength: count - 1,
      maxLength: count - 1,
    })
    .map((sharesBp) => [...sharesBp, sharesBp.reduce((rest, bp) => rest - bp, TOTAL_SHARE_BP)]);
}

function createEntryArbitrary({ projects, activities }) {
  return fc
    .tuple(
      fc.constantFrom(...projects),
      fc.constantFrom(...activities),
      entrySpan,
      fc.record({
        note: text,
        rateSnapshotMinor: rateMinor,
        source: fc.constantFrom('timer', 'manual'),
      }),
      fc.option(sessionFields, { freq: 2 }),
    )
    .map(([project, activity, span, fields, sessionOverrides]) => {
      const session = sessionOverrides && buildSession(project, activity, sessionOverrides);
      const link = session && { source: 'deepwork', deepWorkId: session.id };
      return { session, entry: buildTimeEntry(project, activity, { ...span, ...fields, ...link }) };
    });
}

function createTransactionArbitrary({ projects }) {
  return fc.shuffledSubarray(projects, { minLength: 1 }).chain((sharingProjects) => {
    const details = fc.record({
      type: fc.constantFrom('expense', ...(sharingProjects.length === 1 ? ['income'] : [])),
      amountMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
      category: text,
      note: text,
      createdAtMs: instant,
      sharesBp: createSharesArbitrary(sharingProjects.length),
    });
    const frequency = fc.constantFrom(null, 'monthly', 'yearly');
    return fc.tuple(details, date, frequency).map(([fields, date, frequency]) => {
      const today = getCalendarDate(Date.now());
      const schedule = { frequency, startDate: today, lastOccurrenceDate: today };
      const rule = frequency && buildRecurringRule(sharingProjects, { ...fields, ...schedule });
      const overrides = { ...fields, date, recurringRuleId: rule?.id ?? null };
      return { rule, transaction: buildTransaction(sharingProjects, overrides) };
    });
  });
}

function createReleaseArbitrary({ projects }) {
  const fields = fc.record({
    version: text,
    shippedOn: date,
    whatShipped: requiredText,
    why: text,
  });
  return fc
    .tuple(fc.constantFrom(...projects), fields)
    .map(([project, overrides]) => buildRelease(project, overrides));
}

/** Generates consistent records dated in 2026. No recurring rule is due. */
export const recordsArbitrary: fc.Arbitrary<Records> = fc
  .record({
    projects: fc.array(project.map(buildProject), { minLength: 1, maxLength: 4 }),
    activities: activities.map((items) => items.map(buildActivity)),
  })
  .chain((parents) =>
    fc
      .tuple(
        fc.array(createEntryArbitrary(parents)),
        fc.array(createTransactionArbitrary(parents)),
        fc.array(createReleaseArbitrary(parents)),
      )
      .map(([entries, transactions, releases]) => ({
        ...parents,
        deepWorkSessions: entries.flatMap(({ session }) => session ?? []),
        timeEntries: entries.map(({ entry }) => entry),
        recurringRules: transactions.flatMap(({ rule }) => rule ?? []),
        transactions: transactions.map(({ transaction }) => transaction),
        releases,
      })),
  );

export const portableSettingsArbitrary = fc.record({
  defaultHourlyRateMinor: rateMinor,
  currency: fc.constantFrom('USD', 'EUR', 'JPY'),
  weekStart: fc.nat(6),
});
