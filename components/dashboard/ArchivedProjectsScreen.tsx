import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { RowGrid } from '@/components/list/RowGrid';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/contexts/LocaleContext';
import { type ArchivedProject, loadArchivedProjects } from '@/database/archivedProjects';
import { useQuery } from '@/hooks/useQuery';

import { ArchivedProjectRow } from './ArchivedProjectRow';

function ArchivedProjectList({ items }: { items: ArchivedProject[] }): ReactNode {
  if (items.length === 0) {
    return (
      <EmptyState
        icon="archive-outline"
        title="No archived projects"
        message="When you stop working on a project, archive it from its menu to keep its history."
        action={{ label: 'Go to Dashboard', onPress: () => router.dismissTo('/') }}
      />
    );
  }
  return (
    <>
      <AppText variant="label" weight="regular" color="textMuted" style={styles.explanation}>
        These projects have no card on the Dashboard, but still count in your totals and Insights.
      </AppText>
      <RowGrid>
        {items.map((item) => (
          <ArchivedProjectRow key={item.project.id} {...item} />
        ))}
      </RowGrid>
    </>
  );
}

export function ArchivedProjectsScreen(): ReactNode {
  const query = useQuery(loadArchivedProjects, useToday());
  return (
    <ScrollScreen header={<ScreenHeader title="Archived projects" hasBackButton />}>
      <QueryView query={query} skeletonHeights={[118, 118]}>
        {(items) => <ArchivedProjectList items={items} />}
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACING.xs },
});
