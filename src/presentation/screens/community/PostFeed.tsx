import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Post } from '../../../domain/post';
import { formatCount } from '../../../domain/text';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { LiveList } from '../../components/states/LiveList';
import { RADIUS, SHADOW, SPACING } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import type { LiveListResult } from '../../hooks/useLiveList';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { PostCard } from './PostCard';
import { useDeferredPosts } from './useDeferredPosts';

function getPostLayout(post: Post): number {
  return post.imageUrls.length;
}

export function PostFeed({ list, empty }: { list: LiveListResult<Post>; empty: EmptyStateProps }) {
  const { visiblePosts, deferredCount, revealCount, revealPosts } = useDeferredPosts(list);
  const listRef = useRef<FlashListRef<Post>>(null);
  const isReduced = useReducedMotion();

  useEffect(() => {
    if (revealCount === 0) {
      return undefined;
    }
    // The list first adjusts its offset for the inserted rows, which would cancel this scroll.
    const frame = requestAnimationFrame(() =>
      listRef.current?.scrollToTop({ animated: !isReduced }),
    );
    return () => cancelAnimationFrame(frame);
  }, [revealCount, isReduced]);

  return (
    <Column isFlexible>
      <LiveList
        ref={listRef}
        list={{ ...list, rows: visiblePosts }}
        empty={empty}
        topPadding={0}
        getItemType={getPostLayout}
        renderRow={post => <PostCard post={post} />}
      />
      {deferredCount > 0 && (
        <Button
          label={formatCount(deferredCount, 'new post')}
          icon="arrow-upward"
          isCompact
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={revealPosts}
          style={styles.pill}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: SPACING.xs,
    alignSelf: 'center',
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.full,
    boxShadow: SHADOW.floating,
  },
});
