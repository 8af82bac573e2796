import { v4 as createUuid } from 'uuid';

import { findActivityByName, insertActivities, updateActivity } from '@/database/activities';
import { type Activity, activitySchema } from '@/domain/activity';
import { validateInput } from '@/domain/validation';

import type { ServiceContext } from './serviceContext';

/** Returns the activity called `name`, after creating it or restoring it from the archive. */
export async function ensureActivity(context: ServiceContext, name: string): Promise<Activity> {
  const newActivity = validateInput(activitySchema, { id: createUuid(), name, archived: false });
  return context.database.write(async (writer) => {
    const existingActivity = await findActivityByName(writer, name);
    if (!existingActivity) {
      await insertActivities(writer, [newActivity]);
      return newActivity;
    }
    const restoredActivity = { ...existingActivity, archived: false };
    await updateActivity(writer, restoredActivity);
    return restoredActivity;
  });
}
