import { formatPhoneNumber } from '../../../domain/phoneNumber';
import { FORMER_RESIDENT_NAME, type ResidentProfile } from '../../../domain/resident';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Divider } from '../../components/Section';
import { ActionList } from '../../components/sheets/ActionList';
import { Column } from '../../components/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { CardSkeletons } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { useComplex, useMember, useTowerName } from '../../hooks/useAccount';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useIsOffline } from '../../hooks/useConnection';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useMemberSession } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';
import { useBlockAction } from '../moderation/useBlockAction';

function PhoneRow({ phone }: { phone: string | null }) {
  const { countryCode } = useComplex();
  const callPhone = useCallPhone();
  if (!phone) {
    return <ListRow icon="lock-outline" tone="neutral" title="Phone number not shared" />;
  }
  return (
    <ListRow
      icon="call"
      tone="success"
      title={formatPhoneNumber(phone, countryCode)}
      subtitle="Tap to call"
      onPress={() => callPhone(phone)}
    />
  );
}

function ProfileDetails({ profile }: { profile: ResidentProfile }) {
  const { closeSheet } = useSheet();
  const getBlockAction = useBlockAction();
  const towerName = useTowerName()(profile.towerId);
  const isOwn = useMember().userId === profile.id;
  const isManager = profile.role === 'manager';
  return (
    <>
      <Column gap="sm" align="center">
        <Avatar name={profile.displayName} size={72} isOwn={isOwn} />
        <Column>
          <Text variant="heading" isCentered>
            {profile.displayName}
          </Text>
          <Text isSecondary isCentered>
            {isManager ? 'Management' : towerName}
          </Text>
        </Column>
        {isManager && <Badge label="Staff" tone="info" icon="verified" />}
      </Column>
      <Divider />
      <Column>
        <PhoneRow phone={profile.phone} />
        {!isOwn && !isManager && (
          <ActionList actions={[getBlockAction(profile.id)]} onClose={closeSheet} />
        )}
      </Column>
    </>
  );
}

/** What neighbors may know about a member. It follows the profile, so a hidden phone disappears. */
export function ResidentCard({ userId }: { userId: string }) {
  const { services, residents } = useMemberSession();
  const { row, status, refresh } = useLiveDocument(services.residents.watchProfile(userId));
  const isOffline = useIsOffline();
  const cachedProfile = residents.getState().profiles[userId];

  if (status === 'unavailable') {
    return (
      <EmptyState
        icon="person"
        tone="neutral"
        title={FORMER_RESIDENT_NAME}
        message="This neighbor is no longer part of the community."
      />
    );
  }
  const profile = row ?? cachedProfile;
  if (profile) {
    return <ProfileDetails profile={profile} />;
  }
  return status === 'error' || isOffline ? (
    <ErrorState onRetry={refresh} />
  ) : (
    <CardSkeletons count={1} />
  );
}
