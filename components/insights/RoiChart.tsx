import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/theme';
import { createRoiScale, type RankedProject } from '@/domain/charts/roiRanking';
import { splitIntoBatches } from '@/utils/collections';

import { RoiBars } from './RoiBars';
import { NAME_COLUMN_WIDTH, RoiRow, VALUE_COLUMN_WIDTH } from './RoiRow';

const ROW_HEIGHT = 46;
/** Keeps each canvas below the maximum texture size of the GPU, also at 200 % text. */
const ROWS_PER_CANVAS = 14;

export function RoiChart({
  projects,
  dataKey,
}: {
  projects: RankedProject[];
  dataKey: string;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [selection, setSelection] = useState<{ dataKey: string; id: string } | null>(null);
  const selectedId = selection?.dataKey === dataKey ? selection.id : null;
  const rowHeight = ROW_HEIGHT * Math.max(1, Math.min(fontScale, MAX_FONT_SCALE));
  const scale = createRoiScale(projects);
  return (
    <View role="group" aria-label="ROI per project" style={styles.chart}>
      {splitIntoBatches(projects, ROWS_PER_CANVAS).map((batch, batchIndex) => (
        <View key={batchIndex}>
          <RoiBars projects={batch} scale={scale} dataKey={dataKey} style={styles.bars} />
          {batch.map((project) => {
            const isSelected = project.id === selectedId;
            const tooltipSide = project === projects[0] ? 'below' : 'above';
            return (
              <RoiRow
                key={project.id}
                project={project}
                height={rowHeight}
                tooltipSide={isSelected ? tooltipSide : null}
                onPress={() => setSelection(isSelected ? null : { dataKey, id: project.id })}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The z-index keeps a tooltip above the text that follows the chart.
  chart: { flexGrow: 1, justifyContent: 'center', zIndex: 1 },
  bars: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: NAME_COLUMN_WIDTH,
    right: VALUE_COLUMN_WIDTH,
  },
});
