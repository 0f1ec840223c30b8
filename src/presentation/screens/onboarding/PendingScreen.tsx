import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { MembershipStatus } from '../../../domain/membership';
import { Button } from '../../components/Button';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { ScrollContent } from '../../components/frame/ScrollContent';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { EmptyState, type EmptyStateProps } from '../../components/states/EmptyState';
import { useComplex, useMembership, useUser } from '../../hooks/useAccount';
import { useRequest } from '../../hooks/useRequest';
import { useToast } from '../../hooks/useToast';
import { useAccountSession, useServices } from '../../providers/contexts';
import { useFormatResidence } from '../admin/useFormatResidence';
import { OfficeContacts } from '../profile/OfficeContacts';
import { EmailVerificationNotice } from './EmailVerificationNotice';

const PENDING_STATE: EmptyStateProps = {
  icon: 'hourglass-top',
  title: 'Awaiting verification by management',
  message: "The office is checking your details. You're in as soon as they approve.",
};

const STATES: Record<MembershipStatus, EmptyStateProps> = {
  pending: PENDING_STATE,
  approved: PENDING_STATE,
  rejected: {
    icon: 'assignment-late',
    tone: 'warning',
    title: "Your request wasn't approved",
    message: 'Check your details and send them again.',
  },
  removed: {
    icon: 'person-off',
    tone: 'neutral',
    title: 'Your membership has ended',
    message: 'If you still live here, you can ask to join again.',
  },
};

export function PendingScreen() {
  const { navigate } = useNavigation();
  const { account } = useServices();
  const session = useAccountSession();
  const { status, rejectReason, towerId, unit } = useMembership();
  const formatResidence = useFormatResidence();
  const showToast = useToast();
  const { runRequest, isRunning } = useRequest();
  const [refreshCount, setRefreshCount] = useState(0);

  async function refreshMembership(): Promise<void> {
    const membership = await account.fetchMembership(session.userId);
    session.refresh();
    setRefreshCount(count => count + 1);
    if (membership?.status === 'pending') {
      showToast('Still waiting for the office');
    }
  }

  const profileButton = (
    <IconButton icon="account-circle" label="Profile" onPress={() => navigate('Profile')} />
  );
  const footer =
    status === 'pending' ? (
      <Button
        label="Refresh"
        icon="refresh"
        isLoading={isRunning}
        onPress={() => runRequest(refreshMembership)}
      />
    ) : (
      <Button label="Apply again" onPress={() => navigate('Join')} />
    );
  return (
    <Screen
      header={<Header title={useComplex().name} leading="none" trailing={profileButton} />}
      footer={footer}
    >
      <ScrollContent>
        <EmptyState {...STATES[status]} />
        {rejectReason && <Notice tone="warning" message={`From the office: ${rejectReason}`} />}
        {status === 'pending' && <EmailVerificationNotice refreshCount={refreshCount} />}
        <Section title="Your details">
          <ListRow
            icon="apartment"
            title={useUser().displayName}
            subtitle={formatResidence({ towerId, unit })}
            onPress={() => navigate('Join')}
          />
        </Section>
        <OfficeContacts title="Questions?" />
      </ScrollContent>
    </Screen>
  );
}
