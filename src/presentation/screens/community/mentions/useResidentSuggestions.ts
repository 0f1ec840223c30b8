import { useEffect, useState } from 'react';
import isEqual from 'react-fast-compare';
import type { ResidentProfile } from '../../../../domain/resident';
import { matchesQuery } from '../../../../domain/search';
import { useIsOffline } from '../../../hooks/useConnection';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useMemberSession } from '../../../providers/contexts';
import { useBlockedIds } from '../../moderation/useBlockedIds';

/** Returns the neighbors who match `name`. While a search runs, it narrows the last result. */
export function useResidentSuggestions(name: string | null): ResidentProfile[] {
  const { services, residents, member } = useMemberSession();
  const blockedIds = useBlockedIds();
  const isOffline = useIsOffline();
  const searchedName = useDebouncedValue(name);
  const [profiles, setProfiles] = useState<ResidentProfile[]>([]);

  useEffect(() => {
    if (searchedName === null || isOffline) {
      return undefined;
    }
    let isCurrent = true;
    function storeResult(result: ResidentProfile[]): void {
      if (isCurrent) {
        // Storing an unchanged profile would render that resident's posts and replies again.
        const { profiles: storedProfiles, storeProfiles } = residents.getState();
        const changed = result.filter(profile => !isEqual(profile, storedProfiles[profile.id]));
        storeProfiles(Object.fromEntries(changed.map(profile => [profile.id, profile])));
        setProfiles(result);
      }
    }
    // After a failure, the name can still be typed in full, and the next keystroke searches again.
    services.community.searchResidents(searchedName).then(storeResult, () => {});
    return () => {
      isCurrent = false;
    };
  }, [services, residents, searchedName, isOffline]);

  if (name === null) {
    return [];
  }
  return profiles.filter(
    ({ id, displayName }) =>
      id !== member.userId && !blockedIds.has(id) && matchesQuery(displayName, name),
  );
}
