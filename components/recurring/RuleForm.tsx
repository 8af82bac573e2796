import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';

import { Notice } from '@/components/common/Notice';
import { FormLayout } from '@/components/form/FormLayout';
import { RepeatRow } from '@/components/money/form/RepeatRow';
import { ScheduleNotice } from '@/components/money/form/ScheduleNotice';
import { TransactionFields } from '@/components/money/form/TransactionFields';
import { TransactionFormFooter } from '@/components/money/form/TransactionFormFooter';
import { useDialog } from '@/contexts/DialogContext';
import { useFormHost } from '@/contexts/FormHostContext';
import { useDeviceLocale, useToday } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import type { RuleFormData } from '@/database/transactionForm';
import { changeSchedule, getNextOccurrenceDate, listDueDates } from '@/domain/recurrence';
import type { RecurringRule } from '@/domain/recurringRule';
import { createRuleFormSchema } from '@/domain/recurringRuleForm';
import { convertToFormValues } from '@/domain/transactionForm';
import { useAction } from '@/hooks/useAction';
import { editRecurringRule, stopRecurringRule } from '@/services/recurringRules';

export function RuleForm({ data }: { data: RuleFormData }): ReactNode {
  const services = useServices();
  const showDialog = useDialog();
  const today = useToday();
  const { decimalSeparator } = useDeviceLocale();
  const { closeForm } = useFormHost();
  // A catch-up moves the stored rule's next date, which must not count as a change by the user.
  const [rule] = useState(data.rule);
  const form = useForm({
    resolver: zodResolver(createRuleFormSchema(rule, decimalSeparator)),
    defaultValues: convertToFormValues(
      { ...rule, date: getNextOccurrenceDate(rule) },
      decimalSeparator,
    ),
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const [type, date, frequency] = useWatch({ control, name: ['type', 'date', 'frequency'] });
  const schedule = changeSchedule(rule, date, frequency ?? rule.frequency);

  const saveAction = useAction('Couldn’t save the changes', async (changedRule: RecurringRule) => {
    await editRecurringRule(services, changedRule);
    closeForm();
  });
  const stopAction = useAction('Couldn’t stop repeating', async () => {
    await stopRecurringRule(services, rule.id);
    closeForm();
  });

  async function confirmStop(): Promise<void> {
    const choice = await showDialog({
      title: 'Stop repeating?',
      message: 'No more will be added. The transactions already added stay in Money.',
      actions: [{ choice: 'stop', label: 'Stop', variant: 'destructive' }],
    });
    if (choice === 'stop') await stopAction.run();
  }

  const scheduleNotice =
    listDueDates(schedule, today).length > 0 ? (
      <ScheduleNotice schedule={schedule} />
    ) : (
      <Notice tone="accent" message="Changes apply to future transactions only." />
    );

  return (
    <FormProvider {...form}>
      <FormLayout
        title={`Recurring ${type}`}
        isDirty={isDirty}
        footer={
          <TransactionFormFooter
            primaryButton={{
              label: 'Save changes',
              onPress: () => form.handleSubmit(saveAction.run)(),
            }}
            secondaryButton={{ label: 'Stop repeating', onPress: confirmStop }}
          />
        }
      >
        <TransactionFields
          choices={data}
          dateLabel="Next date"
          repeatRow={<RepeatRow date={date} storedSchedule={rule} />}
          scheduleNotice={scheduleNotice}
        />
      </FormLayout>
    </FormProvider>
  );
}
