import { createStore } from 'zustand';
import type { StorageBucket } from '../../data/storage/storageBucket';
import { getErrorCode } from '../../domain/errors';
import {
  applyOutboxEvent,
  outboxEntrySchema,
  selectSendableEntries,
  type OutboxEntry,
  type OutboxEvent,
} from '../../domain/outbox';
import type { MemberServices } from '../../infrastructure/services/createServices';
import type { ConnectionStore } from './connection.store';

const STORAGE_KEY = 'outbox';

function readStoredEntries(drafts: StorageBucket): OutboxEntry[] {
  const stored = drafts.read(STORAGE_KEY);
  return Array.isArray(stored)
    ? stored.filter(entry => outboxEntrySchema.isValidSync(entry, { strict: true }))
    : [];
}

/** Keeps the member's messages on the device until the server has them, and sends them in order. */
export function createOutboxStore(
  conversations: Pick<MemberServices['conversations'], 'sendMessage'>,
  drafts: StorageBucket,
  connection: ConnectionStore,
) {
  const store = createStore(() => ({ entries: readStoredEntries(drafts) }));
  const inFlightIds = new Set<string>();
  let isDisposed = false;

  function dispatchEvent(event: OutboxEvent): void {
    if (isDisposed) {
      return;
    }
    const entries = applyOutboxEvent(store.getState().entries, event);
    const uncommittedEntries = entries.filter(entry => entry.status !== 'sent');
    drafts.write(STORAGE_KEY, uncommittedEntries);
    store.setState({ entries });
    sendNextEntries();
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    inFlightIds.add(entry.id);
    const status = await conversations.sendMessage(entry).then(
      () => 'sent' as const,
      error => (getErrorCode(error) === 'permission-denied' ? 'refused' : 'failed'),
    );
    inFlightIds.delete(entry.id);
    dispatchEvent({ type: 'settled', id: entry.id, status });
  }

  function sendNextEntries(): void {
    selectSendableEntries(store.getState().entries)
      .filter(entry => !inFlightIds.has(entry.id))
      .forEach(sendEntry);
  }

  const unsubscribeFromConnection = connection.subscribe((current, previous) => {
    if (previous.isOffline && !current.isOffline) {
      dispatchEvent({ type: 'reconnected' });
    }
  });
  // Resumes the messages that were pending when the app last quit.
  sendNextEntries();

  return {
    store,
    dispatchEvent,
    dispose: (): void => {
      isDisposed = true;
      unsubscribeFromConnection();
    },
  };
}
