import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { useFormatter } from '@/contexts/LocaleContext';
import type { ExportSummary } from '@/database/csvExport';
import type { ExportKind } from '@/domain/csv/exportFormat';

import { EntrySummaryCard } from './EntrySummaryCard';
import { SummaryCard } from './SummaryCard';

const CAPTION = 'In this file';

const EMPTY_MESSAGES: Record<ExportKind, string> = {
  time: 'No time is logged in this period.',
  money: 'No money is logged in this period.',
};

export function countExportRows(summary: ExportSummary, kind: ExportKind): number {
  return kind === 'time' ? summary.entryCount : summary.allocationCount;
}

interface ExportSummaryCardProps {
  kind: ExportKind;
  summary: ExportSummary;
  isAllTime: boolean;
}

export function ExportSummaryCard({ kind, summary, isAllTime }: ExportSummaryCardProps): ReactNode {
  const { formatCount, formatMoney } = useFormatter();
  // The all-time range also spans records that are not in the file, such as releases.
  const range = isAllTime ? null : summary.range;
  const notice = countExportRows(summary, kind) === 0 && (
    <Notice tone="warning" message={EMPTY_MESSAGES[kind]} />
  );

  if (kind === 'time') {
    return (
      <EntrySummaryCard caption={CAPTION} range={range} totals={summary}>
        {notice}
      </EntrySummaryCard>
    );
  }
  return (
    <SummaryCard
      caption={CAPTION}
      range={range}
      headline={formatCount(summary.allocationCount, 'row')}
      figures={[
        { label: 'Income', value: formatMoney(summary.incomeMinor) },
        { label: 'Expenses', value: formatMoney(summary.expenseMinor) },
      ]}
    >
      {notice}
    </SummaryCard>
  );
}
