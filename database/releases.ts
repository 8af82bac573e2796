import type { Release } from '@/domain/release';
import type { SqlReader, SqlWriter } from '@/types/database';

import { deleteRows, insertRows, type Row, updateRow } from './rows';

const SELECT_RELEASES = `
  SELECT id, project_id AS projectId, version, shipped_on AS shippedOn,
    what_shipped AS whatShipped, why, created_at_ms AS createdAtMs
  FROM releases`;

const NEWEST_FIRST = 'ORDER BY shipped_on DESC, created_at_ms DESC, id';

function convertToRow(release: Release): Row {
  return {
    id: release.id,
    project_id: release.projectId,
    version: release.version,
    shipped_on: release.shippedOn,
    what_shipped: release.whatShipped,
    why: release.why,
    created_at_ms: release.createdAtMs,
  };
}

/** Returns the releases of every project, newest first. */
export function listReleases(reader: SqlReader): Promise<Release[]> {
  return reader.getAll<Release>(`${SELECT_RELEASES} ${NEWEST_FIRST}`);
}

/** Returns one project's releases, newest first. */
export function listProjectReleases(reader: SqlReader, projectId: string): Promise<Release[]> {
  return reader.getAll<Release>(`${SELECT_RELEASES} WHERE project_id = ? ${NEWEST_FIRST}`, [
    projectId,
  ]);
}

/** Returns the newest release of each project that has shipped one by `today`. */
export function listLatestReleases(reader: SqlReader, today: string): Promise<Release[]> {
  return reader.getAll<Release>(
    `${SELECT_RELEASES} WHERE id IN (
       SELECT (
         SELECT id FROM releases WHERE project_id = projects.id AND shipped_on <= ?
         ${NEWEST_FIRST} LIMIT 1
       ) FROM projects
     )`,
    [today],
  );
}

export async function countProjectReleases(reader: SqlReader, projectId: string): Promise<number> {
  const [row] = await reader.getAll<{ releaseCount: number }>(
    'SELECT count(*) AS releaseCount FROM releases WHERE project_id = ?',
    [projectId],
  );
  return row?.releaseCount ?? 0;
}

export async function findRelease(reader: SqlReader, id: string): Promise<Release | null> {
  const [release] = await reader.getAll<Release>(`${SELECT_RELEASES} WHERE id = ?`, [id]);
  return release ?? null;
}

export function insertReleases(writer: SqlWriter, releases: Release[]): Promise<void> {
  return insertRows(writer, 'releases', releases.map(convertToRow));
}

export function updateRelease(writer: SqlWriter, release: Release): Promise<void> {
  return updateRow(writer, 'releases', convertToRow(release));
}

export function deleteReleases(writer: SqlWriter, ids: string[]): Promise<void> {
  return deleteRows(writer, 'releases', ids);
}
