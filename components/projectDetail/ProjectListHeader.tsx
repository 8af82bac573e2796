import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useProjectActions } from '@/components/projects/useProjectActions';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useProjectDetail } from '@/contexts/ProjectDetailContext';

import { ProjectSummary } from './ProjectSummary';
import { ProjectTabBar } from './ProjectTabBar';

interface ProjectListHeaderProps {
  /** The heading of the list. */
  title: string;
  /** `TextButton`s that add a record. An archived project shows none. */
  children: ReactNode;
}

/** What scrolls above each tab's list: the summary, the tabs and the add buttons. */
export function ProjectListHeader({ title, children }: ProjectListHeaderProps): ReactNode {
  const { project } = useProjectDetail();
  const { restoreProject } = useProjectActions();
  const isArchived = project.status === 'archived';
  return (
    <>
      {isArchived && (
        <Notice
          tone="accent"
          icon="archive"
          message="Archived. Tap to restore this project."
          onPress={() => restoreProject(project)}
        />
      )}
      <ProjectSummary />
      <View>
        <ProjectTabBar />
        <SectionHeader title={title} style={styles.heading}>
          {!isArchived && <View style={styles.buttons}>{children}</View>}
        </SectionHeader>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.md,
  },
  buttons: {
    maxWidth: '70%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
});
