import { getNoteTitle } from '@/components/list/noteTitle';
import type { Formatter } from '@/contexts/LocaleContext';
import type { TimeLogItem } from '@/database/timeLog';
import { getDayStart } from '@/domain/calendarDate';
import { prorateEntryAfter } from '@/domain/proration';
import { getEntryDurationMs } from '@/domain/timeEntry';
import { formatDuration } from '@/utils/durationFormat';

export const OVERLAP_TEXT = 'Overlaps';

interface EntryTexts {
  title: string;
  details: string;
  /** Explains why the day's total is less than the sum of its rows. Null within one day. */
  nextDayPart: string | null;
  duration: string;
  cost: string;
  /** Starts with the visible texts in their order, so that voice control finds the row. */
  accessibilityLabel: string;
}

export function formatEntryTexts(
  entry: TimeLogItem,
  showsProjectName: boolean,
  { formatMoney, formatTime }: Formatter,
): EntryTexts {
  const { activityName, hasOverlap } = entry;
  const title = getNoteTitle(entry.note) || activityName;
  const activity = title !== activityName && activityName;
  // The overlap warning replaces the activity, so that the start time stays visible.
  const names = [showsProjectName && entry.projectName, !hasOverlap && activity].filter(Boolean);
  const start = formatTime(entry.startMs);
  const details = [...names, start].join(' · ');
  const nextDayMs = prorateEntryAfter(entry, getDayStart(entry.date, 1).getTime()).durationMs;
  const nextDayPart = nextDayMs > 0 ? `${formatDuration(nextDayMs)} after midnight` : null;
  const duration = formatDuration(getEntryDurationMs(entry));
  const cost = formatMoney(entry.costMinor);

  const warning = hasOverlap && OVERLAP_TEXT;
  const visibleTexts = [title, warning, ...names, start, nextDayPart, duration, cost];
  const additionalTexts = [
    hasOverlap && activity,
    entry.source === 'deepwork' && 'Deep Work',
    entry.projectStatus === 'archived' && 'archived project',
  ];
  const accessibilityLabel = [...visibleTexts, ...additionalTexts].filter(Boolean).join(', ');
  return { title, details, nextDayPart, duration, cost, accessibilityLabel };
}
