import type { RecurringRule } from '@/domain/recurringRule';
import { buildProject, buildRecurringRule, buildShares } from '@/test/builders';
import { setClock, setTimeZone } from '@/test/clock';
import { readRecurringRules, readTransactionDates, readTransactions } from '@/test/moneyRecords';
import { expectAtomicity } from '@/test/statements';
import { createTestContext, type TestContext } from '@/test/testContext';

import {
  catchUpRecurringRules,
  editRecurringRule,
  removeProjectFromRules,
  stopRecurringRule,
} from './recurringRules';
import { deleteTransaction } from './transactions';

const DUE_DATES = ['2026-11-05', '2026-12-05', '2027-01-05'];

const projects = [buildProject(), buildProject(), buildProject()];
const [firstProject, secondProject, thirdProject] = projects;
const rule = buildRecurringRule(projects, {
  startDate: '2026-11-05',
  sharesBp: [5000, 3000, 2000],
  category: 'Hosting',
  note: 'Server',
});

function createContext(recurringRules: RecurringRule[] = [rule]) {
  return createTestContext({ records: { projects, recurringRules } });
}

async function catchUpOn(context: TestContext, date: string) {
  setClock(`${date}T12:00`);
  await catchUpRecurringRules(context);
}

describe('catchUpRecurringRules', () => {
  test('copies the amount, category, note and split to an occurrence', async () => {
    const context = await createContext();
    await catchUpOn(context, '2026-11-05');
    const { type, amountMinor, category, note, shares } = rule;
    expect(await readTransactions(context)).toMatchObject([
      { type, amountMinor, category, note, allocations: shares, recurringRuleId: rule.id },
    ]);
  });

  test('adds yearly income', async () => {
    const income = buildRecurringRule([firstProject], { type: 'income', frequency: 'yearly' });
    const context = await createContext([income]);
    await catchUpOn(context, '2028-06-01');
    expect(await readTransactions(context)).toMatchObject([
      { type: 'income', date: '2027-01-21' },
      { type: 'income', date: '2028-01-21' },
    ]);
  });

  test('adds every occurrence after ten years without a launch', async () => {
    const context = await createContext();
    await catchUpOn(context, '2036-11-04');
    expect(await readTransactions(context)).toHaveLength(120);
  });

  test('uses the local date, not the UTC date', async () => {
    setTimeZone('America/Los_Angeles');
    setClock('2026-11-04T23:30');
    const context = await createContext();
    await catchUpRecurringRules(context);
    expect(await readTransactions(context)).toEqual([]);
  });

  test('adds each occurrence once when two catch-ups run concurrently', async () => {
    const context = await createContext();
    await Promise.all([catchUpRecurringRules(context), catchUpRecurringRules(context)]);
    expect(await readTransactionDates(context)).toEqual(DUE_DATES);
  });

  test('adds each occurrence once when the clock moves back and forward again', async () => {
    const context = await createContext();
    for (const date of ['2027-01-21', '2026-11-20', '2027-01-21']) await catchUpOn(context, date);
    expect(await readTransactionDates(context)).toEqual(DUE_DATES);
  });

  test('does not add a deleted occurrence again', async () => {
    const context = await createContext();
    await catchUpRecurringRules(context);
    await deleteTransaction(context, (await readTransactions(context))[2].id);
    await catchUpOn(context, '2027-02-05');
    expect(await readTransactionDates(context)).toEqual(['2026-11-05', '2026-12-05', '2027-02-05']);
  });

  test('adds each occurrence once after a failure at any statement', async () => {
    const context = await createContext([rule, buildRecurringRule([secondProject])]);

    await expectAtomicity(context, () => catchUpRecurringRules(context));

    expect(await readTransactionDates(context)).toEqual([...DUE_DATES, '2027-01-21']);
  });
});

describe('editRecurringRule', () => {
  test('changes only the occurrences that are not due yet', async () => {
    const context = await createContext();
    await editRecurringRule(context, { ...rule, amountMinor: 12_000 });
    await catchUpOn(context, '2027-02-05');
    const amountsMinor = (await readTransactions(context)).map(({ amountMinor }) => amountMinor);
    expect(amountsMinor).toEqual([10_000, 10_000, 10_000, 12_000]);
  });

  test('adds an occurrence that the changed schedule makes due', async () => {
    const context = await createContext();
    await editRecurringRule(context, { ...rule, startDate: '2027-01-20' });
    expect(await readTransactionDates(context)).toEqual([...DUE_DATES, '2027-01-20']);
  });

  test('rejects a schedule that does not start after the last occurrence', async () => {
    const result = editRecurringRule(await createContext(), { ...rule, startDate: '2027-01-05' });
    await expect(result).rejects.toThrow('Choose a date after the last one, 5\u00a0Jan\u00a02027');
  });

  test('rejects a rule that has been stopped', async () => {
    const result = editRecurringRule(await createContext([]), rule);
    await expect(result).rejects.toThrow('This transaction no longer repeats');
  });
});

test('stopRecurringRule keeps the past occurrences and adds no later one', async () => {
  const context = await createContext();
  await stopRecurringRule(context, rule.id);
  await catchUpOn(context, '2027-06-01');
  expect(await readTransactionDates(context)).toEqual(DUE_DATES);
});

describe('removeProjectFromRules', () => {
  async function removeFirstProject(rules: RecurringRule[]) {
    const context = await createContext(rules);
    await context.database.write((writer) =>
      removeProjectFromRules(writer, firstProject.id, '2026-11-30'),
    );
    return context;
  }

  test('re-splits a shared rule proportionally', async () => {
    const [{ shares }] = await readRecurringRules(await removeFirstProject([rule]));
    expect(shares).toEqual(buildShares([secondProject, thirdProject], [6000, 4000]));
  });

  test('adds due occurrences with the previous split', async () => {
    const context = await removeFirstProject([rule]);
    expect(await readTransactions(context)).toMatchObject([{ allocations: rule.shares }]);
  });

  test('stops a rule that has no project left', async () => {
    const context = await removeFirstProject([buildRecurringRule([firstProject])]);
    expect(await readRecurringRules(context)).toEqual([]);
  });

  test('does not change the rules of other projects', async () => {
    const otherRule = buildRecurringRule([thirdProject, secondProject], { sharesBp: [3333, 6667] });
    expect(await readRecurringRules(await removeFirstProject([otherRule]))).toEqual([otherRule]);
  });
});
