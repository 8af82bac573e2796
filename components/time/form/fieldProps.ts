import type { Control } from 'react-hook-form';

import type { AppTextInputProps } from '@/components/common/AppTextInput';
import type { TimeEntryInput } from '@/domain/timeEntry';
import type { EntryFormValues } from '@/domain/timeEntryForm';

export type EntryFormControl = Control<EntryFormValues, unknown, TimeEntryInput>;

/** A duration has letters or a colon, so the decimal pad does not suit it. */
export const DURATION_INPUT_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'done',
  selectTextOnFocus: true,
} as const satisfies AppTextInputProps;
