import type { Option } from '@/components/common/OptionList';
import { getExcerpt } from '@/domain/csv/cellText';
import type { ImportField } from '@/domain/csv/columnMapping';
import type { DateOrder } from '@/domain/csv/dateCell';
import type { DurationUnit } from '@/domain/durationText';
import type { CsvTable } from '@/services/csv/readCsvTable';

const EXAMPLE_ROW_COUNT = 50;
const MAX_COLUMN_OPTION_COUNT = 100;

/** In display order. */
export const FIELD_LABELS: Record<ImportField, string> = {
  project: 'Project',
  activity: 'Activity',
  tags: 'Tags',
  note: 'Note',
  startDate: 'Date',
  startTime: 'Start time',
  endDate: 'End date',
  endTime: 'End time',
  duration: 'Duration',
  paused: 'Paused time',
  type: 'Work or break',
};

export const DATE_ORDER_OPTIONS: Option<DateOrder>[] = [
  { value: 'dayFirst', label: 'Day first', detail: '03/04 is 3 April' },
  { value: 'monthFirst', label: 'Month first', detail: '03/04 is 4 March' },
  { value: 'yearFirst', label: 'Year first', detail: '25-03-04 is 4 March 2025' },
];

export const DURATION_UNIT_OPTIONS: Option<DurationUnit>[] = [
  { value: 'hours', label: 'Hours' },
  { value: 'minutes', label: 'Minutes' },
  { value: 'seconds', label: 'Seconds' },
];

/** Returns "None", and each column with its first value as an example. */
export function listColumnOptions({ headers, rows }: CsvTable): Option<number | null>[] {
  const exampleRows = rows.slice(0, EXAMPLE_ROW_COUNT);
  const columnOptions = headers.slice(0, MAX_COLUMN_OPTION_COUNT).map((header, columnIndex) => {
    const example = exampleRows.map(({ cells }) => cells[columnIndex]?.trim()).find(Boolean);
    return {
      value: columnIndex,
      label: getExcerpt(header) || `Column ${columnIndex + 1}`,
      detail: example ? getExcerpt(example) : undefined,
    };
  });
  return [{ value: null, label: 'None' }, ...columnOptions];
}
