import { useServices } from '@/contexts/ServicesContext';
import { MAX_BACKUP_MEGABYTES } from '@/domain/backup';
import { exportBackup } from '@/services/exportBackup';
import { showErrorToast } from '@/utils/feedback/toasts';

import { type ExportAction, useExportAction } from './useExportAction';

export function useBackupExport(): ExportAction {
  const services = useServices();

  return useExportAction('Couldn’t export your data', async (onProgress) => {
    const { exceedsRestoreLimit } = await exportBackup(services, onProgress);
    if (!exceedsRestoreLimit) return;
    showErrorToast(
      'This backup is too large to restore',
      `It holds all your data, but the app only restores files up to ${MAX_BACKUP_MEGABYTES} MB.`,
    );
  });
}
