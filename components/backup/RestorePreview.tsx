import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { FileCard } from '@/components/transfer/FileCard';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { countRecords } from '@/domain/recordKinds';
import type { RestorePlan } from '@/services/prepareRestore';

import { RecordCountTable } from './RecordCountTable';
import { TrackerDiscardNotice } from './TrackerDiscardNotice';

export function RestorePreview({ plan }: { plan: RestorePlan }): ReactNode {
  const { formatDateTime } = useFormatter();
  const { fileName, backup, currentData } = plan;
  return (
    <>
      <FileCard fileName={fileName} detail={`Exported: ${formatDateTime(backup.exportedAtMs)}`} />
      {currentData === null && (
        <Notice
          tone="warning"
          message="The data on this device can’t be read. Restoring the backup deletes it."
        />
      )}
      {currentData?.trackerKind && <TrackerDiscardNotice kind={currentData.trackerKind} />}
      <RecordCountTable
        currentCounts={currentData?.counts ?? null}
        backupCounts={countRecords(backup.records)}
      />
      <AppText variant="caption" weight="regular" color="textMuted" style={styles.footnote}>
        The backup also sets your default hourly rate, currency ({backup.settings.currency}) and
        week start.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
});
