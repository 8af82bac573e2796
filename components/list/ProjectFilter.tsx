import type { ReactNode } from 'react';

import { Chip } from '@/components/common/Chip';
import { ALL_PROJECTS_LABEL, ProjectFilterSheet } from '@/components/common/overlay/ProjectSheet';
import { TextButton } from '@/components/common/TextButton';
import type { Project } from '@/domain/project';
import { useDisclosure } from '@/hooks/useDisclosure';

interface ProjectFilterProps {
  projects: Project[];
  /** Null is all projects. */
  value: string | null;
  onChange: (projectId: string | null) => void;
  variant?: 'chip' | 'text';
}

/** A dropdown button with the filtered project's name, and the sheet that it opens. */
export function ProjectFilter({ variant = 'chip', ...sheetProps }: ProjectFilterProps): ReactNode {
  const sheet = useDisclosure();
  const project = sheetProps.projects.find(({ id }) => id === sheetProps.value);
  const label = project?.name ?? ALL_PROJECTS_LABEL;
  const buttonProps = {
    label,
    accessibilityLabel: `Filter by project, ${label}`,
    onPress: sheet.open,
  };

  return (
    <>
      {variant === 'chip' ? (
        <Chip {...buttonProps} kind="dropdown" isSelected={project !== undefined} />
      ) : (
        <TextButton {...buttonProps} isDropdown isInline />
      )}
      <ProjectFilterSheet {...sheetProps} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
