import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SplitView } from '@/components/form/SplitView';
import { openTransactionModal } from '@/components/money/transactionTarget';
import { loadRuleList } from '@/database/recurringRuleList';
import { useEditorPane } from '@/hooks/useEditorPane';
import { useQuery } from '@/hooks/useQuery';

import { RuleEditor } from './RuleEditor';
import { RuleList } from './RuleList';
import { openRuleModal } from './ruleRoute';

function openNewRuleForm(): void {
  openTransactionModal({ frequency: 'monthly' });
}

export function RecurringScreen(): ReactNode {
  const query = useQuery(loadRuleList);
  const pane = useEditorPane(openRuleModal);
  const placeholder = (
    <EmptyState
      icon="repeat"
      tone="neutral"
      title="Nothing selected"
      message="Choose a recurring transaction to change or stop it here."
    />
  );

  return (
    <SplitView
      pane={pane}
      renderEditor={(ruleId) => <RuleEditor ruleId={ruleId} />}
      placeholder={query.data?.length ? placeholder : null}
    >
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
              <RuleList rules={rules} selectedId={pane.target} onSelect={pane.openEditor} />
            ) : (
              <EmptyState
                icon="repeat"
                title="Nothing repeats yet"
                message="Enter a subscription or a payout once, and it is added every month or year."
                action={{ label: 'Add recurring transaction', onPress: openNewRuleForm }}
              />
            )
          }
        </QueryView>
      </ScrollScreen>
    </SplitView>
  );
}
