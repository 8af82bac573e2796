import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { type MenuItem, MenuSheet } from '@/components/common/overlay/MenuSheet';
import { useProjectActions } from '@/components/projects/useProjectActions';
import { useProjectDetail } from '@/contexts/ProjectDetailContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { shareChangelog } from '@/services/releases';

/** The header button that opens a project's actions. */
export function ProjectMenu(): ReactNode {
  const services = useServices();
  const { project, releaseCount } = useProjectDetail();
  const { archiveProject, restoreProject, deleteProject } = useProjectActions();
  const menuSheet = useDisclosure();
  const shareAction = useAction('Couldn’t share the changelog', () =>
    shareChangelog(services, project.id),
  );

  const shareItem: MenuItem = {
    label: 'Share changelog',
    detail: 'As a Markdown file, without time or cost',
    icon: 'share-outline',
    onPress: shareAction.run,
  };
  const items: MenuItem[] = [
    {
      label: 'Edit project',
      detail: 'Name, colour, rate and budget',
      icon: 'create-outline',
      onPress: () => router.navigate(`/project?id=${project.id}`),
    },
    ...(releaseCount > 0 ? [shareItem] : []),
    project.status === 'active'
      ? {
          label: 'Archive project',
          icon: 'archive-outline',
          onPress: () => archiveProject(project),
        }
      : {
          label: 'Restore project',
          icon: 'arrow-undo-outline',
          onPress: () => restoreProject(project),
        },
    {
      label: 'Delete project',
      icon: 'trash-outline',
      tone: 'negative',
      onPress: () => deleteProject(project),
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Project menu" onPress={menuSheet.open} />
      <MenuSheet
        title={project.name}
        isOpen={menuSheet.isOpen}
        onClose={menuSheet.close}
        items={items}
      />
    </>
  );
}
