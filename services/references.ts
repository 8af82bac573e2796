import { listActivities } from '@/database/activities';
import { findProject } from '@/database/projects';
import type { Project } from '@/domain/project';
import { ValidationError } from '@/domain/validation';
import type { SqlReader } from '@/types/database';

// A record can be deleted while a form or an Undo that refers to it is open.

export const ALREADY_DELETED_MESSAGE = 'It has already been deleted';

export async function requireProject(reader: SqlReader, projectId: string): Promise<Project> {
  const project = await findProject(reader, projectId);
  if (!project) throw new ValidationError('Its project has been deleted');
  return project;
}

export async function assertActivityExists(reader: SqlReader, activityId: string): Promise<void> {
  const activities = await listActivities(reader);
  if (!activities.some(({ id }) => id === activityId)) {
    throw new ValidationError('Its activity has been deleted');
  }
}
