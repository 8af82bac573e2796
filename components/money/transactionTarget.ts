import { router } from 'expo-router';
import { z } from 'zod';

import { frequencySchema } from '@/domain/recurringRule';
import { transactionTypeSchema } from '@/domain/transaction';

/** The parameters of the `/transaction` route. An invalid one is ignored. */
export const transactionTargetSchema = z.object({
  id: z.string().optional().catch(undefined),
  type: transactionTypeSchema.optional().catch(undefined),
  projectId: z.string().optional().catch(undefined),
  frequency: frequencySchema.optional().catch(undefined),
});

/** The `id` of the transaction to edit, or the presets of a new one. */
export type TransactionTarget = z.infer<typeof transactionTargetSchema>;

export function openTransactionModal(target: TransactionTarget): void {
  router.navigate({ pathname: '/transaction', params: target });
}
