import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { ALL_PROJECTS_LABEL, ProjectFilterSheet } from '@/components/common/overlay/ProjectSheet';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SPACING } from '@/constants/theme';
import type { Period } from '@/domain/dateRange';
import type { Project } from '@/domain/project';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useGutter, useLayoutSize } from '@/hooks/useLayout';

import { RangeChips } from './RangeChips';

interface InsightsHeaderProps {
  /** False when there is nothing to filter. */
  hasFilters: boolean;
  period: Period;
  onPeriodChange: (period: Period) => void;
  projects: Project[];
  /** Null is all projects. */
  project: Project | null;
  onProjectChange: (projectId: string | null) => void;
}

export function InsightsHeader({
  hasFilters,
  period,
  onPeriodChange,
  projects,
  project,
  onProjectChange,
}: InsightsHeaderProps): ReactNode {
  const sheet = useDisclosure();
  const gutter = useGutter();
  const isWide = useLayoutSize() === 'wide';
  if (!hasFilters) return <ScreenHeader title="Insights" />;

  const projectLabel = project?.name ?? ALL_PROJECTS_LABEL;
  const chips = (
    <RangeChips value={period} onChange={onPeriodChange} parentPadding={isWide ? 0 : gutter} />
  );
  return (
    <>
      <ScreenHeader title="Insights">
        {isWide && chips}
        <View style={isWide ? styles.wideProjectFilter : styles.projectFilter}>
          <Chip
            kind="dropdown"
            label={projectLabel}
            accessibilityLabel={`Filter by project, ${projectLabel}`}
            isSelected={project !== null}
            onPress={sheet.open}
          />
        </View>
      </ScreenHeader>
      {!isWide && <View style={[styles.chips, { paddingHorizontal: gutter }]}>{chips}</View>}
      <ProjectFilterSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        projects={projects}
        value={project?.id ?? null}
        onChange={onProjectChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  projectFilter: { flexShrink: 1 },
  wideProjectFilter: { marginLeft: SPACING.sm },
  chips: { paddingBottom: SPACING.sm },
});
