import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { passwordResetInputSchema } from '../../../domain/account';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { ScrollContent } from '../../components/frame/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { SPACING } from '../../constants/layout';
import { useForm } from '../../hooks/useForm';
import { useRouteParams } from '../../navigation/types';
import { useServices } from '../../providers/contexts';
import { EmailField } from './EmailField';
import { Introduction } from './Introduction';

export function PasswordResetScreen() {
  const initialValues = useRouteParams<'PasswordReset'>();
  const { goBack } = useNavigation();
  const { auth } = useServices();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    initialValues,
    schema: passwordResetInputSchema,
    onSubmit: ({ email }) => auth.sendPasswordReset(email),
    onSuccess: ({ email }) => setRecipient(email),
  });

  return (
    <Screen isSurface header={<Header title="Password" />}>
      <ScrollContent topPadding={SPACING.xl} gutter={SPACING.xl}>
        {recipient ? (
          <EmptyState
            icon="mark-email-read"
            tone="success"
            title="Check your inbox"
            message={`If ${recipient} has an account, a link to choose a new password is on its way.`}
            action={{ label: 'Back to sign-in', onPress: goBack }}
          />
        ) : (
          <>
            <Introduction
              title="Reset your password"
              message="We'll e-mail you a link to choose a new one."
            />
            <EmailField
              {...form.getFieldProps('email')}
              returnKeyType="send"
              onSubmitEditing={form.submitForm}
            />
            <SubmitButton form={form} label="Send reset link" />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
