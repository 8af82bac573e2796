import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { ChartUnit } from '@/domain/charts/timeSeries';
import { createValueAxis } from '@/domain/charts/valueAxis';
import type { DateRange } from '@/domain/dateRange';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

import { TimeLabels, ValueLabels } from './AxisLabels';
import { ChartEntrance } from './ChartEntrance';
import { getValueY, type Plot } from './plotGeometry';
import { SelectionLayer, type SelectionLayerProps } from './SelectionLayer';
import { SeriesCanvas, type SeriesCanvasProps } from './SeriesCanvas';

interface TimeSeriesChartProps<Bucket>
  extends Omit<SelectionLayerProps<Bucket>, 'plot'>, Omit<SeriesCanvasProps, 'plot'> {
  /** The accessibility label. */
  summary: string;
  /** A change clears the selection and restarts the entrance animation. */
  dataKey: string;
  unit: ChartUnit;
  minPlotHeight: number;
  /** Shown between the plot and its date labels. */
  renderFooter?: (plot: Plot | null) => ReactNode;
}

/** Amounts per bucket, with both axes and a tooltip. It grows to the height of its parent. */
export function TimeSeriesChart<Bucket extends DateRange>({
  summary,
  dataKey,
  unit,
  minPlotHeight,
  renderFooter,
  seriesMinor,
  renderMarks,
  ...selectionProps
}: TimeSeriesChartProps<Bucket>): ReactNode {
  const { buckets } = selectionProps;
  const [size, handleLayout] = useMeasuredSize();
  const axis = createValueAxis(seriesMinor.flat());
  const plot = size && { ...size, axis, bucketCount: buckets.length };
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <ValueLabels axis={axis} plot={plot} />
      <View style={styles.column}>
        <View
          testID="plot"
          onLayout={handleLayout}
          style={[styles.plot, { minHeight: minPlotHeight }]}
        >
          {plot && (
            <ChartEntrance dataKey={dataKey} originY={getValueY(plot, 0)}>
              <SeriesCanvas plot={plot} seriesMinor={seriesMinor} renderMarks={renderMarks} />
            </ChartEntrance>
          )}
        </View>
        {renderFooter?.(plot)}
        <TimeLabels buckets={buckets} unit={unit} plot={plot} />
        <View style={StyleSheet.absoluteFill}>
          {plot && <SelectionLayer key={dataKey} plot={plot} {...selectionProps} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
  plot: { flexGrow: 1 },
});
