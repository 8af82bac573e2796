import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReleaseEditor } from '@/components/changelog/ReleaseEditor';
import { ModalHost } from '@/components/form/ModalHost';

export default function ReleaseRoute(): ReactNode {
  const { id, projectId } = useLocalSearchParams<{ id?: string; projectId?: string }>();
  return (
    <ModalHost>
      <ReleaseEditor releaseId={id} projectId={projectId} />
    </ModalHost>
  );
}
