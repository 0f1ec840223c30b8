import type { Membership } from '../../../src/domain/membership';
import type { DocumentChange, ServerContext } from '../core/context';
import { readRow } from '../core/documents';
import { deleteNotifications } from '../notifications/deleteNotifications';
import { notifyAudience } from '../notifications/notifyAudience';

/** Notifies the managers of a new application, and withdraws that once it has been reviewed. */
export async function syncApplicantNotifications(
  context: ServerContext,
  { id: userId, before, after }: DocumentChange<Membership>,
): Promise<void> {
  if ((before?.status === 'pending') === (after?.status === 'pending')) {
    return;
  }
  // The event can arrive after the next change, so the current status decides.
  const current = await readRow<Membership>(context.firestore.doc(`memberships/${userId}`));
  if (current?.status !== 'pending') {
    await deleteNotifications(context, 'applicants', userId);
  } else if (after?.status === 'pending') {
    await notifyAudience(
      context,
      { role: 'manager' },
      {
        id: `applicant-${userId}-${after.submittedAt}`,
        complexId: after.complexId,
        type: 'management',
        actorId: userId,
        targetType: 'applicants',
        targetId: userId,
        title: 'New request to join',
        text: 'Someone is waiting for you to verify them.',
        collapseKey: 'applicants',
      },
    );
  }
}
