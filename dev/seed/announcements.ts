import { fanOutAnnouncement } from '../../functions/src/announcements/fanOutAnnouncement';
import type { ServerContext } from '../../functions/src/core/context';
import { toRow } from '../../functions/src/core/documents';
import type { Announcement } from '../../src/domain/announcement';
import { getHoursAgo, writeDemoDocument, writeDemoImages } from './demoContext';

type DemoAnnouncement = Pick<Announcement, 'id' | 'title' | 'body'> &
  Partial<Pick<Announcement, 'urgency' | 'towerIds' | 'pinned' | 'resolutionNote'>> & {
    ageHours: number;
    illustrations?: string[];
    readerIds?: string[];
  };

const ANNOUNCEMENTS: DemoAnnouncement[] = [
  {
    id: 'moveIn',
    title: 'Move-in and elevator booking rules',
    body: 'The service elevator is available Monday to Saturday, 8 AM to 5 PM.\n\nPlease book it with the office two days ahead, and ask for the wall padding.',
    pinned: true,
    ageHours: 150,
    readerIds: ['maria', 'daniel', 'priya', 'li'],
  },
  {
    id: 'windows',
    title: 'Window cleaning next week',
    body: 'Please clear your balcony by Monday. The crew starts with Tower A and finishes with Tower D on Friday.',
    ageHours: 75,
    readerIds: ['maria', 'daniel'],
  },
  {
    id: 'elevators',
    title: 'Elevators are out of service',
    body: 'A power fault has stopped the elevators in every tower. Call the office if you can’t use the stairs.',
    urgency: 'urgent',
    resolutionNote: 'All elevators are running again. Thank you for your patience.',
    ageHours: 52,
    readerIds: ['maria', 'marcus', 'noor', 'priya', 'li'],
  },
  {
    id: 'pool',
    title: 'The pool reopens Saturday',
    body: 'New tiles, new heater, same hours.',
    ageHours: 26,
    illustrations: ['person-swimming', 'umbrella-on-ground'],
  },
  {
    id: 'water',
    title: 'Water off until 2 PM',
    body: 'A riser valve failed on floor 9. Plumbers are on site. Keep taps closed until we confirm.',
    urgency: 'urgent',
    towerIds: ['tower-a'],
    pinned: true,
    ageHours: 0.2,
    readerIds: ['maria', 'marcus'],
  },
];

export async function seedAnnouncements(context: ServerContext): Promise<void> {
  for (const { id, ageHours, illustrations = [], readerIds = [], ...fields } of ANNOUNCEMENTS) {
    const owner = { uploaderId: 'elena', kind: 'announcements', parentId: id } as const;
    await writeDemoDocument(context, `announcements/${id}`, {
      urgency: 'normal',
      towerIds: [],
      pinned: false,
      ...fields,
      authorId: owner.uploaderId,
      imageUrls: await writeDemoImages(context, owner, illustrations),
      createdAt: getHoursAgo(ageHours),
      ...(fields.resolutionNote && { resolvedAt: getHoursAgo(ageHours - 2), resolverId: 'elena' }),
    });
    for (const userId of readerIds) {
      const membership = await context.firestore.doc(`memberships/${userId}`).get();
      await writeDemoDocument(context, `announcementReads/${id}_${userId}`, {
        announcementId: id,
        userId,
        towerId: membership.get('towerId'),
        readAt: getHoursAgo(ageHours / 2),
      });
    }
    if (ageHours < 48) {
      const announcement = await context.firestore.doc(`announcements/${id}`).get();
      await fanOutAnnouncement(context, toRow<Announcement>(announcement));
    }
  }
}
