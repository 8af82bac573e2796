import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { openTransactionModal } from '@/components/money/transactionTarget';
import { loadRuleList } from '@/database/recurringRuleList';
import { useQuery } from '@/hooks/useQuery';

import { RuleList } from './RuleList';

function openNewRuleForm(): void {
  openTransactionModal({ frequency: 'monthly' });
}

export function RecurringScreen(): ReactNode {
  const query = useQuery(loadRuleList);
  return (
    <ScrollScreen
      header={
        <ScreenHeader title="Recurring" hasBackButton>
          <IconButton icon="add" label="New recurring transaction" onPress={openNewRuleForm} />
        </ScreenHeader>
      }
    >
      <QueryView query={query} skeletonHeights={[160, 70, 70]}>
        {(rules) =>
          rules.length > 0 ? (
            <RuleList rules={rules} />
          ) : (
            <EmptyState
              icon="repeat"
              title="Nothing repeats yet"
              message="Enter a subscription or a regular payout once, and it is added for you every month or year."
              action={{ label: 'Add recurring transaction', onPress: openNewRuleForm }}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
