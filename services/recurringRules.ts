import { v4 as createUuid } from 'uuid';

import { resolveCategory } from '@/database/categories';
import { listProjects } from '@/database/projects';
import {
  deleteRecurringRules,
  findRecurringRule,
  insertRecurringRules,
  listRecurringRules,
  updateRecurringRule,
} from '@/database/recurringRules';
import { insertTransactions } from '@/database/transactions';
import { removeProjectShare } from '@/domain/allocation';
import { getCalendarDate } from '@/domain/calendarDate';
import { listDueDates } from '@/domain/recurrence';
import { findNextDateError, type RecurringRule, recurringRuleSchema } from '@/domain/recurringRule';
import type { Transaction } from '@/domain/transaction';
import { validateInput, ValidationError } from '@/domain/validation';
import type { SqlReader, SqlWriter } from '@/types/database';
import { indexById } from '@/utils/collections';

import type { ServiceContext } from './serviceContext';

function createOccurrence(rule: RecurringRule, date: string): Transaction {
  return {
    id: createUuid(),
    type: rule.type,
    amountMinor: rule.amountMinor,
    category: rule.category,
    note: rule.note,
    date,
    allocations: rule.shares.map((share) => ({ id: createUuid(), ...share })),
    recurringRuleId: rule.id,
    // The form suggests the last created split, which must be one that the user entered.
    createdAtMs: rule.createdAtMs,
  };
}

/** `lastOccurrenceDate` advances in the same transaction, so no occurrence is added twice. */
async function addDueOccurrences(writer: SqlWriter, today: string): Promise<void> {
  for (const rule of await listRecurringRules(writer)) {
    const occurrences = listDueDates(rule, today).map((date) => createOccurrence(rule, date));
    const lastOccurrence = occurrences.at(-1);
    if (!lastOccurrence) continue;
    await insertTransactions(writer, occurrences);
    await updateRecurringRule(writer, { ...rule, lastOccurrenceDate: lastOccurrence.date });
  }
}

async function assertProjectsActive(reader: SqlReader, { shares }: RecurringRule): Promise<void> {
  const projectsById = indexById(await listProjects(reader));
  if (shares.some(({ projectId }) => projectsById.get(projectId)?.status !== 'active')) {
    throw new ValidationError('Only active projects can have recurring transactions');
  }
}

/** Stores a new rule and adds its due occurrences. */
export async function startRecurringRule(
  writer: SqlWriter,
  rule: RecurringRule,
  today: string,
): Promise<void> {
  await assertProjectsActive(writer, rule);
  await insertRecurringRules(writer, [rule]);
  await addDueOccurrences(writer, today);
}

/** Turns every due occurrence into a transaction. */
export function catchUpRecurringRules(context: ServiceContext): Promise<void> {
  return context.database.write((writer) => addDueOccurrences(writer, getCalendarDate(Date.now())));
}

/** Changes future occurrences. Those already due are added first, with the previous values. */
export function editRecurringRule(
  context: ServiceContext,
  changedRule: RecurringRule,
): Promise<void> {
  const today = getCalendarDate(Date.now());
  return context.database.write(async (writer) => {
    await addDueOccurrences(writer, today);
    const storedRule = await findRecurringRule(writer, changedRule.id);
    if (!storedRule) throw new ValidationError('This transaction no longer repeats');
    const rule = validateInput(recurringRuleSchema, {
      ...changedRule,
      category: await resolveCategory(writer, changedRule),
      // A catch-up can have run since the caller read the rule.
      lastOccurrenceDate: storedRule.lastOccurrenceDate,
    });
    const isRescheduled =
      rule.startDate !== storedRule.startDate || rule.frequency !== storedRule.frequency;
    const dateError = isRescheduled ? findNextDateError(storedRule, rule.startDate) : null;
    if (dateError) throw new ValidationError(dateError);
    await assertProjectsActive(writer, rule);
    await updateRecurringRule(writer, rule);
    await addDueOccurrences(writer, today);
  });
}

/** Deletes a rule. Its transactions remain, including those that are due today. */
export function stopRecurringRule(context: ServiceContext, id: string): Promise<void> {
  return context.database.write(async (writer) => {
    await addDueOccurrences(writer, getCalendarDate(Date.now()));
    await deleteRecurringRules(writer, [id]);
  });
}

/**
 * Re-splits the future occurrences of a project's rules, and stops a rule with no project left.
 * Occurrences that are due by `today` are added first, with the previous split.
 */
export async function removeProjectFromRules(
  writer: SqlWriter,
  projectId: string,
  today: string,
): Promise<void> {
  await addDueOccurrences(writer, today);
  for (const rule of await listRecurringRules(writer)) {
    const shares = removeProjectShare(rule.shares, projectId);
    if (shares.length === rule.shares.length) continue;
    if (shares.length === 0) await deleteRecurringRules(writer, [rule.id]);
    else await updateRecurringRule(writer, { ...rule, shares });
  }
}
