import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { NEW_PROJECT_ACTION } from '@/components/dashboard/newProjectAction';
import { useTrackerActions } from '@/contexts/TrackerContext';
import type { Project } from '@/domain/project';

interface NoEntriesProps {
  projects: Project[];
  onLogTime: () => void;
}

export function NoEntries({ projects, onLogTime }: NoEntriesProps): ReactNode {
  const { openTrackerSheet } = useTrackerActions();
  const hasActiveProject = projects.some(({ status }) => status === 'active');
  const startAction: ButtonProps = {
    label: 'Start timer',
    icon: 'play',
    onPress: () => openTrackerSheet({ mode: 'timer' }),
  };

  return (
    <EmptyState
      icon="time-outline"
      title="No time logged yet"
      message={
        hasActiveProject
          ? 'Your hours appear here day by day, with what they cost.'
          : 'Create a project, then track the hours that go into it.'
      }
      action={hasActiveProject ? startAction : NEW_PROJECT_ACTION}
    >
      {hasActiveProject && <Button label="Log time" variant="secondary" onPress={onLogTime} />}
    </EmptyState>
  );
}

export function NoEntrySelected({ onLogTime }: Pick<NoEntriesProps, 'onLogTime'>): ReactNode {
  return (
    <EmptyState
      icon="time-outline"
      tone="neutral"
      title="Nothing selected"
      message="Choose an entry to edit it here."
      action={{ label: 'Log time', variant: 'secondary', onPress: onLogTime }}
    />
  );
}
