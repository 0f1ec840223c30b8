import type { MaintenanceRequest } from '../../../src/domain/maintenance';
import type { Area } from '../../../src/domain/property';
import { joinDetails } from '../../../src/domain/text';
import type { DocumentChange, ServerContext } from '../core/context';
import { readRow } from '../core/documents';
import { MANAGERS, notifyAboutRequest } from './notifyAboutRequest';
import { syncInsights } from './syncInsights';

async function notifyOfNewRequest(
  context: ServerContext,
  request: MaintenanceRequest,
): Promise<void> {
  const area = await readRow<Area>(context.firestore.doc(`areas/${request.areaId}`));
  const headline = request.priority === 'high' ? 'New high-priority request' : 'New request';
  await notifyAboutRequest(context, request, MANAGERS, {
    id: `request-${request.id}`,
    actorId: request.residentId,
    title: joinDetails(headline, area?.name),
    text: request.title,
    // Thirty reports of one elevator leave one system notification.
    collapseKey: `area-${request.areaId}`,
  });
}

async function notifyAssignee(context: ServerContext, request: MaintenanceRequest): Promise<void> {
  if (!request.assigneeId) {
    return;
  }
  const audience = { ...MANAGERS, userIds: [request.assigneeId] };
  await notifyAboutRequest(context, request, audience, {
    id: `assignment-${request.id}-${request.updatedAt}`,
    actorId: request.assignerId,
    title: 'Request assigned to you',
    text: request.title,
  });
}

export async function handleRequestWrite(
  context: ServerContext,
  { before, after }: DocumentChange<MaintenanceRequest>,
): Promise<void> {
  if (!after) {
    return;
  }
  if (!before) {
    await notifyOfNewRequest(context, after);
  }
  if (before?.assigneeId !== after.assigneeId) {
    await notifyAssignee(context, after);
  }
  if (before?.status !== after.status) {
    await syncInsights(context, after);
  }
}
