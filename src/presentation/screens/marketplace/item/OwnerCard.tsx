import { StyleSheet } from 'react-native';
import { formatPhoneNumber } from '../../../../domain/phoneNumber';
import { formatAge } from '../../../../domain/time';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { ResidentLine } from '../../../components/ResidentLine';
import { Section } from '../../../components/Section';
import { Column, Row } from '../../../components/Stack';
import { SPACING } from '../../../constants/layout';
import { useComplex, useMember } from '../../../hooks/useAccount';
import { useCallPhone } from '../../../hooks/useCallPhone';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { useMemberServices } from '../../../providers/contexts';

interface OwnerCardProps {
  ownerId: string;
  verb: 'Listed' | 'Posted';
  createdAt: number;
}

/** Inside a sentence, "Yesterday" loses its capital and "Jan 7" keeps it. */
function lowercaseRelativeAge(age: string): string {
  return age.replace(/^(Just|Today|Yesterday)/, word => word.toLowerCase());
}

function PhoneRow({ phone, isOwn }: { phone: string; isOwn: boolean }) {
  const callPhone = useCallPhone();
  const formattedPhone = formatPhoneNumber(phone, useComplex().countryCode);
  if (isOwn) {
    return <ListRow icon="call" title={formattedPhone} subtitle="Neighbors can see your number" />;
  }
  return <ListRow icon="call" title={`Call ${formattedPhone}`} onPress={() => callPhone(phone)} />;
}

export function OwnerCard({ ownerId, verb, createdAt }: OwnerCardProps) {
  const { userId } = useMember();
  const age = lowercaseRelativeAge(formatAge(createdAt, useTimeContext()));
  const isLargeText = useIsLargeText();
  // Live, so that the phone number disappears as soon as its owner stops showing it.
  const { row: profile } = useLiveDocument(useMemberServices().residents.watchProfile(ownerId));
  return (
    <Section>
      <Row gap="sm" isWrapping={isLargeText} style={styles.owner}>
        <Column style={isLargeText ? styles.fullWidth : styles.flexible}>
          <ResidentLine userId={ownerId} detail={`${verb} ${age}`} />
        </Column>
        {profile?.role === 'resident' && <Badge label="Verified" tone="success" icon="verified" />}
      </Row>
      {profile?.phone && <PhoneRow phone={profile.phone} isOwn={ownerId === userId} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  owner: { paddingVertical: SPACING.lg },
  flexible: { flex: 1 },
  fullWidth: { width: '100%' },
});
