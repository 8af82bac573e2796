import type { DeepWorkSession } from '@/domain/deepWork';
import type { SqlParameters, SqlReader, SqlWriter } from '@/types/database';

import { insertRows, type Row, updateRow } from './rows';

type BooleanField = 'blockingRequested' | 'blockingApplied';
type SelectedSession = Omit<DeepWorkSession, BooleanField> & Record<BooleanField, number>;

export const SESSION_IS_LIVE = "state IN ('running', 'paused')";
export const SESSION_HAS_ENDED = "state IN ('completed', 'ended_early')";

function convertToRow(session: DeepWorkSession): Row {
  return {
    id: session.id,
    project_id: session.projectId,
    activity_id: session.activityId,
    planned_minutes: session.plannedMinutes,
    started_at_ms: session.startedAtMs,
    paused_ms: session.pausedMs,
    paused_at_ms: session.pausedAtMs,
    state: session.state,
    blocking_requested: Number(session.blockingRequested),
    blocking_applied: Number(session.blockingApplied),
  };
}

async function selectSessions(
  reader: SqlReader,
  condition: string,
  parameters?: SqlParameters,
): Promise<DeepWorkSession[]> {
  const rows = await reader.getAll<SelectedSession>(
    `SELECT id, project_id AS projectId, activity_id AS activityId,
       planned_minutes AS plannedMinutes, started_at_ms AS startedAtMs, paused_ms AS pausedMs,
       paused_at_ms AS pausedAtMs, state, blocking_requested AS blockingRequested,
       blocking_applied AS blockingApplied
     FROM deep_work_sessions WHERE ${condition} ORDER BY started_at_ms, id`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    blockingRequested: row.blockingRequested === 1,
    blockingApplied: row.blockingApplied === 1,
  }));
}

export function listEndedSessions(reader: SqlReader): Promise<DeepWorkSession[]> {
  return selectSessions(reader, SESSION_HAS_ENDED);
}

export async function findSession(reader: SqlReader, id: string): Promise<DeepWorkSession | null> {
  const [session] = await selectSessions(reader, 'id = ?', [id]);
  return session ?? null;
}

export async function findLiveSession(reader: SqlReader): Promise<DeepWorkSession | null> {
  const [session] = await selectSessions(reader, SESSION_IS_LIVE);
  return session ?? null;
}

export function insertSessions(writer: SqlWriter, sessions: DeepWorkSession[]): Promise<void> {
  return insertRows(writer, 'deep_work_sessions', sessions.map(convertToRow));
}

export function updateSession(writer: SqlWriter, session: DeepWorkSession): Promise<void> {
  return updateRow(writer, 'deep_work_sessions', convertToRow(session));
}

export async function updateBlockingApplied(
  writer: SqlWriter,
  id: string,
  isApplied: boolean,
): Promise<void> {
  await writer.run('UPDATE deep_work_sessions SET blocking_applied = ? WHERE id = ?', [
    Number(isApplied),
    id,
  ]);
}

/** Does nothing if the session has ended. */
export async function deleteLiveSession(writer: SqlWriter, id: string): Promise<void> {
  await writer.run(`DELETE FROM deep_work_sessions WHERE id = ? AND ${SESSION_IS_LIVE}`, [id]);
}
