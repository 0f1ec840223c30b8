import { TextField, type TextFieldProps } from '../../components/forms/TextField';

export function EmailField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
