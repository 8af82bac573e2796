import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { ProjectMonogram } from '@/components/common/ProjectMonogram';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { TextButton } from '@/components/common/TextButton';
import { RowGrid } from '@/components/list/RowGrid';
import { useProjectActions } from '@/components/projects/useProjectActions';
import { SPACING } from '@/constants/theme';
import { useFormatter, useToday } from '@/contexts/LocaleContext';
import { type ArchivedProject, loadArchivedProjects } from '@/database/archivedProjects';
import { calculateProfit } from '@/domain/profit';
import { useQuery } from '@/hooks/useQuery';

/** Prevents a line break between a minus sign and the currency symbol. */
const WORD_JOINER = '\u2060';

function ArchivedProjectRow({ project, allTimeTotals }: ArchivedProject): ReactNode {
  const { formatMoney, formatTotalDuration } = useFormatter();
  const { restoreProject } = useProjectActions();
  const amountText = formatMoney(calculateProfit(allTimeTotals), { signed: true });
  const profitText = amountText.replace('−', `−${WORD_JOINER}`);
  return (
    <View style={styles.row}>
      <ProjectMonogram project={project} />
      <View style={styles.project}>
        <ListRow
          label={project.name}
          detail={`${formatTotalDuration(allTimeTotals.durationMs)} · Profit ${profitText}`}
          trailing={null}
          onPress={() => router.navigate(`/projects/${project.id}`)}
        />
      </View>
      <TextButton
        label="Restore"
        accessibilityLabel={`Restore ${project.name}`}
        onPress={() => restoreProject(project)}
      />
    </View>
  );
}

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
      <QueryView query={query} skeletonHeights={[70, 70]}>
        {(items) => <ArchivedProjectList items={items} />}
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  project: { flex: 1, marginLeft: -SPACING.xs, paddingVertical: SPACING.xs },
});
