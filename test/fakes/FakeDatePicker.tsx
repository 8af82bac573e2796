import { parseISO } from 'date-fns/parseISO';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/types/datePicker';

export function FakeDatePicker({ label, onChange, onClose }: DatePickerProps) {
  return (
    <TextInput
      aria-label={`${label} picker`}
      onChangeText={(text) => {
        onChange(parseISO(text));
        onClose();
      }}
    />
  );
}
