import { z } from 'zod';

import { formatDate } from '@/utils/dateFormat';
import { preventLineBreaks } from '@/utils/noBreakText';

import { projectShareSchema } from './allocation';
import { calendarDateSchema, instantSchema } from './calendarDate';
import { findSplitError, transactionDetailsSchema } from './transaction';

export const frequencySchema = z.enum(['monthly', 'yearly']);

export type Frequency = z.infer<typeof frequencySchema>;

export const recurringRuleSchema = z
  .object({
    id: z.uuid(),
    ...transactionDetailsSchema.shape,
    frequency: frequencySchema,
    /** The first occurrence of the current schedule, on which all later dates are anchored. */
    startDate: calendarDateSchema,
    /** The latest occurrence that became a transaction, even if that was deleted since. */
    lastOccurrenceDate: calendarDateSchema.nullable(),
    shares: z.array(projectShareSchema),
    createdAtMs: instantSchema,
  })
  .superRefine(({ type, shares }, context) => {
    const message = findSplitError(type, shares);
    if (message) context.addIssue({ code: 'custom', path: ['shares'], message });
  });

export type RecurringRule = z.infer<typeof recurringRuleSchema>;

export type Schedule = Pick<RecurringRule, 'startDate' | 'frequency' | 'lastOccurrenceDate'>;

/** The next date must follow the last occurrence. Returns the message, or null when it does. */
export function findNextDateError(
  { lastOccurrenceDate }: Schedule,
  nextDate: string,
): string | null {
  if (lastOccurrenceDate === null || nextDate > lastOccurrenceDate) return null;
  return `Choose a date after the last one, ${preventLineBreaks(formatDate(lastOccurrenceDate))}`;
}
