import type { ReactNode } from 'react';

import { getCalendarDate } from '@/domain/calendarDate';
import type { ImportTotals } from '@/services/csv/planImport';

import { EntrySummaryCard } from './EntrySummaryCard';

interface ImportTotalsCardProps {
  caption: string;
  totals: ImportTotals;
  children?: ReactNode;
}

export function ImportTotalsCard(props: ImportTotalsCardProps): ReactNode {
  const { entryCount, firstStartMs, lastStartMs } = props.totals;
  if (entryCount === 0) return null;
  const range = { startDate: getCalendarDate(firstStartMs), endDate: getCalendarDate(lastStartMs) };
  return <EntrySummaryCard {...props} range={range} />;
}
