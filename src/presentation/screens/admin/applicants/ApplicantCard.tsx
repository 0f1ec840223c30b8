import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet } from 'react-native';
import type { Membership } from '../../../../domain/membership';
import { formatAge } from '../../../../domain/time';
import type { ApplicantCheck } from '../../../../domain/verification';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useRequest } from '../../../hooks/useRequest';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { useToast } from '../../../hooks/useToast';
import { useMemberServices } from '../../../providers/contexts';
import { useSheet } from '../../../providers/SheetProvider';
import { PersonSummary } from '../PersonSummary';
import { ReasonForm } from '../ReasonForm';
import { ApplicantNotes } from './ApplicantNotes';
import { useApplicantNotes } from './useApplicantNotes';

interface ApplicantCardProps {
  applicant: Membership;
  check: ApplicantCheck | undefined;
}

export const ApplicantCard = memo(function ApplicantCardView({
  applicant,
  check,
}: ApplicantCardProps) {
  const { userId, displayName } = applicant;
  const { members } = useMemberServices();
  const { openSheet } = useSheet();
  const showToast = useToast();
  const notes = useApplicantNotes(check);
  const age = formatAge(applicant.submittedAt, useTimeContext());
  const { runRequest, isRunning } = useRequest();

  async function approveApplicant(): Promise<void> {
    await members.reviewMembership({ userId, decision: 'approved' });
    showToast(`${displayName} is approved`);
  }

  function openRejectionForm(): void {
    openSheet(
      `Reject ${displayName}?`,
      <ReasonForm
        draftKey={`rejection:${userId}`}
        hint="They will see this, and can apply again."
        submitLabel="Reject request"
        successMessage="Request rejected"
        onSubmit={reason => members.reviewMembership({ userId, decision: 'rejected', reason })}
      />,
    );
  }

  return (
    <Card>
      <PersonSummary
        person={applicant}
        trailing={
          <Text variant="caption" isSecondary>
            {age}
          </Text>
        }
      />
      <ApplicantNotes notes={notes} />
      <Row gap="sm">
        <Button
          label="Reject"
          accessibilityLabel={`Reject ${displayName}`}
          variant="outline"
          isCompact
          isDisabled={isRunning}
          onPress={openRejectionForm}
          style={styles.button}
        />
        <Button
          label="Approve"
          accessibilityLabel={`Approve ${displayName}`}
          icon="check"
          isCompact
          isLoading={isRunning}
          onPress={() => runRequest(approveApplicant)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({ button: { flex: 1 } });
