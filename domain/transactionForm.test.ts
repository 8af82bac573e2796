import { buildProject, buildShares } from '@/test/builders';

import { listProjectChoices, selectInitialShares } from './transactionForm';

const archived = buildProject({ status: 'archived' });
const [first, second] = [buildProject(), buildProject()];
const projects = [archived, first, second];

describe('selectInitialShares', () => {
  test('repeats the last split', () => {
    const lastShares = buildShares([second, first], [7000, 3000]);
    expect(selectInitialShares(projects, lastShares)).toEqual(lastShares);
  });

  test('re-splits the last split without an archived project', () => {
    const lastShares = buildShares(projects, [5000, 3000, 2000]);
    const expectedShares = buildShares([first, second], [6000, 4000]);
    expect(selectInitialShares(projects, lastShares)).toEqual(expectedShares);
  });

  test('prefers the requested project to the last split', () => {
    const shares = selectInitialShares(projects, buildShares([first]), second.id);
    expect(shares).toEqual(buildShares([second]));
  });

  test('ignores a requested project that is archived', () => {
    const shares = selectInitialShares(projects, buildShares([second]), archived.id);
    expect(shares).toEqual(buildShares([second]));
  });

  test('defaults to the first active project', () => {
    expect(selectInitialShares(projects, [])).toEqual(buildShares([first]));
  });
});

describe('listProjectChoices', () => {
  test('omits archived projects', () => {
    expect(listProjectChoices(projects, [])).toEqual([first, second]);
  });

  test('starts with the initial projects in their stored order', () => {
    const choices = listProjectChoices(projects, [second.id, archived.id]);
    expect(choices).toEqual([second, archived, first]);
  });
});
