import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { format } from 'date-fns/format';

import { listEntryRowIds, listTimeExportRecords } from '@/database/csvExport';
import { detectMapping } from '@/domain/csv/columnMapping';
import type { ImportOptions } from '@/domain/csv/fileConventions';
import { convertTable, type TableConversion } from '@/services/csv/convertTable';
import { importEntries, previewImport } from '@/services/csv/importTime';
import { readCsvTable } from '@/services/csv/readCsvTable';

import { createPickedFile } from './fakes/FakeFileTransfer';
import type { TestContext } from './testContext';

export const FULL_RANGE = { startDate: '1970-01-01', endDate: '2099-12-31' };

export function readCsvFixture(name: string): string {
  return readFileSync(join(__dirname, 'fixtures/csv', name), 'utf8');
}

export function readTable(text: string | Uint8Array) {
  return readCsvTable(createPickedFile('time.csv', text));
}

/** Returns the conversion or the question. The detected mapping is the default. */
export async function convertText(text: string, options: Partial<ImportOptions> = {}) {
  const table = await readTable(text);
  return convertTable(table, { mapping: detectMapping(table.headers), ...options });
}

export async function previewText(context: TestContext, text: string) {
  const table = await readTable(text);
  const outcome = await previewImport(context, table, { mapping: detectMapping(table.headers) });
  if ('question' in outcome) throw new Error(`Unexpected question: ${outcome.question.message}`);
  return outcome;
}

export async function importText(context: TestContext, text: string) {
  return importEntries(context, (await previewText(context, text)).drafts);
}

/** Returns every completed entry with its project and activity names, oldest first. */
export function listStoredEntries(context: TestContext) {
  return context.database.read(async (reader) =>
    listTimeExportRecords(reader, await listEntryRowIds(reader, FULL_RANGE)),
  );
}

/** Returns each draft's local start and end: "2024-03-04 09:00:00 – 2024-03-04 10:30:00". */
export function formatSpans({ drafts }: Pick<TableConversion, 'drafts'>): string[] {
  return drafts.map(({ startMs, endMs }) =>
    [startMs, endMs].map((instantMs) => format(instantMs, 'yyyy-MM-dd HH:mm:ss')).join(' – '),
  );
}
