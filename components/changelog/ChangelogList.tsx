import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { ROW_ANIMATIONS } from '@/components/list/rowAnimations';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { loadChangelog } from '@/database/changelog';
import type { Project } from '@/domain/project';
import { useContentPadding } from '@/hooks/useLayout';
import { useQuery } from '@/hooks/useQuery';
import { getProjectColors } from '@/utils/projectColors';

import { ReleaseCard } from './ReleaseCard';
import { TimelineItem } from './TimelineItem';
import { useDeleteRelease } from './useDeleteRelease';

const EMPTY_MESSAGES = {
  active: 'Add a release when you ship, and see the time and cost that went into it.',
  archived: 'Restore this project to add a release.',
};

interface ChangelogListProps {
  project: Project;
  /** Scrolls with the list. */
  header: ReactNode;
}

export function ChangelogList({ project, header }: ChangelogListProps): ReactNode {
  const theme = useTheme();
  const today = useToday();
  const contentPadding = useContentPadding();
  const deleteAction = useDeleteRelease();
  const query = useQuery(loadChangelog, { projectId: project.id, today });
  const projectColor = getProjectColors(project.color, theme).solid;

  // FlatList does not recycle its rows, so an added or deleted release can animate.
  return (
    <Animated.FlatList
      itemLayoutAnimation={ROW_ANIMATIONS.layout}
      skipEnteringExitingAnimations
      data={query.hasError ? [] : (query.data ?? [])}
      keyExtractor={({ release }) => release.id}
      renderItem={({ item: entry, index }) => (
        <Animated.View entering={ROW_ANIMATIONS.entering} exiting={ROW_ANIMATIONS.exiting}>
          <TimelineItem
            markerColor={index === 0 ? projectColor : theme.colors.textMuted}
            isFirst={index === 0}
            isLast={entry.previousRelease === null}
          >
            <ReleaseCard entry={entry} onDelete={deleteAction.run} />
          </TimelineItem>
        </Animated.View>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <QueryView query={query} skeletonHeights={[160, 160]}>
          {() => (
            <EmptyState
              icon="rocket-outline"
              title="No releases yet"
              message={EMPTY_MESSAGES[project.status]}
            />
          )}
        </QueryView>
      }
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
