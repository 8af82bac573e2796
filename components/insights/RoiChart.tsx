import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRoiScale, type RankedProject } from '@/domain/charts/roiRanking';
import { useFontScale } from '@/hooks/useLayout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { splitIntoBatches } from '@/utils/collections';

import { RoiBars } from './RoiBars';
import { selectRoiLayout } from './roiLayout';
import { RoiRow } from './RoiRow';

/** Keeps each canvas below a GPU texture size of 4096 pixels, also at 200 % text. */
const ROWS_PER_CANVAS = 10;
/** The width on a typical phone. It applies until the chart is measured. */
const DEFAULT_CHART_WIDTH = 329;

interface RoiChartProps {
  projects: RankedProject[];
  dataKey: string;
  /** Adds the amount to break even below each name. */
  showsBreakEven: boolean;
}

export function RoiChart({ projects, dataKey, showsBreakEven }: RoiChartProps): ReactNode {
  const fontScale = useFontScale();
  const [size, handleLayout] = useMeasuredSize();
  const names = projects.map(({ name }) => name);
  const layout = selectRoiLayout(names, size?.width ?? DEFAULT_CHART_WIDTH, fontScale);
  const [selection, setSelection] = useState<{ dataKey: string; id: string } | null>(null);
  const selectedId = selection?.dataKey === dataKey ? selection.id : null;
  const scale = createRoiScale(projects);
  return (
    <View role="group" aria-label="ROI per project" onLayout={handleLayout} style={styles.chart}>
      {splitIntoBatches(projects, ROWS_PER_CANVAS).map((batch, batchIndex) => (
        <View key={batchIndex}>
          <RoiBars projects={batch} scale={scale} layout={layout} dataKey={dataKey} />
          {batch.map((project) => {
            const isSelected = project.id === selectedId;
            const tooltipSide = project === projects[0] ? 'below' : 'above';
            return (
              <RoiRow
                key={project.id}
                project={project}
                layout={layout}
                showsBreakEven={showsBreakEven}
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
});
