import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { FigureRow } from '@/components/figures/FigureRow';
import { useFormatter } from '@/contexts/LocaleContext';
import type { ProjectUsage } from '@/database/projectUsage';

/** Lists what a project's deletion removes and what it moves to other projects. */
export function DeletionSummary({ usage }: { usage: ProjectUsage }): ReactNode {
  const { formatCount, formatMoney, formatNumber, formatTotalDuration } = useFormatter();
  const figures = [
    {
      quantity: usage.entryCount,
      label: formatCount(usage.entryCount, 'time entry', 'time entries'),
      value: formatTotalDuration(usage.durationMs),
    },
    { quantity: usage.incomeMinor, label: 'Income', value: formatMoney(usage.incomeMinor) },
    {
      quantity: usage.ownExpenseMinor,
      label: 'Its own expenses',
      value: formatMoney(usage.ownExpenseMinor),
    },
    { quantity: usage.releaseCount, label: 'Releases', value: formatNumber(usage.releaseCount) },
  ].filter(({ quantity }) => quantity > 0);

  return (
    <>
      {figures.length > 0 && (
        <Card>
          <FigureRow figures={figures} />
        </Card>
      )}
      {usage.sharedExpenseMinor > 0 && (
        <Notice
          tone="accent"
          message={`${formatMoney(usage.sharedExpenseMinor)} of shared expenses moves to other projects.`}
        />
      )}
    </>
  );
}
