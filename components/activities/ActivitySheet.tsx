import { type ReactNode, useState } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/overlay/Sheet';
import { RowGroup } from '@/components/common/RowGroup';
import { useServices } from '@/contexts/ServicesContext';
import type { ActivityUsage } from '@/database/activityUsage';
import type { Activity } from '@/domain/activity';
import { useAction } from '@/hooks/useAction';
import { deleteActivity, saveActivity } from '@/services/activities';

import { ActivityNameForm } from './ActivityNameForm';

interface ActivityEditorProps {
  activity: ActivityUsage;
  onClose: () => void;
}

function ActivityEditor({ activity, onClose }: ActivityEditorProps): ReactNode {
  const services = useServices();
  const [isRenaming, setIsRenaming] = useState(false);
  const isUsed = activity.entryCount > 0;

  const saveAction = useAction('Couldn’t save the activity', async (changes: Partial<Activity>) => {
    await saveActivity(services, { ...activity, ...changes });
    onClose();
  });
  const deleteAction = useAction('Couldn’t delete the activity', async () => {
    await deleteActivity(services, activity.id);
    onClose();
  });

  if (isRenaming) {
    return (
      <ActivityNameForm
        initialName={activity.name}
        submitLabel="Save name"
        onSubmit={(name) => saveAction.run({ name })}
        onCancel={() => setIsRenaming(false)}
      />
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow
          label="Rename"
          leading={<IconTile icon="create-outline" />}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          label={activity.archived ? 'Restore' : 'Archive'}
          detail={
            activity.archived ? 'Offer it again when you track time' : 'Hide it when you track time'
          }
          leading={<IconTile icon={activity.archived ? 'arrow-undo-outline' : 'archive-outline'} />}
          trailing={null}
          onPress={() => saveAction.run({ archived: !activity.archived })}
        />
        {!isUsed && (
          <ListRow
            label="Delete"
            labelColor="negative"
            leading={<IconTile icon="trash-outline" tone="negative" />}
            trailing={null}
            onPress={deleteAction.run}
          />
        )}
      </RowGroup>
      {isUsed && (
        <Notice tone="neutral" message="An activity in use can be archived, but not deleted." />
      )}
    </>
  );
}

export function ActivitySheet({
  isOpen,
  ...editorProps
}: ActivityEditorProps & { isOpen: boolean }): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={editorProps.onClose} title={editorProps.activity.name}>
      <ActivityEditor {...editorProps} />
    </Sheet>
  );
}
