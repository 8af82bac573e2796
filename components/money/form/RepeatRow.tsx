import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ListRow } from '@/components/common/ListRow';
import type { Option } from '@/components/common/OptionList';
import { OptionSheet } from '@/components/common/overlay/OptionSheet';
import type { Frequency } from '@/domain/recurringRule';
import type { TransactionFormValues } from '@/domain/transactionForm';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate } from '@/utils/dateFormat';

import { FREQUENCY_LABELS } from '../moneyLabels';

const NEVER_OPTION = { value: null, label: 'Never' };

interface RepeatRowProps {
  /** The date on which the occurrences are anchored. */
  startDate: string;
  /** Omits "Never". */
  isRequired?: boolean;
}

export function RepeatRow({ startDate, isRequired = false }: RepeatRowProps): ReactNode {
  const { field } = useController<TransactionFormValues, 'frequency'>({ name: 'frequency' });
  const sheet = useDisclosure();
  const options: Option<Frequency | null>[] = [
    {
      value: 'monthly',
      label: FREQUENCY_LABELS.monthly,
      detail: `On the ${formatDate(startDate, 'do')} of each month`,
    },
    {
      value: 'yearly',
      label: FREQUENCY_LABELS.yearly,
      detail: `On ${formatDate(startDate, 'd MMMM')} each year`,
    },
  ];

  return (
    <>
      <ListRow
        label="Repeat"
        value={field.value ? FREQUENCY_LABELS[field.value] : NEVER_OPTION.label}
        onPress={sheet.open}
      />
      <OptionSheet
        title="Repeat"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={isRequired ? options : [NEVER_OPTION, ...options]}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
