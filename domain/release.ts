import { z } from 'zod';

import { MAX_VERSION_LENGTH } from '@/constants/limits';
import { formatDate } from '@/utils/dateFormat';

import { calendarDateSchema, instantSchema } from './calendarDate';
import { createTextSchema, noteSchema } from './text';

export const releaseSchema = z.object({
  id: z.uuid(),
  projectId: z.uuid('Choose a project'),
  version: createTextSchema(MAX_VERSION_LENGTH),
  shippedOn: calendarDateSchema,
  whatShipped: noteSchema.min(1, 'Say what shipped'),
  why: noteSchema,
  createdAtMs: instantSchema,
});

export type Release = z.infer<typeof releaseSchema>;

/** The values of the release form. */
export const releaseInputSchema = releaseSchema.omit({ createdAtMs: true });

export type ReleaseInput = z.infer<typeof releaseInputSchema>;

/** Returns the version label, or the ship date when the label is empty. */
export function getReleaseTitle({ version, shippedOn }: Release): string {
  return version || formatDate(shippedOn);
}
