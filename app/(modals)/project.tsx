import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ModalHost } from '@/components/form/ModalHost';
import { ProjectEditor } from '@/components/projects/ProjectEditor';

export default function ProjectRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <ModalHost>
      <ProjectEditor projectId={id} />
    </ModalHost>
  );
}
