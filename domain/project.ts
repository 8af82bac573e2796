import { z } from 'zod';

import { MAX_MONTHLY_BUDGET_HOURS, MAX_PROJECT_NAME_LENGTH } from '@/constants/limits';
import { PROJECT_COLORS } from '@/constants/projectColors';

import { instantSchema } from './calendarDate';
import { hourlyRateMinorSchema } from './money';
import type { Settings } from './settings';
import { createTextSchema } from './text';

export const projectSchema = z.object({
  id: z.uuid(),
  name: createTextSchema(MAX_PROJECT_NAME_LENGTH).min(1, 'Enter a name'),
  color: z.string().regex(/^#[0-9a-f]{6}$/i, 'Choose a colour'),
  /** Null inherits the default rate. Zero is a rate. */
  hourlyRateMinor: hourlyRateMinorSchema.nullable(),
  monthlyBudgetMinutes: z
    .number()
    .max(MAX_MONTHLY_BUDGET_HOURS * 60, `Enter at most ${MAX_MONTHLY_BUDGET_HOURS} hours`)
    .positive('Enter more than 0 hours')
    .int()
    .nullable(),
  status: z.enum(['active', 'archived']),
  createdAtMs: instantSchema,
  updatedAtMs: instantSchema,
});

export type Project = z.infer<typeof projectSchema>;

/** Returns the hourly rate, in minor units, that a new entry of `project` takes. */
export function getEffectiveRate(
  project: Pick<Project, 'hourlyRateMinor'>,
  settings: Pick<Settings, 'defaultHourlyRateMinor'>,
): number {
  return project.hourlyRateMinor ?? settings.defaultHourlyRateMinor;
}

/** Returns the first unused palette colour. When all are used, the palette repeats. */
export function selectProjectColor(usedColors: string[]): string {
  const unusedColor = PROJECT_COLORS.find(({ hex }) => !usedColors.includes(hex));
  const repeatedColor = PROJECT_COLORS[usedColors.length % PROJECT_COLORS.length];
  return (unusedColor ?? repeatedColor ?? PROJECT_COLORS[0]).hex;
}
