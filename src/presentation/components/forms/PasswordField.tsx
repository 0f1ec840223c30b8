import { useState } from 'react';
import { useColors } from '../../hooks/useTheme';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: Omit<TextFieldProps, 'label'>) {
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      returnKeyType="go"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color={colors.secondaryText}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
