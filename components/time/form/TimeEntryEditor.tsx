import { type ReactNode, useState } from 'react';

import { FormLoader } from '@/components/form/FormLoader';
import { ProjectRequired } from '@/components/form/ProjectRequired';
import { useClosePaneOnDeletion } from '@/components/form/useClosePaneOnDeletion';
import { type EntryFormData, loadEntryFormData } from '@/database/entryChoices';
import { convertToFormValues, createDefaultValues } from '@/domain/timeEntryForm';
import { useQuery } from '@/hooks/useQuery';

import type { EntryTarget } from '../entryRoute';
import { TimeEntryForm } from './TimeEntryForm';

/** Loads the entry form, for a `ModalHost` or a `SplitView`. */
export function TimeEntryEditor({ target }: { target: EntryTarget }): ReactNode {
  const { id, projectId } = target;
  const query = useQuery(loadEntryFormData, id, projectId);
  const [openedAtMs] = useState(() => Date.now());
  const title = id ? 'Edit entry' : 'Log time';

  useClosePaneOnDeletion(query.data === null);

  function renderForm(data: EntryFormData): ReactNode {
    const defaultValues = data.savedEntry
      ? convertToFormValues(data.savedEntry)
      : createDefaultValues(data, openedAtMs, projectId);
    if (defaultValues) {
      return <TimeEntryForm title={title} data={data} defaultValues={defaultValues} />;
    }
    return (
      <ProjectRequired
        title={title}
        message="Time belongs to a project, so you can see what each one costs."
      />
    );
  }

  return (
    <FormLoader title={title} query={query}>
      {renderForm}
    </FormLoader>
  );
}
