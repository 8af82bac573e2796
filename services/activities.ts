import { v4 as createUuid } from 'uuid';

import {
  deleteActivities,
  findActivityByName,
  insertActivities,
  updateActivity,
} from '@/database/activities';
import { listActivityUsage } from '@/database/activityUsage';
import { type Activity, activitySchema } from '@/domain/activity';
import { validateInput, ValidationError } from '@/domain/validation';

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

/** Renames, archives or restores an existing activity. */
export async function saveActivity(context: ServiceContext, input: Activity): Promise<void> {
  const activity = validateInput(activitySchema, input);
  await context.database.write(async (writer) => {
    const sameNameActivity = await findActivityByName(writer, activity.name);
    if (sameNameActivity && sameNameActivity.id !== activity.id) {
      throw new ValidationError(`You already have an activity called “${sameNameActivity.name}”.`);
    }
    await updateActivity(writer, activity);
  });
}

export function deleteActivity(context: ServiceContext, id: string): Promise<void> {
  return context.database.write(async (writer) => {
    const activities = await listActivityUsage(writer);
    if (activities.some((activity) => activity.id === id && activity.entryCount > 0)) {
      throw new ValidationError('This activity is in use. Archive it instead.');
    }
    await deleteActivities(writer, [id]);
  });
}
