import { z } from 'zod';

import { instantSchema } from './calendarDate';
import { mapRecordKinds } from './recordKinds';
import type { Records } from './records';
import { type Settings, settingsSchema } from './settings';
import { ValidationError } from './validation';

// docs/backup-format.md describes the file.

const BACKUP_FORMAT = 'worthwhile-backup';
const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;

const FOREIGN_FILE_MESSAGE =
  'This file isn’t a Worthwhile backup. Choose a file made with “Export all data”.';

/** The blocking token and authorization are valid on one device only, so they are left out. */
const portableSettingsSchema = settingsSchema.omit({
  distractionSelection: true,
  blockingAuthorized: true,
});

type PortableSettings = z.infer<typeof portableSettingsSchema>;

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerVersionSchema = z.object({ version: z.number().gt(BACKUP_VERSION) });

const headerSchema = formatSchema.extend({
  version: z.literal(BACKUP_VERSION),
  exportedAtMs: instantSchema,
  settings: portableSettingsSchema,
});

const recordListSchema = z.custom<unknown[]>(Array.isArray, 'The list is missing');

const documentSchema = headerSchema.extend({
  records: z.object(mapRecordKinds(() => recordListSchema)),
});

type BackupHeader = z.infer<typeof headerSchema>;

/** A backup that has passed every check. */
export interface Backup extends BackupHeader {
  records: Records;
}

export function selectPortableSettings(settings: Settings): PortableSettings {
  return portableSettingsSchema.parse(settings);
}

export function createBackupHeader(settings: Settings, nowMs: number): BackupHeader {
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAtMs: nowMs,
    settings: selectPortableSettings(settings),
  };
}

/** Returns the predicate of a sentence that names the first issue's field and rule. */
export function describeSchemaError({ issues: [issue] }: z.ZodError): string {
  if (!issue || issue.path.length === 0) return 'isn’t a record';
  return `has an error in “${issue.path.join('.')}” (${issue.message})`;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (text.trim() === '') throw new ValidationError('This file is empty.');
    const message = text.includes(`"${BACKUP_FORMAT}"`)
      ? 'This backup is incomplete or damaged. It isn’t valid JSON, so it was probably cut short or edited.'
      : FOREIGN_FILE_MESSAGE;
    throw new ValidationError(message, { cause: error });
  }
}

/** Validates everything in `text` except the individual records. Throws a ValidationError. */
export function parseBackupDocument(text: string): z.infer<typeof documentSchema> {
  const value = parseJson(text);
  if (!formatSchema.safeParse(value).success) throw new ValidationError(FOREIGN_FILE_MESSAGE);
  if (newerVersionSchema.safeParse(value).success) {
    throw new ValidationError(
      'This backup was made by a newer version of Worthwhile. Update the app to restore it.',
    );
  }
  const result = documentSchema.safeParse(value);
  if (result.success) return result.data;
  throw new ValidationError(`This backup ${describeSchemaError(result.error)}.`);
}
