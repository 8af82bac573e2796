import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SplitView } from '@/components/form/SplitView';
import { NoSelection } from '@/components/list/NoSelection';
import { TransactionEditor } from '@/components/money/form/TransactionEditor';
import { openTransactionModal } from '@/components/money/transactionTarget';
import { loadRuleList } from '@/database/recurringRuleList';
import { useEditorPane } from '@/hooks/useEditorPane';
import { useQuery } from '@/hooks/useQuery';

import { RuleEditor } from './RuleEditor';
import { RuleList } from './RuleList';
import { openRuleModal } from './ruleRoute';

/** A rule is created in the transaction form. */
const NEW_RULE_TARGET = { frequency: 'monthly' } as const;

function openEditorModal({ id }: { id?: string }): void {
  if (id) openRuleModal(id);
  else openTransactionModal(NEW_RULE_TARGET);
}

export function RecurringScreen(): ReactNode {
  const query = useQuery(loadRuleList);
  const pane = useEditorPane(openEditorModal);
  const isEmpty = query.data?.length === 0;
  const openNewRule = (): void => pane.openEditor({});
  const addAction = { label: 'Add recurring transaction', onPress: openNewRule };
  const placeholder = (
    <NoSelection
      icon="repeat"
      message="Choose a recurring transaction to edit or stop it here."
      action={addAction}
    />
  );

  return (
    <SplitView
      pane={pane}
      renderEditor={({ id }) =>
        id ? <RuleEditor ruleId={id} /> : <TransactionEditor target={NEW_RULE_TARGET} />
      }
      placeholder={isEmpty || query.hasError ? null : placeholder}
    >
      <ScrollScreen
        header={
          <ScreenHeader title="Recurring" hasBackButton>
            <IconButton icon="add" label="New recurring transaction" onPress={openNewRule} />
          </ScreenHeader>
        }
      >
        <QueryView query={query} skeletonHeights={[160, 70, 70]}>
          {(rules) =>
            rules.length > 0 ? (
              <RuleList
                rules={rules}
                selectedId={pane.target?.id}
                onSelect={(id) => pane.openEditor({ id })}
              />
            ) : (
              <EmptyState
                icon="repeat"
                title="Nothing repeats yet"
                message="Enter a subscription or a payout once, and it is added every month or year."
                action={addAction}
              />
            )
          }
        </QueryView>
      </ScrollScreen>
    </SplitView>
  );
}
