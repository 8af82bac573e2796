import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormatter } from '@/contexts/LocaleContext';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function RateField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  const { currencySymbol } = useFormatter();
  return (
    <FormTextField
      prefix={currencySymbol}
      suffix="an hour"
      keyboardType="decimal-pad"
      placeholder="0"
      {...props}
    />
  );
}
