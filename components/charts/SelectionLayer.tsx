import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { SPACING } from '@/constants/theme';

import { ChartTooltip, type TooltipContent } from './ChartTooltip';
import { getBucketCenterX, getBucketWidth, type Plot } from './plotGeometry';
import { useBucketSelection } from './useBucketSelection';

export interface SelectionLayerProps<Bucket> {
  plot: Plot;
  buckets: Bucket[];
  getTooltip: (bucket: Bucket) => TooltipContent;
  /** Marks the selected bucket. It is centred in a column as high as the plot. */
  renderCursor: (bucket: Bucket, plot: Plot) => ReactNode;
}

/** Covers a plot, takes its touches, and shows the cursor and tooltip of the selected bucket. */
export function SelectionLayer<Bucket>({
  plot,
  buckets,
  getTooltip,
  renderCursor,
}: SelectionLayerProps<Bucket>): ReactNode {
  const { selectedIndex, gesture } = useBucketSelection(plot);
  const bucket = selectedIndex === null ? undefined : buckets[selectedIndex];
  const cursorX = getBucketCenterX(plot, selectedIndex ?? 0);
  const isInRightHalf = cursorX > plot.width / 2;
  const cursorClearance = Math.max(SPACING.lg, getBucketWidth(plot) / 2 + SPACING.xs);
  const tooltipOffset = Math.min(cursorX, plot.width - cursorX) + cursorClearance;
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {bucket !== undefined && (
          <View style={[styles.selection, isInRightHalf && styles.reversed]}>
            <View style={[styles.cursor, { left: cursorX, height: plot.height }]}>
              {renderCursor(bucket, plot)}
            </View>
            <View style={[styles.spacer, { width: tooltipOffset }]} />
            <ChartTooltip {...getTooltip(bucket)} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  selection: { flexDirection: 'row', alignItems: 'flex-start', pointerEvents: 'none' },
  reversed: { flexDirection: 'row-reverse' },
  cursor: { position: 'absolute', width: 0, alignItems: 'center' },
  // Shrinks when the tooltip does not fit beside the cursor, which keeps it inside the plot.
  spacer: { flexShrink: 1 },
});
