import {
  listEntriesStartingAt,
  listEntriesStartingOn,
  type StoredEntry,
} from '@/database/timeImport';
import { getCalendarDate } from '@/domain/calendarDate';
import type { EntryDraft } from '@/domain/csv/entryDraft';
import { normalizeName } from '@/domain/text';
import type { SqlReader } from '@/types/database';
import { groupItems } from '@/utils/collections';

import { type ProgressListener, runInBatches } from '../batchRunner';

interface ImportRow {
  draft: EntryDraft;
  project: { name: string };
  activity: { id: string };
}

/** Projects are compared by name, because a file cannot distinguish two that have the same one. */
type ComparedFields = Omit<StoredEntry, 'id'>;

function getComparedFields({ draft, project, activity }: ImportRow): ComparedFields {
  const { startMs, endMs, note } = draft;
  return { projectName: project.name, activityId: activity.id, startMs, endMs, note };
}

function getSpanKey({ projectName, activityId, startMs, endMs }: ComparedFields): string {
  return `${startMs} ${endMs} ${activityId} ${normalizeName(projectName)}`;
}

function getContentKey({ projectName, activityId, startMs, endMs, note }: ComparedFields): string {
  const date = getCalendarDate(startMs);
  return JSON.stringify([date, endMs - startMs, activityId, normalizeName(projectName), note]);
}

/**
 * Returns the rows that have the project, activity, start and end of a stored entry. Assigned times
 * change when a file is sorted or edited, so rows that have them are first paired one to one with
 * stored entries of the same date, project, activity, length and note.
 */
export async function findDuplicates(
  reader: SqlReader,
  rows: ImportRow[],
  onProgress?: ProgressListener,
): Promise<Set<ImportRow>> {
  const duplicates = new Set<ImportRow>();
  const pairedEntryIds = new Set<string>();
  const isUnpaired = ({ id }: StoredEntry): boolean => !pairedEntryIds.has(id);

  async function matchByContent(batch: ImportRow[]): Promise<void> {
    const dates = batch.map(({ draft }) => getCalendarDate(draft.startMs));
    const entries = await listEntriesStartingOn(reader, dates);
    const entriesByKey = groupItems(entries.filter(isUnpaired), getContentKey);
    for (const row of batch) {
      const entry = entriesByKey.get(getContentKey(getComparedFields(row)))?.shift();
      if (!entry) continue;
      pairedEntryIds.add(entry.id);
      duplicates.add(row);
    }
  }

  async function matchBySpan(batch: ImportRow[]): Promise<void> {
    const startsMs = batch.map(({ draft }) => draft.startMs);
    const entriesByKey = groupItems(await listEntriesStartingAt(reader, startsMs), getSpanKey);
    for (const row of batch) {
      const entries = entriesByKey.get(getSpanKey(getComparedFields(row)));
      if (entries && (!row.draft.hasAssignedTimes || entries.some(isUnpaired))) duplicates.add(row);
    }
  }

  await runInBatches(
    rows.filter(({ draft }) => draft.hasAssignedTimes),
    matchByContent,
  );
  await runInBatches(rows, matchBySpan, onProgress);
  return duplicates;
}
