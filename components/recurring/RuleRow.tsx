import type { ReactNode } from 'react';

import { Touchable } from '@/components/common/Touchable';
import { formatRecordLabel } from '@/components/money/moneyLabels';
import { MoneyRowContent } from '@/components/money/MoneyRowContent';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import type { RuleListItem } from '@/database/recurringRuleList';
import { getSignedAmount } from '@/domain/transaction';
import { createThemedStyles } from '@/hooks/createThemedStyles';

interface RuleRowProps {
  rule: RuleListItem;
  isSelected: boolean;
  onPress: () => void;
}

export function RuleRow({ rule, isSelected, onPress }: RuleRowProps): ReactNode {
  const styles = useStyles();
  const { formatMoney, formatRelativeDate } = useFormatter();
  const amountText = formatMoney(getSignedAmount(rule.type, rule.amountMinor), { signed: true });
  const nextText = `Next: ${formatRelativeDate(rule.nextDate)}`;
  return (
    <Touchable
      aria-label={formatRecordLabel(rule, amountText, nextText)}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <MoneyRowContent record={rule} amountText={amountText} caption={nextText} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  selected: { backgroundColor: colors.accentTint },
}));
