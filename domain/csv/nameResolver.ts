import { normalizeName } from '../text';
import { shortenText } from './cellText';

export interface ShortenedName {
  originalName: string;
  name: string;
}

export interface NameResolver<Named> {
  /** Returns the record that `name` refers to, and creates it in memory if there is none. */
  resolveName: (name: string) => Named;
  createdRecords: Named[];
  shortenedNames: ShortenedName[];
}

/** Matches names to records, ignoring case. Of several records with one name, the first is used. */
export function createNameResolver<Named extends { name: string }>(
  existingRecords: Named[],
  maxLength: number,
  createRecord: (name: string) => Named,
): NameResolver<Named> {
  const recordsByKey = new Map(
    existingRecords.toReversed().map((record) => [normalizeName(record.name), record]),
  );
  const createdRecords: Named[] = [];
  const shortenedNames: ShortenedName[] = [];

  function resolveNewName(originalName: string): Named {
    const name = shortenText(originalName, maxLength);
    if (name !== originalName) shortenedNames.push({ originalName, name });
    const existingRecord = recordsByKey.get(normalizeName(name));
    const record = existingRecord ?? createRecord(name);
    if (!existingRecord) createdRecords.push(record);
    recordsByKey.set(normalizeName(name), record).set(normalizeName(originalName), record);
    return record;
  }

  return {
    resolveName: (name) =>
      recordsByKey.get(normalizeName(name)) ?? resolveNewName(name.normalize('NFC')),
    createdRecords,
    shortenedNames,
  };
}
