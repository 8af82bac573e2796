import { HOUR_MS } from './time';

export const MAX_PROJECT_NAME_LENGTH = 60;
export const MAX_ACTIVITY_NAME_LENGTH = 40;
export const MAX_CATEGORY_LENGTH = 40;
export const MAX_VERSION_LENGTH = 20;
export const MAX_NOTE_LENGTH = 2000;

/** 10,000,000 major units. Applies to transaction amounts and hourly rates. */
export const MAX_AMOUNT_MINOR = 1_000_000_000;
export const TOTAL_SHARE_BP = 10_000;

export const MAX_ENTRY_SPAN_MS = 24 * HOUR_MS;
/** The length of a 31-day month. */
export const MAX_MONTHLY_BUDGET_HOURS = 744;

export const MIN_PLANNED_MINUTES = 5;
export const MAX_PLANNED_MINUTES = 240;

export const MIN_YEAR = 1970;
export const MAX_YEAR = 2099;

/** Rows per bulk statement. Each statement costs three native calls on the device. */
export const BATCH_ROW_COUNT = 1000;
