import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { FittedText } from '@/components/common/FittedText';
import { type Figure, FigureRow } from '@/components/figures/FigureRow';
import { formatDateRange } from '@/components/period/periodLabels';
import { SPACING } from '@/constants/theme';
import type { DateRange } from '@/domain/dateRange';
import { preventLineBreaks } from '@/utils/noBreakText';

interface SummaryCardProps {
  caption: string;
  range: DateRange | null;
  headline: string;
  figures: Figure[];
  /** Notices, below the figures. */
  children?: ReactNode;
}

/** The contents of a CSV file in figures. */
export function SummaryCard({
  caption,
  range,
  headline,
  figures,
  children,
}: SummaryCardProps): ReactNode {
  return (
    <Card>
      <View aria-live="polite">
        <View style={styles.captions}>
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
          {range && (
            <AppText variant="caption" color="textMuted">
              {formatDateRange(range).split(' – ').map(preventLineBreaks).join(' – ')}
            </AppText>
          )}
        </View>
        <FittedText variant="headline" fullSizeLength={13}>
          {headline}
        </FittedText>
      </View>
      <Divider />
      <FigureRow figures={figures} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
