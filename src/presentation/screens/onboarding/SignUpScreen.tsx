import { ACCOUNT_LIMITS, signUpInputSchema } from '../../../domain/account';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { ScrollContent } from '../../components/frame/ScrollContent';
import { SPACING } from '../../constants/layout';
import { useForm } from '../../hooks/useForm';
import { useRouteParams } from '../../navigation/types';
import { useServices } from '../../providers/contexts';
import { EmailField } from './EmailField';
import { Introduction } from './Introduction';
import { SocialSignInButtons } from './SocialSignInButtons';

export function SignUpScreen() {
  const { email } = useRouteParams<'SignUp'>();
  const { auth } = useServices();
  const form = useForm({
    initialValues: { email, password: '' },
    schema: signUpInputSchema,
    onSubmit: auth.signUp,
  });

  return (
    <Screen isSurface header={<Header title="New account" />}>
      <ScrollContent topPadding={SPACING.xl} gutter={SPACING.xl}>
        <Introduction
          title="Create your account"
          message="Use the e-mail that the office has for you. It makes verification quicker."
        />
        <EmailField
          {...form.getFieldProps('email')}
          onSubmitEditing={() => form.focusField('password')}
        />
        <PasswordField
          {...form.getFieldProps('password')}
          autoComplete="new-password"
          hint={`At least ${ACCOUNT_LIMITS.minPasswordLength} characters.`}
          onSubmitEditing={form.submitForm}
        />
        <SubmitButton form={form} label="Create account" />
        <SocialSignInButtons />
      </ScrollContent>
    </Screen>
  );
}
