import {
  MAX_ACTIVITY_NAME_LENGTH,
  MAX_AMOUNT_MINOR,
  MAX_CATEGORY_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
  MAX_VERSION_LENGTH,
} from '@/constants/limits';
import { HOUR_MS } from '@/constants/time';
import { addCalendarDays, getCalendarDate } from '@/domain/calendarDate';
import type { Records } from '@/domain/records';

import { createRandom } from './random';
import { RecordsBuilder } from './RecordsBuilder';
import { SAMPLE_RATE_MINOR } from './sampleRecords';

const PROJECT_COUNT = 40;
const ARCHIVED_PROJECT_COUNT = 3;
const ACTIVITY_COUNT = 30;

function padText(prefix: string, length: number): string {
  // A trailing space would be trimmed on save.
  return prefix.padEnd(length, ' with a considerably longer description').replace(/ $/, 's');
}

/** Returns records at the limits: longest texts, emoji, largest amounts and 40 projects. */
export function createExtremeRecords(nowMs: number): Records {
  const random = createRandom(7);
  const builder = new RecordsBuilder(random, SAMPLE_RATE_MINOR);
  const today = getCalendarDate(nowMs);
  const note = padText('🧵 A note', MAX_NOTE_LENGTH);
  const category = padText('A category', MAX_CATEGORY_LENGTH);

  const activities = Array.from({ length: ACTIVITY_COUNT }, (_, index) =>
    builder.addActivity(
      index < 2
        ? padText(`Activity ${index + 1} 🎨`, MAX_ACTIVITY_NAME_LENGTH)
        : `Task ${index + 1}`,
    ),
  );
  const projects = Array.from({ length: PROJECT_COUNT }, (_, index) =>
    builder.addProject({
      name:
        index < 3
          ? padText(`🚀 Project ${index + 1}`, MAX_PROJECT_NAME_LENGTH)
          : `Side project ${index + 1}`,
      hourlyRateMinor: index === 1 ? MAX_AMOUNT_MINOR : null,
      monthlyBudgetMinutes: index < 2 ? 60 : null,
      status: index < PROJECT_COUNT - ARCHIVED_PROJECT_COUNT ? 'active' : 'archived',
      createdAtMs: nowMs,
    }),
  );

  projects.forEach((project, index) => {
    const date = addCalendarDays(today, -index);
    const amountMinor = index < 3 ? MAX_AMOUNT_MINOR : random.nextInteger(1, 90_000);
    builder.addTransaction(date, {
      type: 'income',
      amountMinor,
      category,
      note,
      projects: [project],
    });
    // The third project has income and no cost, so it has no ROI.
    if (index === 2) return;
    builder.addEntry({
      project,
      activity: activities[index] ?? random.pickItem(activities),
      startMs: nowMs - (25 + index * 5) * HOUR_MS,
      minutes: index < 2 ? 24 * 60 : random.nextInteger(10, 280),
      note,
    });
    const version = padText('10.20.30-beta', MAX_VERSION_LENGTH);
    builder.addRelease(project, { version, shippedOn: date, whatShipped: note, why: note });
  });

  const expense = { type: 'expense', amountMinor: MAX_AMOUNT_MINOR, category, note } as const;
  builder.addMonthlyRule([today], { ...expense, projects: projects.slice(3, 20) });
  return builder.records;
}
