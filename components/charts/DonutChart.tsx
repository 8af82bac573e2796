import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Pie, PolarChart } from 'victory-native';

import { FittedText } from '@/components/common/FittedText';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { findSliceIndex, type Share } from '@/domain/charts/shares';
import { getProjectColors } from '@/utils/projectColors';

import { ChartEntrance } from './ChartEntrance';
import { ChartText, MAX_CHART_FONT_SCALE } from './ChartText';
import { useChartTap } from './useChartTap';

const OUTER_RADIUS = 66;
const RING_WIDTH = 18;
const SIZE = { width: 2 * OUTER_RADIUS, height: 2 * OUTER_RADIUS };
const TOP_ANGLE_DEGREES = -90;
const SLICE_GAP = 2;
const UNSELECTED_OPACITY = 0.25;

interface Slice extends Share {
  /** A colour of the project palette. */
  color: string;
}

interface DonutChartProps {
  /** The accessibility label. */
  summary: string;
  /** A change clears the selection and restarts the entrance animation. */
  dataKey: string;
  slices: Slice[];
  /** Returns the centre's text for the tapped slice, or for the total when there is none. */
  getCenterText: (slice: Slice | undefined) => { figure: string; caption: string };
}

export function DonutChart({
  summary,
  dataKey,
  slices,
  getCenterText,
}: DonutChartProps): ReactNode {
  const theme = useTheme();
  const [selection, setSelection] = useState<{ dataKey: string; index: number } | null>(null);
  const selectedSlice = selection?.dataKey === dataKey ? slices[selection.index] : undefined;
  const { figure, caption } = getCenterText(selectedSlice);
  const data = slices.map(({ label, value, color }) => ({
    label,
    value,
    color: getProjectColors(color, theme).solid,
  }));
  const inset = { angularStrokeWidth: SLICE_GAP, angularStrokeColor: theme.colors.cardBackground };

  function toggleSlice({ x, y }: { x: number; y: number }): void {
    const [offsetX, offsetY] = [x - OUTER_RADIUS, y - OUTER_RADIUS];
    const index = findSliceIndex(slices, offsetX, offsetY);
    const isInCenter = Math.hypot(offsetX, offsetY) < OUTER_RADIUS / 2;
    setSelection(isInCenter || slices[index] === selectedSlice ? null : { dataKey, index });
  }

  const gesture = useChartTap(toggleSlice);
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={summary} style={styles.donut}>
        <ChartEntrance dataKey={dataKey} originX={OUTER_RADIUS} originY={OUTER_RADIUS}>
          <PolarChart
            data={data}
            labelKey="label"
            valueKey="value"
            colorKey="color"
            explicitSize={SIZE}
          >
            <Pie.Chart innerRadius={OUTER_RADIUS - RING_WIDTH} startAngle={TOP_ANGLE_DEGREES}>
              {({ slice }) => (
                <>
                  <Pie.Slice
                    opacity={
                      selectedSlice && selectedSlice.label !== slice.label ? UNSELECTED_OPACITY : 1
                    }
                  />
                  {slices.length > 1 && <Pie.SliceAngularInset angularInset={inset} />}
                </>
              )}
            </Pie.Chart>
          </PolarChart>
        </ChartEntrance>
        <FittedText
          variant="title"
          fullSizeLength={6}
          maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          isCentered
        >
          {figure}
        </FittedText>
        <ChartText isCentered>{caption}</ChartText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  donut: { ...SIZE, justifyContent: 'center', paddingHorizontal: RING_WIDTH + SPACING.xs },
});
