import { type ReactNode, use } from 'react';
import { Keyboard, View } from 'react-native';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useDeviceLocale, useFormatter } from '@/contexts/LocaleContext';
import { SheetContext } from '@/contexts/SheetContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getCalendarDate, getDayStart } from '@/domain/calendarDate';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSettings } from '@/hooks/useSettings';
import type { DatePickerProps } from '@/types/datePicker';
import { formatDate } from '@/utils/dateFormat';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

const MINUTE_PATTERN = 'yyyy-MM-dd HH:mm';

interface DateFieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

interface PickerRowProps extends DateFieldProps<Date> {
  mode: DatePickerProps['mode'];
  valueText: string;
}

function PickerRow({ valueText, error, ...pickerProps }: PickerRowProps): ReactNode {
  const { DatePicker } = useDependencies();
  const { colors } = useTheme();
  const { weekStart } = useSettings();
  const { uses24HourClock } = useDeviceLocale();
  const isInSheet = use(SheetContext) !== null;
  const picker = useDisclosure();

  function openPicker(): void {
    Keyboard.dismiss();
    picker.open();
  }

  return (
    <View>
      <ListRow
        label={pickerProps.label}
        value={valueText}
        error={error}
        aria-expanded={picker.isOpen}
        trailing={picker.isOpen ? <Icon name="chevron-down" size={16} color="accent" /> : undefined}
        onPress={picker.isOpen ? picker.close : openPicker}
      />
      {picker.isOpen && (
        <DatePicker
          {...pickerProps}
          weekStart={weekStart}
          uses24HourClock={uses24HourClock}
          accentColor={colors.accent}
          isInSheet={isInSheet}
          onClose={picker.close}
        />
      )}
    </View>
  );
}

/** A row that edits a `YYYY-MM-DD` calendar date with the platform's picker. */
export function DateRow({ value, onChange, ...rowProps }: DateFieldProps<string>): ReactNode {
  const { formatRelativeDate } = useFormatter();
  return (
    <PickerRow
      {...rowProps}
      mode="date"
      value={getDayStart(value)}
      valueText={formatRelativeDate(value)}
      onChange={(date) => onChange(getCalendarDate(date))}
    />
  );
}

/** A row that edits an instant, to the minute, with the platform's picker. */
export function DateTimeRow({ value, onChange, ...rowProps }: DateFieldProps<number>): ReactNode {
  const { formatDateTime } = useFormatter();

  function handleChange(date: Date): void {
    // Confirming the same wall-clock time keeps the exact instant: its seconds, and which of the
    // two occurrences it is when the clocks go back.
    const pickedMs = date.getTime() - date.getSeconds() * 1000 - date.getMilliseconds();
    if (formatDate(pickedMs, MINUTE_PATTERN) !== formatDate(value, MINUTE_PATTERN)) {
      onChange(pickedMs);
    }
  }

  return (
    <PickerRow
      {...rowProps}
      mode="datetime"
      value={new Date(value)}
      valueText={formatDateTime(value)}
      onChange={handleChange}
    />
  );
}
