import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../../../domain/text';
import { isApprovableByRoster, type Application } from '../../../../domain/verification';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Notice } from '../../../components/Notice';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { Applicants } from './useApplicants';

interface RosterMatchCardProps {
  applicants: Applicants;
  onApprove(applications: Application[]): void;
}

/** Offers to approve everyone who matches the roster, or to import one. */
export function RosterMatchCard({ applicants, onApprove }: RosterMatchCardProps) {
  const { navigate } = useNavigation();
  const { checkResult, hasCheckFailed, list } = applicants;
  if (hasCheckFailed) {
    return (
      <Notice
        tone="warning"
        message="We couldn't check these requests against the roster and current members."
        action={{ label: 'Try again', onPress: list.refresh }}
      />
    );
  }
  if (checkResult?.hasRoster === false) {
    return (
      <Notice
        icon="fact-check"
        message="Have a list of who lives here? Import it, and approve everyone who matches at once."
        action={{ label: 'Import roster', onPress: () => navigate('RosterImport') }}
      />
    );
  }

  const matches = checkResult?.checks.filter(isApprovableByRoster) ?? [];
  if (matches.length === 0) {
    return (
      <Text variant="caption" isSecondary isCentered>
        {checkResult ? 'No roster matches to approve.' : 'Not checked against the roster yet.'}
      </Text>
    );
  }
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="verified" tone="success" size={40} />
        <Column isFlexible>
          <Text variant="bodyStrong">
            {formatCount(matches.length, 'applicant matches', 'applicants match')} the roster
          </Text>
          <Text variant="caption" isSecondary>
            Same confirmed e-mail, tower and unit
          </Text>
        </Column>
      </Row>
      <Button
        label={`Approve ${formatCount(matches.length, 'match', 'matches')}`}
        icon="done-all"
        variant="tonal"
        isCompact
        onPress={() => onApprove(matches)}
      />
    </Card>
  );
}
