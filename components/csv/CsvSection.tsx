import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';

export function CsvSection(): ReactNode {
  return (
    <>
      <SectionHeader title="Spreadsheets and other apps" />
      <RowGroup>
        <ListRow
          label="Import time entries"
          detail="Toggl, Clockify or any CSV"
          leading={<IconTile icon="download-outline" />}
          onPress={() => router.navigate('/import-time')}
        />
        <ListRow
          label="Export CSV"
          detail="Time or money, any period"
          leading={<IconTile icon="grid-outline" />}
          onPress={() => router.navigate('/export-csv')}
        />
      </RowGroup>
    </>
  );
}
