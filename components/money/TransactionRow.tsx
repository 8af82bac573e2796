import type { ReactNode } from 'react';

import { SwipeableRow } from '@/components/list/SwipeableRow';
import { useFormatter } from '@/contexts/LocaleContext';
import type { TransactionListItem } from '@/database/transactionList';
import { getSignedAmount } from '@/domain/transaction';

import { formatRecordLabel, FREQUENCY_LABELS } from './moneyLabels';
import { MoneyRowContent } from './MoneyRowContent';
import { useDeleteTransaction } from './useDeleteTransaction';

interface TransactionRowProps {
  item: TransactionListItem;
  /** False in a list of one project's transactions. A shared expense still shows its projects. */
  showsProjectName: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function TransactionRow({
  item,
  showsProjectName,
  isSelected,
  onPress,
}: TransactionRowProps): ReactNode {
  const { formatMoney } = useFormatter();
  const deleteAction = useDeleteTransaction(item.type);
  const record = showsProjectName || item.projects.length > 1 ? item : { ...item, projects: [] };
  const signedAmountMinor = getSignedAmount(item.type, item.projectAmountMinor ?? item.amountMinor);
  const amountText = formatMoney(signedAmountMinor, { signed: true });
  const totalText = item.projectAmountMinor === null ? null : `of ${formatMoney(item.amountMinor)}`;
  const frequencyText = item.frequency && FREQUENCY_LABELS[item.frequency];
  const fullAmountText = totalText ? `${amountText} ${totalText}` : amountText;

  return (
    <SwipeableRow
      recordId={item.id}
      accessibilityLabel={formatRecordLabel(record, fullAmountText, frequencyText)}
      isSelected={isSelected}
      onPress={onPress}
      onDelete={() => deleteAction.run(item.id)}
    >
      <MoneyRowContent
        record={record}
        amountText={amountText}
        caption={totalText ?? frequencyText}
        captionIcon={item.frequency ? 'repeat' : undefined}
      />
    </SwipeableRow>
  );
}
