import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Message } from '../../../domain/conversation';
import type { OutboxStatus } from '../../../domain/outbox';
import { useLiveList, type LiveListResult } from '../../hooks/useLiveList';
import { useMemberSession } from '../../providers/contexts';

export interface ThreadMessage extends Pick<Message, 'id' | 'senderId' | 'text' | 'createdAt'> {
  /** Absent once the server has delivered the message. */
  status?: OutboxStatus;
}

/** Newest first: the member's outbox entries, then the server's messages. */
export function useThreadMessages(conversationId: string): LiveListResult<ThreadMessage> {
  const { services, member, outbox } = useMemberSession();
  const list = useLiveList(services.conversations.watchMessages(conversationId));
  const { rows: messages, isLive } = list;
  const entries = useStore(
    outbox.store,
    useShallow(state => state.entries.filter(entry => entry.conversationId === conversationId)),
  );

  useEffect(() => {
    const ids = entries.map(entry => entry.id).filter(id => messages.some(row => row.id === id));
    if (ids.length > 0) {
      outbox.dispatchEvent({ type: 'delivered', ids });
    }
  }, [outbox, entries, messages]);

  // A message that was committed while the thread was closed may be beyond the first page.
  useEffect(() => {
    const sentIds = outbox.store
      .getState()
      .entries.filter(entry => entry.conversationId === conversationId && entry.status === 'sent')
      .map(entry => entry.id);
    if (isLive && sentIds.length > 0) {
      outbox.dispatchEvent({ type: 'delivered', ids: sentIds });
    }
  }, [outbox, conversationId, isLive]);

  const rows = useMemo(() => {
    const outgoingMessages = entries
      .filter(entry => !messages.some(row => row.id === entry.id))
      .map(entry => ({ ...entry, senderId: member.userId, createdAt: entry.queuedAt }));
    return [...outgoingMessages.reverse(), ...messages];
  }, [entries, messages, member]);

  return { ...list, rows };
}
