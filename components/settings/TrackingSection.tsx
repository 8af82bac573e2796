import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { OptionSheet } from '@/components/common/overlay/OptionSheet';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSettings } from '@/hooks/useSettings';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export function TrackingSection(): ReactNode {
  const { settingsStore } = useServices();
  const { weekStart } = useSettings();
  const weekStartSheet = useDisclosure();
  const weekStartAction = useAction('Couldn’t save the week start', (dayIndex: number) =>
    settingsStore.updateSettings({ weekStart: dayIndex }),
  );

  return (
    <>
      <SectionHeader title="Time" />
      <RowGroup>
        <ListRow
          label="Week start"
          value={WEEKDAY_NAMES[weekStart]}
          leading={<IconTile icon="calendar-outline" />}
          onPress={weekStartSheet.open}
        />
        <ListRow
          label="Activities"
          leading={<IconTile icon="shapes-outline" />}
          onPress={() => router.navigate('/settings/activities')}
        />
      </RowGroup>
      <OptionSheet
        isOpen={weekStartSheet.isOpen}
        onClose={weekStartSheet.close}
        title="Week start"
        options={WEEKDAY_NAMES.map((label, dayIndex) => ({ value: dayIndex, label }))}
        value={weekStart}
        onChange={weekStartAction.run}
      />
    </>
  );
}
