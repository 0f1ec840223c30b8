import { getDocFromServer } from 'firebase/firestore';
import { callFunction } from '../../data/callFunction';
import { memberships, users } from '../../data/collections/accounts';
import { createDocumentSource } from '../../data/live/documentSource';
import { withTimeout } from '../../data/timeout';
import { updateDocument } from '../../data/writes';
import type { ProfileInput, User } from '../../domain/account';
import type { DocumentSource } from '../../domain/interfaces/LiveSource';
import type { Membership } from '../../domain/membership';
import type { ApplicationInput } from '../../domain/terms';
import type { Dependencies } from '../dependencies';

export function createAccountService({ client, complexId }: Dependencies) {
  return {
    watchUser(userId: string): DocumentSource<User> {
      return createDocumentSource(client, users, userId);
    },

    watchMembership(userId: string): DocumentSource<Membership> {
      return createDocumentSource(client, memberships, userId);
    },

    async fetchMembership(userId: string): Promise<Membership | null> {
      const reference = memberships.getDocumentReference(client, userId);
      return memberships.parseSnapshot(await withTimeout(getDocFromServer(reference)));
    },

    submitMembership(input: ApplicationInput): Promise<void> {
      return callFunction(client, 'submitMembership', { ...input, complexId });
    },

    updateProfile(userId: string, { displayName, phone }: ProfileInput): Promise<void> {
      const reference = users.getDocumentReference(client, userId);
      return updateDocument(reference, { displayName, phone: phone || null });
    },

    setShowPhone(userId: string, showPhone: boolean): Promise<void> {
      return updateDocument(users.getDocumentReference(client, userId), { showPhone });
    },
  };
}
