import type { ReactNode } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

const HEIGHT = 42;
const DOT_RADIUS = 3;

interface SparklineProps {
  /** Drawn at equal intervals. The first is 0, and nothing is drawn when all are 0. */
  values: number[];
  width: number;
  /** A colour value. */
  color: string;
}

/** A decorative line, shaded towards a dashed zero line. The figure beside it states the value. */
export function Sparkline({ values, width, color }: SparklineProps): ReactNode {
  const { colors } = useTheme();
  const maxValue = Math.max(0, ...values);
  const valueSpan = maxValue - Math.min(0, ...values);
  if (valueSpan === 0) return null;

  const startX = DOT_RADIUS;
  const endX = width - DOT_RADIUS;
  const getX = (index: number): number => startX + ((endX - startX) * index) / (values.length - 1);
  const getY = (value: number): number =>
    DOT_RADIUS + ((HEIGHT - 2 * DOT_RADIUS) * (maxValue - value)) / valueSpan;
  const zeroY = getY(0);
  const points = values.map(
    (value, index) => `${getX(index).toFixed(1)} ${getY(value).toFixed(1)}`,
  );
  const linePath = `M${points.join(' L')}`;

  return (
    <Svg width={width} height={HEIGHT} aria-hidden>
      <Path d={`${linePath} V${zeroY} H${startX} Z`} fill={color} fillOpacity={0.13} />
      <Line
        x1={startX}
        x2={endX}
        y1={zeroY}
        y2={zeroY}
        stroke={colors.textMuted}
        strokeOpacity={0.5}
        strokeDasharray="2 3"
      />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={endX} cy={getY(values.at(-1) ?? 0)} r={DOT_RADIUS} fill={color} />
    </Svg>
  );
}
