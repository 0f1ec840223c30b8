import { commentInputSchema, type MaintenanceRequest } from '../../../../domain/maintenance';
import { canChangeStatus } from '../../../../domain/requestStatus';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../hooks/useToast';
import { useMemberServices } from '../../../providers/contexts';
import { useSheet } from '../../../providers/SheetProvider';
import { CommentSheetForm } from '../CommentSheetForm';

const REPORTER = { isReporter: true, isManager: false };

/** What the member who filed the request can do in its current status. */
export function ReporterActions({ request }: { request: MaintenanceRequest }) {
  const { id: requestId, status, isStillBroken } = request;
  const { maintenance } = useMemberServices();
  const { openSheet, confirmAction } = useSheet();
  const showToast = useToast();

  function confirmCancellation(): void {
    confirmAction({
      title: 'Cancel this request?',
      message: "The office won't work on it, and it can't be reopened.",
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep request',
      isDestructive: true,
      onConfirm: async () => {
        await maintenance.cancelRequest(requestId);
        showToast('Request cancelled');
      },
    });
  }

  function openStillBrokenSheet(): void {
    openSheet(
      'Still broken?',
      <CommentSheetForm
        draftKey={`stillBroken:${requestId}`}
        schema={commentInputSchema}
        field={{ label: 'What is still wrong?', hint: 'A detail or two helps the next visit.' }}
        submitLabel="Tell the office"
        onSubmit={async (text, id) => {
          await maintenance.addComment(id, { requestId, text, isStillBroken: true });
          showToast('Sent to the office');
        }}
      />,
    );
  }

  if (canChangeStatus(REPORTER, { fromStatus: status, toStatus: 'cancelled' })) {
    return (
      <Button label="Cancel request" variant="outline" isCompact onPress={confirmCancellation} />
    );
  }
  if (status !== 'resolved') {
    return null;
  }
  return isStillBroken ? (
    <Notice tone="warning" message="The office knows this is still broken, and can reopen it." />
  ) : (
    <Notice
      tone="success"
      message="The office has marked this as fixed. If it isn't, let them know."
      action={{ label: 'Still broken', onPress: openStillBrokenSheet }}
    />
  );
}
