import type { ReactNode } from 'react';

import { OptionSheet } from '@/components/common/overlay/OptionSheet';
import type { Period, PeriodPreset } from '@/domain/dateRange';

import { CustomRangeForm } from './CustomRangeForm';
import { formatPeriod } from './periodLabels';

interface PeriodSheetProps {
  isOpen: boolean;
  onClose: () => void;
  presets: readonly PeriodPreset[];
  value: Period;
  onChange: (period: Period) => void;
}

/** Chooses one of `presets` or a custom range. */
export function PeriodSheet({ presets, value, ...sheetProps }: PeriodSheetProps): ReactNode {
  const isPreset = typeof value === 'string';
  return (
    <OptionSheet
      {...sheetProps}
      title="Period"
      options={presets.map((preset) => ({ value: preset, label: formatPeriod(preset) }))}
      value={isPreset ? value : undefined}
    >
      <CustomRangeForm
        initialRange={isPreset ? null : value}
        onSubmit={(range) => {
          sheetProps.onClose();
          sheetProps.onChange(range);
        }}
      />
    </OptionSheet>
  );
}
