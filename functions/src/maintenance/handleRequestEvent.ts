import type { IssueFollow, KnownIssue } from '../../../src/domain/knownIssue';
import {
  getEventTransition,
  type MaintenanceRequest,
  type RequestEvent,
} from '../../../src/domain/maintenance';
import { getTransitionLabel } from '../../../src/domain/requestStatus';
import type { ServerContext } from '../core/context';
import { readRow, readRows } from '../core/documents';
import { notifyAudience } from '../notifications/notifyAudience';
import { findAudienceIds, type Audience } from '../notifications/recipients';
import { queryFollows } from './knownIssues';
import { MANAGERS, notifyAboutRequest } from './notifyAboutRequest';

function getNotificationId(event: RequestEvent): string {
  return `requestEvent-${event.id}`;
}

/** Followers get the manager's title and the status, and nothing from the request or the comment. */
async function notifyFollowers(
  context: ServerContext,
  request: MaintenanceRequest,
  event: RequestEvent,
  statusLabel: string,
): Promise<void> {
  const issue = await readRow<KnownIssue>(context.firestore.doc(`knownIssues/${request.id}`));
  if (!issue) {
    return;
  }
  const follows = await readRows<IssueFollow>(queryFollows(context, issue.id));
  const userIds = follows.map(follow => follow.userId).filter(id => id !== request.residentId);
  await notifyAudience(
    context,
    { userIds },
    {
      id: getNotificationId(event),
      // A follower can read this field, and the actor of a cancellation is the reporter.
      actorId: event.actorId === request.residentId ? null : event.actorId,
      type: 'maintenance',
      complexId: issue.complexId,
      targetType: 'knownIssue',
      targetId: issue.id,
      title: `${statusLabel}: ${issue.title}`,
      text: 'An update on an issue you follow.',
    },
  );
}

/** A report that arrives after the request has moved on, or was resolved again, flags nothing. */
function flagStillBroken({ firestore }: ServerContext, event: RequestEvent): Promise<void> {
  const reference = firestore.doc(`maintenanceRequests/${event.requestId}`);
  return firestore.runTransaction(async transaction => {
    const request = await readRow<MaintenanceRequest>(reference, transaction);
    if (request?.status === 'resolved' && (request.resolvedAt ?? 0) <= event.createdAt) {
      transaction.update(reference, { isStillBroken: true });
    }
  });
}

/** A resident's comment goes to the assignee, or to every manager if no current one is assigned. */
async function findCommentAudience(
  context: ServerContext,
  { complexId, residentId, assigneeId }: MaintenanceRequest,
  actorId: string,
): Promise<Audience> {
  if (actorId !== residentId) {
    return { userIds: [residentId] };
  }
  const assignee = { ...MANAGERS, userIds: assigneeId ? [assigneeId] : [] };
  const isAssigned = (await findAudienceIds(context, complexId, assignee)).length > 0;
  return isAssigned ? assignee : MANAGERS;
}

export async function handleRequestEvent(
  context: ServerContext,
  event: RequestEvent,
): Promise<void> {
  const reference = context.firestore.doc(`maintenanceRequests/${event.requestId}`);
  const request = await readRow<MaintenanceRequest>(reference);
  if (!request) {
    return;
  }
  const notifyWithLabel = (audience: Audience, label: string) =>
    notifyAboutRequest(context, request, audience, {
      id: getNotificationId(event),
      actorId: event.actorId,
      title: `${label}: ${request.title}`,
      text: event.text ?? 'An update on your request.',
    });

  const transition = getEventTransition(event);
  if (transition) {
    const statusLabel = getTransitionLabel(transition);
    await notifyWithLabel({ userIds: [request.residentId] }, statusLabel);
    await notifyFollowers(context, request, event, statusLabel);
  } else if (event.isStillBroken) {
    await flagStillBroken(context, event);
    await notifyWithLabel(MANAGERS, 'Still broken');
  } else {
    await notifyWithLabel(
      await findCommentAudience(context, request, event.actorId),
      'New comment',
    );
  }
}
