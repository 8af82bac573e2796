import type { Project } from '@/domain/project';
import type { SqlReader, SqlWriter } from '@/types/database';

import { deleteRows, insertRows, type Row, updateRow } from './rows';

const SELECT_PROJECTS = `
  SELECT id, name, color, hourly_rate_minor AS hourlyRateMinor,
    monthly_budget_minutes AS monthlyBudgetMinutes, status,
    created_at_ms AS createdAtMs, updated_at_ms AS updatedAtMs
  FROM projects`;

function convertToRow(project: Project): Row {
  return {
    id: project.id,
    name: project.name,
    color: project.color,
    hourly_rate_minor: project.hourlyRateMinor,
    monthly_budget_minutes: project.monthlyBudgetMinutes,
    status: project.status,
    created_at_ms: project.createdAtMs,
    updated_at_ms: project.updatedAtMs,
  };
}

/** Returns active and archived projects, oldest first. */
export function listProjects(reader: SqlReader): Promise<Project[]> {
  return reader.getAll<Project>(`${SELECT_PROJECTS} ORDER BY created_at_ms, rowid`);
}

export async function findProject(reader: SqlReader, id: string): Promise<Project | null> {
  const [project] = await reader.getAll<Project>(`${SELECT_PROJECTS} WHERE id = ?`, [id]);
  return project ?? null;
}

/** Like `findProject`, but throws when the project does not exist. */
export async function getProject(reader: SqlReader, id: string): Promise<Project> {
  const project = await findProject(reader, id);
  if (!project) throw new Error(`No project has id ${id}`);
  return project;
}

export function insertProjects(writer: SqlWriter, projects: Project[]): Promise<void> {
  return insertRows(writer, 'projects', projects.map(convertToRow));
}

export function updateProject(writer: SqlWriter, project: Project): Promise<void> {
  return updateRow(writer, 'projects', convertToRow(project));
}

/** Cascades to entries, sessions and releases. Fails while a transaction or rule has a share. */
export function deleteProjects(writer: SqlWriter, ids: string[]): Promise<void> {
  return deleteRows(writer, 'projects', ids);
}
