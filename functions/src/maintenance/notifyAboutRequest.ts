import type { MaintenanceRequest } from '../../../src/domain/maintenance';
import type { ServerContext } from '../core/context';
import { notifyAudience, type NotificationEvent } from '../notifications/notifyAudience';
import type { Audience } from '../notifications/recipients';

export const MANAGERS: Audience = { role: 'manager' };

/** Sends a notification that opens `request`, so `audience` must be allowed to read it. */
export function notifyAboutRequest(
  context: ServerContext,
  request: MaintenanceRequest,
  audience: Audience,
  content: Pick<NotificationEvent, 'id' | 'actorId' | 'title' | 'text' | 'collapseKey'>,
): Promise<void> {
  return notifyAudience(context, audience, {
    ...content,
    type: 'maintenance',
    complexId: request.complexId,
    targetType: 'request',
    targetId: request.id,
  });
}
