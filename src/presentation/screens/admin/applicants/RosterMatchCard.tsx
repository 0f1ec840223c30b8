import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../../../domain/text';
import { isApprovableByRoster, type Application } from '../../../../domain/verification';
import { Button, type ButtonProps } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Notice } from '../../../components/Notice';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useRequest } from '../../../hooks/useRequest';
import { useToast } from '../../../hooks/useToast';
import { useMemberServices } from '../../../providers/contexts';
import type { Applicants } from './useApplicants';

const NO_MATCHES_MESSAGE = 'No roster matches to approve.';

interface RosterMatchCardProps {
  applicants: Applicants;
  onApprove(applications: Application[]): void;
}

function MatchPrompt({ title, button }: { title: string; button: ButtonProps }) {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="verified" tone="success" size={40} />
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" isSecondary>
            Same confirmed e-mail, tower and unit
          </Text>
        </Column>
      </Row>
      <Button {...button} icon="done-all" variant="tonal" isCompact />
    </Card>
  );
}

/** Offers to approve everyone who matches the roster, or to import one. */
export function RosterMatchCard({ applicants, onApprove }: RosterMatchCardProps) {
  const { hasRoster, hasCheckFailed, list, getCheck } = applicants;
  const { navigate } = useNavigation();
  const { members } = useMemberServices();
  const showToast = useToast();
  const { runRequest, isRunning } = useRequest();

  async function findAllMatches(): Promise<void> {
    const allMatches = (await members.checkAllApplicants()).checks.filter(isApprovableByRoster);
    if (allMatches.length > 0) {
      onApprove(allMatches);
    } else {
      showToast(NO_MATCHES_MESSAGE);
    }
  }

  if (hasCheckFailed) {
    return (
      <Notice
        tone="warning"
        message="We couldn't check these requests against the roster and current members."
        action={{ label: 'Try again', onPress: list.refresh }}
      />
    );
  }
  if (hasRoster === false) {
    return (
      <Notice
        icon="fact-check"
        message="Have a list of who lives here? Import it, and approve everyone who matches at once."
        action={{ label: 'Import roster', onPress: () => navigate('RosterImport') }}
      />
    );
  }
  if (hasRoster && list.hasMore) {
    return (
      <MatchPrompt
        title="Approve everyone on the roster"
        button={{
          label: 'Find all matches',
          isLoading: isRunning,
          onPress: () => runRequest(findAllMatches),
        }}
      />
    );
  }

  const matches = list.rows.flatMap(row => getCheck(row) ?? []).filter(isApprovableByRoster);
  if (matches.length === 0) {
    return (
      <Text variant="caption" isSecondary isCentered>
        {hasRoster ? NO_MATCHES_MESSAGE : 'Not checked against the roster yet.'}
      </Text>
    );
  }
  return (
    <MatchPrompt
      title={`${formatCount(matches.length, 'applicant matches', 'applicants match')} the roster`}
      button={{
        label: `Approve ${formatCount(matches.length, 'match', 'matches')}`,
        onPress: () => onApprove(matches),
      }}
    />
  );
}
