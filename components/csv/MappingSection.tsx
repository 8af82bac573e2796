import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextButton } from '@/components/common/TextButton';
import { SPACING } from '@/constants/theme';
import { assignColumn, type ImportField } from '@/domain/csv/columnMapping';
import type { ImportOptions } from '@/domain/csv/fileConventions';
import type { PreviewStep } from '@/hooks/useImportFlow';

import { ChoiceRow } from './ChoiceRow';
import {
  DATE_ORDER_OPTIONS,
  DURATION_UNIT_OPTIONS,
  FIELD_LABELS,
  listColumnOptions,
} from './importChoices';

const FIELDS = Object.keys(FIELD_LABELS) as ImportField[];
/** Hidden at first when the file has no such column. */
const SECONDARY_FIELDS: ImportField[] = ['tags', 'endDate', 'paused', 'type'];

interface MappingSectionProps {
  step: PreviewStep;
  onChangeOptions: (options: ImportOptions) => void;
}

/** Shows the column from which each field is read, and lets the user correct it. */
export function MappingSection({ step, onChangeOptions }: MappingSectionProps): ReactNode {
  const { table, options, outcome } = step;
  const { mapping } = options;
  const { dateOrder, durationUnit } = 'formats' in outcome ? outcome.formats : options;
  const [visibleFields, setVisibleFields] = useState(() =>
    FIELDS.filter((field) => field in mapping || !SECONDARY_FIELDS.includes(field)),
  );
  const columnOptions = listColumnOptions(table);

  return (
    <>
      <SectionHeader title="Columns" style={styles.header}>
        {visibleFields.length < FIELDS.length && (
          <TextButton
            label="Show all"
            accessibilityLabel="Show all columns"
            isInline
            onPress={() => setVisibleFields(FIELDS)}
          />
        )}
      </SectionHeader>
      <RowGroup>
        {FIELDS.filter((field) => field in mapping || visibleFields.includes(field)).map(
          (field) => (
            <ChoiceRow
              key={field}
              label={FIELD_LABELS[field]}
              sheetTitle={`${FIELD_LABELS[field]} column`}
              options={columnOptions}
              value={mapping[field] ?? null}
              onChange={(columnIndex) =>
                onChangeOptions({ ...options, mapping: assignColumn(mapping, field, columnIndex) })
              }
            />
          ),
        )}
        {dateOrder && (
          <ChoiceRow
            label="Date order"
            options={DATE_ORDER_OPTIONS}
            value={dateOrder}
            onChange={(value) => onChangeOptions({ ...options, dateOrder: value })}
          />
        )}
        {durationUnit && (
          <ChoiceRow
            label="Duration unit"
            options={DURATION_UNIT_OPTIONS}
            value={durationUnit}
            onChange={(value) => onChangeOptions({ ...options, durationUnit: value })}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm },
});
