import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { TextButton } from '@/components/common/TextButton';
import { NEW_PROJECT_ACTION } from '@/components/dashboard/newProjectAction';
import { formatDateRange } from '@/components/period/periodLabels';
import type { DateRange } from '@/domain/dateRange';

export function NoRecordsState({ hasActiveProject }: { hasActiveProject: boolean }): ReactNode {
  return (
    <EmptyState
      icon="stats-chart-outline"
      title="Log time or money to see insights"
      message="See your profit over time, the return on each project and where your hours go."
      action={
        hasActiveProject
          ? {
              label: 'Log time',
              icon: 'time-outline',
              onPress: () => router.navigate('/time-entry'),
            }
          : NEW_PROJECT_ACTION
      }
    >
      {hasActiveProject && (
        <TextButton
          label="Add an expense or income"
          onPress={() => router.navigate('/transaction')}
        />
      )}
    </EmptyState>
  );
}

interface EmptyRangeStateProps {
  /** Null is all time. */
  range: DateRange | null;
  /** Undefined is all projects. */
  projectName: string | undefined;
  onShowAllTime: () => void;
  onShowAllProjects: () => void;
}

export function EmptyRangeState({
  range,
  projectName,
  onShowAllTime,
  onShowAllProjects,
}: EmptyRangeStateProps): ReactNode {
  const subject = projectName === undefined ? 'You have' : `“${projectName}” has`;
  const periodText = range ? `for\n${formatDateRange(range)}` : 'yet';
  return (
    <EmptyState
      icon="calendar-clear-outline"
      tone="neutral"
      title={range ? 'Nothing in this period' : 'Nothing for this project'}
      message={`${subject} nothing logged ${periodText}.`}
      action={
        range
          ? { label: 'Show all time', onPress: onShowAllTime }
          : { label: 'Show all projects', onPress: onShowAllProjects }
      }
    />
  );
}
