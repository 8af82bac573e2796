import { type ReactNode, useState } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';

import { DateRow } from '@/components/common/DateRow';
import { RowGroup } from '@/components/common/RowGroup';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { FormTextField } from '@/components/form/FormTextField';
import type { FormChoices } from '@/database/transactionForm';
import type { TransactionFormValues } from '@/domain/transactionForm';

import { TYPE_LABELS } from '../moneyLabels';
import { AmountField } from './AmountField';
import { CategoryField } from './CategoryField';
import { IncomeProjectField } from './IncomeProjectField';
import { SplitField } from './SplitField';

const TYPE_OPTIONS = [
  { value: 'expense', label: TYPE_LABELS.expense },
  { value: 'income', label: TYPE_LABELS.income },
] as const;

/** A note is usually a short title. A stored note above this length gets a multiline field. */
const MAX_SINGLE_LINE_LENGTH = 32;

interface TransactionFieldsProps {
  choices: FormChoices;
  dateLabel: string;
  repeatRow: ReactNode;
  /** Shown below the date and repeat rows. */
  scheduleNotice: ReactNode;
  autoFocus?: boolean;
}

/** The fields of a transaction or a recurring rule. Requires a `FormProvider`. */
export function TransactionFields({
  choices: { projects, recentByType },
  dateLabel,
  repeatRow,
  scheduleNotice,
  autoFocus = false,
}: TransactionFieldsProps): ReactNode {
  const { control, getValues, setFocus } = useFormContext<TransactionFormValues>();
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const date = useController({ control, name: 'date' });
  const { defaultValues } = useFormState({ control });
  const [hasLongNote] = useState(() => getValues('note').length > MAX_SINGLE_LINE_LENGTH);

  return (
    <>
      <SegmentedControl label="Type" options={TYPE_OPTIONS} value={type} onChange={setType} />
      <AmountField autoFocus={autoFocus} onSubmitEditing={() => setFocus('note')} />
      <CategoryField
        key={`${type}:${defaultValues?.category}`}
        type={type}
        recentCategories={recentByType[type].categories}
      />
      <RowGroup>
        <DateRow
          label={dateLabel}
          value={date.field.value}
          error={date.fieldState.error?.message}
          onChange={date.field.onChange}
        />
        {repeatRow}
      </RowGroup>
      {scheduleNotice}
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="What was it for?"
        multiline={hasLongNote}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      {type === 'income' ? (
        <IncomeProjectField projects={projects} />
      ) : (
        <SplitField projects={projects} />
      )}
    </>
  );
}
