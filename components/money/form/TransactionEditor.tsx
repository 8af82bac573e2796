import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { NEW_PROJECT_ACTION } from '@/components/dashboard/newProjectAction';
import { FormLayout } from '@/components/form/FormLayout';
import { FormLoader } from '@/components/form/FormLoader';
import { loadTransactionFormData } from '@/database/transactionForm';
import { useQuery } from '@/hooks/useQuery';

import type { TransactionTarget } from '../transactionTarget';
import { TransactionForm } from './TransactionForm';

/** Loads the transaction form, for a `ModalHost` or a `SplitView`. */
export function TransactionEditor({ target }: { target: TransactionTarget }): ReactNode {
  const query = useQuery(loadTransactionFormData, target.id ?? null);
  const title = target.id ? 'Edit transaction' : `New ${target.type ?? 'expense'}`;

  return (
    <FormLoader title={title} query={query}>
      {(data) =>
        data.transaction || data.projects.some(({ status }) => status === 'active') ? (
          <TransactionForm target={target} data={data} />
        ) : (
          <FormLayout title={title}>
            <EmptyState
              icon="folder-open-outline"
              title="Create a project first"
              message="Income and expenses belong to projects, so you can see what each one earns."
              action={NEW_PROJECT_ACTION}
            />
          </FormLayout>
        )
      }
    </FormLoader>
  );
}
