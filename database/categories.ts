import { findCommonCategory } from '@/domain/category';
import { normalizeSearchText } from '@/domain/text';
import type { Transaction } from '@/domain/transaction';
import type { SqlReader } from '@/types/database';

/**
 * Returns the established spelling of `category`. The transaction with `id` does not count, so
 * the only use of a category can be respelt.
 */
export async function resolveCategory(
  reader: SqlReader,
  { id, type, category }: Pick<Transaction, 'id' | 'type' | 'category'>,
): Promise<string> {
  const [row] = await reader.getAll<{ category: string }>(
    'SELECT category FROM transactions WHERE type = ? AND category_key = ? AND id != ? LIMIT 1',
    [type, normalizeSearchText(category), id],
  );
  return row?.category ?? findCommonCategory(type, category) ?? category;
}
