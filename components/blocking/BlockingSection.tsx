import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useServices } from '@/contexts/ServicesContext';
import { type DistractionStatus, getDistractionStatus } from '@/domain/distractionStatus';
import { useSettings } from '@/hooks/useSettings';

import { AlertsRow } from './AlertsRow';
import { UnblockRow } from './UnblockRow';

const STATUS_LABELS = {
  notRequested: 'Not set up yet',
  denied: 'Screen Time access is off',
  empty: 'No apps chosen',
  selected: 'Your selection is saved',
};

function DistractionsRow({ status }: { status: DistractionStatus }): ReactNode {
  if (status === 'unsupported') {
    return (
      <ListRow
        label="App blocking isn’t available on this device"
        labelColor="textMuted"
        leading={<IconTile icon="shield-outline" tone="neutral" />}
      />
    );
  }
  return (
    <ListRow
      label="Distractions"
      detail={STATUS_LABELS[status]}
      leading={
        <IconTile
          icon={status === 'selected' ? 'shield-checkmark-outline' : 'shield-outline'}
          tone={status === 'denied' ? 'warning' : 'accent'}
        />
      }
      onPress={() => router.navigate('/distractions')}
    />
  );
}

export function BlockingSection(): ReactNode {
  const { isSupported } = useServices().blocker;
  const status = getDistractionStatus(useSettings(), isSupported);
  return (
    <>
      <SectionHeader title="Blocking and alerts" />
      <RowGroup>
        <DistractionsRow status={status} />
        {isSupported && <UnblockRow />}
        <AlertsRow />
      </RowGroup>
    </>
  );
}
