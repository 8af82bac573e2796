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
  const tabletCellWidth = presets.length === 4 ? '25%' : '33.3%';
  const minWidth = useLayoutSize() === 'compact' ? '50%' : tabletCellWidth;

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

// A cell has no maximum width, so at large text its chip moves to the next line uncut.
const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs, marginBottom: 0 },
  cell: { padding: SPACING.xs },
});
