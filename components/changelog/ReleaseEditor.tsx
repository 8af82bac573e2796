import type { ReactNode } from 'react';

import { FormLoader } from '@/components/form/FormLoader';
import { ProjectRequired } from '@/components/form/ProjectRequired';
import { loadReleaseFormData, type ReleaseFormData } from '@/database/releaseForm';
import { useQuery } from '@/hooks/useQuery';

import { ReleaseForm } from './ReleaseForm';

interface ReleaseEditorProps {
  /** The release to edit. Without it the form creates one. */
  releaseId?: string;
  /** Presets the project of a new release. */
  projectId?: string;
}

export function ReleaseEditor({ releaseId, projectId }: ReleaseEditorProps): ReactNode {
  const query = useQuery(loadReleaseFormData, releaseId);
  const title = releaseId ? 'Edit release' : 'New release';

  function renderForm(data: ReleaseFormData): ReactNode {
    const presetProject = data.projects.find(({ id }) => id === projectId);
    const [firstChoice, ...otherChoices] = presetProject
      ? [presetProject]
      : data.projects.filter(({ status }) => status === 'active');

    if (!data.release && !firstChoice) {
      return <ProjectRequired title={title} message="Every release belongs to a project." />;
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
