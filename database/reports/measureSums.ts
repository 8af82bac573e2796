import type { Totals } from '@/domain/totals';
import type { SqlReader } from '@/types/database';

import type { Report } from './report';

type Measure = keyof Totals;

const TIME_BOUNDS = 'start_ms >= from_ms AND start_ms < to_ms';
const DATE_BOUNDS = 'date >= from_date AND date <= to_date';

const FOREIGN_KEYS = {
  projects: { column: 'project_id', property: 'projectId' },
  activities: { column: 'activity_id', property: 'activityId' },
} as const;

interface Grouping {
  table: keyof typeof FOREIGN_KEYS;
  /** The columns of `table` that each row returns. */
  columns: ['id', ...string[]];
}

type MeasureRow = Partial<Totals> & { id?: string };

/**
 * Unlike sum(), total() is 0 for no rows; it also adds integers exactly. A running timer has no
 * end and a cost of 0, so it adds nothing.
 */
function buildMeasureSql(measure: Measure, conditions: string): string {
  // Allocations sum to their transaction, so a sum over all projects reads the smaller table.
  const moneyTable = conditions === '' ? 'transactions' : 'allocations';
  const entries = `FROM time_entries WHERE ${TIME_BOUNDS} ${conditions}`;
  const amounts = `FROM ${moneyTable} WHERE ${DATE_BOUNDS} ${conditions}`;
  switch (measure) {
    case 'durationMs':
      return `SELECT total(end_ms - start_ms - paused_ms) ${entries}`;
    case 'timeCostMinor':
      return `SELECT total(cost_minor) ${entries}`;
    case 'incomeMinor':
      return `SELECT total(amount_minor) ${amounts} AND type = 'income'`;
    case 'expenseMinor':
      return `SELECT total(amount_minor) ${amounts} AND type = 'expense'`;
  }
}

/** The statement counts each entry whole in the bucket in which it starts. */
function buildStatement(report: Report, measures: Measure[], grouping?: Grouping): string {
  const conditions = grouping
    ? `AND ${FOREIGN_KEYS[grouping.table].column} = ${grouping.table}.id ${report.filter.sql}`
    : report.filter.sql;
  // A correlated subquery scans one index range per row; GROUP BY would sort.
  const sums = measures.map((measure) => `(${buildMeasureSql(measure, conditions)}) AS ${measure}`);
  // LIMIT -1 prevents subquery flattening, which would decode the bounds once per sum.
  return `
    SELECT ${[...(grouping?.columns ?? []), ...sums].join(', ')}
    FROM (
      SELECT value ->> 0 AS from_ms, value ->> 1 AS to_ms,
        value ->> 2 AS from_date, value ->> 3 AS to_date
      FROM json_each($buckets) LIMIT -1
    ) ${grouping ? `CROSS JOIN ${grouping.table}` : ''}`;
}

/** Adds the carry-overs at each bucket's start to its rows, and subtracts those at its end. */
function applyCarryOvers(rows: MeasureRow[], report: Report, grouping?: Grouping): void {
  const idProperty = grouping && FOREIGN_KEYS[grouping.table].property;
  const groupCount = rows.length / report.buckets.length;

  function addCarryOvers(bucketIndex: number, boundaryMs: number, sign: 1 | -1): void {
    report.carryOversByBoundary.get(boundaryMs)?.forEach(({ entry, totals }) => {
      // The groups have the same order in every bucket.
      const groupIndex = idProperty ? rows.findIndex(({ id }) => id === entry[idProperty]) : 0;
      const row = rows[bucketIndex * groupCount + groupIndex];
      if (row?.durationMs !== undefined) row.durationMs += sign * totals.durationMs;
      if (row?.timeCostMinor !== undefined) row.timeCostMinor += sign * totals.timeCostMinor;
    });
  }

  report.buckets.forEach(({ startMs, endMs }, bucketIndex) => {
    addCarryOvers(bucketIndex, startMs, 1);
    addCarryOvers(bucketIndex, endMs, -1);
  });
}

/**
 * The one report path. Returns one row per bucket and group, in bucket order. Each measure scans
 * its index once, so a caller selects only the measures that it uses.
 */
export async function sumMeasures<Row extends MeasureRow>(
  reader: SqlReader,
  report: Report,
  measures: (keyof Row & Measure)[],
  grouping?: Grouping,
): Promise<Row[]> {
  const bounds = report.buckets.map(({ startMs, endMs, startDate, endDate }) => [
    startMs,
    endMs,
    startDate,
    endDate,
  ]);
  const rows = await reader.getAll<Row>(buildStatement(report, measures, grouping), {
    $buckets: JSON.stringify(bounds),
    ...report.filter.parameters,
  });
  applyCarryOvers(rows, report, grouping);
  return rows;
}
