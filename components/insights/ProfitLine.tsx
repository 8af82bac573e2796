import { Group } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { Area, Line, Scatter } from 'victory-native';

import { getBucketWidth, getValueY } from '@/components/charts/plotGeometry';
import type { SeriesMarksProps } from '@/components/charts/SeriesCanvas';
import { useTheme } from '@/contexts/ThemeContext';

const LINE_WIDTHS = { regular: 2.5, dense: 1.5 };
/** In narrower buckets, neighbouring segments of the regular width overlap. */
const MIN_REGULAR_BUCKET_WIDTH = 5;
const POINT_RADIUS = 5;
const AREA_OPACITY = 0.12;

/** The line and its area: green above zero, red below it, and neutral along it. */
export function ProfitLine({ plot, seriesPoints }: SeriesMarksProps): ReactNode {
  const { colors } = useTheme();
  const [points = []] = seriesPoints;
  const isSinglePoint = points.length === 1;
  const isDense = getBucketWidth(plot) < MIN_REGULAR_BUCKET_WIDTH;
  const lineWidth = isDense ? LINE_WIDTHS.dense : LINE_WIDTHS.regular;
  const zeroY = getValueY(plot, 0);
  const zeroBandHeight = isSinglePoint ? 2 * POINT_RADIUS : lineWidth;
  const zeroBandTop = Math.floor(zeroY - zeroBandHeight / 2);
  const zeroBandBottom = Math.ceil(zeroY + zeroBandHeight / 2);
  const bands = [
    { color: colors.positive, top: 0, bottom: zeroBandTop },
    { color: colors.textMuted, top: zeroBandTop, bottom: zeroBandBottom },
    { color: colors.negative, top: zeroBandBottom, bottom: plot.height },
  ];
  return bands.map(({ color, top, bottom }) => (
    <Group key={color} clip={{ x: 0, y: top, width: plot.width, height: bottom - top }}>
      {isSinglePoint ? (
        <Scatter points={points} radius={POINT_RADIUS} color={color} />
      ) : (
        <>
          <Area points={points} y0={zeroY} color={color} opacity={AREA_OPACITY} />
          <Line
            points={points}
            color={color}
            strokeWidth={lineWidth}
            strokeJoin="round"
            strokeCap="round"
          />
        </>
      )}
    </Group>
  ));
}
