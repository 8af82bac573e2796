import { type ComponentProps, type ReactNode, useState } from 'react';

import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/overlay/Sheet';
import { RowGroup } from '@/components/common/RowGroup';
import { TextButton } from '@/components/common/TextButton';
import type { Tone } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { useDisclosure } from '@/hooks/useDisclosure';

const PAGE_SIZE = 50;

interface ItemListProps<Item> {
  items: Item[];
  describeItem: (item: Item) => ComponentProps<typeof ListRow>;
}

function ItemList<Item>({ items, describeItem }: ItemListProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <RowGroup>
        {items.slice(0, visibleCount).map((item, index) => (
          <ListRow key={index} {...describeItem(item)} />
        ))}
      </RowGroup>
      {visibleCount < items.length && (
        <TextButton label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </>
  );
}

interface DetailRowProps<Item> extends ItemListProps<Item> {
  label: string;
  icon: IconName;
  tone: Tone;
  /** Shown in the sheet, above the items. */
  explanation: string;
}

/** A row with a count, which opens a sheet with the counted items. */
export function DetailRow<Item>({
  label,
  icon,
  tone,
  explanation,
  ...listProps
}: DetailRowProps<Item>): ReactNode {
  const { formatNumber } = useFormatter();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        label={label}
        value={formatNumber(listProps.items.length)}
        leading={<IconTile icon={icon} tone={tone} size={32} />}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={label}>
        <AppText color="textMuted">{explanation}</AppText>
        <ItemList {...listProps} />
      </Sheet>
    </>
  );
}
