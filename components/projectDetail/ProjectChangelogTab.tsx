import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ChangelogList } from '@/components/changelog/ChangelogList';
import { TextButton } from '@/components/common/TextButton';
import { useFormatter } from '@/contexts/LocaleContext';
import { useProjectDetail } from '@/contexts/ProjectDetailContext';

import { ProjectListHeader } from './ProjectListHeader';

export function ProjectChangelogTab(): ReactNode {
  const { project, releaseCount } = useProjectDetail();
  const { formatCount } = useFormatter();
  const header = (
    <ProjectListHeader title={releaseCount > 0 ? formatCount(releaseCount, 'release') : 'Releases'}>
      <TextButton
        label="Add release"
        icon="add"
        onPress={() => router.navigate(`/release?projectId=${project.id}`)}
      />
    </ProjectListHeader>
  );
  return <ChangelogList project={project} header={header} />;
}
