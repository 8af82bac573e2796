import { MAX_YEAR, MIN_YEAR } from '@/constants/limits';
import { FONT_FAMILIES } from '@/constants/theme';
import type { DatePickerProps } from '@/types/datePicker';
import { formatDate } from '@/utils/dateFormat';
import { parseISO } from 'date-fns/parseISO';
import type { CSSProperties, ReactNode } from 'react';

const INPUT_STYLE: CSSProperties = {
  margin: '0 16px 12px',
  padding: 12,
  border: 'none',
  borderRadius: 12,
  background: 'rgba(127, 142, 163, 0.16)',
  font: `16px ${FONT_FAMILIES.regular}`,
};

export function BrowserDatePicker({ mode, label, value, onChange }: DatePickerProps): ReactNode {
  const isDateOnly = mode === 'date';

  function handleChange(text: string): void {
    const date = parseISO(text);
    if (date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR) onChange(date);
  }

  return (
    <input
      type={isDateOnly ? 'date' : 'datetime-local'}
      aria-label={`${label} picker`}
      defaultValue={formatDate(value.getTime(), isDateOnly ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm")}
      onChange={(event) => handleChange(event.target.value)}
      style={INPUT_STYLE}
    />
  );
}
