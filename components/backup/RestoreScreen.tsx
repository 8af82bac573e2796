import type { ReactNode } from 'react';

import { ModalHost } from '@/components/form/ModalHost';
import { useNavigationReset } from '@/hooks/useNavigationReset';

import { RestoreSteps } from './RestoreSteps';

export function RestoreScreen(): ReactNode {
  const resetNavigation = useNavigationReset();
  return (
    <ModalHost>
      <RestoreSteps onDone={resetNavigation} />
    </ModalHost>
  );
}
