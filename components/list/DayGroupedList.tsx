import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/Divider';
import { QueryView } from '@/components/common/QueryView';
import { SectionHeader } from '@/components/common/SectionHeader';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useContentPadding } from '@/hooks/useLayout';
import type { PagedQueryState } from '@/hooks/usePagedQuery';
import { groupItems } from '@/utils/collections';

import { AnimatedCell, AreCellsAnimatedContext } from './AnimatedCell';
import { useListTransition } from './useListTransition';

interface DatedItem {
  id: string;
  /** The calendar date under which the item is listed. */
  date: string;
}

type Cell<Item> =
  | { type: 'heading'; key: string; item: Item }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface DayGroupedListProps<Item> {
  query: PagedQueryState<Item>;
  /** Scrolls with the list. */
  header: ReactNode;
  emptyState: ReactNode;
  /** Returns the text at the right of a day's heading, given the day's first item. */
  formatDayTotal: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

function buildCells<Item extends DatedItem>(items: Item[]): Cell<Item>[] {
  return [...groupItems(items, (item) => item.date).values()].flatMap((dayItems) =>
    dayItems.flatMap((item, index): Cell<Item>[] => {
      const position = { isFirst: index === 0, isLast: index === dayItems.length - 1 };
      const row: Cell<Item> = { type: 'row', key: item.id, item, ...position };
      return position.isFirst ? [{ type: 'heading', key: item.date, item }, row] : [row];
    }),
  );
}

/** A paged list with one heading and one rounded group per day, and its load states. */
export function DayGroupedList<Item extends DatedItem>({
  query,
  header,
  emptyState,
  formatDayTotal,
  renderRow,
}: DayGroupedListProps<Item>): ReactNode {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const { formatDayHeading } = useFormatter();
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);
  const { items, isAnimating } = useListTransition(query, () =>
    listRef.current?.prepareForLayoutAnimationRender(),
  );

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query.dataFilterKey]);

  return (
    <AreCellsAnimatedContext value={isAnimating}>
      <FlashList
        ref={listRef}
        data={query.hasError ? [] : buildCells(items ?? [])}
        keyExtractor={(cell) => cell.key}
        getItemType={(cell) => cell.type}
        renderItem={({ item: cell }) =>
          cell.type === 'heading' ? (
            <SectionHeader title={formatDayHeading(cell.item.date)} style={styles.heading}>
              <AppText variant="caption" color="textMuted" isTabular>
                {formatDayTotal(cell.item)}
              </AppText>
            </SectionHeader>
          ) : (
            <View style={[styles.row, cell.isFirst && styles.first, cell.isLast && styles.last]}>
              {!cell.isFirst && <Divider isInset />}
              {renderRow(cell.item)}
            </View>
          )
        }
        CellRendererComponent={AnimatedCell}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={
          <View style={styles.empty}>
            <QueryView query={query} skeletonHeights={[70, 70, 70]}>
              {() => emptyState}
            </QueryView>
          </View>
        }
        onEndReached={query.loadNextPage}
        onEndReachedThreshold={1.5}
        // Anchoring the visible rows would hide a record that is added at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentPadding}
      />
    </AreCellsAnimatedContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: SPACING.md, paddingTop: SPACING.xs },
  // The total moves below the date when both do not fit on one line.
  heading: { flexWrap: 'wrap', rowGap: 0, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  row: { overflow: 'hidden', backgroundColor: colors.cardBackground },
  first: { borderTopLeftRadius: RADIUS.group, borderTopRightRadius: RADIUS.group },
  last: { borderBottomLeftRadius: RADIUS.group, borderBottomRightRadius: RADIUS.group },
  empty: { paddingTop: SPACING.lg },
}));
