import { getDayStart } from '../calendarDate';
import { getDayRange, getRangeBounds } from '../dateRange';
import { ValidationError } from '../validation';
import { createDraft, type EntryDraft, type UntimedDraft } from './entryDraft';

const FIRST_START_HOUR = 9;

interface DayLayout {
  lengthMs: number;
  preferredStartMs: number;
  endMs: number;
  /** The sum of the spans added so far. */
  totalMs: number;
}

/** A row's position among the rows of its date. */
export interface DaySlot {
  line: number;
  draft: UntimedDraft;
  day: DayLayout;
  offsetMs: number;
}

function createDayLayout(date: string): DayLayout {
  const { startMs, endMs } = getRangeBounds(getDayRange(date));
  return {
    lengthMs: endMs - startMs,
    preferredStartMs: getDayStart(date).setHours(FIRST_START_HOUR),
    endMs,
    totalMs: 0,
  };
}

/** Returns a function that puts a row after the earlier rows of its date, or throws if it is full. */
export function createSlotAllocator(): (draft: UntimedDraft) => DaySlot {
  const daysByDate = new Map<string, DayLayout>();
  return function allocateSlot(draft) {
    const day = daysByDate.get(draft.date) ?? createDayLayout(draft.date);
    daysByDate.set(draft.date, day);
    const offsetMs = day.totalMs;
    if (offsetMs + draft.spanMs > day.lengthMs) {
      throw new ValidationError('The rows for this date add up to more than a day');
    }
    day.totalMs += draft.spanMs;
    return { line: draft.line, draft, day, offsetMs };
  };
}

/**
 * A date's rows run end to end from 09:00, or from earlier so that they end by midnight. Every
 * slot must therefore be allocated before the first one is resolved.
 */
export function resolveSlot({ draft, day, offsetMs }: DaySlot): EntryDraft {
  const startMs = Math.min(day.preferredStartMs, day.endMs - day.totalMs) + offsetMs;
  const span = { startMs, endMs: startMs + draft.spanMs, pausedMs: draft.pausedMs };
  return { ...createDraft(draft, span), hasAssignedTimes: true };
}
