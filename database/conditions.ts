import { normalizeSearchText } from '@/domain/text';
import type { SqlValue } from '@/types/database';

/** A SQL condition with the values of its named parameters. */
export interface Condition {
  sql: string;
  parameters: Record<`$${string}`, SqlValue>;
}

/** Omits null conditions. With none left, the result is true. */
export function joinConditions(
  conditions: (Condition | null)[],
  operator: 'AND' | 'OR',
): Condition {
  const operands = conditions.filter((condition) => condition !== null);
  return {
    sql: operands.map(({ sql }) => `(${sql})`).join(` ${operator} `) || 'true',
    parameters: Object.fromEntries(
      operands.flatMap(({ parameters }) => Object.entries(parameters)),
    ),
  };
}

/**
 * Returns, as a JSON array, the ids of the records whose name contains `searchKey`. Returns null
 * when there is none, so that the caller can omit a comparison for every row.
 */
export function findMatchingIdsJson(
  records: { id: string; name: string }[],
  searchKey: string,
): string | null {
  const matches = records.filter(({ name }) => normalizeSearchText(name).includes(searchKey));
  return matches.length === 0 ? null : JSON.stringify(matches.map(({ id }) => id));
}
