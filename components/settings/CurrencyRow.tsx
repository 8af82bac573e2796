import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { OptionList } from '@/components/common/OptionList';
import { Sheet } from '@/components/common/overlay/Sheet';
import { SearchField } from '@/components/common/SearchField';
import { searchCurrencies } from '@/domain/currencySearch';
import { useDisclosure } from '@/hooks/useDisclosure';

interface CurrencyChoiceProps {
  /** ISO 4217 code. */
  value: string;
  onChange: (code: string) => void;
}

function CurrencyPicker({ value, onChange }: CurrencyChoiceProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const options = searchCurrencies(searchText, value).map(({ code, name }) => ({
    value: code,
    label: name,
    detail: code,
  }));
  return (
    <>
      <SearchField label="Search currencies" value={searchText} onChangeText={setSearchText} />
      {options.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title="No currency found"
          message="Try its English name or its three-letter code, such as EUR."
        />
      ) : (
        <>
          <Notice tone="accent" message="Your amounts are relabelled, not converted." />
          <OptionList options={options} value={value} onChange={onChange} />
        </>
      )}
    </>
  );
}

export function CurrencyRow({
  value,
  onChange,
  leading,
}: CurrencyChoiceProps & { leading?: ReactNode }): ReactNode {
  const sheet = useDisclosure();

  function selectCurrency(code: string): void {
    sheet.close();
    onChange(code);
  }

  return (
    <>
      <ListRow label="Currency" value={value} leading={leading} onPress={sheet.open} />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title="Currency" isFullHeight>
        <CurrencyPicker value={value} onChange={selectCurrency} />
      </Sheet>
    </>
  );
}
