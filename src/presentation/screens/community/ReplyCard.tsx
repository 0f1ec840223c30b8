import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Reply } from '../../../domain/post';
import { Card } from '../../components/Card';
import { SPACING } from '../../constants/layout';
import { HiddenNotice } from '../moderation/HiddenNotice';
import { Byline } from './Byline';
import { ContentText } from './mentions/ContentText';

export const ReplyCard = memo(function ReplyCardView({ reply }: { reply: Reply }) {
  return (
    <Card style={styles.card}>
      <Byline content={reply} avatarSize={32} />
      <HiddenNotice content={reply} />
      <ContentText content={reply} selectable />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
