import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { RowGrid } from '@/components/list/RowGrid';
import { useFormatter } from '@/contexts/LocaleContext';
import { type ActivityUsage, listActivityUsage } from '@/database/activityUsage';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useLayoutSize } from '@/hooks/useLayout';
import { useQuery } from '@/hooks/useQuery';
import { showToast } from '@/utils/feedback/toasts';

import { ActivityNameSheet } from './ActivityNameSheet';
import { ActivitySheet } from './ActivitySheet';

interface ActivityGroupProps {
  title: string;
  activities: ActivityUsage[];
  onSelect: (activity: ActivityUsage) => void;
}

function ActivityGroup({ title, activities, onSelect }: ActivityGroupProps): ReactNode {
  const { formatCount } = useFormatter();
  if (activities.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGrid>
        {activities.map((activity) => (
          <ListRow
            key={activity.id}
            label={activity.name}
            detail={
              activity.entryCount === 0
                ? 'Not used'
                : formatCount(activity.entryCount, 'entry', 'entries')
            }
            onPress={() => onSelect(activity)}
          />
        ))}
      </RowGrid>
    </>
  );
}

export function ActivitiesScreen(): ReactNode {
  const query = useQuery(listActivityUsage);
  const createSheet = useDisclosure();
  const actionSheet = useDisclosure();
  const renameSheet = useDisclosure();
  const [selectedActivity, setSelectedActivity] = useState<ActivityUsage | null>(null);

  function selectActivity(activity: ActivityUsage): void {
    setSelectedActivity(activity);
    actionSheet.open();
  }

  function reportDuplicate(activityId: string): void {
    const duplicate = query.data?.find(({ id, archived }) => id === activityId && !archived);
    if (duplicate) showToast(`You already have “${duplicate.name}”`);
  }

  function renderActivities(activities: ActivityUsage[]): ReactNode {
    if (activities.length === 0) {
      return (
        <EmptyState
          icon="shapes-outline"
          title="No activities yet"
          message="An activity says what kind of work you did, such as Coding or Support."
          action={{ label: 'Add an activity', icon: 'add', onPress: createSheet.open }}
        />
      );
    }
    const activeActivities = activities.filter(({ archived }) => !archived);
    const archivedActivities = activities.filter(({ archived }) => archived);
    return (
      <>
        <ActivityGroup title="Active" activities={activeActivities} onSelect={selectActivity} />
        <ActivityGroup title="Archived" activities={archivedActivities} onSelect={selectActivity} />
      </>
    );
  }

  const skeletonRow = useLayoutSize() === 'compact' ? 70 : [70, 70];
  return (
    <ScrollScreen
      header={
        <ScreenHeader title="Activities" hasBackButton>
          <IconButton icon="add" label="New activity" onPress={createSheet.open} />
        </ScreenHeader>
      }
    >
      <QueryView query={query} skeletonHeights={[skeletonRow, skeletonRow, skeletonRow]}>
        {renderActivities}
      </QueryView>
      <ActivityNameSheet
        isOpen={createSheet.isOpen}
        onClose={createSheet.close}
        onCreated={reportDuplicate}
      />
      {selectedActivity && (
        <>
          <ActivitySheet
            isOpen={actionSheet.isOpen}
            onClose={actionSheet.close}
            activity={selectedActivity}
            onRename={renameSheet.open}
          />
          <ActivityNameSheet
            isOpen={renameSheet.isOpen}
            onClose={renameSheet.close}
            activity={selectedActivity}
          />
        </>
      )}
    </ScrollScreen>
  );
}
