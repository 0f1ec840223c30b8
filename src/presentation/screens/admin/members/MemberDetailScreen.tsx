import { StyleSheet } from 'react-native';
import type { Membership } from '../../../../domain/membership';
import { formatDay } from '../../../../domain/time';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/frame/Header';
import { Screen } from '../../../components/frame/Screen';
import { ScrollContent } from '../../../components/frame/ScrollContent';
import { Notice } from '../../../components/Notice';
import { Column } from '../../../components/Stack';
import { DocumentFallback } from '../../../components/states/DocumentFallback';
import { Text } from '../../../components/Text';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { useRouteParams } from '../../../navigation/types';
import { useMemberServices } from '../../../providers/contexts';
import { useFormatResidence } from '../useFormatResidence';
import { MemberActions } from './MemberActions';
import { getMemberBadge } from './memberBadge';
import { MemberContact } from './MemberContact';

function MemberIdentity({ member }: { member: Membership }) {
  const formatResidence = useFormatResidence();
  const timeContext = useTimeContext();
  const badge = getMemberBadge(member);
  return (
    <Card>
      <Column gap="sm" align="center">
        <Avatar name={member.displayName} size={72} />
        <Column style={styles.details}>
          <Text role="heading" variant="subheading" isCentered>
            {member.displayName}
          </Text>
          <Text isCentered>{formatResidence(member)}</Text>
          {member.approvedAt !== null && (
            <Text variant="caption" isSecondary isCentered>
              Approved: {formatDay(member.approvedAt, timeContext)}
            </Text>
          )}
        </Column>
        {badge && <Badge {...badge} />}
      </Column>
    </Card>
  );
}

export function MemberDetailScreen() {
  const { userId } = useRouteParams<'MemberDetail'>();
  const document = useLiveDocument(useMemberServices().members.watchMember(userId));
  const member = document.row;
  if (!member) {
    return (
      <DocumentFallback
        title="Member"
        document={document}
        unavailableMessage="This person has deleted their account."
      />
    );
  }
  return (
    <Screen header={<Header title="Member" />}>
      <ScrollContent>
        <MemberIdentity member={member} />
        {member.rejectReason && (
          <Notice tone="warning" message={`Reason: ${member.rejectReason}`} />
        )}
        <MemberContact member={member} />
        {member.status === 'approved' && <MemberActions member={member} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ details: { alignSelf: 'stretch' } });
