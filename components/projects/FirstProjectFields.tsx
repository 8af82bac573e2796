import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { RateField } from '@/components/form/RateField';
import { CurrencyRow } from '@/components/settings/CurrencyRow';
import type { ProjectFormOutput, ProjectFormValues } from '@/domain/projectForm';

interface FirstProjectFieldsProps {
  control: Control<ProjectFormValues, unknown, ProjectFormOutput>;
  currencySymbol: string;
  onSubmitEditing: () => void;
}

/** The settings that a new user must choose before any figure is meaningful. */
export function FirstProjectFields({
  control,
  currencySymbol,
  onSubmitEditing,
}: FirstProjectFieldsProps): ReactNode {
  const { field: currencyField } = useController({ control, name: 'currency' });
  return (
    <>
      <SectionHeader title="For all your projects" />
      <RateField
        control={control}
        name="defaultHourlyRate"
        label="Default hourly rate"
        prefix={currencySymbol}
        hint="What an hour of your time is worth. It turns tracked time into cost."
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmitEditing}
      />
      <RowGroup>
        <CurrencyRow value={currencyField.value} onChange={currencyField.onChange} />
      </RowGroup>
    </>
  );
}
