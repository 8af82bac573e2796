import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TextButton } from '@/components/common/TextButton';
import { formatPeriod } from '@/components/period/periodLabels';
import { SPACING } from '@/constants/theme';
import type { Period } from '@/domain/dateRange';
import { useIsLargeText } from '@/hooks/useLayout';

interface PeriodCaptionProps {
  caption: string;
  period: Period;
  onPeriodPress: () => void;
}

/** The caption above a headline figure, with the button that chooses its period. */
export function PeriodCaption({ caption, period, onPeriodPress }: PeriodCaptionProps): ReactNode {
  const isLargeText = useIsLargeText();
  const periodLabel = formatPeriod(period);
  return (
    <View style={[styles.row, isLargeText ? styles.wrappingRow : styles.overlappingRow]}>
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
      <TextButton
        label={periodLabel}
        accessibilityLabel={`Period, ${periodLabel}`}
        isDropdown
        onPress={onPeriodPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  wrappingRow: { flexWrap: 'wrap' },
  // The button's touch target overlaps the figure's row, so this row is stacked above it.
  overlappingRow: { zIndex: 1, marginVertical: -SPACING.md, pointerEvents: 'box-none' },
});
