import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Formatter } from '@/contexts/LocaleContext';
import type { DashboardPeriod, ProjectOverview } from '@/database/dashboard';
import { calculateBudgetUsage } from '@/domain/budget';
import { getDayStart } from '@/domain/calendarDate';
import { calculateAmountToBreakEven, calculateCost } from '@/domain/profit';
import { getReleaseTitle, type Release } from '@/domain/release';
import { formatShortDuration } from '@/utils/durationFormat';
import { preventLineBreaks } from '@/utils/noBreakText';

/** An older release shows its date instead of "6 days ago". */
const MAX_RELATIVE_DAY_COUNT = 6;

export interface CardProgress {
  fraction: number;
  label: string;
  /** Replaces the project's colour. */
  statusColor?: 'positive' | 'negative';
}

function describeBudget(
  { project, totals }: ProjectOverview,
  { formatPercent }: Formatter,
): CardProgress | null {
  if (project.monthlyBudgetMinutes === null) return null;
  const usage = calculateBudgetUsage(totals.durationMs, project.monthlyBudgetMinutes);
  if (usage.excessMs > 0) {
    const label = `${formatShortDuration(usage.excessMs)} over budget`;
    return { fraction: 1, label, statusColor: 'negative' };
  }
  return {
    fraction: usage.usedFraction,
    label: `${formatPercent(usage.usedFraction * 100)} of ${formatShortDuration(usage.budgetMs)}`,
  };
}

function describeBreakEven(
  { totals }: ProjectOverview,
  { formatShortMoney }: Formatter,
): CardProgress | null {
  const costMinor = calculateCost(totals);
  if (costMinor === 0) return null;
  const remainingMinor = calculateAmountToBreakEven(totals);
  if (remainingMinor === 0)
    return { fraction: 1, label: 'Paid for itself', statusColor: 'positive' };
  return {
    fraction: totals.incomeMinor / costMinor,
    label: `${formatShortMoney(remainingMinor)} to break even`,
  };
}

/** Returns the budget used in a month, or the cost recovered in all time. Null shows no track. */
export function describeProgress(
  overview: ProjectOverview,
  period: DashboardPeriod,
  formatter: Formatter,
): CardProgress | null {
  return period === 'allTime'
    ? describeBreakEven(overview, formatter)
    : describeBudget(overview, formatter);
}

/** "2.4 · 3 days ago", "0.9 beta · 12 Jan", or only the date when there is no version label. */
export function formatLatestRelease(
  release: Release | null,
  today: string,
  { formatRelativeDate }: Formatter,
): string {
  if (!release) return 'No releases yet';
  const { version, shippedOn } = release;
  if (version === '') return getReleaseTitle(release);
  const dayCount = differenceInCalendarDays(getDayStart(today), getDayStart(shippedOn));
  const isRecent = dayCount > 1 && dayCount <= MAX_RELATIVE_DAY_COUNT;
  const dateText = isRecent ? `${dayCount} days ago` : formatRelativeDate(shippedOn);
  return `${version} · ${preventLineBreaks(dateText)}`;
}
