import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ProjectFilter } from '@/components/list/ProjectFilter';
import { SPACING } from '@/constants/theme';
import type { Period } from '@/domain/dateRange';
import type { Project } from '@/domain/project';
import { useFontScale, useGutter } from '@/hooks/useLayout';

import { RangeChips } from './RangeChips';

/** The window width, at the default text size, from which the chips fit beside the title. */
const MIN_SINGLE_ROW_WIDTH = 1100;

interface InsightsHeaderProps {
  /** False when there is nothing to filter. */
  hasFilters: boolean;
  period: Period;
  onPeriodChange: (period: Period) => void;
  projects: Project[];
  /** Null is all projects. */
  projectId: string | null;
  onProjectChange: (projectId: string | null) => void;
}

export function InsightsHeader({
  hasFilters,
  period,
  onPeriodChange,
  projects,
  projectId,
  onProjectChange,
}: InsightsHeaderProps): ReactNode {
  const gutter = useGutter();
  const isSingleRow = useWindowDimensions().width / useFontScale() >= MIN_SINGLE_ROW_WIDTH;
  if (!hasFilters) return <ScreenHeader title="Insights" />;

  const chips = (
    <RangeChips value={period} onChange={onPeriodChange} parentPadding={isSingleRow ? 0 : gutter} />
  );
  return (
    <>
      <ScreenHeader title="Insights">
        {isSingleRow && chips}
        <View style={isSingleRow ? styles.trailingProjectFilter : styles.projectFilter}>
          <ProjectFilter projects={projects} value={projectId} onChange={onProjectChange} />
        </View>
      </ScreenHeader>
      {!isSingleRow && <View style={[styles.chips, { paddingHorizontal: gutter }]}>{chips}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  projectFilter: { flexShrink: 1 },
  trailingProjectFilter: { marginLeft: SPACING.sm },
  chips: { paddingBottom: SPACING.sm },
});
