import { findSession } from '@/database/deepWorkSessions';
import {
  deleteTimeEntries,
  findTimeEntry,
  insertTimeEntries,
  updateTimeEntry,
} from '@/database/timeEntries';
import {
  selectRateSnapshot,
  type TimeEntry,
  type TimeEntryInput,
  timeEntryInputSchema,
} from '@/domain/timeEntry';
import { validateInput, ValidationError } from '@/domain/validation';

import { ALREADY_DELETED_MESSAGE, assertActivityExists, requireProject } from './references';
import type { ServiceContext } from './serviceContext';

/** Updates the entry that has `id`, or creates a manual entry with that id. */
export async function saveTimeEntry(
  context: ServiceContext,
  id: string,
  input: TimeEntryInput,
): Promise<void> {
  const fields = validateInput(timeEntryInputSchema, input);
  await context.database.write(async (writer) => {
    const project = await requireProject(writer, fields.projectId);
    await assertActivityExists(writer, fields.activityId);
    const savedEntry = await findTimeEntry(writer, id);
    const settings = context.settingsStore.getSettings();
    const rateSnapshotMinor = selectRateSnapshot(savedEntry, project, settings);
    if (savedEntry) {
      await updateTimeEntry(writer, { ...savedEntry, ...fields, rateSnapshotMinor });
    } else {
      await insertTimeEntries(writer, [
        { ...fields, id, rateSnapshotMinor, source: 'manual', deepWorkId: null },
      ]);
    }
  });
}

/** Returns the deleted entry, for `restoreTimeEntry`. */
export function deleteTimeEntry(context: ServiceContext, id: string): Promise<TimeEntry> {
  return context.database.write(async (writer) => {
    const entry = await findTimeEntry(writer, id);
    if (!entry) throw new ValidationError(ALREADY_DELETED_MESSAGE);
    await deleteTimeEntries(writer, [id]);
    return entry;
  });
}

/** Undoes a deletion. The link to a session that has been deleted since is dropped. */
export function restoreTimeEntry(context: ServiceContext, entry: TimeEntry): Promise<void> {
  return context.database.write(async (writer) => {
    await requireProject(writer, entry.projectId);
    await assertActivityExists(writer, entry.activityId);
    const session = entry.deepWorkId === null ? null : await findSession(writer, entry.deepWorkId);
    await insertTimeEntries(writer, [{ ...entry, deepWorkId: session?.id ?? null }]);
  });
}
