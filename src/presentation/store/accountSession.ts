import type { UserStorage } from '../../data/storage/userStorage';
import type { Services } from '../../infrastructure/services/createServices';
import { createAccountDeletionStore } from './accountDeletion.store';
import type { ConnectionStore } from './connection.store';
import { createLiveRegistry } from './live/liveRegistry';

/** What a signed-in user has, whatever the status of their membership. */
export function createAccountSession(
  userId: string,
  services: Services,
  storage: UserStorage,
  connection: ConnectionStore,
) {
  const cache = storage.accountCache;
  const live = createLiveRegistry({ cache, connection, getNow: services.clock.getNow });
  const queries = {
    user: live.getDocument(services.account.watchUser(userId)),
    membership: live.getDocument(services.account.watchMembership(userId)),
    complex: live.getDocument(services.property.watchComplex()),
    towers: live.getList(services.property.watchTowers()),
  };
  // These stay subscribed for the whole session.
  Object.values(queries).forEach(query => query.subscribe(() => {}));
  return {
    ...queries,
    userId,
    storage,
    deletion: createAccountDeletionStore(services.accountDeletion, cache),
    refresh: (): void => Object.values(queries).forEach(query => query.refresh()),
    dispose: live.dispose,
  };
}

export type AccountSession = ReturnType<typeof createAccountSession>;
