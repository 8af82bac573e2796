import { useWatch } from 'react-hook-form';

import { type Disclosure, useDisclosure } from '@/hooks/useDisclosure';

import { type NameForm, useActivityNameForm } from './ActivityNameForm';
import { useCreateActivity } from './useCreateActivity';

export interface ActivityDraft extends Disclosure {
  form: NameForm;
  hasName: boolean;
  createActivity: (name: string) => Promise<void>;
  /** Creates the typed activity, if any, then calls `submitForm` unless that failed. */
  submitWithDraft: (submitForm: () => Promise<void>) => Promise<void>;
}

/**
 * Holds the new activity that `ActivityChips` lets the user type. Call it outside the sheet that
 * shows the chips, so that the name outlives the sheet's children.
 */
export function useActivityDraft(onCreated: (activityId: string) => void): ActivityDraft {
  const form = useActivityNameForm();
  const disclosure = useDisclosure();
  const hasName = useWatch({ control: form.control, name: 'name' }).trim() !== '';

  function closeDraft(): void {
    disclosure.close();
    form.reset();
  }

  const createAction = useCreateActivity((activityId) => {
    closeDraft();
    onCreated(activityId);
  });

  function submitWithDraft(submitForm: () => Promise<void>): Promise<void> {
    if (!hasName) return submitForm();
    return form.handleSubmit(({ name }) => createAction.run(name, submitForm))();
  }

  return {
    ...disclosure,
    close: closeDraft,
    form,
    hasName,
    createActivity: createAction.run,
    submitWithDraft,
  };
}
