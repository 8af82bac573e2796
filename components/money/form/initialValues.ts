import type { TransactionFormData } from '@/database/transactionForm';
import { createSplitInput } from '@/domain/splitInput';
import {
  convertToFormValues,
  selectInitialShares,
  type TransactionFormValues,
} from '@/domain/transactionForm';

import type { TransactionTarget } from '../transactionTarget';

/** Returns the stored transaction's values, or those of a new one with the last project or split. */
export function createInitialValues(
  { transaction, projects, recentByType }: TransactionFormData,
  target: TransactionTarget,
  today: string,
  decimalSeparator: string,
): TransactionFormValues {
  if (transaction) {
    const input = { ...transaction, shares: transaction.allocations, frequency: null };
    return convertToFormValues(input, decimalSeparator);
  }
  const [incomeShare] = selectInitialShares(projects, recentByType.income.shares, target.projectId);
  const shares = selectInitialShares(projects, recentByType.expense.shares, target.projectId);
  return {
    type: target.type ?? 'expense',
    amount: '',
    category: '',
    note: '',
    date: today,
    frequency: target.frequency ?? null,
    incomeProjectId: incomeShare?.projectId ?? '',
    split: createSplitInput(shares, decimalSeparator),
  };
}
