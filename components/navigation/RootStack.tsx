import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useLayoutSize } from '@/hooks/useLayout';
import { useRecurringCatchUp } from '@/hooks/useRecurringCatchUp';

export function RootStack(): ReactNode {
  useRecurringCatchUp();
  const isCompact = useLayoutSize() === 'compact';
  // One presentation serves every width, because iOS cannot change it while a modal is open.
  const modalOptions = {
    presentation: 'transparentModal',
    animation: isCompact ? 'slide_from_bottom' : 'fade',
  } as const;

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(route.name.startsWith('(modals)/') && modalOptions),
      })}
    />
  );
}
