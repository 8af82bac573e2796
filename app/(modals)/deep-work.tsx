import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DeepWorkScreen } from '@/components/deepWork/DeepWorkScreen';

export default function DeepWorkRoute(): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return <DeepWorkScreen sessionId={id} />;
}
