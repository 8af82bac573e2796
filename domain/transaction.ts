import { z } from 'zod';

import { MAX_CATEGORY_LENGTH, TOTAL_SHARE_BP } from '@/constants/limits';
import { sumNumbers } from '@/utils/collections';

import { type ProjectShare, projectShareSchema, SHARE_TOTAL_MESSAGE } from './allocation';
import { calendarDateSchema, instantSchema } from './calendarDate';
import { amountMinorSchema } from './money';
import { createTextSchema, noteSchema } from './text';

export const transactionTypeSchema = z.enum(['expense', 'income']);

export type TransactionType = z.infer<typeof transactionTypeSchema>;

/** Returns the message for the rule that `shares` break, or null when they are valid. */
export function findSplitError(type: TransactionType, shares: ProjectShare[]): string | null {
  if (shares.length === 0) return 'Choose a project';
  if (type === 'income' && shares.length > 1) return 'Income belongs to exactly one project';
  if (new Set(shares.map((share) => share.projectId)).size < shares.length) {
    return 'A project can have only one share';
  }
  const totalBp = sumNumbers(shares.map((share) => share.shareBp));
  return totalBp === TOTAL_SHARE_BP ? null : SHARE_TOTAL_MESSAGE;
}

/** The fields that a transaction and a recurring rule have in common. */
export const transactionDetailsSchema = z.object({
  type: transactionTypeSchema,
  amountMinor: amountMinorSchema,
  category: createTextSchema(MAX_CATEGORY_LENGTH),
  note: noteSchema,
});

export const transactionSchema = z
  .object({
    id: z.uuid(),
    ...transactionDetailsSchema.shape,
    date: calendarDateSchema,
    /** In the order of the form, which decides where rounding remainders go. */
    allocations: z.array(projectShareSchema.extend({ id: z.uuid() })),
    recurringRuleId: z.uuid().nullable(),
    createdAtMs: instantSchema,
  })
  .superRefine(({ type, allocations }, context) => {
    const message = findSplitError(type, allocations);
    if (message) context.addIssue({ code: 'custom', path: ['allocations'], message });
  });

export type Transaction = z.infer<typeof transactionSchema>;

export type Allocation = Transaction['allocations'][number];

/** Returns the effect on cash profit, in minor units: negative for an expense. */
export function getSignedAmount(type: TransactionType, amountMinor: number): number {
  return type === 'income' ? amountMinor : -amountMinor;
}
