import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { ScrollContent } from '../../components/frame/ScrollContent';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useMembership, useUser } from '../../hooks/useAccount';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSaveSetting } from '../../hooks/useRequest';
import { MemberContext, useServices } from '../../providers/contexts';
import { useFormatResidence } from '../admin/useFormatResidence';
import { useOpenAccountDeletion } from './deletion/useOpenAccountDeletion';
import { NotificationPreferences } from './NotificationPreferences';
import { useConfirmSignOut } from './useConfirmSignOut';

function IdentityCard() {
  const { navigate } = useNavigation();
  const { displayName, email } = useUser();
  const membership = useMembership();
  const formatResidence = useFormatResidence();
  const isLargeText = useIsLargeText();
  const details = (
    <Column isFlexible={!isLargeText}>
      <Text variant="subheading">{displayName}</Text>
      <Text variant="caption" isSecondary>
        {membership.role === 'manager' ? 'Management' : formatResidence(membership)}
      </Text>
      <Text variant="caption" isSecondary numberOfLines={1} ellipsizeMode="middle">
        {email}
      </Text>
    </Column>
  );
  return (
    <Card>
      <Row gap="md" justify="space-between">
        <Avatar name={displayName} size={56} isOwn />
        {!isLargeText && details}
        <Button
          label="Edit"
          accessibilityLabel="Edit profile"
          variant="text"
          onPress={() => navigate('EditProfile')}
        />
      </Row>
      {isLargeText && details}
    </Card>
  );
}

export function ProfileScreen() {
  const { navigate } = useNavigation();
  const { account } = useServices();
  const { userId } = useMembership();
  const { phone, showPhone } = useUser();
  const isMember = use(MemberContext) !== null;
  const saveSetting = useSaveSetting();
  const confirmSignOut = useConfirmSignOut();
  const openAccountDeletion = useOpenAccountDeletion();

  return (
    <Screen header={<Header title="Profile" />}>
      <ScrollContent>
        <IdentityCard />
        <Section>
          <ListRow
            icon="support-agent"
            title="Office"
            subtitle="Hours, phone and emergency number"
            onPress={() => navigate('Office')}
          />
        </Section>
        <Section title="Privacy">
          <SwitchRow
            icon="phone"
            title="Show my phone to neighbors"
            subtitle={phone ? 'Neighbors never see your unit.' : "You haven't added a number."}
            value={showPhone}
            onChange={isShown => saveSetting(() => account.setShowPhone(userId, isShown))}
          />
          {isMember && (
            <ListRow
              icon="block"
              title="Blocked neighbors"
              onPress={() => navigate('BlockedNeighbors')}
            />
          )}
        </Section>
        {isMember && <NotificationPreferences />}
        <Section title="About">
          <ListRow
            icon="gavel"
            title="Community rules"
            onPress={() => navigate('CommunityRules')}
          />
          <ListRow icon="policy" title="Privacy notice" onPress={() => navigate('PrivacyNotice')} />
        </Section>
        <Section title="Account">
          <ListRow icon="logout" tone="neutral" title="Sign out" onPress={confirmSignOut} />
          <ListRow
            icon="delete-forever"
            tone="error"
            title="Delete account"
            onPress={openAccountDeletion}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
