import type { StorageBucket } from '../../data/storage/storageBucket';
import type { MemberServices } from '../../infrastructure/services/createServices';
import type { ConnectionStore } from './connection.store';

export function createOutboxStore(
  _conversations: MemberServices['conversations'],
  _drafts: StorageBucket,
  _connection: ConnectionStore,
) {
  return { dispose: (): void => {} };
}
