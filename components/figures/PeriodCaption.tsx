import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TextButton } from '@/components/common/TextButton';
import { formatPeriod } from '@/components/period/periodLabels';
import { SPACING } from '@/constants/theme';
import type { Period } from '@/domain/dateRange';

interface PeriodCaptionProps {
  caption: string;
  period: Period;
  onPeriodPress: () => void;
}

/** The caption above a headline figure, with the button that chooses its period. */
export function PeriodCaption({ caption, period, onPeriodPress }: PeriodCaptionProps): ReactNode {
  const periodLabel = formatPeriod(period);
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textMuted" style={styles.caption}>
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
  // The button's touch target overlaps the figure's row, so this row is stacked above it.
  row: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    marginVertical: -SPACING.md,
    pointerEvents: 'box-none',
  },
  // The padding cancels the row's margins when large text makes the caption its tallest child.
  caption: { maxWidth: '45%', paddingVertical: SPACING.md },
});
