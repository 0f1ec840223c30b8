import { memo } from 'react';
import type { OutboxStatus } from '../../../domain/outbox';
import { formatClockTime } from '../../../domain/time';
import { Row } from '../../components/Stack';
import { useTimeContext } from '../../hooks/useTimeContext';
import { MessageBubble } from './MessageBubble';
import { UnsentMessage } from './UnsentMessage';

interface MessageRowProps {
  conversationId: string;
  text: string;
  createdAt: number;
  isOwn: boolean;
  status?: OutboxStatus;
  /** Explains the failure once, under the last of the unsent messages. */
  isLastUnsent: boolean;
}

export const MessageRow = memo(function MessageRowView(props: MessageRowProps) {
  const { text, isOwn, status } = props;
  const time = formatClockTime(props.createdAt, useTimeContext());
  if (status === 'failed' || status === 'refused') {
    return (
      <UnsentMessage
        conversationId={props.conversationId}
        text={text}
        time={time}
        isRefused={status === 'refused'}
        hasExplanation={props.isLastUnsent}
      />
    );
  }
  const caption = status === 'pending' ? 'Sending…' : time;
  return (
    <Row justify={isOwn ? 'flex-end' : 'flex-start'}>
      <MessageBubble text={text} caption={caption} isOwn={isOwn} isSelectable />
    </Row>
  );
});
