import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { SPACING } from '@/constants/theme';
import type { TransactionFormValues } from '@/domain/transactionForm';

interface TransactionFormFooterProps {
  primaryButton: ButtonProps;
  secondaryButton: ButtonProps;
}

/** Repeats the split's error after a blocked save, because the split can be out of view. */
export function TransactionFormFooter({
  primaryButton,
  secondaryButton,
}: TransactionFormFooterProps): ReactNode {
  const { errors } = useFormState<TransactionFormValues>();
  const type = useWatch<TransactionFormValues, 'type'>({ name: 'type' });
  return (
    <>
      {type === 'expense' && <FieldError message={errors.split?.message} style={styles.error} />}
      <View style={styles.buttons}>
        <Button {...secondaryButton} variant="secondary" style={styles.secondary} />
        <Button {...primaryButton} style={styles.primary} />
      </View>
    </>
  );
}

// One row of buttons leaves more of the form visible above the keyboard than two would.
const styles = StyleSheet.create({
  error: { justifyContent: 'center' },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  secondary: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
  primary: { flexGrow: 2, maxWidth: '55%' },
});
