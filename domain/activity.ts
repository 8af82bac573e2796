import { z } from 'zod';

import { MAX_ACTIVITY_NAME_LENGTH } from '@/constants/limits';

import { createTextSchema } from './text';

export const activitySchema = z.object({
  id: z.uuid(),
  name: createTextSchema(MAX_ACTIVITY_NAME_LENGTH).min(1, 'Enter a name'),
  archived: z.boolean(),
});

export type Activity = z.infer<typeof activitySchema>;
