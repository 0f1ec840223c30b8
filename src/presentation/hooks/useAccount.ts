import type { User } from '../../domain/account';
import type { Membership } from '../../domain/membership';
import type { Complex, Tower } from '../../domain/property';
import type { Member } from '../../infrastructure/dependencies';
import { useAccountSession, useMemberSession } from '../providers/contexts';
import { useLiveValue } from './useLiveState';

const NO_TOWERS: Tower[] = [];

// The navigator mounts a screen only after the documents that it needs have loaded.
function requireLoaded<Value>(value: Value | null | undefined, name: string): Value {
  if (!value) {
    throw new Error(`Account document is not loaded: name=${name}`);
  }
  return value;
}

export function useComplex(): Complex {
  return requireLoaded(useLiveValue(useAccountSession().complex), 'complex');
}

export function useMembership(): Membership {
  return requireLoaded(useLiveValue(useAccountSession().membership), 'membership');
}

/** The user's own contact details. The membership's copy covers the moment before they load. */
export function useUser(): Pick<User, 'displayName' | 'email' | 'phone' | 'showPhone'> {
  const membership = useMembership();
  return useLiveValue(useAccountSession().user) ?? { ...membership, showPhone: false };
}

export function useMember(): Member & { isManager: boolean } {
  const { member } = useMemberSession();
  return { ...member, isManager: member.role === 'manager' };
}

export function useTowers(): Tower[] {
  return useLiveValue(useAccountSession().towers)?.rows ?? NO_TOWERS;
}

/** Returns a lookup that gives an empty string for a deleted tower. */
export function useTowerName(): (towerId: string | null) => string {
  const towers = useTowers();
  return towerId => towers.find(tower => tower.id === towerId)?.name ?? '';
}
