import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ModalHost } from '@/components/form/ModalHost';
import { TransactionEditor } from '@/components/money/form/TransactionEditor';
import { transactionTargetSchema } from '@/components/money/transactionTarget';

export default function TransactionRoute(): ReactNode {
  const target = transactionTargetSchema.parse(useLocalSearchParams());
  return (
    <ModalHost>
      <TransactionEditor key={target.id} target={target} />
    </ModalHost>
  );
}
