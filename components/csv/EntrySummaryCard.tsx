import type { ReactNode } from 'react';

import { useFormatter } from '@/contexts/LocaleContext';
import type { DateRange } from '@/domain/dateRange';

import { SummaryCard } from './SummaryCard';

interface EntrySummaryCardProps {
  caption: string;
  range: DateRange | null;
  totals: { entryCount: number; durationMs: number; costMinor: number };
  children?: ReactNode;
}

export function EntrySummaryCard({ totals, ...cardProps }: EntrySummaryCardProps): ReactNode {
  const { formatCount, formatMoney, formatTotalDuration } = useFormatter();
  return (
    <SummaryCard
      {...cardProps}
      headline={formatCount(totals.entryCount, 'entry', 'entries')}
      figures={[
        { label: 'Time', value: formatTotalDuration(totals.durationMs) },
        { label: 'Time cost', value: formatMoney(totals.costMinor) },
      ]}
    />
  );
}
