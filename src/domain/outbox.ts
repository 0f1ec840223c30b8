import { object, type InferType } from 'yup';
import { field } from './schema';

/**
 * `pending`: being written, or waiting for an earlier message.
 * `failed`: got no answer, so it may or may not have been committed.
 * `refused`: denied by the server.
 * `sent`: committed, and kept until the thread's listener delivers it.
 */
const OUTBOX_STATUSES = ['pending', 'failed', 'refused', 'sent'] as const;
export type OutboxStatus = (typeof OUTBOX_STATUSES)[number];

export const outboxEntrySchema = object({
  /** The message's document id, which every attempt reuses. */
  id: field.text,
  conversationId: field.text,
  text: field.text,
  queuedAt: field.time,
  status: field.oneOf(OUTBOX_STATUSES),
});
export type OutboxEntry = InferType<typeof outboxEntrySchema>;

export type OutboxEvent =
  | { type: 'queued'; message: Omit<OutboxEntry, 'status'> }
  | { type: 'settled'; id: string; status: Exclude<OutboxStatus, 'pending'> }
  | { type: 'retried'; conversationId: string }
  | { type: 'reconnected' }
  | { type: 'delivered'; ids: string[] }
  | { type: 'discarded'; conversationId: string };

export function isUnsent({ status }: Pick<OutboxEntry, 'status'>): boolean {
  return status === 'failed' || status === 'refused';
}

function setStatus(
  entries: OutboxEntry[],
  status: OutboxStatus,
  isAffected: (entry: OutboxEntry) => boolean,
): OutboxEntry[] {
  return entries.map(entry => (isAffected(entry) ? { ...entry, status } : entry));
}

function retryConversation(entries: OutboxEntry[], conversationId: string): OutboxEntry[] {
  return setStatus(
    entries,
    'pending',
    entry => entry.conversationId === conversationId && isUnsent(entry),
  );
}

function settleEntry(entries: OutboxEntry[], id: string, status: OutboxStatus): OutboxEntry[] {
  if (status === 'sent') {
    return setStatus(entries, status, entry => entry.id === id);
  }
  // The messages behind a failed one fail with it, so that none is sent out of order.
  const conversationId = entries.find(entry => entry.id === id)?.conversationId;
  return setStatus(
    entries,
    status,
    entry => entry.conversationId === conversationId && entry.status === 'pending',
  );
}

/** `entries` is oldest first. An entry keeps its identity until its status changes. */
export function applyOutboxEvent(entries: OutboxEntry[], event: OutboxEvent): OutboxEntry[] {
  switch (event.type) {
    case 'queued':
      return [
        ...retryConversation(entries, event.message.conversationId),
        { ...event.message, status: 'pending' },
      ];
    case 'settled':
      return settleEntry(entries, event.id, event.status);
    case 'retried':
      return retryConversation(entries, event.conversationId);
    case 'reconnected':
      return setStatus(entries, 'pending', entry => entry.status === 'failed');
    case 'delivered':
      return entries.filter(entry => !event.ids.includes(entry.id));
    case 'discarded':
      // A failed message cannot be discarded: Firestore may still commit its write.
      return entries.filter(
        entry => entry.conversationId !== event.conversationId || entry.status !== 'refused',
      );
  }
}

/** Returns the oldest pending entry of each conversation. */
export function selectSendableEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const entriesByConversationId = new Map<string, OutboxEntry>();
  for (const entry of entries) {
    if (entry.status === 'pending' && !entriesByConversationId.has(entry.conversationId)) {
      entriesByConversationId.set(entry.conversationId, entry);
    }
  }
  return [...entriesByConversationId.values()];
}
