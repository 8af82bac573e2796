import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useFormatter } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useBackupExport } from '@/hooks/useBackupExport';
import { useLastExportMs } from '@/hooks/useLastExportMs';

function ExportRow(): ReactNode {
  const { colors } = useTheme();
  const { formatDateTime } = useFormatter();
  const { run: exportBackup, isPending, progressText } = useBackupExport();
  const lastExportMs = useLastExportMs(isPending);

  function describeStatus(): string {
    if (progressText !== null) return progressText;
    if (lastExportMs === undefined) return 'One file with everything';
    if (lastExportMs === null) return 'Not exported yet';
    return `Last export: ${formatDateTime(lastExportMs)}`;
  }

  return (
    <ListRow
      label="Export all data"
      detail={describeStatus()}
      leading={<IconTile icon="share-outline" />}
      trailing={isPending ? <ActivityIndicator color={colors.accent} aria-hidden /> : null}
      onPress={exportBackup}
    />
  );
}

export function BackupSection(): ReactNode {
  return (
    <>
      <SectionHeader title="Backup" />
      <RowGroup>
        <ExportRow />
        <ListRow
          label="Restore a backup"
          detail="Replaces your current data"
          leading={<IconTile icon="refresh-outline" />}
          onPress={() => router.navigate('/restore')}
        />
      </RowGroup>
    </>
  );
}
