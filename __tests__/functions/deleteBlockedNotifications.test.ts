import { deleteBlockedNotifications } from '../../functions/src/moderation/deleteBlockedNotifications';
import { seedBlock, seedComplex, seedNotification, seedResident } from '../support/builders';
import { findDocuments } from '../support/documents';
import { createHandlerContext, firestore } from '../support/server';

let complex;
let blocker;
let blocked;
let block;

beforeEach(async () => {
  complex = await seedComplex();
  [blocker, blocked] = await Promise.all([seedResident(complex), seedResident(complex)]);
  block = await seedBlock(blocker, blocked);
});

async function deliverTwice() {
  await deleteBlockedNotifications(createHandlerContext(), block);
  await deleteBlockedNotifications(createHandlerContext(), block);
}

const findNotifications = () => findDocuments('notifications', { userId: blocker.userId });

it("deletes the blocked neighbor's mention", async () => {
  await seedNotification(blocker, { type: 'mention', actorId: blocked.userId });

  await deliverTwice();

  expect(await findNotifications()).toEqual([]);
});

it("keeps another neighbor's mention", async () => {
  const { userId } = await seedResident(complex);
  await seedNotification(blocker, { type: 'mention', actorId: userId });

  await deliverTwice();

  expect(await findNotifications()).toHaveLength(1);
});

it("keeps the blocked neighbor's mention of someone else", async () => {
  const recipient = await seedResident(complex);
  await seedNotification(recipient, { type: 'mention', actorId: blocked.userId });

  await deliverTwice();

  expect(await findDocuments('notifications', { userId: recipient.userId })).toHaveLength(1);
});

it("keeps the blocked member's announcement", async () => {
  await seedNotification(blocker, { type: 'announcement', actorId: blocked.userId });

  await deliverTwice();

  expect(await findNotifications()).toHaveLength(1);
});

it('deletes nothing when its event arrives after an unblock', async () => {
  await firestore.doc(`blocks/${block.id}`).delete();
  await seedNotification(blocker, { type: 'mention', actorId: blocked.userId });

  await deliverTwice();

  expect(await findNotifications()).toHaveLength(1);
});
