import { listActivities } from '@/database/activities';
import { findProject } from '@/database/projects';
import {
  deleteTimeEntries,
  findTimeEntry,
  insertTimeEntries,
  updateTimeEntry,
} from '@/database/timeEntries';
import type { Project } from '@/domain/project';
import {
  selectRateSnapshot,
  type TimeEntry,
  type TimeEntryInput,
  timeEntryInputSchema,
} from '@/domain/timeEntry';
import { validateInput, ValidationError } from '@/domain/validation';
import type { SqlReader } from '@/types/database';

import type { ServiceContext } from './serviceContext';

/** Returns the entry's project. It or the activity can be deleted while a pane or Undo is open. */
async function validateReferences(reader: SqlReader, entry: TimeEntryInput): Promise<Project> {
  const project = await findProject(reader, entry.projectId);
  if (!project) throw new ValidationError('Its project has been deleted.');
  const activities = await listActivities(reader);
  if (!activities.some(({ id }) => id === entry.activityId)) {
    throw new ValidationError('Its activity has been deleted.');
  }
  return project;
}

/** Updates the entry that has `id`, or creates a manual entry with that id. */
export async function saveTimeEntry(
  context: ServiceContext,
  id: string,
  input: TimeEntryInput,
): Promise<void> {
  const fields = validateInput(timeEntryInputSchema, input);
  await context.database.write(async (writer) => {
    const project = await validateReferences(writer, fields);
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
    if (!entry) throw new ValidationError('It has already been deleted.');
    await deleteTimeEntries(writer, [id]);
    return entry;
  });
}

export function restoreTimeEntry(context: ServiceContext, entry: TimeEntry): Promise<void> {
  return context.database.write(async (writer) => {
    await validateReferences(writer, entry);
    await insertTimeEntries(writer, [entry]);
  });
}
