import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ScrollContent } from '../../components/frame/ScrollContent';
import { Column } from '../../components/Stack';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { ListPlaceholder } from '../../components/states/ListPlaceholder';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import { useIsOffline } from '../../hooks/useConnection';
import type { LiveListResult } from '../../hooks/useLiveList';
import { useLoadMore } from '../../hooks/useLoadMore';
import { useColors } from '../../hooks/useTheme';
import { DaySeparator } from './DaySeparator';
import { useScrollToNewest } from './useScrollToNewest';
import type { ThreadMessage } from './useThreadMessages';

/** Starts at the newest message, and follows new ones within this fraction of a screen from it. */
const FOLLOW_NEW_MESSAGES = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const SKELETON_WIDTHS = ['55%', '70%', '40%', '62%'] as const;

interface MessageListProps {
  /** Newest first. */
  list: LiveListResult<ThreadMessage>;
  renderMessage(message: ThreadMessage): ReactElement;
  empty: EmptyStateProps;
  /** Shown above the oldest message. */
  introduction?: string;
}

function MessageSkeletons() {
  return (
    <Column isFlexible justify="flex-end">
      <Skeleton>
        {SKELETON_WIDTHS.map((width, index) => (
          <Column key={width} align={index % 2 === 0 ? 'flex-end' : 'flex-start'}>
            <SkeletonBlock width={width} height={52} radius={RADIUS.card} />
          </Column>
        ))}
      </Skeleton>
    </Column>
  );
}

function ListStart({ list, introduction }: Pick<MessageListProps, 'list' | 'introduction'>) {
  const colors = useColors();
  const isOffline = useIsOffline();
  if (list.hasMore && !isOffline) {
    return (
      <ActivityIndicator
        aria-label="Loading earlier messages"
        animating={list.isLoadingMore}
        color={colors.primary}
        style={styles.start}
      />
    );
  }
  return (
    <Text variant="caption" isSecondary isCentered style={styles.start}>
      {introduction}
    </Text>
  );
}

/** Messages in reading order with day separators. Earlier pages load at the top. */
export function MessageList({ list, renderMessage, empty, introduction }: MessageListProps) {
  const { rows } = list;
  const messages = useMemo(() => [...rows].reverse(), [rows]);
  const handleStartReached = useLoadMore(list);
  const scrollProps = useScrollToNewest(rows[0]);

  if (rows.length === 0) {
    return (
      <ScrollContent>
        <ListPlaceholder list={list} empty={empty} skeleton={<MessageSkeletons />} />
      </ScrollContent>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      data={messages}
      keyExtractor={message => message.id}
      renderItem={({ item, index }) => (
        <View style={styles.cell}>
          <DaySeparator time={item.createdAt} previousTime={messages[index - 1]?.createdAt} />
          {renderMessage(item)}
        </View>
      )}
      maintainVisibleContentPosition={FOLLOW_NEW_MESSAGES}
      onStartReached={handleStartReached}
      onStartReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<ListStart list={list} introduction={introduction} />}
    />
  );
}

const styles = StyleSheet.create({
  start: { paddingHorizontal: SPACING.xxl, paddingTop: SPACING.lg },
  cell: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
