import type { ReactNode } from 'react';

import { useFormatter } from '@/contexts/LocaleContext';
import { listShares } from '@/domain/charts/shares';
import type { CategoryExpense } from '@/domain/insights';

import { ChartCard, ChartMessage } from './ChartCard';
import { SERIES_COLORS } from './chartColors';
import { ShareList } from './ShareList';
import { ShowAllButton } from './ShowAllButton';

const TITLE = 'Expenses by category';
const MAX_ITEM_COUNT = 6;

interface CategoryCardProps {
  expenses: CategoryExpense[];
  columnCount: number;
}

export function CategoryCard({ expenses, columnCount }: CategoryCardProps): ReactNode {
  const { formatMoney } = useFormatter();
  const shares = listShares(
    expenses.map(({ category, amountMinor }) => ({
      label: category || 'No category',
      value: amountMinor,
    })),
  );
  const listProps = { formatValue: formatMoney, getColor: () => SERIES_COLORS.expenses };
  return (
    <ChartCard
      title={TITLE}
      accessory={
        shares.length > MAX_ITEM_COUNT && (
          <ShowAllButton sheetTitle={TITLE} itemCount={shares.length} itemNoun="categories">
            <ShareList shares={shares} {...listProps} />
          </ShowAllButton>
        )
      }
    >
      {shares.length === 0 ? (
        <ChartMessage>No expenses in this period</ChartMessage>
      ) : (
        <ShareList
          shares={shares.slice(0, MAX_ITEM_COUNT)}
          columnCount={columnCount}
          {...listProps}
        />
      )}
    </ChartCard>
  );
}
