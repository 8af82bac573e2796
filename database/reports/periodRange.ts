import { MAX_ENTRY_SPAN_MS } from '@/constants/limits';
import { getCalendarDate } from '@/domain/calendarDate';
import { type DateRange, getRelativeRange, type Period } from '@/domain/dateRange';
import type { SqlReader } from '@/types/database';

export interface PeriodQuery {
  period: Period;
  today: string;
  projectId?: string | null;
}

interface RecordBounds {
  firstStartMs: number | null;
  lastInstantMs: number | null;
  firstExpenseDate: string | null;
  lastExpenseDate: string | null;
  firstIncomeDate: string | null;
  lastIncomeDate: string | null;
  firstReleaseDate: string | null;
  lastReleaseDate: string | null;
}

/** Returns the smallest range that contains today and every record, future ones included. */
async function getAllTimeRange(
  reader: SqlReader,
  { today, projectId }: PeriodQuery,
): Promise<DateRange> {
  const where = projectId ? 'WHERE project_id = $projectId' : 'WHERE true';
  const [bounds] = await reader.getAll<RecordBounds>(
    `SELECT
       (SELECT min(start_ms) FROM completed_time_entries ${where}) AS firstStartMs,
       (SELECT max(end_ms) - 1 FROM completed_time_entries ${where} AND start_ms >
         (SELECT max(start_ms) FROM completed_time_entries ${where}) - ${MAX_ENTRY_SPAN_MS}
       ) AS lastInstantMs,
       (SELECT min(date) FROM allocations ${where} AND type = 'expense') AS firstExpenseDate,
       (SELECT max(date) FROM allocations ${where} AND type = 'expense') AS lastExpenseDate,
       (SELECT min(date) FROM allocations ${where} AND type = 'income') AS firstIncomeDate,
       (SELECT max(date) FROM allocations ${where} AND type = 'income') AS lastIncomeDate,
       (SELECT min(shipped_on) FROM releases ${where}) AS firstReleaseDate,
       (SELECT max(shipped_on) FROM releases ${where}) AS lastReleaseDate`,
    projectId ? { $projectId: projectId } : {},
  );
  const recordDates = Object.values({ ...bounds })
    .filter((bound) => bound !== null)
    .map((bound) => (typeof bound === 'number' ? getCalendarDate(bound) : bound));
  const dates = [today, ...recordDates].sort();
  return { startDate: dates[0] ?? today, endDate: dates.at(-1) ?? today };
}

export async function getPeriodRange(reader: SqlReader, query: PeriodQuery): Promise<DateRange> {
  const { period, today } = query;
  if (typeof period !== 'string') return period;
  return period === 'allTime' ? getAllTimeRange(reader, query) : getRelativeRange(period, today);
}
