import { addCalendarDays } from '@/domain/calendarDate';
import type { Release } from '@/domain/release';
import { type Totals, ZERO_TOTALS } from '@/domain/totals';
import type { SqlReader } from '@/types/database';

import { listProjectReleases } from './releases';
import { getPeriodRange } from './reports/periodRange';
import { sumTotalsByBucket } from './reports/totals';

export interface ChangelogEntry {
  release: Release;
  previousRelease: Release | null;
  /** From the day after `previousRelease`, or from the first record, through the ship date. */
  effort: Totals;
}

/** Returns a project's releases, newest first. */
export async function loadChangelog(
  reader: SqlReader,
  { projectId, today }: { projectId: string; today: string },
): Promise<ChangelogEntry[]> {
  const releases = await listProjectReleases(reader, projectId);
  const allTimeRange = await getPeriodRange(reader, { period: 'allTime', today, projectId });
  const entries = releases.map((release, index) => ({
    release,
    previousRelease: releases[index + 1] ?? null,
  }));
  // A second release on one date has an empty bucket, so no record counts twice.
  const buckets = entries.map(({ release, previousRelease }) => ({
    startDate: previousRelease
      ? addCalendarDays(previousRelease.shippedOn, 1)
      : allTimeRange.startDate,
    endDate: release.shippedOn,
  }));
  const efforts = await sumTotalsByBucket(reader, { buckets, projectId });
  return entries.map((entry, index) => ({ ...entry, effort: efforts[index] ?? ZERO_TOTALS }));
}
