import type { ReactNode } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { type MenuItem, MenuSheet } from '@/components/common/overlay/MenuSheet';
import { useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import type { DeepWorkSession } from '@/domain/deepWork';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { discardSession } from '@/services/deepWork';

export function SessionMenu({ session }: { session: DeepWorkSession }): ReactNode {
  const services = useServices();
  const showDialog = useDialog();
  const menu = useDisclosure();

  const deleteAction = useAction('Couldn’t delete the session', async () => {
    const choice = await showDialog({
      title: 'Delete this session?',
      message: session.blockingApplied
        ? 'Its time won’t be saved, and your apps will be unblocked.'
        : 'Its time won’t be saved.',
      actions: [{ choice: 'delete', label: 'Delete', variant: 'destructive' }],
      cancelLabel: 'Keep going',
    });
    if (choice === 'delete') await discardSession(services, session.id);
  });

  const items: MenuItem[] = [
    {
      label: 'Delete session',
      detail: 'End it without saving the time',
      icon: 'trash-outline',
      tone: 'negative',
      onPress: deleteAction.run,
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Session options" onPress={menu.open} />
      <MenuSheet isOpen={menu.isOpen} title="Session options" items={items} onClose={menu.close} />
    </>
  );
}
