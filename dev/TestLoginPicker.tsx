import { onAuthStateChanged, signInWithEmailAndPassword, type Auth } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../src/presentation/components/Button';
import { Column } from '../src/presentation/components/Stack';
import { SPACING } from '../src/presentation/constants/layout';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

/** Floats over Sign-in, and signs in to a demo account with one tap. */
export function TestLoginPicker({ auth }: { auth: Auth }) {
  const [isSignedOut, setIsSignedOut] = useState(false);
  const [isOpen, setIsOpen] = useState(false);
  const top = useSafeAreaInsets().top + SPACING.xs;
  useEffect(() => onAuthStateChanged(auth, user => setIsSignedOut(!user)), [auth]);

  if (!isSignedOut) {
    return null;
  }
  return (
    <Column gap="xs" align="flex-end" style={[styles.picker, { top }]}>
      <Button label="Test logins" variant="tonal" isCompact onPress={() => setIsOpen(!isOpen)} />
      {isOpen &&
        Object.values(TEST_LOGINS).map(({ email, description }) => (
          <Button
            key={email}
            label={description}
            isCompact
            onPress={() => signInWithEmailAndPassword(auth, email, TEST_PASSWORD)}
          />
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({ picker: { position: 'absolute', right: SPACING.sm } });
