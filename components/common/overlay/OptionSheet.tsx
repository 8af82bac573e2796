import type { ReactNode } from 'react';

import { OptionList, type OptionListProps } from '../OptionList';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetModal';

interface OptionSheetProps<Value>
  extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'>, OptionListProps<Value> {
  /** Shown below the options. */
  children?: ReactNode;
}

/** A sheet with one choice from a list. Choosing closes it. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function selectValue(nextValue: Value): void {
    sheetProps.onClose();
    onChange(nextValue);
  }

  return (
    <Sheet {...sheetProps}>
      <OptionList options={options} value={value} onChange={selectValue} />
      {children}
    </Sheet>
  );
}
