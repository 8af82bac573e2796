import { sumNumbers } from '@/utils/collections';

import type { Records } from './records';

export type RecordKind = keyof Records;

/** A record refers only to kinds that come before its own. */
export const RECORD_KINDS = [
  'projects',
  'activities',
  'deepWorkSessions',
  'timeEntries',
  'recurringRules',
  'transactions',
  'releases',
] as const satisfies RecordKind[];

export type RecordCounts = Record<RecordKind, number>;

/** Returns an object with one value per record kind. */
export function mapRecordKinds<Value>(
  getValue: (kind: RecordKind) => Value,
): Record<RecordKind, Value> {
  const entries = RECORD_KINDS.map((kind) => [kind, getValue(kind)]);
  return Object.fromEntries(entries) as Record<RecordKind, Value>;
}

export function countRecords(records: Record<RecordKind, unknown[]>): RecordCounts {
  return mapRecordKinds((kind) => records[kind].length);
}

export function sumRecordCounts(counts: RecordCounts): number {
  return sumNumbers(Object.values(counts));
}
