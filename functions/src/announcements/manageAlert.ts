import { FieldValue } from 'firebase-admin/firestore';
import {
  isActiveAlert,
  isReminderAllowed,
  resolutionInputSchema,
  type Announcement,
} from '../../../src/domain/announcement';
import { AppError } from '../../../src/domain/errors';
import type { CallRequest, ServerContext } from '../core/context';
import { parseInput } from '../core/input';
import { modifyAnnouncement } from './modifyAnnouncement';

function requireActiveAlert(announcement: Announcement): void {
  if (!isActiveAlert(announcement)) {
    const { id, urgency, resolvedAt } = announcement;
    throw new AppError(
      'failed-precondition',
      `Not an active alert: announcementId=${id}, urgency=${urgency}, resolvedAt=${resolvedAt}`,
      'This alert is no longer active.',
    );
  }
}

/** The minimum interval also keeps a retry, or a second manager, from sending a duplicate. */
export function handleSendAlertReminder(
  context: ServerContext,
  request: CallRequest,
): Promise<void> {
  return modifyAnnouncement(context, request, alert => {
    requireActiveAlert(alert);
    if (!isReminderAllowed(alert, Date.now())) {
      throw new AppError(
        'resource-exhausted',
        `Reminder is too early: announcementId=${alert.id}, remindedAt=${alert.remindedAt}`,
        'A reminder has just gone out. You can send another in a few minutes.',
      );
    }
    return { remindedAt: FieldValue.serverTimestamp() };
  });
}

export function handleResolveAlert(context: ServerContext, request: CallRequest): Promise<void> {
  return modifyAnnouncement(context, request, alert => {
    const { note } = parseInput(resolutionInputSchema, request.data);
    const isRetry = alert.resolverId === request.userId;
    if (isRetry) {
      return {};
    }
    requireActiveAlert(alert);
    return {
      resolvedAt: FieldValue.serverTimestamp(),
      resolverId: request.userId,
      resolutionNote: note || null,
    };
  });
}
