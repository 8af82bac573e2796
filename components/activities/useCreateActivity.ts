import { useServices } from '@/contexts/ServicesContext';
import { type Action, useAction } from '@/hooks/useAction';
import { ensureActivity } from '@/services/activities';

/** `onCreated` also receives the id of an existing activity with the same name. */
export function useCreateActivity(
  onCreated: (activityId: string) => void,
): Action<[name: string, onSuccess?: () => Promise<void>]> {
  const services = useServices();
  return useAction(
    'Couldn’t add the activity',
    async (name: string, onSuccess?: () => Promise<void>) => {
      const activity = await ensureActivity(services, name);
      onCreated(activity.id);
      await onSuccess?.();
    },
  );
}
