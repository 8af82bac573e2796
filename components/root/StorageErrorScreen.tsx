import type { ReactNode } from 'react';

import { RecoveryRestoreScreen } from '@/components/backup/RecoveryRestoreScreen';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScrollScreen } from '@/components/common/Screen';
import { TextButton } from '@/components/common/TextButton';
import { NewerSchemaError } from '@/database/migrate';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useEraseAllData } from '@/hooks/useEraseAllData';
import { showErrorToast } from '@/utils/feedback/toasts';

interface StorageErrorScreenProps {
  error: unknown;
  /** Opens the storage again. Resolves to true on success, which unmounts this screen. */
  onRetry: () => Promise<boolean>;
}

export function StorageErrorScreen({ error, onRetry }: StorageErrorScreenProps): ReactNode {
  const restoreScreen = useDisclosure();
  const eraseAction = useEraseAllData({ onErased: onRetry });
  const advice =
    error instanceof NewerSchemaError
      ? 'It was saved by a newer version of Worthwhile. Update the app to open it.'
      : 'Check that your device has free storage. If that doesn’t help, restore a backup.';

  async function retryOpening(): Promise<void> {
    if (!(await onRetry())) showErrorToast('Your data still won’t open');
  }

  // A restore replaces the file, so the storage may open now.
  async function closeRestoreScreen(): Promise<void> {
    if (!(await onRetry())) restoreScreen.close();
  }

  if (restoreScreen.isOpen) return <RecoveryRestoreScreen onClose={closeRestoreScreen} />;
  return (
    <ScrollScreen>
      <EmptyState
        icon="server-outline"
        tone="negative"
        title="Couldn’t open your data"
        message={`${advice} Nothing has been changed.`}
        action={{ label: 'Try again', icon: 'refresh', onPress: retryOpening }}
      >
        <Button label="Restore a backup" variant="secondary" onPress={restoreScreen.open} />
        <TextButton label="Erase all data" color="negative" onPress={eraseAction.run} />
      </EmptyState>
    </ScrollScreen>
  );
}
