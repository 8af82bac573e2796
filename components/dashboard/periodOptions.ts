import { formatPeriod } from '@/components/period/periodLabels';
import type { DashboardPeriod } from '@/database/dashboard';

const PERIODS: DashboardPeriod[] = ['thisMonth', 'lastMonth', 'allTime'];

export const PERIOD_OPTIONS = PERIODS.map((value) => ({ value, label: formatPeriod(value) }));

export interface PeriodSelectionProps {
  period: DashboardPeriod;
  onPeriodChange: (period: DashboardPeriod) => void;
}
