import type { ReactNode } from 'react';

import type { Project } from '@/domain/project';

import { IconTile } from '../IconTile';
import type { Option } from '../OptionList';
import { ProjectMonogram } from '../ProjectMonogram';
import { OptionSheet } from './OptionSheet';

export const ALL_PROJECTS_LABEL = 'All projects';

interface ProjectSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  projects: Project[];
  value: Value;
  onChange: (projectId: Value) => void;
}

function convertToOption(project: Project): Option<string> {
  return {
    value: project.id,
    label: project.name,
    detail: project.status === 'archived' ? 'Archived' : undefined,
    leading: <ProjectMonogram project={project} />,
  };
}

/** Chooses a record's project. An archived project is listed only while it is the value. */
export function ProjectPickerSheet({ projects, ...props }: ProjectSheetProps<string>): ReactNode {
  const choices = projects.filter(({ id, status }) => status === 'active' || id === props.value);
  return <OptionSheet {...props} title="Project" options={choices.map(convertToOption)} />;
}

/** Filters by one project, archived ones included. Null is all projects. */
export function ProjectFilterSheet({
  projects,
  ...props
}: ProjectSheetProps<string | null>): ReactNode {
  const options: Option<string | null>[] = [
    { value: null, label: ALL_PROJECTS_LABEL, leading: <IconTile icon="albums-outline" /> },
    ...projects.filter(({ status }) => status === 'active').map(convertToOption),
    ...projects.filter(({ status }) => status === 'archived').map(convertToOption),
  ];
  return <OptionSheet {...props} title="Filter by project" options={options} />;
}
