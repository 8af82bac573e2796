import type { BucketUnit, DateRange, Period } from './dateRange';
import type { Project } from './project';
import type { Release } from './release';
import type { ProfitTotals, Totals } from './totals';

export type ProjectResult = Pick<Project, 'id' | 'name' | 'color'> & ProfitTotals;

export interface ActivityTime {
  id: string;
  name: string;
  durationMs: number;
}

export interface CategoryExpense {
  /** Empty for expenses without a category. */
  category: string;
  amountMinor: number;
}

export type ReleaseMark = Pick<Release, 'projectId' | 'version' | 'shippedOn'>;

/** The figures of one range, for all projects or for one. */
export interface Insights {
  period: Period;
  range: DateRange;
  projectId: string | null;
  totals: Totals;
  bucketUnit: BucketUnit;
  buckets: DateRange[];
  /** In the order of `buckets`. */
  bucketTotals: ProfitTotals[];
  /** Includes archived projects, and those without records in the range. */
  projectResults: ProjectResult[];
  /** The activities with time in the range. */
  activityTimes: ActivityTime[];
  categoryExpenses: CategoryExpense[];
  /** Oldest first. */
  releases: ReleaseMark[];
}
