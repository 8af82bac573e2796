import type { TimeEntry } from '@/domain/timeEntry';
import type { EntryChoices } from '@/domain/timeEntryForm';
import type { SqlReader } from '@/types/database';

import { listActivities } from './activities';
import { listProjects } from './projects';
import { findLatestTimeEntry, findTimeEntry } from './timeEntries';

export interface EntryFormData extends EntryChoices {
  /** Null for a new entry. */
  savedEntry: TimeEntry | null;
}

/** With `projectId`, `latestEntry` is that project's. */
export async function loadEntryChoices(
  reader: SqlReader,
  projectId?: string,
): Promise<EntryChoices> {
  return {
    projects: await listProjects(reader),
    activities: await listActivities(reader),
    latestEntry: await findLatestTimeEntry(reader, projectId),
  };
}

/** Returns null when `entryId` is given and no completed entry has it. */
export async function loadEntryFormData(
  reader: SqlReader,
  entryId: string | undefined,
  projectId: string | undefined,
): Promise<EntryFormData | null> {
  const savedEntry = entryId ? await findTimeEntry(reader, entryId) : null;
  if (entryId && !savedEntry) return null;
  return { ...(await loadEntryChoices(reader, projectId)), savedEntry };
}
