import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Sheet } from '@/components/common/overlay/Sheet';
import { TextButton } from '@/components/common/TextButton';
import { useFormatter } from '@/contexts/LocaleContext';
import { useDisclosure } from '@/hooks/useDisclosure';

interface ShowAllButtonProps {
  sheetTitle: string;
  itemCount: number;
  /** The plural noun for the items, such as "projects". */
  itemNoun: string;
  /** The complete list. */
  children: ReactNode;
}

/** Opens the complete list of a card that shows only its first items. */
export function ShowAllButton({
  sheetTitle,
  itemCount,
  itemNoun,
  children,
}: ShowAllButtonProps): ReactNode {
  const sheet = useDisclosure();
  const label = `All ${useFormatter().formatNumber(itemCount)}`;
  return (
    <>
      <TextButton
        label={label}
        accessibilityLabel={`${label} ${itemNoun}`}
        isInline
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} title={sheetTitle} onClose={sheet.close}>
        <Card>{children}</Card>
      </Sheet>
    </>
  );
}
