import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBucketCenterX, type Plot } from '@/components/charts/plotGeometry';
import { useTheme } from '@/contexts/ThemeContext';
import type { TrendPoint } from '@/domain/charts/timeSeries';
import type { ProjectResult } from '@/domain/insights';
import { getProjectColors } from '@/utils/projectColors';

const ROW_HEIGHT = 16;
const MAX_MARK_SIZE = 8;
const MIN_MARK_SIZE = 3;

interface ReleaseMarksProps {
  plot: Plot | null;
  points: TrendPoint[];
  projectsById: Map<string, ProjectResult>;
}

/** A diamond below each point with releases, in the colour of the project that shipped last. */
export function ReleaseMarks({ plot, points, projectsById }: ReleaseMarksProps): ReactNode {
  const theme = useTheme();
  if (!plot) return <View style={styles.row} />;
  const marks = points.flatMap(({ releases }, pointIndex) => {
    const project = projectsById.get(releases.at(-1)?.projectId ?? '');
    return project ? [{ pointIndex, color: getProjectColors(project.color, theme).solid }] : [];
  });
  const size = Math.max(MIN_MARK_SIZE, Math.min(MAX_MARK_SIZE, plot.width / marks.length / 2));
  return (
    <View style={styles.row}>
      {marks.map(({ pointIndex, color }) => {
        const left = getBucketCenterX(plot, pointIndex) - size / 2;
        return (
          <View
            key={pointIndex}
            style={[styles.mark, { left, width: size, height: size, backgroundColor: color }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT },
  mark: { position: 'absolute', top: 2, borderRadius: 1.5, transform: [{ rotate: '45deg' }] },
});
