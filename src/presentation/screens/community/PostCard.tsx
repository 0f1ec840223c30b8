import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { Post } from '../../../domain/post';
import { formatCount } from '../../../domain/text';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useResident } from '../../hooks/useResident';
import { useColors } from '../../hooks/useTheme';
import { HiddenNotice } from '../moderation/HiddenNotice';
import { Byline } from './Byline';
import { CategoryBadge } from './CategoryBadge';
import { ContentText } from './mentions/ContentText';

const MAX_LINE_COUNT = 6;

function getReplyLabel({ replyCount, hidden }: Post): string {
  if (replyCount > 0) {
    return formatCount(replyCount, 'reply', 'replies');
  }
  return hidden ? 'No replies' : 'Reply';
}

export const PostCard = memo(function PostCardView({ post }: { post: Post }) {
  const { navigate } = useNavigation();
  const colors = useColors();
  const { displayName } = useResident(post.authorId);
  const replyLabel = getReplyLabel(post);
  // At the default text size, the footer's touch target supplies most of the padding.
  const paddingBottom = useIsLargeText() ? SPACING.md : SPACING.xs;
  const openPost = () => navigate('PostDetail', { postId: post.id });

  return (
    // Not a control itself, so that a screen reader reaches the controls inside it.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openPost}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Card style={[styles.card, { paddingBottom }]}>
        <Byline content={post} />
        <HiddenNotice content={post} />
        <ContentText content={post} numberOfLines={MAX_LINE_COUNT} />
        <PhotoGrid uris={post.imageUrls} />
        <Row gap="sm" justify="space-between" isWrapping style={styles.footer}>
          <Touchable
            label={`Open ${displayName}'s post, ${replyLabel}`}
            onPress={openPost}
            style={styles.replies}
          >
            <Icon name="chat-bubble-outline" size={18} isInline color={colors.secondaryText} />
            <Text variant="caption" isSecondary>
              {replyLabel}
            </Text>
          </Touchable>
          <CategoryBadge category={post.category} />
        </Row>
      </Card>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  footer: { marginTop: -SPACING.xs },
  replies: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
