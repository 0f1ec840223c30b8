import { StyleSheet } from 'react-native';
import { REPORT_TARGET_NOUNS, type ReportSubject } from '../../../domain/report';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useResident } from '../../hooks/useResident';
import { useToast } from '../../hooks/useToast';
import { useMemberServices } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';
import { getHideConfirmation, getHideLabel } from './hideWording';

const HANDLED_CONFIRMATION = {
  title: 'Mark as handled?',
  message:
    'This closes the report, and you will no longer see its messages. Follow up with the resident first.',
  confirmLabel: 'Mark as handled',
};

interface ReportDecisionButtonsProps {
  subject: ReportSubject;
  isHidden: boolean;
}

export function ReportDecisionButtons({ subject, isHidden }: ReportDecisionButtonsProps) {
  const { targetType } = subject;
  const { moderation } = useMemberServices();
  const { confirmAction } = useSheet();
  const showToast = useToast();
  const { displayName } = useResident(subject.authorId);
  const buttonStyle = useIsLargeText() ? styles.fullWidth : styles.halfWidth;
  const isConversation = targetType === 'conversation';
  const hideLabel = getHideLabel(isHidden);
  const description = `${displayName}'s ${REPORT_TARGET_NOUNS[targetType]}`;

  function confirmDismissal(): void {
    confirmAction({
      title: 'Dismiss without action?',
      message: isConversation
        ? 'This closes the report, and you will no longer see its messages.'
        : "Neighbors will be able to see it, and the same people can't report it again.",
      confirmLabel: 'Dismiss reports',
      onConfirm: async () => {
        await moderation.resolveReport(subject, 'dismissed');
        showToast('Reports dismissed');
      },
    });
  }

  function confirmEnforcement(): void {
    confirmAction({
      ...(isConversation ? HANDLED_CONFIRMATION : getHideConfirmation(targetType, isHidden)),
      onConfirm: async () => {
        await moderation.resolveReport(subject, 'actioned');
        showToast(isConversation ? 'Marked as handled' : 'Hidden from neighbors');
      },
    });
  }

  return (
    <Row gap="sm" isWrapping>
      <Button
        label="Dismiss"
        accessibilityLabel={`Dismiss reports on ${description}`}
        variant="outline"
        isCompact
        onPress={confirmDismissal}
        style={buttonStyle}
      />
      <Button
        label={isConversation ? 'Handled' : hideLabel}
        accessibilityLabel={
          isConversation ? `Mark ${description} as handled` : `${hideLabel} ${description}`
        }
        icon={isConversation ? 'check' : 'visibility-off'}
        isCompact
        onPress={confirmEnforcement}
        style={buttonStyle}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ halfWidth: { flex: 1 }, fullWidth: { width: '100%' } });
