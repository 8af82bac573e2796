import { Line } from '@shopify/react-native-skia';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CartesianChart, HorizontalBar } from 'victory-native';

import { ChartEntrance } from '@/components/charts/ChartEntrance';
import { ZeroLine } from '@/components/charts/ZeroLine';
import { useTheme } from '@/contexts/ThemeContext';
import type { RankedProject, RoiScale } from '@/domain/charts/roiRanking';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { getProjectColors } from '@/utils/projectColors';

import { BAR_HEIGHT, type RoiLayout } from './roiLayout';

const ROUNDED_END = { topRight: 5, bottomRight: 5 };
/** The distances from the end of a truncated bar to its two diagonal gaps. */
const TRUNCATION_GAP_OFFSETS = [14, 20];
const TRUNCATION_GAP_SLANT = 5;

interface RoiBarsProps {
  projects: RankedProject[];
  scale: RoiScale;
  layout: RoiLayout;
  dataKey: string;
}

function TruncationMark({ x, y }: { x: number; y: number }): ReactNode {
  const { colors } = useTheme();
  return TRUNCATION_GAP_OFFSETS.map((offset) => (
    <Line
      key={offset}
      p1={{ x: x - offset + TRUNCATION_GAP_SLANT, y: y - BAR_HEIGHT }}
      p2={{ x: x - offset - TRUNCATION_GAP_SLANT, y: y + BAR_HEIGHT }}
      color={colors.cardBackground}
      strokeWidth={2}
    />
  ));
}

/** One bar per project, each centred in an equal part of the height. */
export function RoiBars({ projects, scale, layout, dataKey }: RoiBarsProps): ReactNode {
  const theme = useTheme();
  const [size, handleLayout] = useMeasuredSize();
  const { minPercent, maxPercent } = scale;
  const zeroFraction = -minPercent / (maxPercent - minPercent);
  const data = projects.map(({ id, roiPercent }) => ({
    id,
    percent: Math.min(roiPercent ?? 0, maxPercent),
  }));
  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.bars, layout.barInsets]}>
      {size && (
        <ChartEntrance dataKey={dataKey} originX={zeroFraction * size.width}>
          <CartesianChart
            orientation="horizontal"
            data={data}
            xKey="id"
            yKeys={['percent']}
            explicitSize={size}
            padding={{ left: 1, right: 1 }}
            domain={{ x: [minPercent, maxPercent] }}
            viewport={{ y: [-0.5, projects.length - 0.5] }}
            yAxis={[{ lineWidth: 0 }]}
            renderOutside={({ xScale, yScale }) =>
              projects.map(({ id }, index) => (
                <ZeroLine
                  key={id}
                  start={{ x: xScale(0), y: yScale(index) - layout.zeroLineHeight / 2 }}
                  end={{ x: xScale(0), y: yScale(index) + layout.zeroLineHeight / 2 }}
                />
              ))
            }
          >
            {({ points, chartBounds, yScale }) =>
              projects.map(
                ({ id, color, roiPercent }, index) =>
                  roiPercent !== null && (
                    <Fragment key={id}>
                      <HorizontalBar
                        points={points.percent.slice(index, index + 1)}
                        chartBounds={chartBounds}
                        barWidth={BAR_HEIGHT}
                        roundedCorners={ROUNDED_END}
                        color={getProjectColors(color, theme).solid}
                      />
                      {roiPercent > maxPercent && (
                        <TruncationMark x={chartBounds.right} y={yScale(index)} />
                      )}
                    </Fragment>
                  ),
              )
            }
          </CartesianChart>
        </ChartEntrance>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { position: 'absolute', top: 0, bottom: 0 },
});
