import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/frame/Screen';
import { ScrollContent } from '../../components/frame/ScrollContent';
import { Logo } from '../../components/Logo';
import { Column } from '../../components/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { useIsOffline } from '../../hooks/useConnection';
import { useLiveState } from '../../hooks/useLiveState';
import { useColors } from '../../hooks/useTheme';
import { useAccountSession, useRuntime } from '../../providers/contexts';

/** Shown after a first sign-in on this device, until the account's documents have loaded. */
export function ConnectingScreen({ hasFailed }: { hasFailed: boolean }) {
  const colors = useColors();
  const account = useAccountSession();
  const { signOut } = useRuntime().session.getState();
  const isOffline = useIsOffline();
  const { status } = useLiveState(account.membership);

  if (!hasFailed && !isOffline && status !== 'failed' && status !== 'denied') {
    return (
      <Screen isSurface>
        <Column isFlexible gap="xl" align="center" justify="center">
          <Logo />
          <ActivityIndicator aria-label="Loading your account" color={colors.primary} />
        </Column>
      </Screen>
    );
  }
  return (
    <Screen isSurface>
      <ScrollContent>
        <EmptyState
          icon="cloud-off"
          tone="neutral"
          title="We can't reach your building"
          message="Check your connection. If this keeps happening, please tell the office."
          action={{ label: 'Try again', icon: 'refresh', onPress: account.refresh }}
        />
        <Button label="Sign out" variant="text" onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
