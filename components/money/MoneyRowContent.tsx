import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ColorDot } from '@/components/common/ColorDot';
import { Icon, type IconName } from '@/components/common/Icon';
import { useRowLineCount } from '@/components/list/useRowLineCount';
import { SPACING, TEXT_STYLES } from '@/constants/theme';

import { CategoryTile } from './CategoryTile';
import { formatRecordDetail, formatRecordTitle, type MoneyRecord } from './moneyLabels';

const MAX_DOT_COUNT = 4;
/** With less width than this for the title, the amount moves to its own line. */
const MIN_TITLE_WIDTH = 96;

interface MoneyRowContentProps {
  record: MoneyRecord;
  amountText: string;
  /** Shown below the amount. */
  caption: string | null;
  captionIcon?: IconName;
}

/** The icon, texts and amount of a transaction or a recurring rule, for a row container. */
export function MoneyRowContent({
  record,
  amountText,
  caption,
  captionIcon,
}: MoneyRowContentProps): ReactNode {
  const lineCount = useRowLineCount();
  return (
    <>
      <CategoryTile type={record.type} category={record.category} />
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText weight="semibold" numberOfLines={lineCount}>
            {formatRecordTitle(record)}
          </AppText>
          <View style={styles.line}>
            <View style={styles.dots}>
              {record.projects.slice(0, MAX_DOT_COUNT).map(({ id, color }) => (
                <ColorDot key={id} color={color} />
              ))}
            </View>
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={lineCount}
              style={styles.detail}
            >
              {formatRecordDetail(record)}
            </AppText>
          </View>
        </View>
        <View style={styles.amounts}>
          <AppText
            weight="semibold"
            color={record.type === 'income' ? 'positive' : 'text'}
            isTabular
          >
            {amountText}
          </AppText>
          {caption !== null && (
            <View style={styles.line}>
              {captionIcon && <Icon name={captionIcon} size={14} color="textMuted" />}
              <AppText variant="caption" color="textMuted" style={styles.detail}>
                {caption}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  titles: { flexGrow: 1, width: MIN_TITLE_WIDTH },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  // The dots stay beside the first line of a wrapped text.
  dots: {
    height: TEXT_STYLES.caption.lineHeight,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  detail: { flexShrink: 1 },
  amounts: { maxWidth: '100%', alignItems: 'flex-end' },
});
