/** Header keys by field, best match first. An earlier field takes a column that two fields match. */
const HEADER_SYNONYMS = {
  project: ['project', 'projectname', 'projekt', 'projet', 'proyecto'],
  activity: ['activity', 'activityname', 'task', 'taskname', 'tätigkeit', 'activité', 'actividad'],
  tags: ['tags', 'tag', 'labels'],
  note: [
    ...['description', 'notes', 'note', 'comment', 'comments', 'memo', 'details'],
    ...['beschreibung', 'descripción'],
  ],
  startTime: [
    ...['starttime', 'startdatetime', 'start', 'started', 'startedat', 'from', 'begin'],
    ...['timein', 'clockin', 'time', 'von', 'beginn', 'début', 'inicio'],
  ],
  startDate: ['startdate', 'date', 'workdate', 'spentdate', 'datum', 'fecha', 'day', 'start'],
  endTime: [
    ...['endtime', 'stoptime', 'finishtime', 'enddatetime', 'end', 'stop', 'finish', 'ended'],
    ...['endedat', 'to', 'until', 'timeout', 'clockout', 'bis', 'ende', 'fin'],
  ],
  endDate: ['enddate', 'stopdate', 'finishdate', 'end'],
  duration: [
    ...['durationh', 'duration', 'hours', 'hrs', 'hoursworked', 'totalhours', 'timespent'],
    ...['durationhours', 'durationminutes', 'durationseconds', 'minutes', 'mins', 'seconds'],
    ...['dauer', 'stunden', 'durée', 'heures', 'duración', 'horas'],
  ],
  paused: ['paused', 'pausedtime', 'pause', 'break', 'breaks'],
  type: ['type', 'entrytype'],
};

export type ImportField = keyof typeof HEADER_SYNONYMS;

/** The column index of each field that the file has. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

const IMPORT_FIELDS = Object.keys(HEADER_SYNONYMS) as ImportField[];

/** "Duration (h)" has the keys "durationh" and "duration". */
function listHeaderKeys(header: string): string[] {
  const text = header.normalize('NFKC').toLowerCase();
  return [text, text.replace(/[([].*/, '')].map((key) => key.replace(/[^\p{L}\p{N}]/gu, ''));
}

export function detectMapping(headers: string[]): ColumnMapping {
  const keysByColumn = headers.map(listHeaderKeys);
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    const columnIndex = HEADER_SYNONYMS[field]
      .map((synonym) => keysByColumn.findIndex((keys) => keys.includes(synonym)))
      .find((index) => index >= 0 && !Object.values(mapping).includes(index));
    if (columnIndex !== undefined) mapping[field] = columnIndex;
  }
  return mapping;
}

/** Maps `field` to a column, or to none. A field that had the same column loses it. */
export function assignColumn(
  mapping: ColumnMapping,
  field: ImportField,
  columnIndex: number | null,
): ColumnMapping {
  const otherFields: ColumnMapping = Object.fromEntries(
    Object.entries(mapping).filter(([key, index]) => key !== field && index !== columnIndex),
  );
  return columnIndex === null ? otherFields : { ...otherFields, [field]: columnIndex };
}

/** Returns a message that names the required columns that `mapping` lacks, or null. */
export function findMappingError(mapping: ColumnMapping): string | null {
  const hasAnyField = (...fields: ImportField[]): boolean =>
    fields.some((field) => field in mapping);
  if (!hasAnyField('startDate', 'startTime')) {
    return 'No date column was found. Choose the column that holds the date.';
  }
  if (!hasAnyField('endTime', 'endDate', 'duration')) {
    return 'No end time or duration column was found. Choose the column for one of them.';
  }
  return null;
}
