import { z } from 'zod';

import { MAX_PLANNED_MINUTES, MIN_PLANNED_MINUTES } from '@/constants/limits';

import { instantSchema } from './calendarDate';

const DURATION_MESSAGE = `Choose ${MIN_PLANNED_MINUTES} to ${MAX_PLANNED_MINUTES} minutes`;

export const deepWorkSessionSchema = z.object({
  id: z.uuid(),
  projectId: z.uuid('Choose a project'),
  activityId: z.uuid('Choose an activity'),
  plannedMinutes: z
    .int()
    .min(MIN_PLANNED_MINUTES, DURATION_MESSAGE)
    .max(MAX_PLANNED_MINUTES, DURATION_MESSAGE),
  startedAtMs: instantSchema,
  /** Total of the closed pauses. The open pause is added on resume. */
  pausedMs: z.int().nonnegative(),
  /** Start of the open pause. Non-null exactly while the state is `paused`. */
  pausedAtMs: instantSchema.nullable(),
  state: z.enum(['running', 'paused', 'completed', 'ended_early']),
  blockingRequested: z.boolean(),
  blockingApplied: z.boolean(),
});

export type DeepWorkSession = z.infer<typeof deepWorkSessionSchema>;
