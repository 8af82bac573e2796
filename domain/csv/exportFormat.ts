import Papa from 'papaparse';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import { getCalendarDate } from '../calendarDate';
import { formatHundredths } from '../decimalInput';
import { getEntryDurationMs, type TimeEntry } from '../timeEntry';
import type { Transaction, TransactionType } from '../transaction';
import { FORMULA_PATTERN } from './formulaGuard';

export type ExportKind = 'time' | 'money';

export interface TimeExportRecord extends Pick<
  TimeEntry,
  'startMs' | 'endMs' | 'pausedMs' | 'source' | 'rateSnapshotMinor' | 'note'
> {
  projectName: string;
  activityName: string;
  costMinor: number;
}

/** One allocation. `id` and `amountMinor` are those of its transaction. */
export interface MoneyExportRecord extends Pick<
  Transaction,
  'id' | 'type' | 'date' | 'amountMinor' | 'category' | 'note'
> {
  projectName: string;
  shareBp: number;
  allocatedMinor: number;
}

export interface ExportLocale {
  currency: string;
  decimalSeparator: '.' | ',';
}

/** Cell formatters by header, in column order. */
export type ExportColumns<ExportRecord> = Record<
  string,
  (record: ExportRecord, locale: ExportLocale) => string
>;

/** Without it, Excel decodes the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const HOUR_DECIMAL_COUNT = 4;

const SOURCE_LABELS: Record<TimeEntry['source'], string> = {
  timer: 'Timer',
  manual: 'Manual',
  deepwork: 'Deep Work',
};
const TYPE_LABELS: Record<TransactionType, string> = { expense: 'Expense', income: 'Income' };

/** "2027-01-21T09:00:00.000-05:00", in the device's time zone. */
function formatInstant(instantMs: number): string {
  const offsetMs = -Math.round(new Date(instantMs).getTimezoneOffset()) * MINUTE_MS;
  const localText = new Date(instantMs + offsetMs).toISOString().slice(0, -1);
  const offsetText = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${localText}${offsetMs < 0 ? '-' : '+'}${offsetText}`;
}

function localizeNumber(numberText: string, { decimalSeparator }: ExportLocale): string {
  return numberText.replace('.', decimalSeparator);
}

export const TIME_COLUMNS: ExportColumns<TimeExportRecord> = {
  Date: (entry) => getCalendarDate(entry.startMs),
  Project: (entry) => entry.projectName,
  Activity: (entry) => entry.activityName,
  Note: (entry) => entry.note,
  Start: (entry) => formatInstant(entry.startMs),
  End: (entry) => formatInstant(entry.endMs),
  'Paused (seconds)': (entry, locale) => localizeNumber(String(entry.pausedMs / SECOND_MS), locale),
  Hours: (entry, locale) =>
    localizeNumber((getEntryDurationMs(entry) / HOUR_MS).toFixed(HOUR_DECIMAL_COUNT), locale),
  'Hourly rate': (entry, locale) =>
    formatHundredths(entry.rateSnapshotMinor, locale.decimalSeparator),
  Cost: (entry, locale) => formatHundredths(entry.costMinor, locale.decimalSeparator),
  Currency: (_, locale) => locale.currency,
  Source: (entry) => SOURCE_LABELS[entry.source],
};

export const MONEY_COLUMNS: ExportColumns<MoneyExportRecord> = {
  Date: (record) => record.date,
  Type: (record) => TYPE_LABELS[record.type],
  Project: (record) => record.projectName,
  Category: (record) => record.category,
  Note: (record) => record.note,
  Amount: (record, locale) => formatHundredths(record.allocatedMinor, locale.decimalSeparator),
  Currency: (_, locale) => locale.currency,
  'Share (%)': (record, locale) => formatHundredths(record.shareBp, locale.decimalSeparator),
  'Transaction total': (record, locale) =>
    formatHundredths(record.amountMinor, locale.decimalSeparator),
  'Transaction ID': (record) => record.id,
};

function formatLines(rows: string[][], { decimalSeparator }: ExportLocale): string {
  // Spreadsheets in regions with a decimal comma expect semicolons between cells.
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return `${Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function formatHeaderLine<ExportRecord>(
  columns: ExportColumns<ExportRecord>,
  locale: ExportLocale,
): string {
  return BYTE_ORDER_MARK + formatLines([Object.keys(columns)], locale);
}

export function formatRecordLines<ExportRecord>(
  columns: ExportColumns<ExportRecord>,
  records: ExportRecord[],
  locale: ExportLocale,
): string {
  const formatters = Object.values(columns);
  const rows = records.map((record) => formatters.map((formatCell) => formatCell(record, locale)));
  return formatLines(rows, locale);
}
