import type { ReactNode } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/overlay/Sheet';
import { RowGroup } from '@/components/common/RowGroup';
import { useServices } from '@/contexts/ServicesContext';
import type { ActivityUsage } from '@/database/activityUsage';
import { useAction } from '@/hooks/useAction';
import { deleteActivity, saveActivity } from '@/services/activities';

interface ActivitySheetProps {
  isOpen: boolean;
  onClose: () => void;
  activity: ActivityUsage;
  onRename: () => void;
}

export function ActivitySheet({
  isOpen,
  onClose,
  activity,
  onRename,
}: ActivitySheetProps): ReactNode {
  const services = useServices();
  const { archived, entryCount } = activity;

  const archiveAction = useAction('Couldn’t save the activity', async () => {
    await saveActivity(services, { ...activity, archived: !archived });
    onClose();
  });
  const deleteAction = useAction('Couldn’t delete the activity', async () => {
    await deleteActivity(services, activity.id);
    onClose();
  });

  function startRename(): void {
    onClose();
    onRename();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={activity.name}>
      <RowGroup>
        <ListRow
          label="Rename"
          leading={<IconTile icon="create-outline" />}
          onPress={startRename}
        />
        <ListRow
          label={archived ? 'Restore' : 'Archive'}
          detail={archived ? 'Show it when you track time' : 'Hide it when you track time'}
          leading={<IconTile icon={archived ? 'arrow-undo-outline' : 'archive-outline'} />}
          trailing={null}
          onPress={archiveAction.run}
        />
        {entryCount === 0 && (
          <ListRow
            label="Delete"
            labelColor="negative"
            leading={<IconTile icon="trash-outline" tone="negative" />}
            trailing={null}
            onPress={deleteAction.run}
          />
        )}
      </RowGroup>
      {entryCount > 0 && (
        <Notice tone="neutral" message="An activity in use can be archived, but not deleted." />
      )}
    </Sheet>
  );
}
