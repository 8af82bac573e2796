import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { IconButton } from '@/components/common/IconButton';
import { FormButtons } from '@/components/form/FormButtons';
import { FormLayout } from '@/components/form/FormLayout';
import { FormTextField } from '@/components/form/FormTextField';
import { useFormHost } from '@/contexts/FormHostContext';
import { useFormatter, useToday } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import type { EntryFormData } from '@/database/entryChoices';
import {
  copySpanToDate,
  findSpanMessages,
  getEntryDurationMs,
  selectRateSnapshot,
  type TimeEntryInput,
} from '@/domain/timeEntry';
import { entryFormSchema, type EntryFormValues, resolveEntrySpan } from '@/domain/timeEntryForm';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { saveTimeEntry } from '@/services/timeEntries';
import { showToast } from '@/utils/feedback/toasts';

import { useDeleteEntry } from '../useDeleteEntry';
import { DurationCard } from './DurationCard';
import { OverlapNotice } from './OverlapNotice';
import { ProjectActivityFields } from './ProjectActivityFields';
import { SpanFields } from './SpanFields';

interface TimeEntryFormProps {
  title: string;
  data: EntryFormData;
  defaultValues: EntryFormValues;
}

export function TimeEntryForm({ title, data, defaultValues }: TimeEntryFormProps): ReactNode {
  const { savedEntry, projects } = data;
  const services = useServices();
  const settings = useSettings();
  const today = useToday();
  const { formatTime } = useFormatter();
  const { closeForm } = useFormHost();
  const [newId] = useState(() => createUuid());
  const entryId = savedEntry?.id ?? newId;

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues,
    // An entry that is open in the pane can be edited from another screen.
    values: savedEntry ? defaultValues : undefined,
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = useFormState({ control });
  const span = useWatch({ control, compute: resolveEntrySpan });
  const spanMessages = findSpanMessages(span);
  const projectId = useWatch({ control, name: 'projectId' });
  const project = projects.find(({ id }) => id === projectId);

  const deleteAction = useDeleteEntry(closeForm);
  const saveAction = useAction('Couldn’t save the entry', async (input: TimeEntryInput) => {
    await saveTimeEntry(services, entryId, input);
    closeForm();
  });
  // The duplicate takes the form's values and the current rate. The original is unchanged.
  const duplicateAction = useAction(
    'Couldn’t duplicate the entry',
    async (input: TimeEntryInput) => {
      const duplicate = { ...input, ...copySpanToDate(input, today) };
      await saveTimeEntry(services, newId, duplicate);
      closeForm();
      showToast(`Entry duplicated to today, ${formatTime(duplicate.startMs)}`);
    },
  );

  const deleteButton = savedEntry && (
    <IconButton
      icon="trash-outline"
      label="Delete entry"
      onPress={() => deleteAction.run(entryId)}
    />
  );
  const duplicateButton =
    savedEntry && project?.status === 'active'
      ? { label: 'Duplicate to today', onPress: handleSubmit(duplicateAction.run) }
      : undefined;

  return (
    <FormLayout
      title={title}
      isDirty={isDirty}
      headerAction={deleteButton}
      footer={
        <FormButtons
          primaryButton={{ label: 'Save entry', onPress: handleSubmit(saveAction.run) }}
          secondaryButton={duplicateButton}
        />
      }
    >
      <DurationCard
        control={control}
        durationMs={Math.max(0, getEntryDurationMs(span))}
        endMessage={spanMessages?.endMs}
        hourlyRateMinor={project ? selectRateSnapshot(savedEntry, project, settings) : 0}
      />
      {!spanMessages && <OverlapNotice entryId={entryId} span={span} />}
      <ProjectActivityFields control={control} choices={data} />
      <SpanFields
        control={control}
        span={span}
        messages={spanMessages}
        isNewEntry={savedEntry === null}
        hasPausedField={savedEntry?.source === 'deepwork' || defaultValues.pausedMs > 0}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="What did you work on?"
        multiline
      />
    </FormLayout>
  );
}
