import { TextField, type TextFieldProps } from '../../components/forms/TextField';

export function EmailField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      // iOS saves and fills a password only together with a username field.
      textContentType="username"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
