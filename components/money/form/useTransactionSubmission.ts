import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { useFormHost } from '@/contexts/FormHostContext';
import { useFormatter, useToday } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import type { TransactionFormValues, TransactionInput } from '@/domain/transactionForm';
import { useAction } from '@/hooks/useAction';
import { saveTransaction } from '@/services/transactions';
import { formatDate } from '@/utils/dateFormat';
import { playHaptic } from '@/utils/feedback/haptics';
import { showToast } from '@/utils/feedback/toasts';

import { TYPE_LABELS } from '../moneyLabels';
import type { TransactionTarget } from '../transactionTarget';

type InputWriter = (input: TransactionInput) => Promise<void>;

interface TransactionSubmission {
  saveAndClose: () => void;
  saveAndAddAnother: () => void;
  /** Saves the form's values as a new transaction dated today. The original is unchanged. */
  duplicateToToday: () => void;
  /** Confirms the last `saveAndAddAnother`. The keyboard would cover a toast. */
  confirmationMessage: string | null;
}

export function useTransactionSubmission(
  form: UseFormReturn<TransactionFormValues, unknown, TransactionInput>,
  target: TransactionTarget,
): TransactionSubmission {
  const services = useServices();
  const today = useToday();
  const { formatMoney } = useFormatter();
  const { closeForm } = useFormHost();
  const type = useWatch({ control: form.control, name: 'type' });
  const [newId, setNewId] = useState(() => createUuid());
  const [confirmationMessage, setConfirmationMessage] = useState<string | null>(null);
  const writeAction = useAction(
    `Couldn’t save the ${type}`,
    (writeInput: InputWriter, input: TransactionInput) => writeInput(input),
  );

  function submitForm(writeInput: InputWriter): Promise<void> {
    return form.handleSubmit(
      (input) => writeAction.run(writeInput, input),
      () => setConfirmationMessage(null),
    )();
  }

  async function saveAndClose(input: TransactionInput): Promise<void> {
    await saveTransaction(services, target.id ?? newId, input);
    closeForm();
    const isScheduledOnly = !target.id && input.frequency !== null && input.date > today;
    if (isScheduledOnly) showToast(`${TYPE_LABELS[type]} scheduled for ${formatDate(input.date)}`);
  }

  async function saveAndAddAnother(input: TransactionInput): Promise<void> {
    await saveTransaction(services, newId, input);
    setNewId(createUuid());
    const values = {
      ...form.getValues(),
      amount: '',
      note: '',
      frequency: target.frequency ?? null,
    };
    form.reset(values, { keepFieldsRef: true });
    form.setFocus('amount');
    const message = `${TYPE_LABELS[type]} of ${formatMoney(input.amountMinor)} saved`;
    setConfirmationMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
    playHaptic('success');
  }

  async function duplicateToToday(input: TransactionInput): Promise<void> {
    await saveTransaction(services, newId, { ...input, date: today });
    closeForm();
    showToast(`${TYPE_LABELS[type]} duplicated to today`);
  }

  return {
    saveAndClose: () => submitForm(saveAndClose),
    saveAndAddAnother: () => submitForm(saveAndAddAnother),
    duplicateToToday: () => submitForm(duplicateToToday),
    confirmationMessage,
  };
}
