import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { useProjectActions } from '@/components/projects/useProjectActions';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useProjectDetail } from '@/contexts/ProjectDetailContext';
import { useIsLargeText } from '@/hooks/useLayout';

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
  const isLargeText = useIsLargeText();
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
        <View style={[styles.toolbar, isLargeText ? styles.wrappingToolbar : styles.inlineToolbar]}>
          <AppText
            role="heading"
            variant="label"
            weight="medium"
            color="textMuted"
            style={styles.title}
          >
            {title}
          </AppText>
          {!isArchived && <View style={styles.buttons}>{children}</View>}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  // The buttons' touch targets extend into the gap above the list.
  inlineToolbar: { marginTop: SPACING.xs, marginBottom: -SPACING.md },
  wrappingToolbar: { flexWrap: 'wrap', marginTop: SPACING.md },
  title: { flexShrink: 1 },
  buttons: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
