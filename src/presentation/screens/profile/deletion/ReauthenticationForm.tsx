import {
  passwordConfirmationSchema,
  type Reauthentication,
} from '../../../../domain/accountDeletion';
import type { SocialProvider } from '../../../../domain/interfaces/Device';
import { PasswordField } from '../../../components/forms/PasswordField';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { Confirmation } from '../../../components/sheets/Confirmation';
import { Text } from '../../../components/Text';
import { useForm } from '../../../hooks/useForm';
import { useServices } from '../../../providers/contexts';
import { useSheet } from '../../../providers/SheetProvider';

const SUBMIT_LABEL = 'Delete my account';
const PROVIDER_NAMES: Record<SocialProvider, string> = { google: 'Google', apple: 'Apple' };

interface ReauthenticationProps {
  onReauthenticated(reauthentication: Reauthentication): Promise<void>;
}

function PasswordForm({ onReauthenticated }: ReauthenticationProps) {
  const { accountDeletion } = useServices();
  const form = useForm({
    initialValues: { password: '' },
    schema: passwordConfirmationSchema,
    onSubmit: async ({ password }) =>
      onReauthenticated(await accountDeletion.reauthenticateWithPassword(password)),
  });
  return (
    <>
      <Text isSecondary>Enter your password to delete your account. This can't be undone.</Text>
      <PasswordField {...form.getFieldProps('password')} onSubmitEditing={form.submitForm} />
      <SubmitButton form={form} label={SUBMIT_LABEL} variant="destructive" />
    </>
  );
}

function ProviderConfirmation({
  provider,
  onReauthenticated,
}: ReauthenticationProps & { provider: SocialProvider }) {
  const { accountDeletion } = useServices();
  const { closeSheet } = useSheet();

  async function reauthenticateUser(): Promise<void> {
    const reauthentication = await accountDeletion.reauthenticateWithProvider(provider);
    if (reauthentication) {
      await onReauthenticated(reauthentication);
    }
  }

  return (
    <Confirmation
      message={`Sign in with ${PROVIDER_NAMES[provider]} once more to delete your account. This can't be undone.`}
      confirmLabel={SUBMIT_LABEL}
      isDestructive
      onConfirm={reauthenticateUser}
      onClose={closeSheet}
    />
  );
}

export function ReauthenticationForm(props: ReauthenticationProps) {
  const method = useServices().accountDeletion.getReauthenticationMethod();
  return method === 'password' ? (
    <PasswordForm {...props} />
  ) : (
    <ProviderConfirmation {...props} provider={method} />
  );
}
