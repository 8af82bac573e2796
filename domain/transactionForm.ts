import { z } from 'zod';

import { TOTAL_SHARE_BP } from '@/constants/limits';

import { type ProjectShare, removeProjectShare } from './allocation';
import { calendarDateSchema } from './calendarDate';
import { formatHundredths } from './decimalInput';
import { createAmountInputSchema } from './money';
import type { Project } from './project';
import { type Frequency, frequencySchema } from './recurringRule';
import { createSplitInput, parseSplit, type SplitInput, splitInputSchema } from './splitInput';
import { transactionDetailsSchema, type TransactionType } from './transaction';

interface CommonFields {
  type: TransactionType;
  category: string;
  note: string;
  date: string;
  /** Null does not repeat. */
  frequency: Frequency | null;
}

/** Income and expenses have separate project fields, so that changing the type loses no input. */
export interface TransactionFormValues extends CommonFields {
  amount: string;
  incomeProjectId: string;
  split: SplitInput;
}

export interface TransactionInput extends CommonFields {
  amountMinor: number;
  shares: ProjectShare[];
}

export type TransactionFormSchema = z.ZodType<TransactionInput, TransactionFormValues>;

export function createTransactionFormSchema(decimalSeparator: string): TransactionFormSchema {
  return transactionDetailsSchema
    .omit({ amountMinor: true })
    .extend({
      amount: createAmountInputSchema(decimalSeparator),
      date: calendarDateSchema,
      frequency: frequencySchema.nullable(),
      incomeProjectId: z.string(),
      split: splitInputSchema,
    })
    .transform(({ amount: amountMinor, incomeProjectId, split, ...fields }, context) => {
      if (fields.type === 'income') {
        return { ...fields, amountMinor, shares: createSoleShare(incomeProjectId) };
      }
      const { shares, error } = parseSplit(split, decimalSeparator);
      if (error) context.addIssue({ code: 'custom', path: ['split'], message: error });
      return { ...fields, amountMinor, shares };
    });
}

function createSoleShare(projectId: string): ProjectShare[] {
  return [{ projectId, shareBp: TOTAL_SHARE_BP }];
}

export function convertToFormValues(
  { type, amountMinor, category, note, date, frequency, shares }: TransactionInput,
  decimalSeparator: string,
): TransactionFormValues {
  return {
    type,
    amount: formatHundredths(amountMinor, decimalSeparator),
    category,
    note,
    date,
    frequency,
    incomeProjectId: shares[0]?.projectId ?? '',
    split: createSplitInput(shares, decimalSeparator),
  };
}

/**
 * Returns the shares that a new transaction starts with: the requested project, or else
 * `lastShares`, or else the first project. Only active projects count.
 */
export function selectInitialShares(
  projects: Project[],
  lastShares: ProjectShare[],
  requestedProjectId?: string,
): ProjectShare[] {
  const activeIds = projects.filter(({ status }) => status === 'active').map(({ id }) => id);
  if (requestedProjectId && activeIds.includes(requestedProjectId)) {
    return createSoleShare(requestedProjectId);
  }
  let shares = lastShares;
  for (const { projectId } of lastShares) {
    if (!activeIds.includes(projectId)) shares = removeProjectShare(shares, projectId);
  }
  return shares.length > 0 ? shares : activeIds.slice(0, 1).flatMap(createSoleShare);
}

/** Returns the projects with `initialIds`, in that order and even if archived, then the active. */
export function listProjectChoices(projects: Project[], initialIds: string[]): Project[] {
  return [
    ...initialIds.flatMap((id) => projects.find((project) => project.id === id) ?? []),
    ...projects.filter(({ id, status }) => status === 'active' && !initialIds.includes(id)),
  ];
}
