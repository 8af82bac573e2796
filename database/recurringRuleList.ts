import type { Project } from '@/domain/project';
import { getNextOccurrenceDate } from '@/domain/recurrence';
import type { RecurringRule } from '@/domain/recurringRule';
import type { SqlReader } from '@/types/database';
import { indexById } from '@/utils/collections';

import { listProjects } from './projects';
import { listRecurringRules } from './recurringRules';

export interface RuleListItem extends RecurringRule {
  /** In the order of the shares. */
  projects: Project[];
  nextDate: string;
}

/** Returns every rule, by ascending next date. */
export async function loadRuleList(reader: SqlReader): Promise<RuleListItem[]> {
  const projectsById = indexById(await listProjects(reader));
  const rules = await listRecurringRules(reader);
  return rules
    .map((rule) => ({
      ...rule,
      projects: rule.shares.flatMap(({ projectId }) => projectsById.get(projectId) ?? []),
      nextDate: getNextOccurrenceDate(rule),
    }))
    .sort((first, second) => Date.parse(first.nextDate) - Date.parse(second.nextDate));
}
