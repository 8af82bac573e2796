import { formatBucket } from '@/components/charts/bucketLabels';
import type { RankedProject } from '@/domain/charts/roiRanking';
import type { Share } from '@/domain/charts/shares';
import type { ChartBucket, ChartUnit, TrendPoint } from '@/domain/charts/timeSeries';
import type { ProjectResult, ReleaseMark } from '@/domain/insights';
import { calculateCost, calculateProfit } from '@/domain/profit';
import { sumTotals } from '@/domain/totals';
import { sumNumbers } from '@/utils/collections';
import type { NumberFormatter } from '@/utils/numberFormat';

const MAX_RELEASE_LINE_COUNT = 4;

export function formatShare({ fraction }: Share, { formatPercent }: NumberFormatter): string {
  return fraction < 0.01 ? `<${formatPercent(1)}` : formatPercent(fraction * 100);
}

/** Returns one tooltip line per release. The last line counts those that do not fit. */
export function describeReleases(
  releases: ReleaseMark[],
  projectsById: Map<string, Pick<ProjectResult, 'name'>>,
  { formatCount }: NumberFormatter,
): string[] {
  const lines = releases.map(({ projectId, version }) => {
    const name = projectsById.get(projectId)?.name;
    return version ? `${name} ${version} shipped` : `${name} shipped a release`;
  });
  if (lines.length <= MAX_RELEASE_LINE_COUNT) return lines;
  const namedLines = lines.slice(0, MAX_RELEASE_LINE_COUNT - 1);
  return [...namedLines, `and ${formatCount(lines.length - namedLines.length, 'more release')}`];
}

export function describeTrend(points: TrendPoint[], formatter: NumberFormatter): string {
  const describePoint = (point: TrendPoint): string =>
    `${formatter.formatShortMoney(point.profitMinor, { signed: true })}, ${formatBucket(point)}`;
  const highest = points.reduce((max, point) =>
    point.profitMinor > max.profitMinor ? point : max,
  );
  const lowest = points.reduce((min, point) => (point.profitMinor < min.profitMinor ? point : min));
  const releaseCount = sumNumbers(points.map((point) => point.releases.length));
  const releasesText = formatter.formatCount(releaseCount, 'release');
  return `Highest ${describePoint(highest)}. Lowest ${describePoint(lowest)}. ${releasesText}.`;
}

export function describeIncomeAndCost(
  buckets: ChartBucket[],
  unit: ChartUnit,
  { formatShortMoney, formatCount }: NumberFormatter,
): string {
  const totals = sumTotals(buckets.map((bucket) => bucket.totals));
  const profitableCount = buckets.filter((bucket) => calculateProfit(bucket.totals) > 0).length;
  return [
    `Income ${formatShortMoney(totals.incomeMinor)}.`,
    `Cost ${formatShortMoney(calculateCost(totals))}.`,
    `Income was above cost in ${profitableCount} of ${formatCount(buckets.length, unit)}.`,
  ].join(' ');
}

export function describeBreakEven(
  projects: Pick<RankedProject, 'name' | 'breakEvenMinor'>[],
  { formatShortMoney, formatCount }: NumberFormatter,
): string {
  const unprofitableProjects = projects.filter((project) => project.breakEvenMinor > 0);
  if (unprofitableProjects.length === 0) {
    return `${projects.length === 1 ? 'This project' : 'Every project'} has broken even.`;
  }
  const amountMinor = sumNumbers(unprofitableProjects.map((project) => project.breakEvenMinor));
  const subject =
    unprofitableProjects.length === 1
      ? `${unprofitableProjects[0]?.name} needs`
      : `${formatCount(unprofitableProjects.length, 'project')} need`;
  return `${subject} ${formatShortMoney(amountMinor)} more to break even overall.`;
}
