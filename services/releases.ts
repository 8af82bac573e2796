import { getProject } from '@/database/projects';
import {
  deleteReleases,
  findRelease,
  insertReleases,
  listProjectReleases,
  updateRelease,
} from '@/database/releases';
import { createChangelogFile } from '@/domain/changelogFile';
import { type Release, type ReleaseInput, releaseInputSchema } from '@/domain/release';
import { validateInput, ValidationError } from '@/domain/validation';

import { ALREADY_DELETED_MESSAGE, requireProject } from './references';
import type { ServiceContext } from './serviceContext';

/** Updates the release that has `input.id`, or creates it. */
export async function saveRelease(context: ServiceContext, input: ReleaseInput): Promise<void> {
  const values = validateInput(releaseInputSchema, input);
  await context.database.write(async (writer) => {
    await requireProject(writer, values.projectId);
    const storedRelease = await findRelease(writer, values.id);
    if (storedRelease) await updateRelease(writer, { ...storedRelease, ...values });
    else await insertReleases(writer, [{ ...values, createdAtMs: Date.now() }]);
  });
}

/** Returns the deleted release, for `restoreRelease`. */
export function deleteRelease(context: ServiceContext, id: string): Promise<Release> {
  return context.database.write(async (writer) => {
    const release = await findRelease(writer, id);
    if (!release) throw new ValidationError(ALREADY_DELETED_MESSAGE);
    await deleteReleases(writer, [id]);
    return release;
  });
}

export function restoreRelease(context: ServiceContext, release: Release): Promise<void> {
  return context.database.write(async (writer) => {
    await requireProject(writer, release.projectId);
    await insertReleases(writer, [release]);
  });
}

/** Opens the share sheet with the project's changelog as a Markdown file. */
export async function shareChangelog(context: ServiceContext, projectId: string): Promise<void> {
  const file = await context.database.read(async (reader) => {
    const project = await getProject(reader, projectId);
    return createChangelogFile(project.name, await listProjectReleases(reader, projectId));
  });
  await context.fileTransfer.shareFile(file);
}
