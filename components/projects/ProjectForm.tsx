import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useState } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ProjectMonogram } from '@/components/common/ProjectMonogram';
import { SectionHeader } from '@/components/common/SectionHeader';
import { FormLayout } from '@/components/form/FormLayout';
import { FormTextField } from '@/components/form/FormTextField';
import { RateField } from '@/components/form/RateField';
import { SPACING } from '@/constants/theme';
import { useDeviceLocale } from '@/contexts/LocaleContext';
import { createRateInputSchema } from '@/domain/money';
import { type Project, selectProjectColor } from '@/domain/project';
import { createProjectFormSchema, createProjectFormValues } from '@/domain/projectForm';
import { useIsLargeText } from '@/hooks/useLayout';
import { useSettings } from '@/hooks/useSettings';
import { createNumberFormatter } from '@/utils/numberFormat';

import { ApplyRateButton } from './ApplyRateButton';
import { ColorPicker } from './ColorPicker';
import { FirstProjectFields } from './FirstProjectFields';
import { ProjectStatusFields } from './ProjectStatusFields';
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
  const isLargeText = useIsLargeText();
  const saveAction = useSaveProject(project);
  const [isFirstProject] = useState(allProjects.length === 0);

  const initialProject = project ?? {
    name: '',
    color: selectProjectColor(allProjects.map(({ color }) => color)),
    hourlyRateMinor: null,
    monthlyBudgetMinutes: null,
    status: 'active' as const,
  };
  const { control, handleSubmit, resetField, setFocus } = useForm({
    resolver: zodResolver(createProjectFormSchema(decimalSeparator)),
    defaultValues: createProjectFormValues(initialProject, settings, decimalSeparator),
  });
  const { isDirty } = useFormState({ control });
  const { field: colorField } = useController({ control, name: 'color' });
  const [name, currency, defaultRateText, budgetText] = useWatch({
    control,
    name: ['name', 'currency', 'defaultHourlyRate', 'monthlyBudgetHours'],
  });
  const defaultRateMinor = createRateInputSchema(decimalSeparator).safeParse(defaultRateText).data;
  const { currencySymbol } = createNumberFormatter(languageTag, currency);

  // "Archive instead" in the deletion dialog changes the stored status while the form is open.
  const storedStatus = initialProject.status;
  useEffect(() => resetField('status', { defaultValue: storedStatus }), [resetField, storedStatus]);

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
        {!isLargeText && (
          <ProjectMonogram
            project={{ name: name.trim() || 'Aa', color: colorField.value }}
            size={68}
          />
        )}
        <View style={styles.nameField}>
          <FormTextField
            control={control}
            name="name"
            label="Name"
            placeholder="Your app or idea"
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
        placeholder={defaultRateMinor ? defaultRateText : '0'}
        hint="Leave blank to use your default rate."
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('monthlyBudgetHours')}
      />
      {project && (
        <ApplyRateButton
          project={project}
          isFormDirty={isDirty}
          onSaveAndApply={() => submitForm({ appliesRate: true })}
        />
      )}
      <FormTextField
        control={control}
        name="monthlyBudgetHours"
        label="Monthly time budget"
        placeholder="Hours a month"
        suffix={budgetText === '' ? undefined : 'hours'}
        keyboardType="decimal-pad"
        returnKeyType="done"
      />
      {project && <ProjectStatusFields control={control} project={project} />}
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', gap: SPACING.md },
  nameField: { flex: 1 },
});
