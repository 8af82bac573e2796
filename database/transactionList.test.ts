import type { Transaction } from '@/domain/transaction';
import { buildProject, buildRecurringRule, buildTransaction } from '@/test/builders';
import { countStatements } from '@/test/statements';
import { createTestContext, type TestContext } from '@/test/testContext';

import {
  EMPTY_TRANSACTION_FILTER,
  loadTransactionPage,
  type TransactionFilter,
  type TransactionListItem,
} from './transactionList';

const projects = ['Inkwell', 'Trailmark', 'Über'].map((name) => buildProject({ name }));
const [inkwell, trailmark] = projects;
const rule = buildRecurringRule(projects, { frequency: 'yearly' });

const TRANSACTIONS = [
  buildTransaction(projects, { note: 'Server', category: 'Hosting', recurringRuleId: rule.id }),
  buildTransaction([inkwell], {
    note: 'Payout',
    type: 'income',
    amountMinor: 50_000,
    createdAtMs: 1,
  }),
  buildTransaction([trailmark], { note: 'Écran', amountMinor: 1200, date: '2027-01-10' }),
  buildTransaction([inkwell], { note: `50% 'off_sale"`, date: '2026-12-31' }),
];

function createContext(transactions: Transaction[] = TRANSACTIONS) {
  return createTestContext({ records: { projects, recurringRules: [rule], transactions } });
}

function loadPage(
  { database }: TestContext,
  overrides: Partial<TransactionFilter> = {},
  limit = 60,
  cursor: TransactionListItem | null = null,
) {
  const filter = { ...EMPTY_TRANSACTION_FILTER, ...overrides };
  return database.read((reader) => loadTransactionPage(reader, { filter, cursor, limit }));
}

async function listNotes(filter: Partial<TransactionFilter>) {
  return (await loadPage(await createContext(), filter)).map((item) => item.note);
}

test('orders by date and then by creation time, newest first', async () => {
  expect(await listNotes({})).toEqual(TRANSACTIONS.map((transaction) => transaction.note));
});

test('filters by type', async () => {
  expect(await listNotes({ type: 'income' })).toEqual(['Payout']);
});

test('includes both ends of a date range', async () => {
  const range = { startDate: '2027-01-10', endDate: '2027-01-21' };
  expect(await listNotes({ range })).toEqual(['Server', 'Payout', 'Écran']);
});

test('marks an occurrence with the frequency of its rule', async () => {
  const items = await loadPage(await createContext());
  expect(items.map((item) => item.frequency)).toEqual(['yearly', null, null, null]);
});

test('a project filter shows and sums that project’s part of a shared expense', async () => {
  expect(await loadPage(await createContext(), { projectId: trailmark.id })).toMatchObject([
    { amountMinor: 10_000, projectAmountMinor: 3333, dayTotalMinor: -3333 },
    { amountMinor: 1200, projectAmountMinor: null, dayTotalMinor: -1200 },
  ]);
});

describe('search', () => {
  test.each([
    ['a note', ' serv', ['Server']],
    ['a note with a non-ASCII letter in another case', 'éCRAN', ['Écran']],
    ['a category', 'HOST', ['Server']],
    ['a project', 'trail', ['Server', 'Écran']],
    ['a project with a non-ASCII letter in another case', 'über', ['Server']],
  ])('matches %s', async (_description, searchText, expectedNotes) => {
    expect(await listNotes({ searchText })).toEqual(expectedNotes);
  });

  test.each(['%', '_', "'", '"'])('treats %s as ordinary text', async (searchText) => {
    expect(await listNotes({ searchText })).toEqual([`50% 'off_sale"`]);
  });

  test('applies together with the filters', async () => {
    const filter = { searchText: 'inkwell', type: 'expense', projectId: trailmark.id } as const;
    expect(await listNotes(filter)).toEqual(['Server']);
  });
});

describe('day totals', () => {
  test('include the matches on later pages', async () => {
    expect(await loadPage(await createContext(), {}, 1)).toMatchObject([{ dayTotalMinor: 40_000 }]);
  });

  test.each([{ type: 'income' as const }, { searchText: 'payout' }])(
    'follow %j',
    async (filter) => {
      const items = await loadPage(await createContext(), filter);
      expect(items).toMatchObject([{ dayTotalMinor: 50_000 }]);
    },
  );
});

describe('paging', () => {
  const tiedTransactions = Array.from({ length: 30 }, () => buildTransaction(projects));

  test('returns each transaction once when dates and creation times are equal', async () => {
    const context = await createContext(tiedTransactions);
    const firstPage = await loadPage(context, {}, 20);
    const secondPage = await loadPage(context, {}, 20, firstPage.at(-1));
    expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(
      tiedTransactions.map(({ id }) => id).sort(),
    );
  });

  test('runs the same number of statements for any page size', async () => {
    const context = await createContext(tiedTransactions);
    const countPageStatements = (limit: number) =>
      countStatements(context, () => loadPage(context, {}, limit));

    expect(await countPageStatements(30)).toBe(await countPageStatements(1));
  });
});
