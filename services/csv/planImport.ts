import { v4 as createUuid } from 'uuid';

import { MAX_ACTIVITY_NAME_LENGTH, MAX_PROJECT_NAME_LENGTH } from '@/constants/limits';
import { listActivities } from '@/database/activities';
import { listProjects } from '@/database/projects';
import { type Activity, activitySchema } from '@/domain/activity';
import type { EntryDraft } from '@/domain/csv/entryDraft';
import {
  createNameResolver,
  type NameResolver,
  type ShortenedName,
} from '@/domain/csv/nameResolver';
import {
  getEffectiveRate,
  type Project,
  projectSchema,
  selectProjectColor,
} from '@/domain/project';
import type { Settings } from '@/domain/settings';
import { calculateTimeCost } from '@/domain/timeCost';
import { getEntryDurationMs } from '@/domain/timeEntry';
import { validateInput } from '@/domain/validation';
import type { SqlReader } from '@/types/database';

import { type ProgressListener, runInBatches } from '../batchRunner';
import { findDuplicates } from './findDuplicates';

export interface PlannedEntry {
  draft: EntryDraft;
  project: Project;
  activity: Activity;
}

export interface ImportTotals {
  entryCount: number;
  durationMs: number;
  costMinor: number;
  /** Infinite while `entryCount` is 0. */
  firstStartMs: number;
  lastStartMs: number;
}

/** What an import would add to the current data. */
export interface ImportPlan {
  entries: PlannedEntry[];
  duplicates: PlannedEntry[];
  totals: ImportTotals;
  newProjects: Project[];
  newActivities: Activity[];
  shortenedNames: ShortenedName[];
}

function createProjectResolver(projects: Project[]): NameResolver<Project> {
  const nowMs = Date.now();
  const usedColors = projects.map((project) => project.color);
  const activeFirst = [...projects].sort(
    (first, second) => Number(second.status === 'active') - Number(first.status === 'active'),
  );
  return createNameResolver(activeFirst, MAX_PROJECT_NAME_LENGTH, (name) => {
    const color = selectProjectColor(usedColors);
    usedColors.push(color);
    return validateInput(projectSchema, {
      id: createUuid(),
      name,
      color,
      hourlyRateMinor: null,
      monthlyBudgetMinutes: null,
      status: 'active',
      createdAtMs: nowMs,
      updatedAtMs: nowMs,
    });
  });
}

function createActivityResolver(activities: Activity[]): NameResolver<Activity> {
  return createNameResolver(activities, MAX_ACTIVITY_NAME_LENGTH, (name) =>
    validateInput(activitySchema, { id: createUuid(), name, archived: false }),
  );
}

async function sumEntries(entries: PlannedEntry[], settings: Settings): Promise<ImportTotals> {
  const totals = {
    entryCount: entries.length,
    durationMs: 0,
    costMinor: 0,
    firstStartMs: Infinity,
    lastStartMs: -Infinity,
  };
  await runInBatches(entries, (batch) => {
    for (const { draft, project } of batch) {
      const durationMs = getEntryDurationMs(draft);
      totals.durationMs += durationMs;
      totals.costMinor += calculateTimeCost(durationMs, getEffectiveRate(project, settings));
      totals.firstStartMs = Math.min(totals.firstStartMs, draft.startMs);
      totals.lastStartMs = Math.max(totals.lastStartMs, draft.startMs);
    }
  });
  return totals;
}

/** Matches the names in `drafts` to projects and activities, and separates the duplicates. */
export async function planImport(
  reader: SqlReader,
  drafts: EntryDraft[],
  settings: Settings,
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const projects = createProjectResolver(await listProjects(reader));
  const activities = createActivityResolver(await listActivities(reader));
  const resolveNames = (draft: EntryDraft): PlannedEntry => ({
    draft,
    project: projects.resolveName(draft.projectName),
    activity: activities.resolveName(draft.activityName),
  });

  const rows: PlannedEntry[] = [];
  await runInBatches(drafts, (batch) => rows.push(...batch.map(resolveNames)));
  const duplicates = await findDuplicates(reader, rows, onProgress);
  const entries = rows.filter((row) => !duplicates.has(row));

  return {
    entries,
    duplicates: rows.filter((row) => duplicates.has(row)),
    totals: await sumEntries(entries, settings),
    newProjects: projects.createdRecords,
    newActivities: activities.createdRecords,
    shortenedNames: [...projects.shortenedNames, ...activities.shortenedNames],
  };
}
