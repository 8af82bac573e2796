import { allocateAmount } from '@/domain/allocation';
import type { DateRange } from '@/domain/dateRange';
import type { Records } from '@/domain/records';
import { scaleHalfEven } from '@/domain/rounding';
import { getEntryCostMinor, getEntryDurationMs, type TimeEntry } from '@/domain/timeEntry';
import type { Totals } from '@/domain/totals';
import type { Transaction } from '@/domain/transaction';

// The reference for the report queries. It splits every record into local days, which it finds
// with Intl instead of the app's date functions, and adds them up one by one.

/** What one record contributes to one project on one local day. */
export interface DayPart extends Partial<Totals> {
  date: string;
  projectId: string;
  activityId?: string;
  category?: string;
}

type GetLocalDate = (instantMs: number) => string;

/** Returns the first instant after `startMs` that has another local date, at most `endMs`. */
function findDayEnd(startMs: number, endMs: number, getLocalDate: GetLocalDate): number {
  const date = getLocalDate(startMs);
  let [insideMs, outsideMs] = [startMs, endMs];
  while (outsideMs - insideMs > 1) {
    const middleMs = Math.floor((insideMs + outsideMs) / 2);
    if (getLocalDate(middleMs) === date) insideMs = middleMs;
    else outsideMs = middleMs;
  }
  return outsideMs;
}

function splitEntry(entry: TimeEntry, getLocalDate: GetLocalDate): DayPart[] {
  const parts: DayPart[] = [];
  const prorateUntil = (total: number, instantMs: number) =>
    scaleHalfEven(total, instantMs - entry.startMs, entry.endMs - entry.startMs);
  for (let startMs = entry.startMs; startMs < entry.endMs;) {
    const endMs = findDayEnd(startMs, entry.endMs, getLocalDate);
    const prorate = (total: number) => prorateUntil(total, endMs) - prorateUntil(total, startMs);
    parts.push({
      date: getLocalDate(startMs),
      projectId: entry.projectId,
      activityId: entry.activityId,
      durationMs: prorate(getEntryDurationMs(entry)),
      timeCostMinor: prorate(getEntryCostMinor(entry)),
    });
    startMs = endMs;
  }
  return parts;
}

function splitTransaction({
  type,
  amountMinor,
  date,
  category,
  allocations,
}: Transaction): DayPart[] {
  const amountsMinor = allocateAmount(
    amountMinor,
    allocations.map(({ shareBp }) => shareBp),
  );
  return allocations.map(({ projectId }, index) => ({
    date,
    projectId,
    category,
    [type === 'income' ? 'incomeMinor' : 'expenseMinor']: amountsMinor[index],
  }));
}

export function listDayParts(
  records: Pick<Records, 'timeEntries' | 'transactions'>,
  timeZone: string,
): DayPart[] {
  // The Swedish date format is YYYY-MM-DD.
  const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone });
  return [
    ...records.timeEntries.flatMap((entry) => splitEntry(entry, format)),
    ...records.transactions.flatMap(splitTransaction),
  ];
}

/** Sums the parts in `range` that have every non-null value of `filter`. */
export function sumDayParts(
  parts: DayPart[],
  range: DateRange,
  filter: { [Key in 'projectId' | 'activityId' | 'category']?: string | null } = {},
): Totals {
  const matches = parts.filter(
    (part) =>
      part.date >= range.startDate &&
      part.date <= range.endDate &&
      Object.entries(filter).every(
        ([key, value]) => value === null || part[key as keyof DayPart] === value,
      ),
  );
  const sumMeasure = (measure: keyof Totals) =>
    matches.reduce((sum, part) => sum + (part[measure] ?? 0), 0);
  return {
    durationMs: sumMeasure('durationMs'),
    timeCostMinor: sumMeasure('timeCostMinor'),
    incomeMinor: sumMeasure('incomeMinor'),
    expenseMinor: sumMeasure('expenseMinor'),
  };
}
