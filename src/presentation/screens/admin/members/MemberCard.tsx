import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { Membership } from '../../../../domain/membership';
import { formatPhoneNumber } from '../../../../domain/phoneNumber';
import { joinDetails } from '../../../../domain/text';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { useComplex } from '../../../hooks/useAccount';
import { PersonSummary } from '../PersonSummary';
import { useFormatResidence } from '../useFormatResidence';
import { getMemberBadge } from './memberBadge';

export const MemberCard = memo(function MemberCardView({ member }: { member: Membership }) {
  const { navigate } = useNavigation();
  const { countryCode } = useComplex();
  const residence = useFormatResidence()(member);
  const badge = getMemberBadge(member);
  return (
    <Card
      label={joinDetails(member.displayName, residence, badge?.label)}
      onPress={() => navigate('MemberDetail', { userId: member.userId })}
    >
      <PersonSummary
        person={member}
        trailing={badge && <Badge {...badge} />}
        detail={member.phone && formatPhoneNumber(member.phone, countryCode)}
      />
    </Card>
  );
});
