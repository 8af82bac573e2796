import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { useDialog } from '@/contexts/DialogContext';
import { sumRecordCounts } from '@/domain/recordKinds';
import { useAction } from '@/hooks/useAction';
import { useBackupExport } from '@/hooks/useBackupExport';
import type { RestorePlan } from '@/services/prepareRestore';

import { TrackerDiscardNotice } from './TrackerDiscardNotice';

interface RestoreButtonsProps extends Pick<RestorePlan, 'currentData'> {
  onRestore: () => Promise<void>;
}

/** The preview's footer. It asks for confirmation unless the app is empty. */
export function RestoreButtons({ currentData, onRestore }: RestoreButtonsProps): ReactNode {
  const showDialog = useDialog();
  const backupExport = useBackupExport();

  const confirmAction = useAction('Couldn’t restore the backup', async () => {
    const choice = await showDialog({
      title: 'Replace all data?',
      message:
        'Everything on this device is replaced by the backup, not merged with it. This can’t be undone.',
      details: currentData?.trackerKind && <TrackerDiscardNotice kind={currentData.trackerKind} />,
      actions: [{ choice: 'replace', label: 'Replace and restore', variant: 'destructive' }],
    });
    if (choice === 'replace') await onRestore();
  });

  if (currentData !== null && sumRecordCounts(currentData.counts) === 0) {
    return <Button label="Restore backup" onPress={onRestore} />;
  }
  return (
    <>
      {currentData !== null && (
        <Button
          label={backupExport.progressText ?? 'Export current data first'}
          variant="secondary"
          icon="share-outline"
          isBusy={backupExport.isPending}
          onPress={backupExport.run}
        />
      )}
      <Button
        label="Replace all data"
        variant="destructive"
        isDisabled={backupExport.isPending}
        onPress={confirmAction.run}
      />
    </>
  );
}
