import { ACCOUNT_LIMITS } from '../../../domain/account';
import { TextField, type TextFieldProps } from '../../components/forms/TextField';

type ContactFieldProps = Omit<TextFieldProps, 'label'>;

export function NameField(props: ContactFieldProps) {
  return (
    <TextField
      label="Name"
      hint="This is how neighbors see you."
      lengthLimit={ACCOUNT_LIMITS.maxNameLength}
      autoCapitalize="words"
      autoComplete="name"
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PhoneField(props: ContactFieldProps) {
  return (
    <TextField
      label="Phone"
      annotation="Optional"
      hint="Only the office sees it, unless you choose to show it."
      inputMode="tel"
      autoComplete="tel"
      returnKeyType="done"
      {...props}
    />
  );
}
