import { logError } from '@/utils/logError';

import { reconcileTracker } from './reconcileTracker';
import type { ServiceContext } from './serviceContext';

/** Requests the notification permission, and schedules the alerts again once it is granted. */
export async function requestAlertPermission(context: ServiceContext): Promise<void> {
  const isGranted = await context.notifier.requestPermission().catch(logError);
  if (isGranted) await reconcileTracker(context);
}

/** Shows the system prompt while that is possible, and otherwise opens the system settings. */
export async function changeAlertPermission(context: ServiceContext): Promise<void> {
  const { notifier } = context;
  if ((await notifier.getPermission()) === 'undetermined') await notifier.requestPermission();
  else await notifier.openPermissionSettings();
  // The alert of a live tracker is scheduled again under the new permission.
  await reconcileTracker(context);
}
