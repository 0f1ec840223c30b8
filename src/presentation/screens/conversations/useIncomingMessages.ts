import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { getReadUntil } from '../../../domain/conversation';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { useMemberSession, useServices } from '../../providers/contexts';
import type { ThreadMessage } from './useThreadMessages';

/** While the thread is visible, marks it read and announces new messages to a screen reader. */
export function useIncomingMessages(conversationId: string, messages: ThreadMessage[]): void {
  const { services, member, live } = useMemberSession();
  const [openedAt] = useState(useServices().clock.getNow);
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const newest = isVisible ? messages.find(row => row.senderId !== member.userId) : undefined;

  useScreenReaderMessage(newest && newest.createdAt > openedAt ? newest.text : null);

  useEffect(() => {
    // Not a dependency: a denied write reverts the reads, and would then be repeated endlessly.
    const reads = live.getList(services.conversations.watchRecentReads()).getState().value;
    if (newest && newest.createdAt > getReadUntil(conversationId, reads?.rows ?? [])) {
      // A failure leaves the thread unread, which the next visit corrects.
      services.conversations.markRead(conversationId, newest.createdAt).catch(() => {});
    }
  }, [services, live, conversationId, newest]);
}
