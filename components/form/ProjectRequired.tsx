import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { NEW_PROJECT_ACTION } from '@/components/dashboard/newProjectAction';

import { FormLayout } from './FormLayout';

interface ProjectRequiredProps {
  /** The title of the form that this replaces. */
  title: string;
  message: string;
}

/** Replaces the form of a new record while there is no active project. */
export function ProjectRequired({ title, message }: ProjectRequiredProps): ReactNode {
  return (
    <FormLayout title={title}>
      <EmptyState
        icon="folder-open-outline"
        title="Create a project first"
        message={message}
        action={NEW_PROJECT_ACTION}
      />
    </FormLayout>
  );
}
