import { TOTAL_SHARE_BP } from '@/constants/limits';
import type { SqlReader } from '@/types/database';

/** What deleting or archiving a project affects. */
export interface ProjectUsage {
  entryCount: number;
  durationMs: number;
  releaseCount: number;
  incomeMinor: number;
  /** Expenses that belong to this project alone. */
  ownExpenseMinor: number;
  /** This project's part of the expenses that it shares. */
  sharedExpenseMinor: number;
  recurringRuleCount: number;
}

export async function getProjectUsage(reader: SqlReader, projectId: string): Promise<ProjectUsage> {
  const sumAllocations = (condition: string): string =>
    `(SELECT total(amount_minor) FROM allocations WHERE project_id = $projectId AND ${condition})`;
  const [usage] = await reader.getAll<ProjectUsage>(
    `SELECT count(*) AS entryCount, total(end_ms - start_ms - paused_ms) AS durationMs,
       (SELECT count(*) FROM releases WHERE project_id = $projectId) AS releaseCount,
       ${sumAllocations("type = 'income'")} AS incomeMinor,
       ${sumAllocations(`type = 'expense' AND share_bp = ${TOTAL_SHARE_BP}`)} AS ownExpenseMinor,
       ${sumAllocations(`type = 'expense' AND share_bp < ${TOTAL_SHARE_BP}`)} AS sharedExpenseMinor,
       (SELECT count(*) FROM recurring_shares WHERE project_id = $projectId) AS recurringRuleCount
     FROM completed_time_entries WHERE project_id = $projectId`,
    { $projectId: projectId },
  );
  if (!usage) throw new Error(`The usage query for project ${projectId} returned no row`);
  return usage;
}
