import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { signInInputSchema } from '../../../domain/account';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/frame/Screen';
import { ScrollContent } from '../../components/frame/ScrollContent';
import { Logo } from '../../components/Logo';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../providers/contexts';
import { EmailField } from './EmailField';
import { Introduction } from './Introduction';
import { SocialSignInButtons } from './SocialSignInButtons';

export function SignInScreen() {
  const { navigate } = useNavigation();
  const { auth } = useServices();
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInInputSchema,
    onSubmit: auth.signInWithPassword,
  });
  const { email } = form.values;

  return (
    <Screen isSurface>
      <ScrollContent topPadding={SPACING.xxl} gutter={SPACING.xl}>
        <Logo />
        <Introduction
          title="Welcome to Towerhall"
          message="News, neighbors and repairs, in one place."
        />
        <EmailField
          {...form.getFieldProps('email')}
          onSubmitEditing={() => form.focusField('password')}
        />
        <Column gap="xs">
          <PasswordField {...form.getFieldProps('password')} onSubmitEditing={form.submitForm} />
          <Button
            label="Forgot password?"
            variant="text"
            onPress={() => navigate('PasswordReset', { email })}
            style={styles.resetLink}
          />
          <SubmitButton form={form} label="Sign in" />
        </Column>
        <SocialSignInButtons />
        <Row isWrapping justify="center" style={styles.signUp}>
          <Text isSecondary>New here?</Text>
          <Button
            label="Create an account"
            variant="text"
            onPress={() => navigate('SignUp', { email })}
          />
        </Row>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end' },
  signUp: { marginTop: 'auto' },
});
