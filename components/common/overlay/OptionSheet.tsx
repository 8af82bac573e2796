import type { ReactNode } from 'react';

import { OptionList, type OptionListProps } from '../OptionList';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetModal';

type OptionSheetProps<Value> = Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> &
  OptionListProps<Value>;

/** A sheet with one choice from a list. Choosing closes it. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function selectValue(nextValue: Value): void {
    sheetProps.onClose();
    onChange(nextValue);
  }

  return (
    <Sheet {...sheetProps}>
      <OptionList options={options} value={value} onChange={selectValue} />
    </Sheet>
  );
}
