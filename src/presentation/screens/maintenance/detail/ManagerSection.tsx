import type { MaintenanceRequest } from '../../../../domain/maintenance';
import { formatPhoneNumber } from '../../../../domain/phoneNumber';
import { isOpenStatus } from '../../../../domain/requestStatus';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useComplex } from '../../../hooks/useAccount';
import { useCallPhone } from '../../../hooks/useCallPhone';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useColors } from '../../../hooks/useTheme';
import { useMemberServices } from '../../../providers/contexts';
import { SharingRow } from '../knownIssues/SharingRow';
import { useReporter } from '../useReporter';
import { AssigneeRow } from './AssigneeRow';

function ReporterRow({ request }: { request: MaintenanceRequest }) {
  const { displayName, address, email, phone } = useReporter(request);
  const { countryCode } = useComplex();
  const { primary } = useColors();
  const callPhone = useCallPhone();
  const lines = [address, phone && formatPhoneNumber(phone, countryCode), email];
  return (
    <ListRow
      icon="person"
      title={displayName}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        phone && (
          <IconButton
            icon="call"
            label={`Call ${displayName}`}
            color={primary}
            onPress={() => callPhone(phone)}
          />
        )
      }
    />
  );
}

export function ManagerSection({ request }: { request: MaintenanceRequest }) {
  const issue = useLiveDocument(useMemberServices().maintenance.watchKnownIssue(request.id));
  const canShare = issue.status === 'unavailable' && isOpenStatus(request.status);
  return (
    <Section>
      <ReporterRow request={request} />
      <AssigneeRow request={request} />
      {(issue.row || canShare) && <SharingRow requestId={request.id} issue={issue.row} />}
    </Section>
  );
}
