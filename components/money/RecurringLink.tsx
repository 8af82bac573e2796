import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { useFormatter } from '@/contexts/LocaleContext';
import { calculateCashProfit } from '@/domain/profit';
import { calculateMonthlyTotals } from '@/domain/recurrence';
import type { RecurringRule } from '@/domain/recurringRule';
import { preventLineBreaks } from '@/utils/noBreakText';

interface RecurringLinkProps {
  rules: RecurringRule[];
  /** The total covers every project, so it would mislead beside one project's figures. */
  showsTotal: boolean;
}

export function RecurringLink({ rules, showsTotal }: RecurringLinkProps): ReactNode {
  const { formatShortMoney } = useFormatter();
  const monthlyMinor = calculateCashProfit(calculateMonthlyTotals(rules));
  const monthlyText = `${formatShortMoney(monthlyMinor, { signed: true })} ${preventLineBreaks('a month')}`;
  return (
    <RowGroup>
      <ListRow
        label="Recurring"
        value={showsTotal && rules.length > 0 ? monthlyText : undefined}
        leading={<Icon name="repeat" color="accent" />}
        onPress={() => router.navigate('/money/recurring')}
      />
    </RowGroup>
  );
}
