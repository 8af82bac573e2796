import * as fc from 'fast-check';

import { loadDashboard } from '@/database/dashboard';
import { type InsightsQuery, loadInsights } from '@/database/insights';
import { loadProjectDetail } from '@/database/projectDetail';
import type { Records } from '@/domain/records';
import { sumTotals } from '@/domain/totals';
import { setTimeZone } from '@/test/clock';
import { createTestContext } from '@/test/testContext';
import type { SqlReader } from '@/types/database';

import { type DayPart, listDayParts, sumDayParts } from './naiveReport';
import { CATEGORIES, insightsQueryArbitrary, recordsArbitrary } from './reportArbitraries';

const TIME_ZONES = ['America/New_York', 'Europe/Berlin', 'Asia/Kolkata', 'America/Santiago'];
const RUN_COUNT = 25;
const EVERY_DAY = { startDate: '1970-01-01', endDate: '2099-12-31' };

interface Sample {
  reader: SqlReader;
  records: Pick<Records, 'projects' | 'activities'>;
  parts: DayPart[];
  query: InsightsQuery;
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  async function assertProperty(checkSample: (sample: Sample) => Promise<void>) {
    setTimeZone(timeZone);
    const property = fc.asyncProperty(
      recordsArbitrary,
      insightsQueryArbitrary,
      async (records, query) => {
        const { database } = await createTestContext({ records });
        const parts = listDayParts(records, timeZone);
        await database.read((reader) => checkSample({ reader, records, parts, query }));
        await database.close();
      },
    );
    await fc.assert(property, { numRuns: RUN_COUNT });
  }

  test('each bucket and the total equal the naive report', () =>
    assertProperty(async ({ reader, parts, query }) => {
      const { range, totals, buckets, bucketTotals, projectId } = await loadInsights(reader, query);

      expect(bucketTotals).toHaveLength(buckets.length);
      expect(buckets.map((bucket) => sumDayParts(parts, bucket, { projectId }))).toMatchObject(
        bucketTotals,
      );
      expect(totals).toEqual(sumDayParts(parts, range, { projectId }));
    }));

  test('each project equals the naive report, and the projects sum to the total', () =>
    assertProperty(async ({ reader, parts, query }) => {
      const { range, totals, projectResults } = await loadInsights(reader, query);

      for (const { id, name, color, ...sums } of projectResults) {
        expect(sumDayParts(parts, range, { projectId: id })).toMatchObject(sums);
      }
      expect(sumTotals(projectResults)).toEqual({ ...totals, durationMs: 0 });
    }));

  test('each activity equals the naive report', () =>
    assertProperty(async ({ reader, records, parts, query }) => {
      const { range, activityTimes, projectId } = await loadInsights(reader, query);

      const expectedTimes = records.activities
        .map(({ id, name }) => ({
          id,
          name,
          durationMs: sumDayParts(parts, range, { projectId, activityId: id }).durationMs,
        }))
        .filter(({ durationMs }) => durationMs > 0);
      expect(new Set(activityTimes)).toEqual(new Set(expectedTimes));
    }));

  test('each expense category equals the naive report', () =>
    assertProperty(async ({ reader, parts, query }) => {
      const { range, categoryExpenses, projectId } = await loadInsights(reader, query);

      const expectedExpenses = CATEGORIES.map((category) => ({
        category,
        amountMinor: sumDayParts(parts, range, { projectId, category }).expenseMinor,
      })).filter(({ amountMinor }) => amountMinor > 0);
      expect(new Set(categoryExpenses)).toEqual(new Set(expectedExpenses));
    }));

  test('all time covers every record', () =>
    assertProperty(async ({ reader, parts, query }) => {
      const { totals, projectId } = await loadInsights(reader, { ...query, period: 'allTime' });

      expect(totals).toEqual(sumDayParts(parts, EVERY_DAY, { projectId }));
    }));

  test('Project detail agrees with Insights', () =>
    assertProperty(async ({ reader, records, query }) => {
      for (const { id: projectId } of records.projects) {
        const detail = await loadProjectDetail(reader, { ...query, projectId });

        expect(detail.totals).toEqual((await loadInsights(reader, { ...query, projectId })).totals);
      }
    }));

  test('the Dashboard total and each card agree with Insights', () =>
    assertProperty(async ({ reader, query }) => {
      for (const period of ['thisMonth', 'lastMonth', 'allTime'] as const) {
        const loadTotals = async (projectId: string | null) =>
          (await loadInsights(reader, { ...query, period, projectId })).totals;
        const dashboard = await loadDashboard(reader, { period, today: query.today });

        expect(dashboard.totals).toEqual(await loadTotals(null));
        for (const { project, totals } of dashboard.overviews) {
          expect(totals).toEqual(await loadTotals(project.id));
        }
      }
    }));
});
