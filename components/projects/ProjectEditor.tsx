import type { ReactNode } from 'react';

import { FormLoader } from '@/components/form/FormLoader';
import { listProjects } from '@/database/projects';
import type { Project } from '@/domain/project';
import { useQuery } from '@/hooks/useQuery';
import type { SqlReader } from '@/types/database';

import { ProjectForm } from './ProjectForm';

interface ProjectFormData {
  project: Project | undefined;
  allProjects: Project[];
}

async function loadProjectFormData(
  reader: SqlReader,
  projectId?: string,
): Promise<ProjectFormData | null> {
  const allProjects = await listProjects(reader);
  const project = allProjects.find(({ id }) => id === projectId);
  return projectId && !project ? null : { project, allProjects };
}

/** Edits the project with `projectId`, or a new one. */
export function ProjectEditor({ projectId }: { projectId?: string }): ReactNode {
  const query = useQuery(loadProjectFormData, projectId);
  const title = projectId ? 'Edit project' : 'New project';
  return (
    <FormLoader title={title} query={query}>
      {(data) => <ProjectForm title={title} {...data} />}
    </FormLoader>
  );
}
