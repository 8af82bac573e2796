import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { type ColorName, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useFontScale } from '@/hooks/useLayout';

import { useIsRowStacked } from './useIsRowStacked';

interface RowTextsProps {
  title: string;
  /** Text, which can contain a nested `AppText`. The empty string hides the line. */
  detail: ReactNode;
  /** Keyed icons or colour dots before `detail`. */
  detailIcons: ReactNode[];
  /** A line below `detail`. */
  footnote?: string | null;
  value: string;
  valueColor?: ColorName;
  /** Follows `value`. */
  caption: string | null;
  captionIcon?: IconName;
}

/** The texts of a list row: two columns, or one in a narrow window and at a large text size. */
export function RowTexts({
  title,
  detail,
  detailIcons,
  footnote = null,
  value,
  valueColor,
  caption,
  captionIcon,
}: RowTextsProps): ReactNode {
  const isStacked = useIsRowStacked();
  const fontScale = useFontScale();
  const lineCount = isStacked ? 2 : 1;
  const { fontSize, lineHeight } = TEXT_STYLES.caption;

  return (
    <View style={isStacked ? styles.stackedTexts : styles.inlineTexts}>
      <View style={!isStacked && styles.fill}>
        <AppText weight="semibold" numberOfLines={lineCount}>
          {title}
        </AppText>
        {detail !== '' && (
          <View style={styles.detail}>
            {detailIcons.length > 0 && (
              <View style={[styles.icons, { height: lineHeight * fontScale }]}>{detailIcons}</View>
            )}
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={lineCount}
              style={styles.fill}
            >
              {detail}
            </AppText>
          </View>
        )}
        {footnote !== null && (
          <AppText variant="caption" weight="regular" color="textMuted">
            {footnote}
          </AppText>
        )}
      </View>
      <View style={isStacked ? styles.valueLine : styles.valueColumn}>
        <AppText
          weight="semibold"
          color={valueColor}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit={isStacked}
        >
          {value}
        </AppText>
        {caption !== null && (
          <View style={styles.caption}>
            <AppText variant="caption" color="textMuted" isTabular style={styles.captionText}>
              {caption}
            </AppText>
            {captionIcon && (
              <Icon name={captionIcon} size={fontSize * fontScale} color="textMuted" />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inlineTexts: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedTexts: { flex: 1, gap: 2 },
  fill: { flex: 1 },
  detail: { flexDirection: 'row', gap: SPACING.xs },
  icons: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  valueColumn: { alignItems: 'flex-end' },
  valueLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  caption: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  captionText: { flexShrink: 1 },
});
