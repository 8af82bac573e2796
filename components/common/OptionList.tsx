import { type ReactNode, use } from 'react';

import { SheetContext } from '@/contexts/SheetContext';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** An `IconTile` or a `ProjectMonogram`. */
  leading?: ReactNode;
}

export interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  /** Undefined selects no option. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A group of rows with a radio mark. */
export function OptionList<Value extends string | number | null>({
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactNode {
  const sheet = use(SheetContext);
  return (
    <RowGroup>
      {options.map(({ value: optionValue, ...rowProps }) => (
        <ListRow
          key={String(optionValue)}
          ref={optionValue === value ? sheet?.selectedOptionRef : undefined}
          {...rowProps}
          role="radio"
          aria-checked={optionValue === value}
          trailing={
            optionValue === value ? (
              <Icon name="checkmark-circle" size={24} color="accent" />
            ) : (
              <Icon name="ellipse-outline" size={24} color="textMuted" />
            )
          }
          onPress={() => onChange(optionValue)}
        />
      ))}
    </RowGroup>
  );
}
