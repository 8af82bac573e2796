import type { Project } from '@/domain/project';

/** The toast after a project has changed to a status. */
export const STATUS_CHANGE_MESSAGES: Record<Project['status'], string> = {
  active: 'Project restored',
  archived: 'Project archived',
};
