import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { getOtherParticipantId, type Conversation } from '../../../domain/conversation';
import { isUnsent } from '../../../domain/outbox';
import { buildExcerpt, joinDetails } from '../../../domain/text';
import { formatAge } from '../../../domain/time';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { UnreadDot } from '../../components/UnreadDot';
import { SPACING } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useResident } from '../../hooks/useResident';
import { useColors } from '../../hooks/useTheme';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useMemberSession } from '../../providers/contexts';
import { SubjectThumbnail } from './SubjectThumbnail';
import { useSubjectSummary } from './useSubjectSummary';

interface ConversationCardProps {
  conversation: Conversation;
  isUnread: boolean;
}

function formatLastMessage(
  { lastSenderId, lastMessageText }: Conversation,
  userId: string,
): string {
  if (lastMessageText === null) {
    return 'No messages yet';
  }
  return lastSenderId === userId ? `You: ${lastMessageText}` : lastMessageText;
}

export const ConversationCard = memo(function ConversationCardView(props: ConversationCardProps) {
  const { conversation, isUnread } = props;
  const { navigate } = useNavigation();
  const colors = useColors();
  const { member, outbox } = useMemberSession();
  const { displayName } = useResident(getOtherParticipantId(conversation, member.userId));
  const subject = useSubjectSummary(conversation);
  const isLargeText = useIsLargeText();
  const unsentEntry = useStore(outbox.store, ({ entries }) =>
    entries.find(entry => entry.conversationId === conversation.id && isUnsent(entry)),
  );
  const age = formatAge(unsentEntry?.queuedAt ?? conversation.lastMessageAt, useTimeContext());
  const preview = unsentEntry
    ? `Not sent: ${buildExcerpt(unsentEntry.text)}`
    : formatLastMessage(conversation, member.userId);
  const subjectLine = joinDetails(subject.badge?.label, subject.title);

  return (
    <Card
      label={joinDetails(isUnread && 'Unread', displayName, subjectLine, preview, age)}
      onPress={() => navigate('Conversation', { conversationId: conversation.id })}
    >
      <Row gap="md">
        {!isLargeText && <SubjectThumbnail subject={subject} size={60} />}
        <Column isFlexible>
          <Row isWrapping={isLargeText} style={styles.heading}>
            <Text
              variant="bodyStrong"
              numberOfLines={1}
              style={isLargeText ? styles.fullWidth : styles.flexible}
            >
              {displayName}
            </Text>
            <Text variant="caption" isSecondary>
              {age}
            </Text>
          </Row>
          <Text variant="caption" isSecondary numberOfLines={1}>
            {subjectLine}
          </Text>
          <Row gap="sm">
            <Text
              variant={isUnread ? 'bodyStrong' : 'body'}
              isSecondary={!isUnread}
              color={unsentEntry && colors.tones.error.text}
              numberOfLines={isLargeText ? 2 : 1}
              style={styles.flexible}
            >
              {preview}
            </Text>
            {isUnread && <UnreadDot />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { columnGap: SPACING.sm },
  fullWidth: { width: '100%' },
  flexible: { flex: 1, minWidth: 0 },
});
