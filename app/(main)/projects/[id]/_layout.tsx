import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProjectDetailScreen } from '@/components/projectDetail/ProjectDetailScreen';

export default function ProjectDetailRoute(): ReactNode {
  const { id, period } = useLocalSearchParams<{ id: string; period?: string }>();
  return <ProjectDetailScreen key={id} projectId={id} initialPeriod={period} />;
}
