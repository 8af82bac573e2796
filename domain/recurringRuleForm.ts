import type { z } from 'zod';

import { changeSchedule } from './recurrence';
import { findNextDateError, type RecurringRule } from './recurringRule';
import { createTransactionFormSchema, type TransactionFormValues } from './transactionForm';

/** Returns the schema that applies a form to `rule`. The form's date is the next occurrence. */
export function createRuleFormSchema(
  rule: RecurringRule,
  decimalSeparator: string,
): z.ZodType<RecurringRule, TransactionFormValues> {
  return createTransactionFormSchema(decimalSeparator).transform(
    ({ date, frequency, ...fields }, context) => {
      const schedule = changeSchedule(rule, date, frequency ?? rule.frequency);
      const message = findNextDateError(rule, date);
      if (message) context.addIssue({ code: 'custom', path: ['date'], message });
      return { ...rule, ...fields, ...schedule };
    },
  );
}
