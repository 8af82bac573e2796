import { z } from 'zod';

import { MAX_VERSION_LENGTH } from '@/constants/limits';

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
