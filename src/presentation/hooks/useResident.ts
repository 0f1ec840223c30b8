import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Role } from '../../domain/membership';
import { FORMER_RESIDENT_NAME } from '../../domain/resident';
import { useMemberSession } from '../providers/contexts';
import { getRetryDelay } from '../store/live/liveQuery';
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
  const failureCount = useStore(residents, state =>
    profile === undefined ? state.failureCount : 0,
  );
  const user = useUser();
  const getTowerName = useTowerName();
  const isOffline = useIsOffline();
  const isSelf = userId === member.userId;

  useEffect(() => {
    if (!isOffline && !isSelf) {
      residents.getState().requestProfile(userId);
    }
  }, [residents, userId, isSelf, isOffline]);

  useEffect(() => {
    if (failureCount === 0 || isOffline || isSelf) {
      return undefined;
    }
    const requestAgain = () => residents.getState().requestProfile(userId);
    const timer = setTimeout(requestAgain, getRetryDelay(failureCount));
    return () => clearTimeout(timer);
  }, [residents, userId, isSelf, isOffline, failureCount]);

  const known = isSelf ? { ...member, displayName: user.displayName } : profile;
  if (known) {
    const { displayName, role, towerId } = known;
    return { status: 'member', displayName, role, towerName: getTowerName(towerId) };
  }
  return known === null
    ? { status: 'former', displayName: FORMER_RESIDENT_NAME, towerName: '', role: 'resident' }
    : { status: 'loading', displayName: 'Neighbor', towerName: '', role: 'resident' };
}
