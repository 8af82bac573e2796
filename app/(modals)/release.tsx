import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReleaseFormScreen } from '@/components/changelog/ReleaseFormScreen';
import { ModalHost } from '@/components/form/ModalHost';

export default function ReleaseRoute(): ReactNode {
  const { id, projectId } = useLocalSearchParams<{ id?: string; projectId?: string }>();
  return (
    <ModalHost>
      <ReleaseFormScreen releaseId={id} projectId={projectId} />
    </ModalHost>
  );
}
