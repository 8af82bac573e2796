import type { Formatter } from '@/contexts/LocaleContext';
import type { TimeLogItem } from '@/database/timeLog';
import { getDayStart } from '@/domain/calendarDate';
import { prorateEntryAfter } from '@/domain/proration';
import { getEntryDurationMs } from '@/domain/timeEntry';
import { formatDuration } from '@/utils/durationFormat';

/** The start of a note's first line. A screen reader would otherwise read the whole note. */
const TITLE_PATTERN = /^.{1,120}/u;

interface EntryTexts {
  title: string;
  /** Null when the activity is the title. */
  activity: string | null;
  start: string;
  duration: string;
  cost: string;
  /** Explains why the day's total is less than the sum of its rows. Null within one day. */
  nextDayPart: string | null;
  accessibilityLabel: string;
}

export function formatEntryTexts(entry: TimeLogItem, formatter: Formatter): EntryTexts {
  const title = TITLE_PATTERN.exec(entry.note)?.[0] ?? entry.activityName;
  const activity = title === entry.activityName ? null : entry.activityName;
  const start = formatter.formatTime(entry.startMs);
  const duration = formatDuration(getEntryDurationMs(entry));
  const cost = formatter.formatMoney(entry.costMinor);
  const nextDayMs = prorateEntryAfter(entry, getDayStart(entry.date, 1).getTime()).durationMs;
  const nextDayPart = nextDayMs > 0 ? `${formatDuration(nextDayMs)} after midnight` : null;
  const marks = [
    entry.source === 'deepwork' && 'Deep Work',
    entry.hasOverlap && 'overlaps another entry',
    entry.projectStatus === 'archived' && 'archived project',
  ];
  const labelParts = [title, entry.projectName, activity, start, duration, cost, nextDayPart];
  const accessibilityLabel = [...labelParts, ...marks].filter(Boolean).join(', ');
  return { title, activity, start, duration, cost, nextDayPart, accessibilityLabel };
}
