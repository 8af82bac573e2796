import type { ReactNode } from 'react';

import { Chip } from '@/components/common/Chip';
import type { Option } from '@/components/common/OptionList';
import { OptionSheet } from '@/components/common/overlay/OptionSheet';
import type { Activity } from '@/domain/activity';
import { useDisclosure } from '@/hooks/useDisclosure';

const ALL_ACTIVITIES_LABEL = 'All activities';

interface ActivityFilterProps {
  activities: Activity[];
  /** Null is all activities. */
  value: string | null;
  onChange: (activityId: string | null) => void;
}

function listActivityOptions(activities: Activity[]): Option<string | null>[] {
  const options = [...activities]
    .sort((first, second) => Number(first.archived) - Number(second.archived))
    .map(({ id, name, archived }) => ({
      value: id,
      label: name,
      detail: archived ? 'Archived' : undefined,
    }));
  return [{ value: null, label: ALL_ACTIVITIES_LABEL }, ...options];
}

export function ActivityFilter({ activities, value, onChange }: ActivityFilterProps): ReactNode {
  const sheet = useDisclosure();
  const label = activities.find(({ id }) => id === value)?.name ?? ALL_ACTIVITIES_LABEL;

  return (
    <>
      <Chip
        kind="dropdown"
        label={label}
        accessibilityLabel={`Filter by activity, ${label}`}
        isSelected={value !== null}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title="Filter by activity"
        options={listActivityOptions(activities)}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
