import { type ReactNode, useState } from 'react';

import { Button } from '@/components/common/Button';
import { DateRow } from '@/components/common/DateRow';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useToday } from '@/contexts/LocaleContext';
import { type DateRange, getRelativeRange } from '@/domain/dateRange';

interface CustomRangeFormProps {
  initialRange: DateRange | null;
  onSubmit: (range: DateRange) => void;
}

export function CustomRangeForm({ initialRange, onSubmit }: CustomRangeFormProps): ReactNode {
  const today = useToday();
  const [range, setRange] = useState(initialRange ?? getRelativeRange('30days', today));
  const isValid = range.startDate <= range.endDate;
  return (
    <>
      <SectionHeader title="Custom range" />
      <RowGroup>
        <DateRow
          label="From"
          value={range.startDate}
          onChange={(startDate) => setRange({ ...range, startDate })}
        />
        <DateRow
          label="To"
          value={range.endDate}
          error={isValid ? undefined : 'The last day can’t be before the first'}
          onChange={(endDate) => setRange({ ...range, endDate })}
        />
      </RowGroup>
      <Button label="Use this range" isDisabled={!isValid} onPress={() => onSubmit(range)} />
    </>
  );
}
