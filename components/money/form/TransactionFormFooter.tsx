import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldError } from '@/components/common/FieldError';
import { FormButtons, type FormButtonsProps } from '@/components/form/FormButtons';
import type { TransactionFormValues } from '@/domain/transactionForm';

/** Repeats the split's error after a blocked save, because the split can be out of view. */
export function TransactionFormFooter(buttonProps: FormButtonsProps): ReactNode {
  const { errors } = useFormState<TransactionFormValues>();
  const type = useWatch<TransactionFormValues, 'type'>({ name: 'type' });
  return (
    <>
      {type === 'expense' && <FieldError message={errors.split?.message} style={styles.error} />}
      <FormButtons {...buttonProps} />
    </>
  );
}

const styles = StyleSheet.create({
  error: { justifyContent: 'center' },
});
