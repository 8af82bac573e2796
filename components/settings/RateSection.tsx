import type { ReactNode } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useFormatter } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSettings } from '@/hooks/useSettings';

import { CurrencyRow } from './CurrencyRow';
import { DefaultRateSheet } from './DefaultRateSheet';
import { APPLY_RATE_LABEL, usePastEntriesOffer } from './usePastEntriesOffer';

export function RateSection(): ReactNode {
  const { settingsStore } = useServices();
  const { defaultHourlyRateMinor: rateMinor, currency } = useSettings();
  const { formatMoney } = useFormatter();
  const rateSheet = useDisclosure();
  const pastEntriesOffer = usePastEntriesOffer();
  const currencyAction = useAction('Couldn’t save the currency', (code: string) =>
    settingsStore.updateSettings({ currency: code }),
  );

  return (
    <>
      <SectionHeader title="Rate and currency" />
      <RowGroup>
        <ListRow
          label="Default hourly rate"
          value={formatMoney(rateMinor)}
          leading={<IconTile icon="pricetag-outline" />}
          onPress={rateSheet.open}
        />
        <ListRow
          label={APPLY_RATE_LABEL}
          leading={<IconTile icon="sync-outline" />}
          trailing={null}
          onPress={() => pastEntriesOffer.run({ projectId: null, rateMinor }, 'request')}
        />
        <CurrencyRow
          value={currency}
          leading={<IconTile icon="cash-outline" />}
          onChange={currencyAction.run}
        />
      </RowGroup>
      <DefaultRateSheet isOpen={rateSheet.isOpen} onClose={rateSheet.close} />
    </>
  );
}
