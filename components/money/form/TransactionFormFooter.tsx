import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldError } from '@/components/common/FieldError';
import { Notice } from '@/components/common/Notice';
import { FormButtons, type FormButtonsProps } from '@/components/form/FormButtons';
import type { TransactionFormValues } from '@/domain/transactionForm';

interface TransactionFormFooterProps extends FormButtonsProps {
  confirmationMessage?: string | null;
}

/** Shows the result of the latest save beside the buttons, because the fields can be out of view. */
export function TransactionFormFooter({
  confirmationMessage,
  ...buttonProps
}: TransactionFormFooterProps): ReactNode {
  const { errors } = useFormState<TransactionFormValues>();
  const type = useWatch<TransactionFormValues, 'type'>({ name: 'type' });
  return (
    <>
      {confirmationMessage && <Notice tone="positive" message={confirmationMessage} />}
      {type === 'expense' && <FieldError message={errors.split?.message} style={styles.error} />}
      <FormButtons {...buttonProps} />
    </>
  );
}

const styles = StyleSheet.create({
  error: { justifyContent: 'center' },
});
