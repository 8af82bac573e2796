import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { Grid } from '@/components/common/Grid';
import { FormTextField } from '@/components/form/FormTextField';
import { SPACING } from '@/constants/theme';
import { activitySchema } from '@/domain/activity';

const formSchema = activitySchema.pick({ name: true });

interface ActivityNameFormProps {
  initialName?: string;
  submitLabel: string;
  onSubmit: (name: string) => Promise<void>;
  onCancel: () => void;
}

export function ActivityNameForm({
  initialName = '',
  submitLabel,
  onSubmit,
  onCancel,
}: ActivityNameFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  });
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
      <Grid columnCount={2} gap={SPACING.sm}>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
        <Button label={submitLabel} onPress={submitForm} />
      </Grid>
    </>
  );
}
