import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { Sheet } from '@/components/common/overlay/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import type { Activity } from '@/domain/activity';
import { useAction } from '@/hooks/useAction';
import { useCloseConfirmation } from '@/hooks/useCloseConfirmation';
import { saveActivity } from '@/services/activities';

import { ActivityNameForm, useActivityNameForm } from './ActivityNameForm';
import { useCreateActivity } from './useCreateActivity';

interface ActivityNameSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The activity to rename. Without one, the sheet creates an activity. */
  activity?: Activity;
  /** Receives the id of the new activity, or of an existing one with the same name. */
  onCreated?: (activityId: string) => void;
}

export function ActivityNameSheet({
  isOpen,
  onClose,
  activity,
  onCreated,
}: ActivityNameSheetProps): ReactNode {
  const services = useServices();
  const form = useActivityNameForm(activity?.name);
  const { isDirty } = useFormState({ control: form.control });

  function closeSheet(): void {
    onClose();
    form.reset();
  }

  const confirmation = useCloseConfirmation({ isOpen, close: closeSheet }, isDirty);
  const createAction = useCreateActivity((activityId) => {
    closeSheet();
    onCreated?.(activityId);
  });
  const renameAction = useAction(
    'Couldn’t save the activity',
    async (renamedActivity: Activity) => {
      await saveActivity(services, renamedActivity);
      closeSheet();
    },
  );

  return (
    <Sheet
      isOpen={confirmation.isOpen}
      onClose={confirmation.cancelSheet}
      title={activity ? 'Rename activity' : 'New activity'}
    >
      <ActivityNameForm
        form={form}
        submitLabel={activity ? 'Save name' : 'Add activity'}
        onSubmit={activity ? (name) => renameAction.run({ ...activity, name }) : createAction.run}
        onCancel={confirmation.cancelSheet}
      />
    </Sheet>
  );
}
