import { findMappingError } from '@/domain/csv/columnMapping';
import type { ExcludedRow } from '@/domain/csv/csvRows';
import { createSlotAllocator, resolveSlot } from '@/domain/csv/dayLayout';
import { type EntryDraft, resolveRow } from '@/domain/csv/entryDraft';
import {
  detectConventions,
  type ImportOptions,
  type ImportQuestion,
  type ValueFormats,
} from '@/domain/csv/fileConventions';
import { createRowParser } from '@/domain/csv/rowParser';
import { ValidationError } from '@/domain/validation';

import { type ProgressListener, runInBatches } from '../batchRunner';
import { scaleProgress } from './progress';
import type { CsvTable } from './readCsvTable';

/** Every row of the table is in exactly one of the two lists. Both are in file order. */
export interface TableConversion {
  drafts: EntryDraft[];
  rejectedRows: ExcludedRow[];
  formats: ValueFormats;
}

/** Converts the rows of `table` to entries, unless the user must decide something first. */
export async function convertTable(
  table: CsvTable,
  options: ImportOptions,
  onProgress?: ProgressListener,
): Promise<TableConversion | { question: ImportQuestion }> {
  const mappingError = findMappingError(options.mapping);
  if (mappingError) return { question: { kind: 'mapping', message: mappingError } };
  const rejectedRows = [...table.malformedRows];

  /** Maps `rows`, and rejects each one for which `convertRow` throws a ValidationError. */
  async function convertRows<Input extends { line: number }, Output>(
    rows: Input[],
    convertRow: (row: Input) => Output,
    onPassProgress: ProgressListener,
  ): Promise<Output[]> {
    const outputs: Output[] = [];
    function addOutput(row: Input): void {
      try {
        outputs.push(convertRow(row));
      } catch (error) {
        if (!(error instanceof ValidationError)) throw error;
        rejectedRows.push({ line: row.line, reason: error.message });
      }
    }
    await runInBatches(rows, (batch) => batch.forEach(addOutput), onPassProgress);
    return outputs;
  }

  const parseRow = createRowParser(table.headers, options.mapping);
  const parsedRows = await convertRows(table.rows, parseRow, scaleProgress(onProgress, 0, 0.6));
  const detection = detectConventions(table.headers, parsedRows, options);
  if ('question' in detection) return detection;

  const allocateSlot = createSlotAllocator();
  const draftsAndSlots = await convertRows(
    parsedRows,
    (row) => {
      const draft = resolveRow(row, detection.conventions);
      return 'startMs' in draft ? draft : allocateSlot(draft);
    },
    scaleProgress(onProgress, 0.6, 0.9),
  );
  const drafts = await convertRows(
    draftsAndSlots,
    (item) => ('startMs' in item ? item : resolveSlot(item)),
    scaleProgress(onProgress, 0.9, 1),
  );
  rejectedRows.sort((first, second) => first.line - second.line);
  return { drafts, rejectedRows, formats: detection.formats };
}
