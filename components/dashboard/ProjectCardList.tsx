import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { Grid } from '@/components/common/Grid';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextButton } from '@/components/common/TextButton';
import { SPACING } from '@/constants/theme';
import type { Dashboard, ProjectOverview } from '@/database/dashboard';
import { useContentPadding, useIsLargeText, useLayoutSize } from '@/hooks/useLayout';
import { splitIntoBatches } from '@/utils/collections';

import { ArchivedProjectsLink } from './ArchivedProjectsLink';
import { NEW_PROJECT_ACTION } from './newProjectAction';
import { ProjectCard } from './ProjectCard';

interface ProjectCardListProps {
  dashboard: Dashboard;
  /** Scrolls with the list. */
  header: ReactNode;
}

export function ProjectCardList({ dashboard, header }: ProjectCardListProps): ReactNode {
  const { overviews, archivedCount, period } = dashboard;
  const contentPadding = useContentPadding();
  const layoutSize = useLayoutSize();
  const isLargeText = useIsLargeText();
  const listRef = useRef<FlashListRef<ProjectOverview[]>>(null);
  useScrollToTop(listRef);

  const isWide = layoutSize === 'wide';
  const columnCount = layoutSize === 'compact' ? 1 : 2;
  const gap = layoutSize === 'compact' ? SPACING.md : SPACING.lg;
  const projectCounts = (
    <View style={styles.counts}>
      <AppText variant="label" weight="medium" color="textMuted">
        {`${overviews.length} active${archivedCount > 0 ? ' ·' : ''}`}
      </AppText>
      <ArchivedProjectsLink archivedCount={archivedCount} isInline />
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={splitIntoBatches(overviews, columnCount)}
      renderItem={({ item: rowOverviews }) => (
        <View style={{ paddingBottom: gap }}>
          <Grid columnCount={columnCount} gap={gap}>
            {rowOverviews.map((overview, columnIndex) => (
              // A project's id as the key would remount the card whenever its row is recycled.
              <ProjectCard key={columnIndex} overview={overview} period={period} />
            ))}
          </Grid>
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SectionHeader title="Projects" style={isLargeText && styles.wrappingRow}>
            {isWide ? (
              projectCounts
            ) : (
              <TextButton {...NEW_PROJECT_ACTION} isInline={!isLargeText} />
            )}
          </SectionHeader>
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="archive-outline"
          title="All projects are archived"
          message="They still count in your totals. Start a new project, or restore one to keep tracking."
        />
      }
      ListFooterComponent={isWide ? null : <ArchivedProjectsLink archivedCount={archivedCount} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  wrappingRow: { flexWrap: 'wrap' },
  counts: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
