import { IconButton } from '../../components/IconButton';
import { useSheet } from '../../providers/SheetProvider';
import { useOpenAccountDeletion } from '../profile/deletion/useOpenAccountDeletion';
import { useConfirmSignOut } from '../profile/useConfirmSignOut';

/** The account actions of Profile, for a user who has no membership and so no Profile. */
export function AccountMenuButton() {
  const { showActions } = useSheet();
  const confirmSignOut = useConfirmSignOut();
  const openAccountDeletion = useOpenAccountDeletion();

  function openMenu(): void {
    showActions('Account', [
      { label: 'Sign out', icon: 'logout', onPress: confirmSignOut },
      {
        label: 'Delete account',
        icon: 'delete-forever',
        isDestructive: true,
        onPress: openAccountDeletion,
      },
    ]);
  }

  return <IconButton icon="account-circle" label="Account" onPress={openMenu} />;
}
