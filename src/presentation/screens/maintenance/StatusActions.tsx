import { StyleSheet } from 'react-native';
import { defineStatusCommentInput, type MaintenanceRequest } from '../../../domain/maintenance';
import {
  getManagerNextStatuses,
  isReopening,
  type RequestStatus,
} from '../../../domain/requestStatus';
import { formatCount } from '../../../domain/text';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { useToast } from '../../hooks/useToast';
import { useMemberServices } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';
import { CommentSheetForm } from './CommentSheetForm';
import { getTransitionAction } from './requestDisplay';

interface StatusActionsProps {
  /** All have the same status. */
  requests: MaintenanceRequest[];
  onMoved?(): void;
}

/** A manager's buttons for moving one request, or several with one comment. */
export function StatusActions({ requests, onMoved }: StatusActionsProps) {
  const { maintenance } = useMemberServices();
  const { openSheet } = useSheet();
  const showToast = useToast();
  const [firstRequest] = requests;
  const nextStatuses = firstRequest ? getManagerNextStatuses(firstRequest.status) : [];
  if (!firstRequest || nextStatuses.length === 0) {
    return null;
  }
  const { id, status: fromStatus, updatedAt } = firstRequest;
  const isDisputed = requests.some(request => request.isStillBroken);
  const suggestedStatus = isDisputed ? 'in_progress' : nextStatuses[0];

  async function moveRequests(toStatus: RequestStatus, text: string, changeId: string) {
    const requestIds = requests.map(request => request.id);
    const change = { changeId, requestIds, fromStatus, toStatus, text };
    const conflictCount = (await maintenance.updateStatus(change)).conflictIds.length;
    const moved = formatCount(requests.length - conflictCount, 'request');
    if (conflictCount > 0) {
      showToast(`${moved} updated. Someone else had just changed ${conflictCount}.`, 'error');
    } else {
      showToast(`${moved} updated`);
    }
    onMoved?.();
  }

  function openCommentSheet(toStatus: RequestStatus): void {
    const transition = { fromStatus, toStatus };
    const isSingle = requests.length === 1;
    const subject = isSingle ? 'this request' : formatCount(requests.length, 'request');
    openSheet(
      `${getTransitionAction(transition).verb} ${subject}?`,
      <CommentSheetForm
        // With `updatedAt`, a later repeat of this transition never reuses an earlier change id.
        draftKey={`requestStatus:${id}:${updatedAt}:${toStatus}`}
        schema={defineStatusCommentInput(transition)}
        field={{
          label: 'Comment',
          annotation: isReopening(transition) ? undefined : 'Optional',
          hint: `${isSingle ? 'The' : 'Each'} resident is notified, and sees this comment.`,
        }}
        submitLabel="Update status"
        onSubmit={(text, changeId) => moveRequests(toStatus, text, changeId)}
      />,
    );
  }

  return (
    <Row gap="sm" isWrapping>
      {nextStatuses.map(toStatus => {
        const { label, icon } = getTransitionAction({ fromStatus, toStatus });
        return (
          <Button
            key={toStatus}
            label={label}
            icon={icon}
            variant={toStatus === suggestedStatus ? 'primary' : 'outline'}
            isCompact
            onPress={() => openCommentSheet(toStatus)}
            style={styles.button}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
