import { listReleases } from '@/database/releases';
import { ValidationError } from '@/domain/validation';
import { buildProject, buildRelease } from '@/test/builders';
import { advanceClock } from '@/test/clock';
import { createTestContext } from '@/test/testContext';

import { deleteRelease, restoreRelease, saveRelease, shareChangelog } from './releases';

const project = buildProject();

test('saveRelease creates a release with trimmed text and the current time', async () => {
  const context = await createTestContext({ records: { projects: [project] } });
  const input = buildRelease(project, { version: ' 1.2 ', createdAtMs: 0 });

  await saveRelease(context, input);

  expect(await context.database.read(listReleases)).toEqual([
    { ...input, version: '1.2', createdAtMs: Date.now() },
  ]);
});

test('saveRelease keeps the creation time of an edited release', async () => {
  const release = buildRelease(project);
  const context = await createTestContext({
    records: { projects: [project], releases: [release] },
  });
  advanceClock(5000);

  await saveRelease(context, { ...release, why: 'Faster' });

  expect(await context.database.read(listReleases)).toEqual([{ ...release, why: 'Faster' }]);
});

test('saveRelease stores one release for two concurrent calls', async () => {
  const context = await createTestContext({ records: { projects: [project] } });
  const input = buildRelease(project);

  await Promise.all([saveRelease(context, input), saveRelease(context, input)]);

  expect(await context.database.read(listReleases)).toHaveLength(1);
});

test.each([
  ['Say what shipped', { whatShipped: ' \n ' }],
  ['Use at most 20 characters', { version: '1'.repeat(21) }],
  ['Use at most 2,000 characters', { why: 'a'.repeat(2001) }],
  ['Enter a valid date', { shippedOn: '2027-02-30' }],
  ['Choose a project', { projectId: '' }],
  ['Its project has been deleted', { projectId: buildProject().id }],
])('saveRelease rejects with "%s"', async (message, overrides) => {
  const context = await createTestContext({ records: { projects: [project] } });

  const result = saveRelease(context, buildRelease(project, overrides));

  await expect(result).rejects.toEqual(new ValidationError(message));
});

test('restoreRelease restores the identical record', async () => {
  const release = buildRelease(project);
  const context = await createTestContext({
    records: { projects: [project], releases: [release] },
  });
  const deletedRelease = await deleteRelease(context, release.id);
  advanceClock(5000);

  await restoreRelease(context, deletedRelease);

  expect(await context.database.read(listReleases)).toEqual([release]);
});

test('deleteRelease rejects an unknown id', async () => {
  const context = await createTestContext();

  await expect(deleteRelease(context, 'unknown')).rejects.toThrow('It has already been deleted');
});

test('shareChangelog shares only the project’s releases, newest first', async () => {
  const otherProject = buildProject({ name: 'Trailmark' });
  const releases = [
    buildRelease(project, { version: '1.0', shippedOn: '2026-05-01' }),
    buildRelease(project, { version: '1.1', shippedOn: '2026-06-01' }),
    buildRelease(otherProject, { version: '9.0' }),
  ];
  const context = await createTestContext({
    records: { projects: [project, otherProject], releases },
  });

  await shareChangelog(context, project.id);

  const [file] = context.fileTransfer.sharedFiles;
  expect(file.content.match(/^## .*/gm)).toEqual(['## 1.1 – 2026-06-01', '## 1.0 – 2026-05-01']);
});
