import { Group } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { Bar } from 'victory-native';

import { getBucketWidth } from '@/components/charts/plotGeometry';
import type { SeriesMarksProps } from '@/components/charts/SeriesCanvas';
import { useTheme } from '@/contexts/ThemeContext';
import { getProjectColors } from '@/utils/projectColors';

import { SERIES_COLORS } from './chartColors';

const MAX_BAR_WIDTH = 22;
const BAR_WIDTH_FRACTION = 0.34;
/** The distance from a bucket's centre to the centre of each bar, in bar widths. */
const BAR_OFFSET_FACTOR = 0.58;
const ROUNDED_TOP = { topLeft: 3, topRight: 3 };

/** Draws income, cost and time cost. Time cost overlays cost, whose visible part is expenses. */
export function IncomeCostBars({ plot, seriesPoints, chartBounds }: SeriesMarksProps): ReactNode {
  const theme = useTheme();
  const [incomePoints = [], costPoints = [], timeCostPoints = []] = seriesPoints;
  const barWidth = Math.min(MAX_BAR_WIDTH, getBucketWidth(plot) * BAR_WIDTH_FRACTION);
  const hasExpenses = (index: number): boolean => costPoints[index]?.y !== timeCostPoints[index]?.y;
  const getColor = (color: string): string => getProjectColors(color, theme).solid;
  const squareBarProps = { chartBounds, barWidth };
  const barProps = { ...squareBarProps, roundedCorners: ROUNDED_TOP };
  return (
    <>
      <Group transform={[{ translateX: -barWidth * BAR_OFFSET_FACTOR }]}>
        <Bar {...barProps} points={incomePoints} color={getColor(SERIES_COLORS.income)} />
      </Group>
      <Group transform={[{ translateX: barWidth * BAR_OFFSET_FACTOR }]}>
        <Bar
          {...barProps}
          points={costPoints.filter((_, index) => !hasExpenses(index))}
          color={getColor(SERIES_COLORS.timeCost)}
        />
        <Bar
          {...barProps}
          points={costPoints.filter((_, index) => hasExpenses(index))}
          color={getColor(SERIES_COLORS.expenses)}
        />
        <Bar
          {...squareBarProps}
          points={timeCostPoints.filter((_, index) => hasExpenses(index))}
          color={getColor(SERIES_COLORS.timeCost)}
        />
      </Group>
    </>
  );
}
