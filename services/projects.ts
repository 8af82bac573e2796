import { findLiveTracker } from '@/database/liveTracker';
import { findProject, getProject, insertProjects, updateProject } from '@/database/projects';
import { getCalendarDate } from '@/domain/calendarDate';
import { type Project, projectSchema } from '@/domain/project';
import type { ProjectDetails } from '@/domain/projectForm';
import { validateInput, ValidationError } from '@/domain/validation';
import type { SqlWriter } from '@/types/database';

import { removeProjectFromRules } from './recurringRules';
import type { ServiceContext } from './serviceContext';

async function prepareForArchive(writer: SqlWriter, id: string, nowMs: number): Promise<void> {
  const tracker = await findLiveTracker(writer);
  if (tracker?.project.id === id) throw new ValidationError('Stop tracking this project first');
  await removeProjectFromRules(writer, id, getCalendarDate(nowMs));
}

/**
 * Updates the project with `id`, or creates it. Past entries keep their rate snapshots. A change of
 * `status` to archived has the effects of `archiveProject`.
 */
export function saveProject(
  context: ServiceContext,
  id: string,
  details: ProjectDetails & Partial<Pick<Project, 'status'>>,
): Promise<Project> {
  const nowMs = Date.now();
  return context.database.write(async (writer) => {
    const storedProject = await findProject(writer, id);
    const project = validateInput(projectSchema, {
      ...(storedProject ?? { id, status: 'active', createdAtMs: nowMs }),
      ...details,
      updatedAtMs: nowMs,
    });
    if (storedProject?.status === 'active' && project.status === 'archived') {
      await prepareForArchive(writer, id, nowMs);
    }
    await (storedProject ? updateProject(writer, project) : insertProjects(writer, [project]));
    return project;
  });
}

/** Archives a project and removes it from recurring rules. Its tracker must be stopped first. */
export function archiveProject(context: ServiceContext, id: string): Promise<void> {
  const nowMs = Date.now();
  return context.database.write(async (writer) => {
    const project = await getProject(writer, id);
    await prepareForArchive(writer, id, nowMs);
    await updateProject(writer, { ...project, status: 'archived', updatedAtMs: nowMs });
  });
}

export function restoreProject(context: ServiceContext, id: string): Promise<void> {
  return context.database.write(async (writer) => {
    const project = await getProject(writer, id);
    await updateProject(writer, { ...project, status: 'active', updatedAtMs: Date.now() });
  });
}
