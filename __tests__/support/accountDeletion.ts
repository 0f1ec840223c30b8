import { createId } from '../../src/domain/ids';
import {
  seedAnnouncement,
  seedBlock,
  seedDeviceToken,
  seedManager,
  seedNotification,
  seedPreferences,
  seedResident,
} from './builders';
import { buildResolvedText, seedPost, seedReply } from './community';
import { seedConversation, seedMessage } from './conversations';
import { writeDocument } from './documents';
import {
  seedIssueFollow,
  seedKnownIssue,
  seedRequest,
  seedRequestEvent,
  seedRequestNote,
} from './maintenance';
import { seedAuditEntry } from './management';
import { seedListing, seedLostFoundItem } from './marketplace';
import { seedConversationReport, seedReport } from './moderation';
import { firestore } from './server';

export const CONTACT_DETAILS = { displayName: 'Odalys Quintero', phone: '+12025550166' };

/** Any part of the name, and the phone in any format. */
const CONTACT_PATTERN = /odalys|quintero|555\W?0166/i;

export function seedRosterRow({ complexId, email }) {
  const row = { complexId, email, displayName: 'QUINTERO, Odalys', towerId: 'tower', unit: '101' };
  return writeDocument(`roster/${createId()}`, row);
}

/** Seeds the documents that only a manager writes, each holding `text`. */
async function seedManagerRecords(complex, { manager, colleague, text }) {
  const actorId = manager.userId;
  const announcements = await Promise.all([
    seedAnnouncement(manager, { body: text }),
    seedAnnouncement(colleague, { resolverId: actorId, resolutionNote: text }),
  ]);
  const { userId } = await seedResident(complex, { status: 'rejected', rejectReason: text });
  await Promise.all([
    ...announcements.map(({ id }) => seedNotification(colleague, { actorId, targetId: id, text })),
    seedAuditEntry(complex, { action: 'memberRejected', actorId, subjectUserId: userId }),
  ]);
}

/** Seeds a member who has used every feature, and has typed their details wherever they could. */
export async function seedActiveMember(complex, overrides = {}) {
  const member = await seedResident(complex, { ...CONTACT_DETAILS, showPhone: true, ...overrides });
  const neighbor = await seedResident(complex);
  const manager = await seedManager(complex);
  const text = `${member.displayName}, (202) 555-0166, ${member.email}`;
  const mention = buildResolvedText(`Thanks @${member.displayName}!`, member);

  // A trigger pushes only to a device that is already registered.
  await seedDeviceToken(neighbor);
  const post = await seedPost(member, { text });
  const neighborPost = await seedPost(neighbor, mention);
  const conversation = await seedConversation(member, neighbor, { lastMessageText: text });
  const message = await seedMessage(conversation, member, { text });
  const request = await seedRequest(member, { description: text });
  await Promise.all([
    seedRosterRow(member),
    seedDeviceToken(member),
    seedPreferences(member, { types: { reply: false } }),
    seedBlock(member, manager),
    seedReply(member, neighborPost, { text }),
    seedReply(neighbor, neighborPost, mention),
    seedListing(member, { description: text }),
    seedLostFoundItem(member, { description: text }),
    seedMessage(conversation, neighbor, { text: `Hello ${member.displayName}` }),
    seedConversationReport(neighbor, conversation, [message], { note: text }),
    seedReport(neighbor, post),
    seedRequestEvent(request, { text }),
    seedRequestNote(request, manager, { text }),
    seedIssueFollow(await seedKnownIssue(request, { title: text }), member),
    seedNotification(member, { text }),
    seedNotification(neighbor, { type: 'message', actorId: member.userId, text }),
    writeDocument(`pushes/${createId()}`, {
      complexId: complex.complexId,
      userId: neighbor.userId,
      actorId: member.userId,
      push: { title: `${member.displayName} sent you a message`, isUrgent: false },
    }),
  ]);
  if (member.role === 'manager') {
    await seedManagerRecords(complex, { manager: member, colleague: manager, text });
  }
  return { member, neighbor };
}

/** Searches every collection, and returns the paths that hold the member's name, e-mail or phone. */
export async function findPersonalData({ complexId, email }) {
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(collections.map(collection => collection.get()));
  return snapshots
    .flatMap(snapshot => snapshot.docs)
    .filter(document => (document.get('complexId') ?? complexId) === complexId)
    .filter(document => {
      const json = JSON.stringify([document.id, document.data()]);
      return CONTACT_PATTERN.test(json) || json.includes(email);
    })
    .map(document => document.ref.path);
}
