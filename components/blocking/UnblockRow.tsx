import type { ReactNode } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLiveTracker } from '@/contexts/TrackerContext';
import { useAction } from '@/hooks/useAction';
import { unblockNow } from '@/services/unblockNow';
import { showToast } from '@/utils/feedback/toasts';

const ERROR_HINT = 'Try again, or turn off Screen Time access for Worthwhile in device settings.';

export function UnblockRow(): ReactNode {
  const services = useServices();
  const showDialog = useDialog();
  const isSessionLive = useLiveTracker()?.kind === 'deepWork';

  async function confirmUnblock(): Promise<boolean> {
    const choice = await showDialog({
      title: 'Unblock your apps?',
      message: 'Deep Work carries on, with blocking off for the rest of this session.',
      actions: [{ choice: 'unblock', label: 'Unblock' }],
    });
    return choice === 'unblock';
  }

  async function unblockApps(): Promise<void> {
    if (isSessionLive && !(await confirmUnblock())) return;
    await unblockNow(services);
    showToast('Your apps are unblocked');
  }

  const unblockAction = useAction('Couldn’t turn off blocking', unblockApps, ERROR_HINT);

  return (
    <ListRow
      label="Unblock now"
      detail="Lifts any block set by Worthwhile"
      leading={<IconTile icon="lock-open-outline" />}
      trailing={null}
      onPress={unblockAction.run}
    />
  );
}
