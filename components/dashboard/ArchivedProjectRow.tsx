import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { ProjectMonogram } from '@/components/common/ProjectMonogram';
import { TextButton } from '@/components/common/TextButton';
import { type Figure, FigureRow } from '@/components/figures/FigureRow';
import { useProjectActions } from '@/components/projects/useProjectActions';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import type { ArchivedProject } from '@/database/archivedProjects';
import { calculateProfit } from '@/domain/profit';
import { useIsLargeText } from '@/hooks/useLayout';

export function ArchivedProjectRow({ project, allTimeTotals }: ArchivedProject): ReactNode {
  const { formatMoney, formatTotalDuration } = useFormatter();
  const { restoreProject } = useProjectActions();
  const isLargeText = useIsLargeText();
  const profitMinor = calculateProfit(allTimeTotals);
  const figures: Figure[] = [
    { label: 'Total time', value: formatTotalDuration(allTimeTotals.durationMs) },
    {
      label: 'Total profit',
      value: formatMoney(profitMinor, { signed: true }),
      color: profitMinor < 0 ? 'negative' : 'text',
    },
  ];
  const restoreButton = (
    <TextButton
      label="Restore"
      accessibilityLabel={`Restore ${project.name}`}
      onPress={() => restoreProject(project)}
    />
  );

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <ProjectMonogram project={project} />
        <View style={styles.name}>
          <ListRow
            label={project.name}
            trailing={null}
            onPress={() => router.navigate(`/projects/${project.id}?period=allTime`)}
          />
        </View>
        {!isLargeText && restoreButton}
      </View>
      <View style={styles.details}>
        <FigureRow figures={figures} />
        {isLargeText && restoreButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  name: { flex: 1, marginLeft: -SPACING.xs },
  details: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
