import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { useFormHost } from '@/contexts/FormHostContext';
import type { Project } from '@/domain/project';

import { useProjectActions } from './useProjectActions';

export function ProjectStatusRows({ project }: { project: Project }): ReactNode {
  const { closeForm } = useFormHost();
  const { archiveProject, restoreProject, deleteProject } = useProjectActions(closeForm);
  const isActive = project.status === 'active';
  const toggleStatus = isActive ? archiveProject : restoreProject;
  return (
    <RowGroup>
      <ListRow label="Status" value={isActive ? 'Active' : 'Archived'} />
      <ListRow
        label={isActive ? 'Archive project' : 'Restore project'}
        labelColor="accent"
        trailing={null}
        onPress={() => toggleStatus(project)}
      />
      <ListRow
        label="Delete project"
        labelColor="negative"
        trailing={null}
        onPress={() => deleteProject(project)}
      />
    </RowGroup>
  );
}
