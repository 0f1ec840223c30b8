import { StyleSheet } from 'react-native';
import { formatPhoneNumber } from '../../../../domain/phoneNumber';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { ResidentLine } from '../../../components/ResidentLine';
import { Section } from '../../../components/Section';
import { Column, Row } from '../../../components/Stack';
import { SPACING } from '../../../constants/layout';
import { useComplex, useMember } from '../../../hooks/useAccount';
import { useCallPhone } from '../../../hooks/useCallPhone';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useMemberServices } from '../../../providers/contexts';

interface OwnerCardProps {
  ownerId: string;
  /** Follows the tower, such as "8 min ago". */
  detail: string;
}

function PhoneRow({ phone, isOwn }: { phone: string; isOwn: boolean }) {
  const callPhone = useCallPhone();
  const formattedPhone = formatPhoneNumber(phone, useComplex().countryCode);
  if (isOwn) {
    return <ListRow icon="call" title={formattedPhone} subtitle="Neighbors can see your number" />;
  }
  return <ListRow icon="call" title={`Call ${formattedPhone}`} onPress={() => callPhone(phone)} />;
}

export function OwnerCard({ ownerId, detail }: OwnerCardProps) {
  const { userId } = useMember();
  // Live, so that the phone number disappears as soon as its owner stops showing it.
  const { row: profile } = useLiveDocument(useMemberServices().residents.watchProfile(ownerId));
  return (
    <Section>
      <Row gap="sm" isWrapping style={styles.owner}>
        <Column style={styles.resident}>
          <ResidentLine userId={ownerId} detail={detail} />
        </Column>
        {profile?.role === 'resident' && <Badge label="Verified" tone="success" icon="verified" />}
      </Row>
      {profile?.phone && <PhoneRow phone={profile.phone} isOwn={ownerId === userId} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  owner: { paddingVertical: SPACING.lg },
  // A long name is truncated, and the badge wraps only at large text sizes.
  resident: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
