import type { ReactNode } from 'react';

import { TextButton } from '@/components/common/TextButton';
import { TransactionList } from '@/components/money/TransactionList';
import { openTransactionModal } from '@/components/money/transactionTarget';
import { formatPeriod } from '@/components/period/periodLabels';
import { useProjectDetail } from '@/contexts/ProjectDetailContext';

import { ProjectListHeader } from './ProjectListHeader';

export function ProjectMoneyTab(): ReactNode {
  const { project, period, range } = useProjectDetail();
  const header = (
    <ProjectListHeader title={formatPeriod(period)}>
      <TextButton
        label="Expense"
        accessibilityLabel="Add expense"
        icon="add"
        onPress={() => openTransactionModal({ type: 'expense', projectId: project.id })}
      />
      <TextButton
        label="Income"
        accessibilityLabel="Add income"
        icon="add"
        onPress={() => openTransactionModal({ type: 'income', projectId: project.id })}
      />
    </ProjectListHeader>
  );
  return <TransactionList projectId={project.id} range={range} header={header} />;
}
