import { type ReactNode, useState } from 'react';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { RowGroup } from '@/components/common/RowGroup';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { FormLayout } from '@/components/form/FormLayout';
import { ModalHost } from '@/components/form/ModalHost';
import { formatPeriod } from '@/components/period/periodLabels';
import { PeriodSheet } from '@/components/period/PeriodSheet';
import { useDeviceLocale, useFormatter, useToday } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { loadExportSummary } from '@/database/csvExport';
import type { ExportKind } from '@/domain/csv/exportFormat';
import type { Period } from '@/domain/dateRange';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useExportAction } from '@/hooks/useExportAction';
import { useQuery } from '@/hooks/useQuery';
import { exportCsv } from '@/services/csv/exportCsv';

import { ExportColumnsCard } from './ExportColumnsCard';
import { countExportRows, ExportSummaryCard } from './ExportSummaryCard';

const KIND_OPTIONS = [
  { value: 'time', label: 'Time entries' },
  { value: 'money', label: 'Money' },
] as const;

const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear', 'allTime'] as const;

export function ExportCsvScreen(): ReactNode {
  const services = useServices();
  const { decimalSeparator } = useDeviceLocale();
  const { formatCount } = useFormatter();
  const periodSheet = useDisclosure();
  const [kind, setKind] = useState<ExportKind>('time');
  const [period, setPeriod] = useState<Period>('allTime');
  const summaryQuery = useQuery(loadExportSummary, { period, today: useToday() });
  const summary = summaryQuery.hasError ? undefined : summaryQuery.data;
  const rowCount = summary ? countExportRows(summary, kind) : 0;

  const exportAction = useExportAction('Couldn’t export the file', async (onProgress) => {
    if (!summary || summaryQuery.isStale) return;
    await exportCsv(services, { kind, range: summary.range, decimalSeparator }, onProgress);
  });

  const countText =
    kind === 'time' ? formatCount(rowCount, 'entry', 'entries') : formatCount(rowCount, 'row');
  const buttonLabel = rowCount === 0 ? 'Export' : `Export ${countText}`;

  return (
    <ModalHost>
      <FormLayout
        title="Export CSV"
        footer={
          <Button
            label={exportAction.progressText ?? buttonLabel}
            icon="share-outline"
            isDisabled={rowCount === 0}
            isBusy={exportAction.isPending}
            onPress={exportAction.run}
          />
        }
      >
        <SegmentedControl label="Contents" options={KIND_OPTIONS} value={kind} onChange={setKind} />
        <RowGroup>
          <ListRow label="Period" value={formatPeriod(period)} onPress={periodSheet.open} />
        </RowGroup>
        <QueryView query={summaryQuery} skeletonHeights={[160, 200]}>
          {(loadedSummary) => (
            <>
              <ExportSummaryCard
                kind={kind}
                summary={loadedSummary}
                isAllTime={period === 'allTime'}
              />
              <ExportColumnsCard kind={kind} />
            </>
          )}
        </QueryView>
      </FormLayout>
      <PeriodSheet
        isOpen={periodSheet.isOpen}
        onClose={periodSheet.close}
        presets={PERIOD_PRESETS}
        value={period}
        onChange={setPeriod}
      />
    </ModalHost>
  );
}
