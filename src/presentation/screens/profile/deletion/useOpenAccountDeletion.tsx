import type { DeletionOptions, Reauthentication } from '../../../../domain/accountDeletion';
import { useToast } from '../../../hooks/useToast';
import { useAccountSession } from '../../../providers/contexts';
import { useSheet } from '../../../providers/SheetProvider';
import { DeletionSummary } from './DeletionSummary';
import { ReauthenticationForm } from './ReauthenticationForm';

const DELETED_MESSAGE = 'Your account has been deleted';
const UNREVOKED_MESSAGE = `${DELETED_MESSAGE}. To finish, remove Towerhall from Sign in with Apple in Settings.`;

export function useOpenAccountDeletion(): () => void {
  const { deletion } = useAccountSession();
  const { openSheet, closeSheet } = useSheet();
  const showToast = useToast();

  async function deleteAccount(
    options: DeletionOptions,
    reauthentication: Reauthentication,
  ): Promise<void> {
    const result = await deletion.getState().deleteAccount(options, reauthentication);
    showToast(result.hasUnrevokedAppleToken ? UNREVOKED_MESSAGE : DELETED_MESSAGE);
  }

  function openReauthentication(options: DeletionOptions): void {
    openSheet(
      "Confirm it's you",
      <ReauthenticationForm
        onReauthenticated={reauthentication => deleteAccount(options, reauthentication)}
      />,
    );
  }

  return () =>
    openSheet(
      'Delete your account?',
      <DeletionSummary
        initialOptions={deletion.getState().options}
        onContinue={openReauthentication}
        onCancel={closeSheet}
      />,
    );
}
