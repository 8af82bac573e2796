import { z } from 'zod';

import { projectShareSchema } from './allocation';
import { calendarDateSchema, instantSchema } from './calendarDate';
import { findSplitError, transactionDetailsSchema } from './transaction';

export const recurringRuleSchema = z
  .object({
    id: z.uuid(),
    ...transactionDetailsSchema.shape,
    frequency: z.enum(['monthly', 'yearly']),
    /** The first occurrence, on which all later dates are anchored. */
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
