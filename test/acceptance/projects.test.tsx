import { screen } from 'expo-router/testing-library';

import { findTransaction } from '@/database/transactions';

import { buildProject, buildTransaction } from '../builders';
import { renderApp } from '../renderApp';
import { fillField, pressButton } from '../userActions';

test('acceptance 11: deleting A allocates an expense shared with B 100 % to B', async () => {
  const [projectA, projectB] = [buildProject({ name: 'A' }), buildProject({ name: 'B' })];
  const expense = buildTransaction([projectA, projectB], { sharesBp: [5000, 5000] });
  const { database } = await renderApp({
    url: `/project?id=${projectA.id}`,
    records: { projects: [projectA, projectB], transactions: [expense] },
  });

  await pressButton('Delete project');
  await fillField('Type “A” to confirm', 'A');
  await pressButton('Delete for good');

  expect(screen.getByText('Project deleted')).toBeOnTheScreen();
  expect(await database.read((reader) => findTransaction(reader, expense.id))).toMatchObject({
    amountMinor: expense.amountMinor,
    allocations: [{ projectId: projectB.id, shareBp: 10_000 }],
  });
});
