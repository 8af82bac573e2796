import type { Project } from '@/domain/project';
import { archiveProject, restoreProject } from '@/services/projects';
import type { ServiceContext } from '@/services/serviceContext';
import { showToast } from '@/utils/feedback/toasts';

/** Archives or restores the project with `projectId`, then shows the result in a toast. */
export async function changeProjectStatus(
  services: ServiceContext,
  projectId: string,
  status: Project['status'],
): Promise<void> {
  if (status === 'archived') {
    await archiveProject(services, projectId);
    showToast('Project archived');
  } else {
    await restoreProject(services, projectId);
    showToast('Project restored');
  }
}
