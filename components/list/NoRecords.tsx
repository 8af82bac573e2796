import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import type { IconName } from '@/components/common/Icon';
import { NEW_PROJECT_ACTION } from '@/components/dashboard/newProjectAction';
import type { Project } from '@/domain/project';

interface NoRecordsProps {
  projects: Project[];
  icon: IconName;
  title: string;
  message: string;
  /** Replaces `message` when none of `projects` is active. */
  noProjectMessage: string;
  action: ButtonProps;
  secondaryAction: ButtonProps;
}

/** The empty state of a list without records. Without an active project, it offers to create one. */
export function NoRecords({
  projects,
  noProjectMessage,
  secondaryAction,
  ...stateProps
}: NoRecordsProps): ReactNode {
  if (!projects.some(({ status }) => status === 'active')) {
    return <EmptyState {...stateProps} message={noProjectMessage} action={NEW_PROJECT_ACTION} />;
  }
  return (
    <EmptyState {...stateProps}>
      <Button {...secondaryAction} variant="secondary" />
    </EmptyState>
  );
}
