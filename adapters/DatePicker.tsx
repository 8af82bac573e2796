import DateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';

import { MAX_YEAR, MIN_YEAR } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import type { DatePickerProps } from '@/types/datePicker';
import { logError } from '@/utils/logError';

const DATE_BOUNDS = {
  minimumDate: new Date(MIN_YEAR, 0, 1),
  maximumDate: new Date(MAX_YEAR, 11, 31, 23, 59),
};

/** The inline calendar does not shrink, so a row group would clip it in a narrower window. */
const MIN_INLINE_WINDOW_WIDTH = 360;

/** UIDatePicker takes the week start and the hour cycle from the system settings. */
function IosDatePicker({
  mode,
  label,
  value,
  accentColor,
  isInSheet,
  onChange,
}: DatePickerProps): ReactNode {
  const { width } = useWindowDimensions();
  const calendarDisplay = width >= MIN_INLINE_WINDOW_WIDTH ? 'inline' : 'compact';
  const needsPopover = calendarDisplay === 'compact' || mode === 'datetime';
  return (
    <DateTimePicker
      {...DATE_BOUNDS}
      accessibilityLabel={label}
      mode={mode}
      display={isInSheet && needsPopover ? 'spinner' : calendarDisplay}
      value={value}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

/** Android has no combined mode, so `datetime` is a date dialog followed by a time dialog. */
function AndroidDatePicker({
  mode,
  value,
  weekStart,
  uses24HourClock,
  onChange,
  onClose,
}: DatePickerProps): ReactNode {
  const [pickedDay, setPickedDay] = useState<Date | null>(null);
  const dialogMode = pickedDay ? 'time' : 'date';

  const closePicker = useEffectEvent(onClose);
  const confirmDialog = useEffectEvent((date: Date) => {
    if (mode === 'datetime' && dialogMode === 'date') {
      setPickedDay(date);
    } else {
      onChange(date);
      onClose();
    }
  });
  const getDialogOptions = useEffectEvent(() => ({
    ...DATE_BOUNDS,
    value: pickedDay ?? value,
    firstDayOfWeek: weekStart as AndroidNativeProps['firstDayOfWeek'],
    is24Hour: uses24HourClock,
  }));

  // The library's component resets an open dialog whenever a callback prop changes.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode: dialogMode,
      onValueChange: (_event, date) => confirmDialog(date),
      onDismiss: () => closePicker(),
      onError: (error) => {
        logError(error);
        closePicker();
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss(dialogMode).catch(logError);
    };
  }, [dialogMode]);

  return null;
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', marginBottom: SPACING.sm },
});
