import { logError } from '@/utils/logError';

import { reconcileTracker } from './reconcileTracker';
import type { ServiceContext } from './serviceContext';

/** Requests the notification permission, and schedules the alerts again once it is granted. */
export async function requestAlertPermission(context: ServiceContext): Promise<void> {
  const isGranted = await context.notifier.requestPermission().catch(logError);
  if (isGranted) await reconcileTracker(context);
}
