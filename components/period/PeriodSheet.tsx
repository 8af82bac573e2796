import type { ReactNode } from 'react';

import { Chip } from '@/components/common/Chip';
import { Grid } from '@/components/common/Grid';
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
  const columnCount = useLayoutSize() === 'compact' ? 2 : 4;

  function selectPeriod(period: Period): void {
    sheetProps.onClose();
    onChange(period);
  }

  return (
    <Sheet {...sheetProps} title="Period">
      <Grid columnCount={columnCount} gap={SPACING.sm}>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={formatPeriod(preset)}
            isSelected={preset === value}
            onPress={() => selectPeriod(preset)}
          />
        ))}
      </Grid>
      <CustomRangeForm
        initialRange={typeof value === 'string' ? null : value}
        onSubmit={selectPeriod}
      />
    </Sheet>
  );
}
