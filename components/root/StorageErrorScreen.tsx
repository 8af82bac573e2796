import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { ScrollScreen } from '@/components/common/Screen';
import { NewerSchemaError } from '@/database/migrate';

interface StorageErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StorageErrorScreen({ error, onRetry }: StorageErrorScreenProps): ReactNode {
  const message =
    error instanceof NewerSchemaError
      ? 'It was saved by a newer version of Worthwhile. Update the app to open it. Nothing has been changed.'
      : 'Nothing has been changed. Check that your device has free storage, then try again.';
  return (
    <ScrollScreen>
      <EmptyState
        icon="server-outline"
        tone="negative"
        title="Couldn’t open your data"
        message={message}
        action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
    </ScrollScreen>
  );
}
