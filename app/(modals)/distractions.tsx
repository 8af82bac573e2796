import type { ReactNode } from 'react';

import { DistractionsScreen } from '@/components/blocking/DistractionsScreen';
import { ModalHost } from '@/components/form/ModalHost';

export default function DistractionsRoute(): ReactNode {
  return (
    <ModalHost>
      <DistractionsScreen />
    </ModalHost>
  );
}
