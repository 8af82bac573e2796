import type { ReactNode } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { useLiveTracker, useTrackerActions } from '@/contexts/TrackerContext';
import type { Project } from '@/domain/project';
import { useAction } from '@/hooks/useAction';

interface QuickStartButtonProps {
  project: Pick<Project, 'id' | 'name'>;
  variant?: 'filled' | 'outlined';
}

/** Starts a timer for `project`, or stops the tracker that is live for it. */
export function QuickStartButton({
  project,
  variant = 'filled',
}: QuickStartButtonProps): ReactNode {
  const { startTimer, stopTracker } = useTrackerActions();
  const isTracked = useLiveTracker()?.project.id === project.id;
  // Start and Stop are one action here, so that a double tap does not undo itself.
  const toggleAction = useAction('Couldn’t change the timer', () =>
    isTracked ? stopTracker() : startTimer({ projectId: project.id }),
  );

  return (
    <IconButton
      icon={isTracked ? 'stop' : 'play'}
      iconSize={18}
      label={isTracked ? `Stop tracking ${project.name}` : `Start timer for ${project.name}`}
      variant={isTracked ? 'trackerTint' : variant}
      onPress={toggleAction.run}
    />
  );
}
