import { StyleSheet } from 'react-native';
import type { Membership } from '../../../../domain/membership';
import { joinDetails } from '../../../../domain/text';
import { formatAge } from '../../../../domain/time';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useTowerName } from '../../../hooks/useAccount';
import { useRequest } from '../../../hooks/useRequest';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { useToast } from '../../../hooks/useToast';
import { useMemberServices } from '../../../providers/contexts';
import { useSheet } from '../../../providers/SheetProvider';
import { ReasonForm } from '../ReasonForm';

export function ApplicantCard({ applicant }: { applicant: Membership }) {
  const { userId, displayName, email, towerId, unit } = applicant;
  const { members } = useMemberServices();
  const { openSheet } = useSheet();
  const showToast = useToast();
  const towerName = useTowerName()(towerId);
  const age = formatAge(applicant.submittedAt, useTimeContext());
  const { runRequest, isRunning } = useRequest();

  async function approveApplicant(): Promise<void> {
    await members.reviewMembership({ userId, decision: 'approved' });
    showToast(`${displayName} is approved`);
  }

  function askForReason(): void {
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
      <Row gap="md" align="flex-start">
        <Avatar name={displayName} />
        <Column isFlexible>
          <Text variant="bodyStrong">{displayName}</Text>
          <Text>{joinDetails(towerName, `Unit ${unit}`)}</Text>
          <Text variant="caption" isSecondary>
            {email}
          </Text>
        </Column>
        <Text variant="caption" isSecondary>
          {age}
        </Text>
      </Row>
      <Row gap="sm">
        <Button
          label="Reject"
          accessibilityLabel={`Reject ${displayName}`}
          variant="outline"
          isCompact
          isDisabled={isRunning}
          onPress={askForReason}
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
}

const styles = StyleSheet.create({ button: { flex: 1 } });
