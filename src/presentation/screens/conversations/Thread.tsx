import type { SubjectType } from '../../../domain/conversation';
import { useMember } from '../../hooks/useAccount';
import { MessageList } from './MessageList';
import { MessageRow } from './MessageRow';
import { useIncomingMessages } from './useIncomingMessages';
import { useThreadMessages } from './useThreadMessages';

const SAFETY_ADVICE: Record<SubjectType, string> = {
  listing: 'Only the two of you can read this. Meet in a common area, such as the lobby.',
  lostfound: 'Only the two of you can read this. Check a detail that only the owner would know.',
};

interface ThreadProps {
  conversationId: string;
  subjectType: SubjectType;
}

export function Thread({ conversationId, subjectType }: ThreadProps) {
  const { userId } = useMember();
  const list = useThreadMessages(conversationId);
  const newestMessage = list.rows[0];
  useIncomingMessages(conversationId, list.rows);

  return (
    <MessageList
      list={list}
      introduction={SAFETY_ADVICE[subjectType]}
      empty={{ icon: 'waving-hand', title: 'Say hello', message: SAFETY_ADVICE[subjectType] }}
      renderMessage={message => (
        <MessageRow
          conversationId={conversationId}
          text={message.text}
          createdAt={message.createdAt}
          status={message.status}
          isOwn={message.senderId === userId}
          isLastUnsent={message === newestMessage && message.status !== undefined}
        />
      )}
    />
  );
}
