import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/frame/Screen';
import { ScrollContent } from '../../../components/frame/ScrollContent';
import { Column } from '../../../components/Stack';
import { EmptyState } from '../../../components/states/EmptyState';
import { Text } from '../../../components/Text';
import { useColors } from '../../../hooks/useTheme';
import { useAccountSession } from '../../../providers/contexts';
import { useConfirmSignOut } from '../useConfirmSignOut';
import { useOpenAccountDeletion } from './useOpenAccountDeletion';

export function DeletionStatusScreen() {
  const colors = useColors();
  const status = useStore(useAccountSession().deletion, state => state.status);
  const openAccountDeletion = useOpenAccountDeletion();
  const confirmSignOut = useConfirmSignOut();

  if (status === 'running') {
    return (
      <Screen isSurface>
        <ScrollContent>
          <Column isFlexible gap="md" align="center" justify="center">
            <ActivityIndicator aria-label="Deleting" size="large" color={colors.primary} />
            <Text role="heading" variant="heading" isCentered>
              Deleting your account
            </Text>
            <Text isSecondary isCentered>
              Please keep the app open for a moment.
            </Text>
          </Column>
        </ScrollContent>
      </Screen>
    );
  }
  const footer = (
    <>
      <Button label="Finish deleting" variant="destructive" onPress={openAccountDeletion} />
      <Button label="Sign out" variant="text" onPress={confirmSignOut} />
    </>
  );
  return (
    <Screen isSurface footer={footer}>
      <ScrollContent>
        <EmptyState
          icon="sync-problem"
          tone="warning"
          title="Your account isn't deleted yet"
          message="We were interrupted before the last step. Check your connection and try again."
        />
      </ScrollContent>
    </Screen>
  );
}
