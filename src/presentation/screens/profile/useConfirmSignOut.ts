import { useRuntime } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';

export function useConfirmSignOut(): () => void {
  const { signOut } = useRuntime().session.getState();
  const { confirmAction } = useSheet();
  return () =>
    confirmAction({
      title: 'Sign out?',
      message: 'Drafts and unsent messages on this phone will be deleted, and alerts will stop.',
      confirmLabel: 'Sign out now',
      isDestructive: true,
      worksOffline: true,
      onConfirm: signOut,
    });
}
