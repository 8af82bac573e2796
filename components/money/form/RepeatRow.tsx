import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ListRow } from '@/components/common/ListRow';
import type { Option } from '@/components/common/OptionList';
import { OptionSheet } from '@/components/common/overlay/OptionSheet';
import { getDayStart } from '@/domain/calendarDate';
import { changeSchedule } from '@/domain/recurrence';
import { type Frequency, frequencySchema, type Schedule } from '@/domain/recurringRule';
import type { TransactionFormValues } from '@/domain/transactionForm';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate } from '@/utils/dateFormat';

import { FREQUENCY_LABELS } from '../moneyLabels';

const NEVER_OPTION = { value: null, label: 'Never' };
const MIN_MONTH_DAY_COUNT = 28;

interface RepeatRowProps {
  /** The date of the first occurrence, or of the next one in `storedSchedule`. */
  date: string;
  /** The schedule of the rule that is being edited, for which "Never" is not an option. */
  storedSchedule?: Schedule;
}

function describeRepetition(frequency: Frequency, startDate: string): string {
  if (frequency === 'yearly') return `On ${formatDate(startDate, 'd MMMM')} each year`;
  const dayText = `On the ${formatDate(startDate, 'do')}`;
  return getDayStart(startDate).getDate() > MIN_MONTH_DAY_COUNT
    ? `${dayText}, or a shorter month’s last day`
    : `${dayText} of each month`;
}

export function RepeatRow({ date, storedSchedule }: RepeatRowProps): ReactNode {
  const { field } = useController<TransactionFormValues, 'frequency'>({ name: 'frequency' });
  const sheet = useDisclosure();
  const options = frequencySchema.options.map((frequency): Option<Frequency | null> => {
    const schedule = storedSchedule && changeSchedule(storedSchedule, date, frequency);
    const detail = describeRepetition(frequency, schedule?.startDate ?? date);
    return { value: frequency, label: FREQUENCY_LABELS[frequency], detail };
  });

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
        options={storedSchedule ? options : [NEVER_OPTION, ...options]}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
