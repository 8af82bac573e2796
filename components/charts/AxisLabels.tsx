import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TEXT_STYLES } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import type { ChartUnit } from '@/domain/charts/timeSeries';
import type { ValueAxis } from '@/domain/charts/valueAxis';
import type { DateRange } from '@/domain/dateRange';
import { useFontScale } from '@/hooks/useLayout';

import { listTimeTicks } from './bucketLabels';
import { ChartText, MAX_CHART_FONT_SCALE } from './ChartText';
import { getBucketCenterX, getValueY, type Plot } from './plotGeometry';

const VALUE_LABEL_HEIGHT = 24;
/** An upper bound for the average character of a date label at the default text size. */
const CHARACTER_WIDTH = 6;
/** How far the last label may extend into the padding of the card. */
const MAX_LABEL_OVERFLOW = SPACING.md;

/** `plot` is null until it is measured, which needs the width of these labels. */
export function ValueLabels({ axis, plot }: { axis: ValueAxis; plot: Plot | null }): ReactNode {
  const { formatCompactMoney } = useFormatter();
  return (
    <View style={!plot && styles.hidden}>
      {axis.ticksMinor.map((tickMinor) => (
        <View
          key={tickMinor}
          style={[styles.valueLabel, plot && { top: getValueY(plot, tickMinor) }]}
        >
          <ChartText>{formatCompactMoney(tickMinor)}</ChartText>
        </View>
      ))}
    </View>
  );
}

interface TimeLabelsProps {
  buckets: DateRange[];
  unit: ChartUnit;
  plot: Plot | null;
}

export function TimeLabels({ buckets, unit, plot }: TimeLabelsProps): ReactNode {
  const fontScale = Math.min(useFontScale(), MAX_CHART_FONT_SCALE);
  return (
    <View style={{ height: TEXT_STYLES.micro.lineHeight * fontScale }}>
      {plot &&
        listTimeTicks(buckets, unit, plot.width / fontScale).map(({ bucketIndex, label }) => {
          const width = (label.length * CHARACTER_WIDTH + SPACING.md) * fontScale;
          const centeredLeft = getBucketCenterX(plot, bucketIndex) - width / 2;
          const left = Math.min(centeredLeft, plot.width + MAX_LABEL_OVERFLOW - width);
          return (
            <ChartText key={bucketIndex} isCentered style={[styles.timeLabel, { left, width }]}>
              {label}
            </ChartText>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  // The labels stay in the flow with no net height, so the column is as wide as the widest.
  valueLabel: {
    height: VALUE_LABEL_HEIGHT,
    marginVertical: -VALUE_LABEL_HEIGHT / 2,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  timeLabel: { position: 'absolute' },
});
