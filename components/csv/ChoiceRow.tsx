import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import type { OptionListProps } from '@/components/common/OptionList';
import { OptionSheet } from '@/components/common/overlay/OptionSheet';
import { useDisclosure } from '@/hooks/useDisclosure';

interface ChoiceRowProps<Value> extends OptionListProps<Value> {
  label: string;
  /** Defaults to `label`. */
  sheetTitle?: string;
}

/** A row that shows the chosen option, and opens a sheet with the others. */
export function ChoiceRow<Value extends string | number | null>({
  label,
  sheetTitle = label,
  ...listProps
}: ChoiceRowProps<Value>): ReactNode {
  const sheet = useDisclosure();
  const chosenOption = listProps.options.find((option) => option.value === listProps.value);
  return (
    <>
      <ListRow label={label} value={chosenOption?.label} onPress={sheet.open} />
      <OptionSheet isOpen={sheet.isOpen} onClose={sheet.close} title={sheetTitle} {...listProps} />
    </>
  );
}
