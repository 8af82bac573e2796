import type { ReactNode } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useLiveTracker } from '@/contexts/TrackerContext';
import { useEraseAllData } from '@/hooks/useEraseAllData';
import { useNavigationReset } from '@/hooks/useNavigationReset';

import { TrackerDiscardNotice } from './TrackerDiscardNotice';

export function EraseSection(): ReactNode {
  const tracker = useLiveTracker();
  const resetNavigation = useNavigationReset();
  const eraseAction = useEraseAllData({
    details: tracker && <TrackerDiscardNotice kind={tracker.kind} />,
    onErased: resetNavigation,
  });

  return (
    <>
      <SectionHeader title="Start over" />
      <RowGroup>
        <ListRow
          label="Erase all data"
          labelColor="negative"
          detail="Every record and setting"
          leading={<IconTile icon="trash-outline" tone="negative" />}
          trailing={null}
          onPress={eraseAction.run}
        />
      </RowGroup>
    </>
  );
}
