import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { NEW_PROJECT_ACTION } from '@/components/dashboard/newProjectAction';
import type { Project } from '@/domain/project';
import type { TransactionType } from '@/domain/transaction';

interface NoTransactionsProps {
  projects: Project[];
  onAdd: (type: TransactionType) => void;
}

export function NoTransactions({ projects, onAdd }: NoTransactionsProps): ReactNode {
  const hasActiveProject = projects.some(({ status }) => status === 'active');
  const expenseAction = { label: 'Add expense', onPress: () => onAdd('expense') };

  return (
    <EmptyState
      icon="wallet-outline"
      title="No transactions yet"
      message={
        hasActiveProject
          ? 'Log what your projects earn and cost to see which ones pay.'
          : 'Create a project, then log what it earns and costs.'
      }
      action={hasActiveProject ? expenseAction : NEW_PROJECT_ACTION}
    >
      {hasActiveProject && (
        <Button label="Add income" variant="secondary" onPress={() => onAdd('income')} />
      )}
    </EmptyState>
  );
}

export function NoTransactionSelected({ onAdd }: Pick<NoTransactionsProps, 'onAdd'>): ReactNode {
  return (
    <EmptyState
      icon="wallet-outline"
      tone="neutral"
      title="Nothing selected"
      message="Choose a transaction to edit it here."
      action={{ label: 'Add expense', variant: 'secondary', onPress: () => onAdd('expense') }}
    >
      <Button label="Add income" variant="secondary" onPress={() => onAdd('income')} />
    </EmptyState>
  );
}
