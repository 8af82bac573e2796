import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { formatPeriod } from '@/components/period/periodLabels';
import { PeriodSheet } from '@/components/period/PeriodSheet';
import type { Period } from '@/domain/dateRange';
import { useDisclosure } from '@/hooks/useDisclosure';

const CHIP_PRESETS = ['7days', '30days', '90days', '12months', 'allTime'] as const;
const SHEET_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

interface RangeChipsProps {
  value: Period;
  onChange: (period: Period) => void;
  /** The parent's horizontal padding, through which the chips scroll. */
  parentPadding: number;
}

export function RangeChips({ value, onChange, parentPadding }: RangeChipsProps): ReactNode {
  const sheet = useDisclosure();
  const isCustom = !CHIP_PRESETS.some((preset) => preset === value);
  return (
    <View role="radiogroup" aria-label="Range" style={styles.group}>
      <ChipRow parentPadding={parentPadding}>
        {CHIP_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={formatPeriod(preset)}
            isSelected={preset === value}
            onPress={() => onChange(preset)}
          />
        ))}
        <Chip
          label={isCustom ? formatPeriod(value) : 'Custom'}
          accessibilityLabel={isCustom ? `Custom, ${formatPeriod(value)}` : undefined}
          isSelected={isCustom}
          onPress={sheet.open}
        />
      </ChipRow>
      <PeriodSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        presets={SHEET_PRESETS}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1 },
});
