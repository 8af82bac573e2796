import type { ReactNode } from 'react';

import { ColorDot } from '@/components/common/ColorDot';
import type { IconName } from '@/components/common/Icon';
import { RowTexts } from '@/components/list/RowTexts';
import { useIsLargeText } from '@/hooks/useLayout';

import { CategoryTile } from './CategoryTile';
import { formatRecordDetail, formatRecordTitle, type MoneyRecord } from './moneyLabels';

const MAX_DOT_COUNT = 4;

interface MoneyRowContentProps {
  record: MoneyRecord;
  amountText: string;
  /** Follows the amount. */
  caption: string | null;
  captionIcon?: IconName;
}

/** The icon, texts and amount of a transaction or a recurring rule, for a row container. */
export function MoneyRowContent({
  record,
  amountText,
  ...captionProps
}: MoneyRowContentProps): ReactNode {
  const isLargeText = useIsLargeText();
  const dots = record.projects
    .slice(0, MAX_DOT_COUNT)
    .map(({ id, color }) => <ColorDot key={id} color={color} />);

  return (
    <>
      {!isLargeText && <CategoryTile type={record.type} category={record.category} />}
      <RowTexts
        {...captionProps}
        title={formatRecordTitle(record)}
        detail={formatRecordDetail(record)}
        detailIcons={dots}
        value={amountText}
        valueColor={record.type === 'income' ? 'positive' : 'text'}
      />
    </>
  );
}
