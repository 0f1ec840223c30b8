import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../../constants/layout';
import { useIsOffline } from '../../hooks/useConnection';
import type { LiveListResult } from '../../hooks/useLiveList';
import { useLoadMore } from '../../hooks/useLoadMore';
import { useColors } from '../../hooks/useTheme';
import type { Identified } from '../../store/live/liveRegistry';
import { useBottomClearance } from '../frame/Screen';
import { ScrollContent } from '../frame/ScrollContent';
import type { EmptyStateProps } from './EmptyState';
import { ListPlaceholder } from './ListPlaceholder';

const ROW_GAP = SPACING.md;
/** Within this distance of the top, a new first row scrolls into view. */
const FOLLOW_NEW_ROWS = { autoscrollToTopThreshold: 80 };

interface LiveListProps<Row> extends Pick<
  FlashListProps<Row>,
  'numColumns' | 'getItemType' | 'onScroll' | 'maintainVisibleContentPosition'
> {
  /** To filter or extend the rows, pass `{ ...list, rows }`. */
  list: LiveListResult<Row>;
  renderRow(row: Row, index: number): ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the rows, and also precedes the empty, error and loading states. */
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Zero under a `ChipBar`, which has its own spacing. */
  topPadding?: number;
  ref?: Ref<FlashListRef<Row>>;
}

function getRowKey(row: Identified): string {
  return row.id;
}

/** A virtualized list with its skeleton, empty, error and loading-more states. */
export function LiveList<Row extends Identified>(props: LiveListProps<Row>) {
  const { list, renderRow, empty, header, skeleton, topPadding = ROW_GAP, ...listProps } = props;
  const colors = useColors();
  const isOffline = useIsOffline();
  const bottomClearance = useBottomClearance();
  const [isPulled, setIsPulled] = useState(false);
  const handleEndReached = useLoadMore(list);
  const { rows, isLive, isLoadingMore } = list;

  if (isPulled && (isLive || isOffline)) {
    setIsPulled(false);
  }

  if (rows.length === 0) {
    return (
      <ScrollContent topPadding={topPadding}>
        {header}
        <ListPlaceholder list={list} empty={empty} skeleton={skeleton} />
      </ScrollContent>
    );
  }

  return (
    <FlashList
      maintainVisibleContentPosition={FOLLOW_NEW_ROWS}
      {...listProps}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item, index }) => <View style={styles.cell}>{renderRow(item, index)}</View>}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: GUTTER - ROW_GAP / 2,
        paddingTop: topPadding,
        paddingBottom: bottomClearance,
      }}
      ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
      ListFooterComponent={
        isLoadingMore && !isOffline ? (
          <ActivityIndicator aria-label="Loading more" color={colors.primary} style={styles.more} />
        ) : null
      }
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          tintColor={colors.secondaryText}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
          onRefresh={() => {
            list.refresh();
            setIsPulled(true);
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingHorizontal: ROW_GAP / 2, paddingBottom: ROW_GAP },
  more: { padding: SPACING.lg },
});
