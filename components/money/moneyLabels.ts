import { getNoteTitle } from '@/components/list/noteTitle';
import type { Project } from '@/domain/project';
import type { Frequency } from '@/domain/recurringRule';
import type { Transaction, TransactionType } from '@/domain/transaction';

/** What a row shows of a transaction or a recurring rule. */
export interface MoneyRecord extends Pick<Transaction, 'type' | 'category' | 'note'> {
  projects: Project[];
}

export const TYPE_LABELS: Record<TransactionType, string> = {
  expense: 'Expense',
  income: 'Income',
};

export const FREQUENCY_LABELS: Record<Frequency, string> = { monthly: 'Monthly', yearly: 'Yearly' };

export function formatRecordTitle({ note, category, type }: MoneyRecord): string {
  return getNoteTitle(note) || category || TYPE_LABELS[type];
}

/** "Inkwell · Sales" or "3 projects · Hosting". Omits a category that serves as the title. */
export function formatRecordDetail({ projects, note, category }: MoneyRecord): string {
  const projectsText = projects.length > 1 ? `${projects.length} projects` : projects[0]?.name;
  return [projectsText, note && category].filter(Boolean).join(' · ');
}

/** Returns a row's accessibility label, with the texts in their visible order. */
export function formatRecordLabel(
  record: MoneyRecord,
  amountText: string,
  scheduleText: string | null,
): string {
  const parts = [formatRecordTitle(record), formatRecordDetail(record), amountText, scheduleText];
  return parts.filter(Boolean).join(', ');
}
