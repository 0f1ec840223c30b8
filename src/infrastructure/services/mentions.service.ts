import { getDocsFromServer, limit, orderBy, query, where, type Query } from 'firebase/firestore';
import { residentProfiles } from '../../data/collections/accounts';
import { withTimeout } from '../../data/timeout';
import { foldName, type ResidentProfile } from '../../domain/resident';
import { getQueryToken, matchesQuery } from '../../domain/search';
import type { MemberDependencies } from '../dependencies';

const PROFILES_PER_QUERY = 8;

export function createMentionsService({ client, complexId }: MemberDependencies) {
  const profilesByName = query(
    residentProfiles.getReference(client),
    where('complexId', '==', complexId),
    orderBy('foldedName'),
    limit(PROFILES_PER_QUERY),
  );

  async function fetchProfiles(profileQuery: Query): Promise<ResidentProfile[]> {
    const snapshot = await withTimeout(getDocsFromServer(profileQuery));
    return snapshot.docs.flatMap(document => residentProfiles.parseSnapshot(document) ?? []);
  }

  return {
    /**
     * Finds members by the start of any word of their name. A token filter takes one word only, so
     * a second query, on the start of the full name, finds "Sam O" among any number of Sams.
     */
    async searchResidents(name: string): Promise<ResidentProfile[]> {
      const prefix = foldName(name);
      const token = getQueryToken(name);
      const byPrefix = query(
        profilesByName,
        where('foldedName', '>=', prefix),
        where('foldedName', '<', `${prefix}\uf8ff`),
      );
      const results = await Promise.all([
        fetchProfiles(byPrefix),
        token
          ? fetchProfiles(query(profilesByName, where('searchTokens', 'array-contains', token)))
          : [],
      ]);
      const profilesById = new Map(results.flat().map(profile => [profile.id, profile]));
      return [...profilesById.values()].filter(profile => matchesQuery(profile.displayName, name));
    },
  };
}
