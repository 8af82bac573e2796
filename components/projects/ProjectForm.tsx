import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ProjectMonogram } from '@/components/common/ProjectMonogram';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextButton } from '@/components/common/TextButton';
import { FormLayout } from '@/components/form/FormLayout';
import { FormTextField } from '@/components/form/FormTextField';
import { RateField } from '@/components/form/RateField';
import { APPLY_RATE_LABEL } from '@/components/settings/usePastEntriesOffer';
import { SPACING } from '@/constants/theme';
import { useDeviceLocale } from '@/contexts/LocaleContext';
import { type Project, selectProjectColor } from '@/domain/project';
import { createProjectFormSchema, createProjectFormValues } from '@/domain/projectForm';
import { useSettings } from '@/hooks/useSettings';
import { createNumberFormatter } from '@/utils/numberFormat';

import { ColorPicker } from './ColorPicker';
import { FirstProjectFields } from './FirstProjectFields';
import { ProjectStatusRows } from './ProjectStatusRows';
import { useSaveProject } from './useSaveProject';

interface ProjectFormProps {
  title: string;
  /** Undefined for a new project. */
  project: Project | undefined;
  allProjects: Project[];
}

export function ProjectForm({ title, project, allProjects }: ProjectFormProps): ReactNode {
  const { decimalSeparator, languageTag } = useDeviceLocale();
  const settings = useSettings();
  const saveAction = useSaveProject(project);
  const [isFirstProject] = useState(allProjects.length === 0);

  const details = project ?? {
    name: '',
    color: selectProjectColor(allProjects.map(({ color }) => color)),
    hourlyRateMinor: null,
    monthlyBudgetMinutes: null,
  };
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createProjectFormSchema(decimalSeparator)),
    defaultValues: createProjectFormValues(details, settings, decimalSeparator),
  });
  const { isDirty } = useFormState({ control });
  const { field: colorField } = useController({ control, name: 'color' });
  const [name, currency, defaultRateText] = useWatch({
    control,
    name: ['name', 'currency', 'defaultHourlyRate'],
  });
  const { currencySymbol } = createNumberFormatter(languageTag, currency);

  function submitForm({ appliesRate = false } = {}): void {
    void handleSubmit((output) =>
      saveAction.run(output, { includesSettings: isFirstProject, appliesRate }),
    )();
  }

  return (
    <FormLayout
      title={title}
      isDirty={isDirty}
      footer={<Button label="Save project" onPress={submitForm} />}
    >
      <View style={styles.nameRow}>
        <ProjectMonogram
          project={{ name: name.trim() || 'Aa', color: colorField.value }}
          size={68}
        />
        <View style={styles.nameField}>
          <FormTextField
            control={control}
            name="name"
            label="Name"
            placeholder="What are you building?"
            autoFocus={!project}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus(isFirstProject ? 'defaultHourlyRate' : 'hourlyRate')}
          />
        </View>
      </View>
      <ColorPicker value={colorField.value} onChange={colorField.onChange} />
      {isFirstProject && (
        <FirstProjectFields
          control={control}
          currencySymbol={currencySymbol}
          onSubmitEditing={() => setFocus('hourlyRate')}
        />
      )}
      <SectionHeader title="Optional, for this project" />
      <RateField
        control={control}
        name="hourlyRate"
        label="Hourly rate"
        prefix={currencySymbol}
        placeholder={`${defaultRateText || '0'} (your default)`}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('monthlyBudgetHours')}
      />
      {project && (
        <TextButton
          label={APPLY_RATE_LABEL}
          icon="sync-outline"
          onPress={() => submitForm({ appliesRate: true })}
          style={styles.applyRate}
        />
      )}
      <FormTextField
        control={control}
        name="monthlyBudgetHours"
        label="Time budget"
        placeholder="No budget"
        suffix="hours a month"
        keyboardType="decimal-pad"
        returnKeyType="done"
      />
      {project && <ProjectStatusRows project={project} />}
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', gap: SPACING.md },
  nameField: { flex: 1 },
  applyRate: {
    alignSelf: 'flex-start',
    marginVertical: -SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
