import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Post, Reply } from '../../../domain/post';
import { formatCount } from '../../../domain/text';
import { formatDateTime } from '../../../domain/time';
import { Card } from '../../components/Card';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { SectionTitle } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { LiveList } from '../../components/states/LiveList';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useMember } from '../../hooks/useAccount';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useLiveList } from '../../hooks/useLiveList';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useMemberServices } from '../../providers/contexts';
import { HiddenNotice } from '../moderation/HiddenNotice';
import { Byline } from './Byline';
import { CategoryBadge } from './CategoryBadge';
import { ContentText } from './mentions/ContentText';
import { ReplyCard } from './ReplyCard';
import { ReplyComposer } from './ReplyComposer';
import { useUnblockedList } from './useUnblockedList';

function ThreadHeader({ post, replyCount }: { post: Post; replyCount: number }) {
  const leaveScreen = useLeaveScreen();
  const postedAt = formatDateTime(post.createdAt, useTimeContext());
  return (
    <Column gap="lg">
      <Card style={styles.post}>
        <Byline content={post} onDeleted={leaveScreen} />
        <HiddenNotice content={post} />
        <ContentText content={post} selectable />
        <PhotoGrid uris={post.imageUrls} />
        <Row gap="sm" justify="space-between" isWrapping>
          <Text variant="caption" isSecondary>
            {postedAt}
          </Text>
          <CategoryBadge category={post.category} />
        </Row>
      </Card>
      {replyCount > 0 && <SectionTitle>{formatCount(replyCount, 'reply', 'replies')}</SectionTitle>}
    </Column>
  );
}

export function Thread({ post }: { post: Post }) {
  const allReplies = useLiveList(useMemberServices().community.watchReplies(post.id));
  const unblockedReplies = useUnblockedList(allReplies);
  // A manager reviews a reported reply here, whoever wrote it.
  const list = useMember().isManager ? allReplies : unblockedReplies;
  const { rows, hasMore, loadMore } = list;
  const listRef = useRef<FlashListRef<Reply>>(null);
  const isReduced = useReducedMotion();
  const [sentReplyId, setSentReplyId] = useState<string | null>(null);

  // In a long thread, the reply that was just sent is on a page that has yet to load.
  useEffect(() => {
    if (rows.some(reply => reply.id === sentReplyId)) {
      listRef.current?.scrollToEnd({ animated: !isReduced });
      setSentReplyId(null);
    } else if (sentReplyId && hasMore) {
      loadMore();
    }
  }, [sentReplyId, rows, hasMore, loadMore, isReduced]);

  return (
    <Screen
      header={<Header title="Post" />}
      footer={!post.hidden && <ReplyComposer postId={post.id} onSent={setSentReplyId} />}
    >
      <LiveList
        ref={listRef}
        list={list}
        header={<ThreadHeader post={post} replyCount={hasMore ? post.replyCount : rows.length} />}
        empty={{
          icon: 'chat-bubble-outline',
          title: 'No replies yet',
          message: post.hidden
            ? 'Nobody can reply while this post is hidden.'
            : 'Start the conversation. Type @ to mention a neighbor.',
        }}
        renderRow={reply => <ReplyCard reply={reply} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ post: { paddingTop: SPACING.md } });
