import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { MAX_CSV_MEGABYTES } from '@/services/csv/readCsvTable';

export function ImportIntroduction(): ReactNode {
  return (
    <>
      <EmptyState
        icon="download-outline"
        title="Bring your history"
        message={`Choose a CSV file of up to ${MAX_CSV_MEGABYTES} MB. You’ll see what it holds before anything is added.`}
      />
      <RowGroup>
        <ListRow
          label="From another tracker"
          detail="A detailed report from Toggl Track, Clockify, Harvest or Kimai"
          leading={<IconTile icon="timer-outline" />}
        />
        <ListRow
          label="From a spreadsheet"
          detail="Any table with a date, and either hours or a start and an end"
          leading={<IconTile icon="grid-outline" />}
        />
        <ListRow
          label="Safe to repeat"
          detail="Entries you already have are skipped"
          leading={<IconTile icon="shield-checkmark-outline" tone="positive" />}
        />
      </RowGroup>
    </>
  );
}
