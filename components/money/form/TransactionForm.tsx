import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';

import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { FormLayout } from '@/components/form/FormLayout';
import { openRuleModal } from '@/components/recurring/ruleRoute';
import { useFormHost } from '@/contexts/FormHostContext';
import { useDeviceLocale, useToday } from '@/contexts/LocaleContext';
import type { TransactionFormData } from '@/database/transactionForm';
import { createTransactionFormSchema, type TransactionFormValues } from '@/domain/transactionForm';

import { FREQUENCY_LABELS } from '../moneyLabels';
import type { TransactionTarget } from '../transactionTarget';
import { useDeleteTransaction } from '../useDeleteTransaction';
import { createInitialValues } from './initialValues';
import { RepeatRow } from './RepeatRow';
import { ScheduleNotice } from './ScheduleNotice';
import { TransactionFields } from './TransactionFields';
import { TransactionFormFooter } from './TransactionFormFooter';
import { useTransactionSubmission } from './useTransactionSubmission';

interface TransactionFormProps {
  target: TransactionTarget;
  data: TransactionFormData;
}

function listSelectedProjectIds({ type, incomeProjectId, split }: TransactionFormValues): string[] {
  return type === 'income' ? [incomeProjectId] : split.rows.map((row) => row.projectId);
}

export function TransactionForm({ target, data }: TransactionFormProps): ReactNode {
  const { transaction, rule } = data;
  const today = useToday();
  const { decimalSeparator } = useDeviceLocale();
  const { closeForm } = useFormHost();
  const initialValues = createInitialValues(data, target, today, decimalSeparator);
  const form = useForm({
    resolver: zodResolver(createTransactionFormSchema(decimalSeparator)),
    defaultValues: initialValues,
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const [type, date, frequency] = useWatch({ control, name: ['type', 'date', 'frequency'] });
  const projectIds = useWatch({ control, compute: listSelectedProjectIds });
  const submission = useTransactionSubmission(form, target);
  const deleteAction = useDeleteTransaction(transaction?.type ?? type, closeForm);

  // A transaction that is open in the pane can be edited or re-split from another screen.
  const resetUnchangedForm = useEffectEvent(() => {
    if (!isDirty) form.reset(initialValues, { keepFieldsRef: true });
  });
  useEffect(() => {
    if (transaction) resetUnchangedForm();
  }, [transaction]);

  const deleteButton = transaction && (
    <IconButton
      icon="trash-outline"
      label={`Delete ${transaction.type}`}
      onPress={() => deleteAction.run(transaction.id)}
    />
  );
  const hasArchivedProject = data.projects.some(
    ({ id, status }) => status === 'archived' && projectIds.includes(id),
  );
  const duplicateButton = hasArchivedProject
    ? undefined
    : { label: 'Duplicate to today', onPress: submission.duplicateToToday };
  const addAnotherButton = {
    label: 'Save and add another',
    onPress: submission.saveAndAddAnother,
    isDisabled: !isDirty,
  };
  const repeatRow = rule ? (
    <ListRow
      label="Repeat"
      value={FREQUENCY_LABELS[rule.frequency]}
      onPress={() => openRuleModal(rule.id)}
    />
  ) : (
    <RepeatRow date={date} />
  );
  const lastOccurrenceDate = transaction ? date : null;
  const scheduleNotice = rule ? (
    <Notice
      tone="accent"
      message="Changes apply to this one only. Tap Repeat to edit future ones."
    />
  ) : (
    frequency && <ScheduleNotice schedule={{ startDate: date, frequency, lastOccurrenceDate }} />
  );

  return (
    <FormProvider {...form}>
      <FormLayout
        title={`${transaction ? 'Edit' : 'New'} ${type}`}
        isDirty={isDirty}
        headerAction={deleteButton}
        footer={
          <TransactionFormFooter
            confirmationMessage={submission.confirmationMessage}
            primaryButton={{ label: `Save ${type}`, onPress: submission.saveAndClose }}
            secondaryButton={transaction ? duplicateButton : addAnotherButton}
          />
        }
      >
        <TransactionFields
          choices={data}
          dateLabel="Date"
          repeatRow={repeatRow}
          scheduleNotice={scheduleNotice}
          autoFocus={transaction === null}
        />
      </FormLayout>
    </FormProvider>
  );
}
