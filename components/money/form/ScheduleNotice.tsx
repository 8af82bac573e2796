import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { useFormatter, useToday } from '@/contexts/LocaleContext';
import { getNextOccurrenceDate, listDueDates } from '@/domain/recurrence';
import type { Schedule } from '@/domain/recurringRule';
import { formatDate } from '@/utils/dateFormat';
import { preventLineBreaks } from '@/utils/noBreakText';

/** Says how many past occurrences saving adds, and when the next one follows. */
export function ScheduleNotice({ schedule }: { schedule: Schedule }): ReactNode {
  const { formatCount } = useFormatter();
  const today = useToday();
  const dueDates = listDueDates(schedule, today);
  const lastOccurrenceDate = dueDates.at(-1) ?? schedule.lastOccurrenceDate;
  const nextDate = getNextOccurrenceDate({ ...schedule, lastOccurrenceDate });
  const nextDateText = preventLineBreaks(formatDate(nextDate));
  const nextText = `The ${lastOccurrenceDate ? 'next' : 'first'} one is added on ${nextDateText}.`;
  const pastText = `Saving adds ${formatCount(dueDates.length, 'transaction')} up to today.`;
  const hasPastDates = dueDates.some((date) => date < today);

  return (
    <Notice
      tone="accent"
      icon="repeat"
      message={hasPastDates ? `${pastText} ${nextText}` : nextText}
    />
  );
}
