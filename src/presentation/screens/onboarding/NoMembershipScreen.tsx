import { useStore } from 'zustand';
import { useAccountSession } from '../../providers/contexts';
import { DeletionStatusScreen } from '../profile/deletion/DeletionStatusScreen';
import { JoinScreen } from './JoinScreen';

/** A user has no membership before they apply, and again once their deletion has begun. */
export function NoMembershipScreen() {
  const isDeleting = useStore(useAccountSession().deletion, state => state.status !== 'idle');
  return isDeleting ? <DeletionStatusScreen /> : <JoinScreen />;
}
