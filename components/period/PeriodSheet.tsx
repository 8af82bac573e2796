import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Sheet } from '@/components/common/overlay/Sheet';
import { SPACING } from '@/constants/theme';
import type { Period, PeriodPreset } from '@/domain/dateRange';
import { useLayoutSize } from '@/hooks/useLayout';

import { CustomRangeForm } from './CustomRangeForm';
import { formatPeriod } from './periodLabels';

interface PeriodSheetProps {
  isOpen: boolean;
  onClose: () => void;
  presets: readonly PeriodPreset[];
  value: Period;
  onChange: (period: Period) => void;
}

/** Chooses one of `presets` or a custom range. Choosing closes the sheet. */
export function PeriodSheet({
  presets,
  value,
  onChange,
  ...sheetProps
}: PeriodSheetProps): ReactNode {
  const maxColumnCount = useLayoutSize() === 'compact' ? 2 : 4;
  const rowCount = Math.ceil(presets.length / maxColumnCount);
  const columnCount = Math.ceil(presets.length / rowCount);
  // Rounded down, so that the widths of a row never sum to more than 100 %.
  const minWidth = `${Math.floor(1000 / columnCount) / 10}%` as const;

  function selectPeriod(period: Period): void {
    sheetProps.onClose();
    onChange(period);
  }

  return (
    <Sheet {...sheetProps} title="Period">
      <View style={styles.presets}>
        {presets.map((preset) => (
          <View key={preset} style={[styles.cell, { minWidth }]}>
            <Chip
              label={formatPeriod(preset)}
              isSelected={preset === value}
              onPress={() => selectPeriod(preset)}
            />
          </View>
        ))}
      </View>
      <CustomRangeForm
        initialRange={typeof value === 'string' ? null : value}
        onSubmit={selectPeriod}
      />
    </Sheet>
  );
}

// A cell has no maximum width, so at large text its chip moves to the next line without truncation.
const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs, marginBottom: 0 },
  cell: { padding: SPACING.xs },
});
