import type { UserStorage } from '../../data/storage/userStorage';
import type { Member } from '../../infrastructure/dependencies';
import type { Services } from '../../infrastructure/services/createServices';
import { createActivityStore } from './activity.store';
import type { ConnectionStore } from './connection.store';
import { createLiveRegistry } from './live/liveRegistry';
import { createOutboxStore } from './outbox.store';
import { createResidentsStore } from './residents.store';

/** The services and stores of an approved member. A new role or tower needs a new session. */
export function createMemberSession(
  member: Member,
  services: Services,
  storage: UserStorage,
  connection: ConnectionStore,
) {
  const memberServices = services.createMemberServices(member);
  const cache = storage.memberCache;
  const live = createLiveRegistry({ cache, connection, getNow: services.clock.getNow });
  const outbox = createOutboxStore(memberServices.conversations, storage.drafts, connection);
  const residents = createResidentsStore(memberServices.residents, cache);
  return {
    member,
    services: memberServices,
    live,
    outbox,
    residents,
    activity: createActivityStore(),
    dispose: (): void => {
      live.dispose();
      outbox.dispose();
      residents.getState().dispose();
    },
  };
}

export type MemberSession = ReturnType<typeof createMemberSession>;
