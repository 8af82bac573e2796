import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { Button } from '@/components/common/Button';
import { DateRow } from '@/components/common/DateRow';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { ProjectPickerSheet } from '@/components/common/overlay/ProjectSheet';
import { RowGroup } from '@/components/common/RowGroup';
import { FormLayout } from '@/components/form/FormLayout';
import { FormTextField } from '@/components/form/FormTextField';
import { useFormHost } from '@/contexts/FormHostContext';
import { useToday } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import type { ReleaseFormData } from '@/database/releaseForm';
import { type ReleaseInput, releaseInputSchema } from '@/domain/release';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { saveRelease } from '@/services/releases';

import { useDeleteRelease } from './useDeleteRelease';

interface ReleaseFormProps extends ReleaseFormData {
  title: string;
  /** The project of a new release. Empty leaves the choice to the user. */
  initialProjectId: string;
}

export function ReleaseForm({
  title,
  release,
  projects,
  initialProjectId,
}: ReleaseFormProps): ReactNode {
  const services = useServices();
  const today = useToday();
  const { closeForm } = useFormHost();
  const projectSheet = useDisclosure();
  const [newReleaseId] = useState(() => createUuid());
  const { control, handleSubmit, setFocus } = useForm<ReleaseInput>({
    resolver: zodResolver(releaseInputSchema),
    defaultValues: release ?? {
      id: newReleaseId,
      projectId: initialProjectId,
      shippedOn: today,
      version: '',
      whatShipped: '',
      why: '',
    },
  });
  const { isDirty } = useFormState({ control });
  const projectField = useController({ control, name: 'projectId' });
  const dateField = useController({ control, name: 'shippedOn' });
  const project = projects.find(({ id }) => id === projectField.field.value);

  const deleteAction = useDeleteRelease(closeForm);
  const saveAction = useAction('Couldn’t save the release', async (input: ReleaseInput) => {
    await saveRelease(services, input);
    closeForm();
  });

  return (
    <FormLayout
      title={title}
      isDirty={isDirty}
      headerAction={
        release && (
          <IconButton
            icon="trash-outline"
            label="Delete release"
            onPress={() => deleteAction.run(release.id)}
          />
        )
      }
      footer={<Button label="Save release" onPress={handleSubmit(saveAction.run)} />}
    >
      <RowGroup>
        <ListRow
          label="Project"
          value={project?.name ?? 'Choose'}
          valueProjectColor={project?.color}
          error={projectField.fieldState.error?.message}
          onPress={projectSheet.open}
        />
        <DateRow
          label="Ship date"
          value={dateField.field.value}
          error={dateField.fieldState.error?.message}
          onChange={dateField.field.onChange}
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="version"
        label="Version"
        placeholder="Optional, like 1.2"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('whatShipped')}
      />
      <FormTextField
        control={control}
        name="whatShipped"
        label="What shipped"
        placeholder="Features, fixes or a launch"
        multiline
      />
      <FormTextField
        control={control}
        name="why"
        label="Why it mattered"
        placeholder="Optional"
        multiline
      />
      <ProjectPickerSheet
        isOpen={projectSheet.isOpen}
        onClose={projectSheet.close}
        projects={projects}
        value={projectField.field.value}
        onChange={projectField.field.onChange}
      />
    </FormLayout>
  );
}
