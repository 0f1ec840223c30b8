import { useState } from 'react';
import type { SocialProvider } from '../../../domain/interfaces/Device';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Divider } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../providers/contexts';

const LABELS: Record<SocialProvider, string> = {
  google: 'Continue with Google',
  apple: 'Continue with Apple',
};

export function SocialSignInButtons() {
  const { auth } = useServices();
  const [error, setError] = useState<string | null>(null);
  const [activeProvider, setActiveProvider] = useState<SocialProvider | null>(null);
  const { runRequest, isRunning } = useRequest({ onError: setError });

  function signInWith(provider: SocialProvider): void {
    runRequest(() => {
      setError(null);
      setActiveProvider(provider);
      return auth.signInWithProvider(provider);
    });
  }

  if (auth.socialProviders.length === 0) {
    return null;
  }
  return (
    <Column gap="md">
      <Row gap="md">
        <Column isFlexible>
          <Divider />
        </Column>
        <Text variant="caption" isSecondary>
          or
        </Text>
        <Column isFlexible>
          <Divider />
        </Column>
      </Row>
      {error && <Notice tone="error" message={error} />}
      {auth.socialProviders.map(provider => (
        <Button
          key={provider}
          label={LABELS[provider]}
          variant="outline"
          isLoading={isRunning && provider === activeProvider}
          onPress={() => signInWith(provider)}
        />
      ))}
    </Column>
  );
}
