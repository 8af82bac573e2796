import { addMonths } from 'date-fns/addMonths';

import { sumNumbers } from '@/utils/collections';

import { getCalendarDate, getDayStart } from './calendarDate';
import type { Frequency, RecurringRule, Schedule } from './recurringRule';
import { scaleHalfEven } from './rounding';
import type { MoneyTotals } from './totals';
import type { TransactionType } from './transaction';

const MONTHS_PER_YEAR = 12;
const INTERVAL_MONTHS: Record<Frequency, number> = { monthly: 1, yearly: MONTHS_PER_YEAR };

/** Counts from `startDate` each time, so that a short month does not shift the later dates. */
function getOccurrenceDate(startDate: string, frequency: Frequency, index: number): string {
  return getCalendarDate(addMonths(getDayStart(startDate), index * INTERVAL_MONTHS[frequency]));
}

/** Returns the occurrences from `startDate` to `endDate`, both inclusive. */
export function listOccurrenceDates(
  startDate: string,
  frequency: Frequency,
  endDate: string,
): string[] {
  const dates: string[] = [];
  let date = startDate;
  while (date <= endDate) {
    dates.push(date);
    date = getOccurrenceDate(startDate, frequency, dates.length);
  }
  return dates;
}

/** Returns the occurrences through `today` that have not become transactions yet. */
export function listDueDates(schedule: Schedule, today: string): string[] {
  const { startDate, frequency, lastOccurrenceDate } = schedule;
  return listOccurrenceDates(startDate, frequency, today).filter(
    (date) => lastOccurrenceDate === null || date > lastOccurrenceDate,
  );
}

/** Returns the first occurrence that has not become a transaction yet. */
export function getNextOccurrenceDate(schedule: Schedule): string {
  const { startDate, frequency, lastOccurrenceDate } = schedule;
  if (lastOccurrenceDate === null) return startDate;
  const pastCount = listOccurrenceDates(startDate, frequency, lastOccurrenceDate).length;
  return getOccurrenceDate(startDate, frequency, pastCount);
}

/** Anchors the schedule on `nextDate`, unless neither the next date nor the frequency changes. */
export function changeSchedule(
  schedule: Schedule,
  nextDate: string,
  frequency: Frequency,
): Schedule {
  const { startDate, lastOccurrenceDate } = schedule;
  const isUnchanged =
    frequency === schedule.frequency && nextDate === getNextOccurrenceDate(schedule);
  return { startDate: isUnchanged ? startDate : nextDate, frequency, lastOccurrenceDate };
}

/** Returns the totals of an average month, in which a yearly rule counts as a twelfth. */
export function calculateMonthlyTotals(rules: RecurringRule[]): MoneyTotals {
  function sumMonthlyAmounts(type: TransactionType): number {
    const yearlyAmountsMinor = rules
      .filter((rule) => rule.type === type)
      .map((rule) => (rule.amountMinor * MONTHS_PER_YEAR) / INTERVAL_MONTHS[rule.frequency]);
    return scaleHalfEven(sumNumbers(yearlyAmountsMinor), 1, MONTHS_PER_YEAR);
  }
  return { incomeMinor: sumMonthlyAmounts('income'), expenseMinor: sumMonthlyAmounts('expense') };
}
