import { getDocsFromServer, query, where } from 'firebase/firestore';
import { residentProfiles } from '../../data/collections/accounts';
import { createDocumentSource } from '../../data/live/documentSource';
import { withTimeout } from '../../data/timeout';
import { splitIntoChunks } from '../../domain/arrays';
import type { DocumentSource } from '../../domain/interfaces/LiveSource';
import { MAX_IN_FILTER_SIZE } from '../../domain/queryLimits';
import type { ResidentProfile } from '../../domain/resident';
import type { MemberDependencies } from '../dependencies';

export function createResidentsService({ client, complexId }: MemberDependencies) {
  const profilesInComplex = query(
    residentProfiles.getReference(client),
    where('complexId', '==', complexId),
  );

  async function fetchChunk(userIds: string[]): Promise<ResidentProfile[]> {
    const chunk = query(profilesInComplex, where('userId', 'in', userIds));
    const snapshot = await withTimeout(getDocsFromServer(chunk));
    return snapshot.docs.flatMap(document => residentProfiles.parseSnapshot(document) ?? []);
  }

  return {
    /** Omits users who are no longer members. */
    async fetchProfiles(userIds: string[]): Promise<ResidentProfile[]> {
      const chunks = splitIntoChunks(userIds, MAX_IN_FILTER_SIZE);
      return (await Promise.all(chunks.map(fetchChunk))).flat();
    },

    watchProfile(userId: string): DocumentSource<ResidentProfile> {
      return createDocumentSource(client, residentProfiles, userId);
    },
  };
}
