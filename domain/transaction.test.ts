import { buildProject, buildTransaction } from '@/test/builders';

import { transactionSchema } from './transaction';

const [firstProject, secondProject] = [buildProject(), buildProject()];

describe('transactionSchema', () => {
  test('accepts a shared expense without a category', () => {
    const expense = buildTransaction([firstProject, secondProject], { category: '' });
    expect(transactionSchema.parse(expense)).toEqual(expense);
  });

  test.each([
    ['Choose a project', buildTransaction([])],
    [
      'Shares must total 100 %',
      buildTransaction([firstProject, secondProject], { sharesBp: [6000, 3000] }),
    ],
    ['A project can have only one share', buildTransaction([firstProject, firstProject])],
    [
      'Income belongs to exactly one project',
      buildTransaction([firstProject, secondProject], { type: 'income' }),
    ],
    ['Enter an amount above 0', buildTransaction([firstProject], { amountMinor: 0 })],
    ['Enter a valid date', buildTransaction([firstProject], { date: '2027-02-29' })],
    ['Use at most 2,000 characters', buildTransaction([firstProject], { note: 'x'.repeat(2001) })],
  ])('reports "%s"', (expectedMessage, transaction) => {
    expect(transactionSchema.safeParse(transaction).error.issues[0].message).toBe(expectedMessage);
  });
});
