import { type ReactNode, useState } from 'react';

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

interface ItemDescription {
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface ItemSource {
  itemCount: number;
  /** Describes the first `limit` items. A file can have too many to describe them all. */
  describeItems: (limit: number) => ItemDescription[];
}

export interface DetailRowProps {
  label: string;
  icon: IconName;
  tone: Tone;
  /** Shown in the sheet, above the items. */
  explanation: string;
  source: ItemSource;
}

export function createItemSource<Item>(
  items: Item[],
  describeItem: (item: Item) => ItemDescription,
): ItemSource {
  return {
    itemCount: items.length,
    describeItems: (limit) => items.slice(0, limit).map(describeItem),
  };
}

function ItemList({ itemCount, describeItems }: ItemSource): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <RowGroup>
        {describeItems(visibleCount).map((description, index) => (
          <ListRow key={index} {...description} />
        ))}
      </RowGroup>
      {visibleCount < itemCount && (
        <TextButton label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </>
  );
}

/** A row with a count, which opens a sheet with the counted items. */
export function DetailRow({ label, icon, tone, explanation, source }: DetailRowProps): ReactNode {
  const { formatNumber } = useFormatter();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        label={label}
        value={formatNumber(source.itemCount)}
        leading={<IconTile icon={icon} tone={tone} />}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={label}>
        <AppText color="textMuted">{explanation}</AppText>
        <ItemList {...source} />
      </Sheet>
    </>
  );
}
