import { normalizeSearchText } from './text';
import type { TransactionType } from './transaction';

const COMMON_CATEGORIES: Record<TransactionType, string[]> = {
  expense: ['Hosting', 'Software', 'Domains', 'Marketing', 'Fees', 'Hardware', 'Contractors'],
  income: ['Sales', 'Subscriptions', 'Sponsorship', 'Ads', 'Consulting'],
};

/** Ignores case and outer spaces. */
export function isSameCategory(first: string, second: string): boolean {
  return normalizeSearchText(first) === normalizeSearchText(second);
}

/** Returns `ownCategories`, then the common categories of `type`, without blanks or duplicates. */
export function listCategoryChoices(type: TransactionType, ownCategories: string[]): string[] {
  const choicesByKey = new Map<string, string>();
  for (const category of [...ownCategories, ...COMMON_CATEGORIES[type]]) {
    const key = normalizeSearchText(category);
    if (key !== '' && !choicesByKey.has(key)) choicesByKey.set(key, category);
  }
  return [...choicesByKey.values()];
}

export function findCommonCategory(type: TransactionType, category: string): string | undefined {
  return COMMON_CATEGORIES[type].find((common) => isSameCategory(common, category));
}
