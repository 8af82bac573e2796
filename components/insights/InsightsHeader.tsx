import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ProjectFilter } from '@/components/list/ProjectFilter';
import { SPACING } from '@/constants/theme';
import type { Period } from '@/domain/dateRange';
import type { Project } from '@/domain/project';
import { useGutter, useLayoutSize } from '@/hooks/useLayout';

import { RangeChips } from './RangeChips';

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
  const isWide = useLayoutSize() === 'wide';
  if (!hasFilters) return <ScreenHeader title="Insights" />;

  const chips = (
    <RangeChips value={period} onChange={onPeriodChange} parentPadding={isWide ? 0 : gutter} />
  );
  return (
    <>
      <ScreenHeader title="Insights">
        {isWide && chips}
        <View style={isWide ? styles.wideProjectFilter : styles.projectFilter}>
          <ProjectFilter projects={projects} value={projectId} onChange={onProjectChange} />
        </View>
      </ScreenHeader>
      {!isWide && <View style={[styles.chips, { paddingHorizontal: gutter }]}>{chips}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  projectFilter: { flexShrink: 1 },
  wideProjectFilter: { marginLeft: SPACING.sm },
  chips: { paddingBottom: SPACING.sm },
});
