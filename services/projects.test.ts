import { listProjects } from '@/database/projects';
import { listRecurringRules } from '@/database/recurringRules';
import { findTransaction } from '@/database/transactions';
import {
  buildActivity,
  buildProject,
  buildRecurringRule,
  buildSession,
  buildTransaction,
} from '@/test/builders';
import { expectAtomicity } from '@/test/statements';
import { createTestContext } from '@/test/testContext';

import { archiveProject, restoreProject, saveProject } from './projects';

const project = buildProject();
const otherProject = buildProject({ name: 'Trailmark' });
const details = {
  name: 'Renamed',
  color: '#0B8F87',
  hourlyRateMinor: 0,
  monthlyBudgetMinutes: null,
};

test('saveProject twice with one id creates one project', async () => {
  const context = await createTestContext();

  await Promise.all([
    saveProject(context, project.id, details),
    saveProject(context, project.id, details),
  ]);

  expect(await context.database.read(listProjects)).toMatchObject([details]);
});

test('saveProject keeps the status and the creation time', async () => {
  const archivedProject = { ...project, status: 'archived' };
  const context = await createTestContext({ records: { projects: [archivedProject] } });

  const savedProject = await saveProject(context, project.id, details);

  expect(savedProject).toEqual({ ...archivedProject, ...details, updatedAtMs: Date.now() });
});

test('saveProject writes the details and a new status in one transaction', async () => {
  const context = await createTestContext({ records: { projects: [project] } });
  const changes = { ...details, status: 'archived' };

  await expectAtomicity(context, () => saveProject(context, project.id, changes));

  expect(await context.database.read(listProjects)).toMatchObject([changes]);
});

test('archiveProject rejects a project that is being tracked', async () => {
  const activity = buildActivity();
  const context = await createTestContext({
    records: {
      projects: [project],
      activities: [activity],
      deepWorkSessions: [buildSession(project, activity)],
    },
  });

  await expect(archiveProject(context, project.id)).rejects.toThrow('Stop tracking');
});

test('archiveProject re-splits recurring rules', async () => {
  const projects = [project, otherProject];
  const context = await createTestContext({
    records: { projects, recurringRules: [buildRecurringRule(projects)] },
  });

  await archiveProject(context, project.id);

  const [rule] = await context.database.read(listRecurringRules);
  expect(rule.shares).toEqual([{ projectId: otherProject.id, shareBp: 10_000 }]);
});

test('archiveProject keeps past expenses as they are', async () => {
  const projects = [project, otherProject];
  const expense = buildTransaction(projects);
  const context = await createTestContext({ records: { projects, transactions: [expense] } });

  await archiveProject(context, project.id);

  expect(await context.database.read((reader) => findTransaction(reader, expense.id))).toEqual(
    expense,
  );
});

test('restoreProject makes an archived project active', async () => {
  const context = await createTestContext({
    records: { projects: [{ ...project, status: 'archived' }] },
  });

  await restoreProject(context, project.id);

  expect(await context.database.read(listProjects)).toMatchObject([{ status: 'active' }]);
});
