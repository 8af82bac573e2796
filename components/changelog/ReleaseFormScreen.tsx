import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { NEW_PROJECT_ACTION } from '@/components/dashboard/newProjectAction';
import { FormLayout } from '@/components/form/FormLayout';
import { FormLoader } from '@/components/form/FormLoader';
import { loadReleaseFormData, type ReleaseFormData } from '@/database/releaseForm';
import { useQuery } from '@/hooks/useQuery';

import { ReleaseForm } from './ReleaseForm';

interface ReleaseFormScreenProps {
  /** The release to edit. Without it the form creates one. */
  releaseId?: string;
  /** Presets the project of a new release. */
  projectId?: string;
}

export function ReleaseFormScreen({ releaseId, projectId }: ReleaseFormScreenProps): ReactNode {
  const query = useQuery(loadReleaseFormData, releaseId);
  const title = releaseId ? 'Edit release' : 'New release';

  function renderForm(data: ReleaseFormData): ReactNode {
    const presetProject = data.projects.find(({ id }) => id === projectId);
    const [firstChoice, ...otherChoices] = presetProject
      ? [presetProject]
      : data.projects.filter(({ status }) => status === 'active');

    if (!data.release && !firstChoice) {
      return (
        <FormLayout title={title}>
          <EmptyState
            icon="rocket-outline"
            title="Create a project first"
            message="Every release belongs to a project."
            action={NEW_PROJECT_ACTION}
          />
        </FormLayout>
      );
    }
    const initialProjectId = firstChoice && otherChoices.length === 0 ? firstChoice.id : '';
    return <ReleaseForm {...data} title={title} initialProjectId={initialProjectId} />;
  }

  return (
    <FormLoader title={title} query={query}>
      {renderForm}
    </FormLoader>
  );
}
