import {
  REPORT_QUEUE_ID,
  REPORT_REASON_LABELS,
  REPORT_TARGET_NOUNS,
  type Report,
} from '../../../src/domain/report';
import type { DocumentChange, ServerContext } from '../core/context';
import { reconcileMedia } from '../media/reconcileMedia';
import { notifyAudience } from '../notifications/notifyAudience';
import { CONTENT_COLLECTIONS } from './content';

function notifyManagers(context: ServerContext, report: Report): Promise<void> {
  return notifyAudience(
    context,
    { role: 'manager' },
    {
      // A conversation's report can be reopened, which gives it a new `createdAt`.
      id: `report-${report.id}-${report.createdAt}`,
      type: 'management',
      complexId: report.complexId,
      actorId: report.reporterId,
      targetType: 'reports',
      targetId: REPORT_QUEUE_ID,
      title: `Reported ${REPORT_TARGET_NOUNS[report.targetType]} to review`,
      text: `Reason: ${REPORT_REASON_LABELS[report.reason]}`,
    },
  );
}

/** Deletes the images that only this report's evidence still referenced. */
async function releaseEvidence(
  context: ServerContext,
  { targetType, targetId }: Report,
): Promise<void> {
  if (targetType !== 'conversation' && targetType !== 'reply') {
    await reconcileMedia(context, CONTENT_COLLECTIONS[targetType], targetId);
  }
}

export async function syncReport(
  context: ServerContext,
  { before, after }: DocumentChange<Report>,
): Promise<void> {
  if (after?.status === 'open' && before?.status !== 'open') {
    await notifyManagers(context, after);
  } else if (before?.status === 'open' && after?.status !== 'open') {
    await releaseEvidence(context, before);
  }
}
