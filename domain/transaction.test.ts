import { buildProject, buildTransaction } from '@/test/builders';

import { transactionSchema } from './transaction';

const [first, second] = [buildProject(), buildProject()];

describe('transactionSchema', () => {
  test('accepts a shared expense without a category', () => {
    const expense = buildTransaction([first, second], { category: '' });
    expect(transactionSchema.parse(expense)).toEqual(expense);
  });

  test.each([
    ['Choose a project', buildTransaction([])],
    ['Shares must total 100 %', buildTransaction([first, second], { sharesBp: [6000, 3000] })],
    ['A project can have only one share', buildTransaction([first, first])],
    [
      'Income belongs to exactly one project',
      buildTransaction([first, second], { type: 'income' }),
    ],
    ['Enter an amount above 0', buildTransaction([first], { amountMinor: 0 })],
    ['Enter a valid date', buildTransaction([first], { date: '2027-02-29' })],
    ['Use at most 2000 characters', buildTransaction([first], { note: 'x'.repeat(2001) })],
  ])('reports "%s"', (expectedMessage, transaction) => {
    expect(transactionSchema.safeParse(transaction).error.issues[0].message).toBe(expectedMessage);
  });
});
