import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Role } from '../../domain/membership';
import { FORMER_RESIDENT_NAME } from '../../domain/resident';
import { useMemberSession } from '../providers/contexts';
import { useTowerName, useUser } from './useAccount';
import { useIsOffline } from './useConnection';

export interface Resident {
  status: 'loading' | 'member' | 'former';
  displayName: string;
  towerName: string;
  role: Role;
}

export function useResident(userId: string): Resident {
  const { residents, member } = useMemberSession();
  const profile = useStore(residents, state => state.profiles[userId]);
  const user = useUser();
  const getTowerName = useTowerName();
  const isOffline = useIsOffline();
  const isSelf = userId === member.userId;

  useEffect(() => {
    if (!isOffline && !isSelf) {
      residents.getState().requestProfile(userId);
    }
  }, [residents, userId, isSelf, isOffline]);

  const known = isSelf ? { ...member, displayName: user.displayName } : profile;
  if (known) {
    const { displayName, role, towerId } = known;
    return { status: 'member', displayName, role, towerName: getTowerName(towerId) };
  }
  return known === null
    ? { status: 'former', displayName: FORMER_RESIDENT_NAME, towerName: '', role: 'resident' }
    : { status: 'loading', displayName: 'Neighbor', towerName: '', role: 'resident' };
}
