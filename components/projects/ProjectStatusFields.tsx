import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useFormHost } from '@/contexts/FormHostContext';
import type { Project } from '@/domain/project';
import type { ProjectFormOutput, ProjectFormValues } from '@/domain/projectForm';

import { useProjectActions } from './useProjectActions';

const STATUS_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
] as const;

interface ProjectStatusFieldsProps {
  control: Control<ProjectFormValues, unknown, ProjectFormOutput>;
  project: Project;
}

/** The status field and the delete button of an existing project's form. */
export function ProjectStatusFields({ control, project }: ProjectStatusFieldsProps): ReactNode {
  const { closeForm } = useFormHost();
  const { deleteProject } = useProjectActions(closeForm);
  const { field: statusField } = useController({ control, name: 'status' });
  return (
    <>
      <SectionHeader title="Status" />
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS}
        value={statusField.value}
        onChange={statusField.onChange}
      />
      <RowGroup>
        <ListRow
          label="Delete project"
          labelColor="negative"
          trailing={null}
          onPress={() => deleteProject(project)}
        />
      </RowGroup>
    </>
  );
}
