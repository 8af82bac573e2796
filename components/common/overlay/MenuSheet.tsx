import type { ReactNode } from 'react';

import type { Tone } from '@/constants/theme';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetModal';

export interface MenuItem {
  label: string;
  detail?: string;
  icon: IconName;
  /** `negative` marks a destructive item. */
  tone?: Tone;
  onPress: () => void;
}

interface MenuSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  items: MenuItem[];
}

/** A sheet of actions. Choosing one closes it. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {items.map(({ label, detail, icon, tone, onPress }) => (
          <ListRow
            key={label}
            label={label}
            labelColor={tone === 'negative' ? 'negative' : 'text'}
            detail={detail}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
