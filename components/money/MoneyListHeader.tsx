import type { ReactNode } from 'react';

import { ChipRow } from '@/components/common/ChipRow';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ProjectFilter } from '@/components/list/ProjectFilter';
import { useToday } from '@/contexts/LocaleContext';
import type { MoneySummary } from '@/database/moneySummary';
import type { TransactionFilter } from '@/database/transactionList';
import type { TransactionType } from '@/domain/transaction';
import { useIsLargeText } from '@/hooks/useLayout';
import { formatDate } from '@/utils/dateFormat';

import { CashCard } from './CashCard';
import { RecurringLink } from './RecurringLink';

const TYPE_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'income', label: 'Income' },
  { value: 'expense', label: 'Expenses' },
] as const;

interface MoneyListHeaderProps {
  summary: MoneySummary;
  filter: TransactionFilter;
  onChangeType: (type: TransactionType | null) => void;
  onChangeProject: (projectId: string | null) => void;
}

/** The filters and the month's totals. A search hides the totals, so that its results are visible. */
export function MoneyListHeader({
  summary: { projects, rules, monthTotals },
  filter,
  onChangeType,
  onChangeProject,
}: MoneyListHeaderProps): ReactNode {
  const today = useToday();
  const isSearching = filter.searchText.trim() !== '';
  const isFilterInCard = !useIsLargeText() && !isSearching;
  const projectFilterProps = { projects, value: filter.projectId, onChange: onChangeProject };

  return (
    <>
      <SegmentedControl
        label="Filter by type"
        options={TYPE_OPTIONS}
        value={filter.type ?? 'all'}
        onChange={(type) => onChangeType(type === 'all' ? null : type)}
      />
      {!isFilterInCard && (
        <ChipRow>
          <ProjectFilter {...projectFilterProps} />
        </ChipRow>
      )}
      {!isSearching && (
        <>
          <CashCard title={`Cash profit · ${formatDate(today, 'MMMM')}`} totals={monthTotals}>
            {isFilterInCard && <ProjectFilter {...projectFilterProps} variant="text" />}
          </CashCard>
          <RecurringLink rules={rules} showsTotal={filter.projectId === null} />
        </>
      )}
    </>
  );
}
