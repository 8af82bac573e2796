import { type ReactNode, useState } from 'react';

import { DependenciesContext } from '@/contexts/DependenciesContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { createServiceContext } from '@/services/serviceContext';
import type { Dependencies } from '@/types/dependencies';

interface DependenciesProviderProps {
  dependencies: Dependencies;
  children: ReactNode;
}

export function DependenciesProvider({
  dependencies,
  children,
}: DependenciesProviderProps): ReactNode {
  const [services] = useState(() => createServiceContext(dependencies));
  return (
    <DependenciesContext value={dependencies}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </DependenciesContext>
  );
}
