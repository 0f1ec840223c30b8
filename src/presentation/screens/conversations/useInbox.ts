import {
  getOtherParticipantId,
  hasUnreadMessage,
  type Conversation,
} from '../../../domain/conversation';
import { useLiveList, type LiveListResult } from '../../hooks/useLiveList';
import { useMemberSession } from '../../providers/contexts';
import { useBlockedIds } from '../moderation/useBlockedIds';

interface Inbox {
  list: LiveListResult<Conversation>;
  isUnread(conversation: Conversation): boolean;
}

/** The member's conversations, without those with a blocked neighbor. */
export function useInbox(): Inbox {
  const { services, member } = useMemberSession();
  const list = useLiveList(services.conversations.watchConversations());
  const reads = useLiveList(services.conversations.watchRecentReads());
  const blockedIds = useBlockedIds();
  const rows = list.rows.filter(row => !blockedIds.has(getOtherParticipantId(row, member.userId)));
  return {
    list: { ...list, rows },
    isUnread: conversation =>
      reads.status === 'ready' && hasUnreadMessage(conversation, member.userId, reads.rows),
  };
}
