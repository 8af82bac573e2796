import { type ReactNode, useEffect, useState } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { NEW_PROJECT_ACTION } from '@/components/dashboard/newProjectAction';
import { FormLayout } from '@/components/form/FormLayout';
import { FormLoader } from '@/components/form/FormLoader';
import { useFormHost } from '@/contexts/FormHostContext';
import { type EntryFormData, loadEntryFormData } from '@/database/entryChoices';
import { convertToFormValues, createDefaultValues } from '@/domain/timeEntryForm';
import { useQuery } from '@/hooks/useQuery';

import type { EntryTarget } from '../entryRoute';
import { TimeEntryForm } from './TimeEntryForm';

/** Loads the entry form, for a `ModalHost` or a `SplitView`. */
export function TimeEntryEditor({ id, projectId }: EntryTarget): ReactNode {
  const { kind, closeForm } = useFormHost();
  const query = useQuery(loadEntryFormData, id, projectId);
  const [openedAtMs] = useState(() => Date.now());
  const title = id ? 'Edit entry' : 'Log time';

  // The list stays usable beside a pane, so the open entry can be deleted from outside the form.
  const shouldClose = kind === 'pane' && query.data === null;
  useEffect(() => {
    if (shouldClose) closeForm();
  }, [shouldClose, closeForm]);

  function renderForm(data: EntryFormData): ReactNode {
    const defaultValues = data.savedEntry
      ? convertToFormValues(data.savedEntry)
      : createDefaultValues(data, openedAtMs, projectId);
    if (defaultValues) {
      return <TimeEntryForm title={title} data={data} defaultValues={defaultValues} />;
    }
    return (
      <FormLayout title={title}>
        <EmptyState
          icon="folder-open-outline"
          title="Create a project first"
          message="Time belongs to a project, so you can see what each one costs."
          action={NEW_PROJECT_ACTION}
        />
      </FormLayout>
    );
  }

  return (
    <FormLoader title={title} query={query}>
      {renderForm}
    </FormLoader>
  );
}
