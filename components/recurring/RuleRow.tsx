import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { formatRecordLabel } from '@/components/money/moneyLabels';
import { MoneyRowContent } from '@/components/money/MoneyRowContent';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import type { RuleListItem } from '@/database/recurringRuleList';
import { getSignedAmount } from '@/domain/transaction';

import { openRuleModal } from './ruleRoute';

export function RuleRow({ rule }: { rule: RuleListItem }): ReactNode {
  const { formatMoney, formatRelativeDate } = useFormatter();
  const amountText = formatMoney(getSignedAmount(rule.type, rule.amountMinor), { signed: true });
  const nextText = `Next: ${formatRelativeDate(rule.nextDate)}`;
  return (
    <Touchable
      aria-label={formatRecordLabel(rule, amountText, nextText)}
      onPress={() => openRuleModal(rule.id)}
      style={styles.row}
    >
      <MoneyRowContent record={rule} amountText={amountText} caption={nextText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
