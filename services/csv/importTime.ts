import { v7 as createOrderedUuid } from 'uuid';

import { insertActivities } from '@/database/activities';
import { insertProjects } from '@/database/projects';
import { deleteTimeEntries, insertTimeEntries } from '@/database/timeEntries';
import { deleteUnusedActivities, deleteUnusedProjects } from '@/database/timeImport';
import type { EntryDraft } from '@/domain/csv/entryDraft';
import type { ImportOptions, ImportQuestion } from '@/domain/csv/fileConventions';
import { getEffectiveRate } from '@/domain/project';
import type { Settings } from '@/domain/settings';
import type { TimeEntry } from '@/domain/timeEntry';

import { type ProgressListener, runInBatches } from '../batchRunner';
import type { ServiceContext } from '../serviceContext';
import { convertTable, type TableConversion } from './convertTable';
import { type ImportPlan, type ImportTotals, planImport, type PlannedEntry } from './planImport';
import { scaleProgress } from './progress';
import type { CsvTable } from './readCsvTable';

export type ImportPreview = TableConversion & ImportPlan & Pick<CsvTable, 'skippedRows'>;

export type PreviewOutcome = ImportPreview | { question: ImportQuestion };

/** What an import added, which is what its undo removes. */
export interface ImportResult {
  totals: ImportTotals;
  entryIds: string[];
  projectIds: string[];
  activityIds: string[];
}

/** Returns what importing `table` would do, or the decision that it needs. Writes nothing. */
export async function previewImport(
  context: ServiceContext,
  table: CsvTable,
  options: ImportOptions,
  onProgress?: ProgressListener,
): Promise<PreviewOutcome> {
  const conversion = await convertTable(table, options, scaleProgress(onProgress, 0, 0.8));
  if ('question' in conversion) return conversion;
  const settings = context.settingsStore.getSettings();
  const plan = await context.database.read((reader) =>
    planImport(reader, conversion.drafts, settings, scaleProgress(onProgress, 0.8, 1)),
  );
  return { ...conversion, ...plan, skippedRows: table.skippedRows };
}

function createEntry({ draft, project, activity }: PlannedEntry, settings: Settings): TimeEntry {
  return {
    // Ascending ids append to the primary key index. Random ones rewrite most of it in each batch.
    id: createOrderedUuid(),
    projectId: project.id,
    activityId: activity.id,
    startMs: draft.startMs,
    endMs: draft.endMs,
    pausedMs: draft.pausedMs,
    source: 'manual',
    rateSnapshotMinor: getEffectiveRate(project, settings),
    note: draft.note,
    deepWorkId: null,
  };
}

/**
 * Adds `drafts`, and the projects and activities that they name, in one transaction. It plans
 * again inside the transaction, so a repeated call or a stale preview adds no duplicate.
 */
export function importEntries(
  context: ServiceContext,
  drafts: EntryDraft[],
  onProgress?: ProgressListener,
): Promise<ImportResult> {
  const settings = context.settingsStore.getSettings();
  return context.database.write(async (writer) => {
    const plan = await planImport(writer, drafts, settings, scaleProgress(onProgress, 0, 0.2));
    await insertProjects(writer, plan.newProjects);
    await insertActivities(writer, plan.newActivities);

    const entryIds: string[] = [];
    async function insertBatch(batch: PlannedEntry[]): Promise<void> {
      const entries = batch.map((plannedEntry) => createEntry(plannedEntry, settings));
      await insertTimeEntries(writer, entries);
      entryIds.push(...entries.map((entry) => entry.id));
    }
    await runInBatches(plan.entries, insertBatch, scaleProgress(onProgress, 0.2, 1));

    return {
      totals: plan.totals,
      entryIds,
      projectIds: plan.newProjects.map((project) => project.id),
      activityIds: plan.newActivities.map((activity) => activity.id),
    };
  });
}

/** Removes an import's entries, and those of its projects and activities that nothing else uses. */
export function undoImport(
  context: ServiceContext,
  { entryIds, projectIds, activityIds }: ImportResult,
  onProgress?: ProgressListener,
): Promise<void> {
  return context.database.write(async (writer) => {
    await runInBatches(entryIds, (ids) => deleteTimeEntries(writer, ids), onProgress);
    await deleteUnusedProjects(writer, projectIds);
    await deleteUnusedActivities(writer, activityIds);
  });
}
