import type { Release } from '@/domain/release';
import type { SqlReader, SqlWriter } from '@/types/database';

import { insertRows, type Row, updateRow } from './rows';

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

export function insertReleases(writer: SqlWriter, releases: Release[]): Promise<void> {
  return insertRows(writer, 'releases', releases.map(convertToRow));
}

export function updateRelease(writer: SqlWriter, release: Release): Promise<void> {
  return updateRow(writer, 'releases', convertToRow(release));
}
