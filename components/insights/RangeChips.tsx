import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { formatPeriod } from '@/components/period/periodLabels';
import { PeriodSheet } from '@/components/period/PeriodSheet';
import { SPACING } from '@/constants/theme';
import type { Period } from '@/domain/dateRange';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

const CHIP_PRESETS = ['7days', '30days', '90days', '12months', 'allTime'] as const;
const SHEET_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

type ChipKey = (typeof CHIP_PRESETS)[number] | 'custom';

interface RangeChipsProps {
  value: Period;
  onChange: (period: Period) => void;
  /** The parent's horizontal padding, through which the chips scroll. */
  parentPadding: number;
}

/** Chooses the range, and keeps the selected chip in view. */
export function RangeChips({ value, onChange, parentPadding }: RangeChipsProps): ReactNode {
  const sheet = useDisclosure();
  const rowRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [size, handleLayout] = useMeasuredSize();
  const [rightEdges, setRightEdges] = useState<Partial<Record<ChipKey, number>>>({});
  const selectedKey = CHIP_PRESETS.find((preset) => preset === value) ?? 'custom';
  const isCustom = selectedKey === 'custom';
  // The margin leaves the start of the next chip visible, which shows that the row scrolls.
  const visibleWidth = size ? size.width + parentPadding - SPACING.md : Infinity;
  const scrollX = Math.max(0, (rightEdges[selectedKey] ?? 0) - visibleWidth);

  // `selectedKey` is a dependency because the user can scroll the row while `scrollX` stays 0.
  useEffect(() => {
    rowRef.current?.scrollTo({ x: scrollX });
  }, [scrollX, selectedKey]);

  function recordRightEdge(key: ChipKey, event: LayoutChangeEvent): void {
    const { x, width } = event.nativeEvent.layout;
    setRightEdges((current) => ({ ...current, [key]: x + width }));
  }

  return (
    <View role="radiogroup" aria-label="Period" onLayout={handleLayout} style={styles.group}>
      <ChipRow ref={rowRef} parentPadding={parentPadding}>
        {CHIP_PRESETS.map((preset) => (
          <View key={preset} onLayout={(event) => recordRightEdge(preset, event)}>
            <Chip
              label={formatPeriod(preset)}
              isSelected={preset === value}
              onPress={() => onChange(preset)}
            />
          </View>
        ))}
        <View onLayout={(event) => recordRightEdge('custom', event)}>
          <Chip
            label={isCustom ? formatPeriod(value) : 'Custom'}
            accessibilityLabel={isCustom ? `Custom, ${formatPeriod(value)}` : undefined}
            isSelected={isCustom}
            onPress={sheet.open}
          />
        </View>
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
