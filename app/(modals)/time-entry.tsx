import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ModalHost } from '@/components/form/ModalHost';
import { TimeEntryEditor } from '@/components/time/form/TimeEntryEditor';

export default function TimeEntryRoute(): ReactNode {
  const { id, projectId } = useLocalSearchParams<{ id?: string; projectId?: string }>();
  return (
    <ModalHost>
      <TimeEntryEditor key={id} target={{ id, projectId }} />
    </ModalHost>
  );
}
