import type { ReactNode } from 'react';

import { FormLoader } from '@/components/form/FormLoader';
import { ProjectRequired } from '@/components/form/ProjectRequired';
import { useClosePaneOnDeletion } from '@/components/form/useClosePaneOnDeletion';
import { loadTransactionFormData } from '@/database/transactionForm';
import { useQuery } from '@/hooks/useQuery';

import type { TransactionTarget } from '../transactionTarget';
import { TransactionForm } from './TransactionForm';

/** Loads the transaction form, for a `ModalHost` or a `SplitView`. */
export function TransactionEditor({ target }: { target: TransactionTarget }): ReactNode {
  const query = useQuery(loadTransactionFormData, target.id ?? null);
  const title = target.id ? 'Edit transaction' : `New ${target.type ?? 'expense'}`;

  useClosePaneOnDeletion(query.data === null);

  return (
    <FormLoader title={title} query={query}>
      {(data) =>
        data.transaction || data.projects.some(({ status }) => status === 'active') ? (
          <TransactionForm target={target} data={data} />
        ) : (
          <ProjectRequired
            title={title}
            message="Income and expenses belong to projects, so you can see what each one earns."
          />
        )
      }
    </FormLoader>
  );
}
