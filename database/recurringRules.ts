import type { ProjectShare } from '@/domain/allocation';
import type { RecurringRule } from '@/domain/recurringRule';
import type { SqlReader, SqlWriter } from '@/types/database';
import { groupItems } from '@/utils/collections';

import { deleteRows, insertRows, type Row, updateRow } from './rows';

function convertToRow(rule: RecurringRule): Row {
  return {
    id: rule.id,
    type: rule.type,
    amount_minor: rule.amountMinor,
    category: rule.category,
    note: rule.note,
    frequency: rule.frequency,
    start_date: rule.startDate,
    last_occurrence_date: rule.lastOccurrenceDate,
    created_at_ms: rule.createdAtMs,
  };
}

function convertToShareRows(rule: RecurringRule): Row[] {
  return rule.shares.map((share, position) => ({
    rule_id: rule.id,
    position,
    project_id: share.projectId,
    share_bp: share.shareBp,
  }));
}

/** Returns every rule, oldest first. */
export async function listRecurringRules(reader: SqlReader): Promise<RecurringRule[]> {
  const rules = await reader.getAll<Omit<RecurringRule, 'shares'>>(
    `SELECT id, type, amount_minor AS amountMinor, category, note, frequency,
       start_date AS startDate, last_occurrence_date AS lastOccurrenceDate,
       created_at_ms AS createdAtMs
     FROM recurring_rules ORDER BY created_at_ms, rowid`,
  );
  const shareRows = await reader.getAll<ProjectShare & { ruleId: string }>(
    `SELECT rule_id AS ruleId, project_id AS projectId, share_bp AS shareBp
     FROM recurring_shares ORDER BY position`,
  );
  const shareRowsByRuleId = groupItems(shareRows, (row) => row.ruleId);
  return rules.map((rule) => {
    const ownRows = shareRowsByRuleId.get(rule.id) ?? [];
    return { ...rule, shares: ownRows.map(({ projectId, shareBp }) => ({ projectId, shareBp })) };
  });
}

export async function findRecurringRule(
  reader: SqlReader,
  id: string,
): Promise<RecurringRule | null> {
  return (await listRecurringRules(reader)).find((rule) => rule.id === id) ?? null;
}

export async function insertRecurringRules(
  writer: SqlWriter,
  rules: RecurringRule[],
): Promise<void> {
  await insertRows(writer, 'recurring_rules', rules.map(convertToRow));
  await insertRows(writer, 'recurring_shares', rules.flatMap(convertToShareRows));
}

export async function updateRecurringRule(writer: SqlWriter, rule: RecurringRule): Promise<void> {
  await updateRow(writer, 'recurring_rules', convertToRow(rule));
  await writer.run('DELETE FROM recurring_shares WHERE rule_id = ?', [rule.id]);
  await insertRows(writer, 'recurring_shares', convertToShareRows(rule));
}

/** Deletes rules. Their transactions remain, without the link to the rule. */
export function deleteRecurringRules(writer: SqlWriter, ids: string[]): Promise<void> {
  return deleteRows(writer, 'recurring_rules', ids);
}
