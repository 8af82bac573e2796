import { useState } from 'react';

import { useFormatter } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { MAX_BACKUP_MEGABYTES } from '@/domain/backup';
import { exportBackup } from '@/services/exportBackup';
import { showErrorToast } from '@/utils/feedback/toasts';

import { type Action, useAction } from './useAction';

interface BackupExport extends Action<[]> {
  /** "Exporting… 40 %". Meaningful while `isPending` is true. */
  progressText: string;
}

export function useBackupExport(): BackupExport {
  const services = useServices();
  const { formatPercent } = useFormatter();
  const [fraction, setFraction] = useState(0);

  const action = useAction('Couldn’t export your data', async () => {
    setFraction(0);
    const { exceedsRestoreLimit } = await exportBackup(services, setFraction);
    if (!exceedsRestoreLimit) return;
    showErrorToast(
      'This backup is too large to restore',
      `It holds all your data, but the app only restores files up to ${MAX_BACKUP_MEGABYTES} MB.`,
    );
  });

  return { ...action, progressText: `Exporting… ${formatPercent(Math.floor(fraction * 100))}` };
}
