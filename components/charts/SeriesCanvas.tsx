import type { ReactNode } from 'react';
import { CartesianChart, type ChartBounds, type PointsArray } from 'victory-native';

import { useTheme } from '@/contexts/ThemeContext';
import { getAxisFraction } from '@/domain/charts/valueAxis';

import { getValueY, type Plot, PLOT_INSET } from './plotGeometry';
import { ZeroLine } from './ZeroLine';

export interface SeriesMarksProps {
  plot: Plot;
  /** The points of each series, in the order of `seriesMinor`. */
  seriesPoints: PointsArray[];
  chartBounds: ChartBounds;
}

export interface SeriesCanvasProps {
  plot: Plot;
  /** Each series has one amount per bucket. */
  seriesMinor: number[][];
  /** Returns Skia elements. */
  renderMarks: (props: SeriesMarksProps) => ReactNode;
}

/** Draws the grid, the zero line and the marks of a time series. */
export function SeriesCanvas({ plot, seriesMinor, renderMarks }: SeriesCanvasProps): ReactNode {
  const { colors } = useTheme();
  const { axis, bucketCount, width, height } = plot;
  const zeroY = getValueY(plot, 0);
  const yKeys = seriesMinor.map((_, seriesIndex) => String(seriesIndex));
  // victory-native rounds the y domain outwards. Fractions of the axis keep it equal to `plot`.
  const data = Array.from({ length: bucketCount }, (_, bucketIndex) => {
    const datum: Record<string, number> = { bucketIndex };
    seriesMinor.forEach((series, seriesIndex) => {
      datum[seriesIndex] = getAxisFraction(axis, series[bucketIndex] ?? 0);
    });
    return datum;
  });
  const tickValues = axis.ticksMinor.map((tickMinor) => getAxisFraction(axis, tickMinor));
  return (
    <CartesianChart
      data={data}
      xKey="bucketIndex"
      yKeys={yKeys}
      explicitSize={{ width, height }}
      padding={{ top: PLOT_INSET, bottom: PLOT_INSET }}
      domain={{ x: [-0.5, bucketCount - 0.5], y: [0, 1] }}
      yAxis={[{ tickValues, tickCount: tickValues.length, lineColor: colors.divider }]}
      // Unlike children, these marks are not clipped at the ends of the axis.
      renderOutside={({ points, chartBounds }) => (
        <>
          <ZeroLine start={{ x: 0, y: zeroY }} end={{ x: width, y: zeroY }} />
          {renderMarks({ plot, chartBounds, seriesPoints: yKeys.map((key) => points[key] ?? []) })}
        </>
      )}
    >
      {() => null}
    </CartesianChart>
  );
}
