import { buildProject, buildShares } from '@/test/builders';

import { listProjectChoices, selectInitialShares } from './transactionForm';

const archivedProject = buildProject({ status: 'archived' });
const [firstProject, secondProject] = [buildProject(), buildProject()];
const projects = [archivedProject, firstProject, secondProject];

describe('selectInitialShares', () => {
  test('repeats the last split', () => {
    const lastShares = buildShares([secondProject, firstProject], [7000, 3000]);
    expect(selectInitialShares(projects, lastShares)).toEqual(lastShares);
  });

  test('re-splits the last split without an archived project', () => {
    const lastShares = buildShares(projects, [5000, 3000, 2000]);
    const expectedShares = buildShares([firstProject, secondProject], [6000, 4000]);
    expect(selectInitialShares(projects, lastShares)).toEqual(expectedShares);
  });

  test('prefers the requested project to the last split', () => {
    const shares = selectInitialShares(projects, buildShares([firstProject]), secondProject.id);
    expect(shares).toEqual(buildShares([secondProject]));
  });

  test('ignores a requested project that is archived', () => {
    const shares = selectInitialShares(projects, buildShares([secondProject]), archivedProject.id);
    expect(shares).toEqual(buildShares([secondProject]));
  });

  test('defaults to the first active project', () => {
    expect(selectInitialShares(projects, [])).toEqual(buildShares([firstProject]));
  });
});

describe('listProjectChoices', () => {
  test('omits archived projects', () => {
    expect(listProjectChoices(projects, [])).toEqual([firstProject, secondProject]);
  });

  test('starts with the initial projects in their stored order', () => {
    const choices = listProjectChoices(projects, [secondProject.id, archivedProject.id]);
    expect(choices).toEqual([secondProject, archivedProject, firstProject]);
  });
});
