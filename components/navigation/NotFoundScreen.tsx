import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { ScrollScreen } from '@/components/common/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState
        icon="compass-outline"
        title="Nothing here"
        message="This link doesn’t lead anywhere in Worthwhile."
        action={{ label: 'Go to Dashboard', onPress: () => router.dismissTo('/') }}
      />
    </ScrollScreen>
  );
}
