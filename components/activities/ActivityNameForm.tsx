import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { FormButtons } from '@/components/form/FormButtons';
import { FormTextField } from '@/components/form/FormTextField';
import { activitySchema } from '@/domain/activity';

const formSchema = activitySchema.pick({ name: true });

export type NameForm = UseFormReturn<{ name: string }>;

interface ActivityNameFormProps {
  form: NameForm;
  submitLabel: string;
  onSubmit: (name: string) => Promise<void>;
  onCancel: () => void;
}

export function useActivityNameForm(initialName = ''): NameForm {
  return useForm({ resolver: zodResolver(formSchema), values: { name: initialName } });
}

export function ActivityNameForm({
  form: { control, handleSubmit },
  submitLabel,
  onSubmit,
  onCancel,
}: ActivityNameFormProps): ReactNode {
  const submitForm = (): Promise<void> => handleSubmit(({ name }) => onSubmit(name))();

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Activity name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormButtons
        secondaryButton={{ label: 'Cancel', onPress: onCancel }}
        primaryButton={{ label: submitLabel, onPress: submitForm }}
      />
    </>
  );
}
