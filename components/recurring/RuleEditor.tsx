import type { ReactNode } from 'react';

import { FormLoader } from '@/components/form/FormLoader';
import { useClosePaneOnDeletion } from '@/components/form/useClosePaneOnDeletion';
import { loadRuleFormData } from '@/database/transactionForm';
import { useQuery } from '@/hooks/useQuery';

import { RuleForm } from './RuleForm';

/** Loads the form of a recurring rule, for a `ModalHost` or a `SplitView`. */
export function RuleEditor({ ruleId }: { ruleId: string }): ReactNode {
  const query = useQuery(loadRuleFormData, ruleId);
  useClosePaneOnDeletion(query.data === null);

  return (
    <FormLoader title="Recurring" query={query}>
      {(data) => <RuleForm data={data} />}
    </FormLoader>
  );
}
