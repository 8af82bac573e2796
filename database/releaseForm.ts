import type { Project } from '@/domain/project';
import type { Release } from '@/domain/release';
import type { SqlReader } from '@/types/database';

import { listProjects } from './projects';
import { findRelease } from './releases';

export interface ReleaseFormData {
  /** Null when the form creates a release. */
  release: Release | null;
  projects: Project[];
}

/** Returns null when `releaseId` is given and no release has it. */
export async function loadReleaseFormData(
  reader: SqlReader,
  releaseId: string | undefined,
): Promise<ReleaseFormData | null> {
  const release = releaseId ? await findRelease(reader, releaseId) : null;
  if (releaseId && !release) return null;
  return { release, projects: await listProjects(reader) };
}
