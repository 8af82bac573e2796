import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLiveTracker, useTrackerActions } from '@/contexts/TrackerContext';
import { getProjectUsage, type ProjectUsage } from '@/database/projectUsage';
import type { Project } from '@/domain/project';
import { useAction } from '@/hooks/useAction';
import { deleteProject } from '@/services/deleteProject';
import { archiveProject, restoreProject } from '@/services/projects';
import { dismissToasts, showToast } from '@/utils/feedback/toasts';

import { DeletionSummary } from './DeletionSummary';
import { STATUS_CHANGE_MESSAGES } from './statusMessages';

const TRACKER_NAMES = { timer: 'running timer', deepWork: 'Deep Work session' };

interface ProjectActions {
  /** Shows the archive dialog and stops the project's tracker. Resolves to false if cancelled. */
  prepareArchiving: (project: Project) => Promise<boolean>;
  archiveProject: (project: Project) => Promise<void>;
  restoreProject: (project: Project) => Promise<void>;
  deleteProject: (project: Project) => Promise<void>;
}

function RecurringNotice({ usage }: { usage: ProjectUsage }): ReactNode {
  if (usage.recurringRuleCount === 0) return null;
  return (
    <Notice
      tone="accent"
      icon="repeat"
      message="Its own recurring transactions stop. Shared ones are split between the other projects."
    />
  );
}

/** Returns the actions that change whether a project exists or is active, with their dialogs. */
export function useProjectActions(onDeleted?: () => void): ProjectActions {
  const services = useServices();
  const showDialog = useDialog();
  const tracker = useLiveTracker();
  const { stopTracker } = useTrackerActions();

  const loadUsage = (project: Project): Promise<ProjectUsage> =>
    services.database.read((reader) => getProjectUsage(reader, project.id));
  const getTrackerName = (project: Project): string | null =>
    tracker?.project.id === project.id ? TRACKER_NAMES[tracker.kind] : null;

  async function prepareArchiving(project: Project): Promise<boolean> {
    const usage = await loadUsage(project);
    const trackerName = getTrackerName(project);
    const choice = await showDialog({
      title: `Archive ${project.name}?`,
      message:
        'It leaves the Dashboard and takes no new records, but still counts in your totals. You can restore it at any time.',
      details: (
        <>
          {trackerName && (
            <Notice tone="warning" message={`Its ${trackerName} is stopped and saved first.`} />
          )}
          <RecurringNotice usage={usage} />
        </>
      ),
      actions: [{ choice: 'archive', label: 'Archive' }],
    });
    if (choice === null) return false;
    return trackerName === null || stopTracker();
  }

  const archiveAction = useAction('Couldn’t archive the project', async (project: Project) => {
    if (!(await prepareArchiving(project))) return;
    await archiveProject(services, project.id);
    showToast(STATUS_CHANGE_MESSAGES.archived);
  });

  const restoreAction = useAction('Couldn’t restore the project', async (project: Project) => {
    await restoreProject(services, project.id);
    showToast(STATUS_CHANGE_MESSAGES.active);
  });

  const deleteAction = useAction('Couldn’t delete the project', async (project: Project) => {
    const usage = await loadUsage(project);
    const trackerName = getTrackerName(project);
    const archiveChoice = {
      choice: 'archive',
      label: 'Archive instead',
      variant: 'secondary',
    } as const;
    const choice = await showDialog({
      title: `Delete ${project.name}?`,
      message: 'This deletes the project and its records. It can’t be undone.',
      details: (
        <>
          <DeletionSummary usage={usage} />
          {trackerName && <Notice tone="warning" message={`Its ${trackerName} is discarded.`} />}
          <RecurringNotice usage={usage} />
        </>
      ),
      confirmationText: project.name,
      actions: [
        { choice: 'delete', label: 'Delete for good', variant: 'destructive' },
        ...(project.status === 'active' ? [archiveChoice] : []),
      ],
    });
    if (choice === 'archive') await archiveAction.run(project);
    if (choice !== 'delete') return;
    await deleteProject(services, project.id);
    onDeleted?.();
    // A pending Undo could restore a record of the deleted project.
    dismissToasts();
    showToast('Project deleted');
  });

  return {
    prepareArchiving,
    archiveProject: archiveAction.run,
    restoreProject: restoreAction.run,
    deleteProject: deleteAction.run,
  };
}
