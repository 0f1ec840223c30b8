import { fanOutAnnouncement } from '../../functions/src/announcements/fanOutAnnouncement';
import { followUpAnnouncement } from '../../functions/src/announcements/followUpAnnouncement';
import { syncMemberReads } from '../../functions/src/announcements/syncMemberReads';
import { seedRead } from '../support/announcements';
import {
  seedAnnouncement,
  seedComplex,
  seedDeviceToken,
  seedManager,
  seedNotification,
  seedPreferences,
  seedResident,
} from '../support/builders';
import { findDocuments, readDocument } from '../support/documents';
import { createHandlerContext, firestore } from '../support/server';

let complex;
let reader;
let nonReader;
let alert;
let context;

beforeEach(async () => {
  complex = await seedComplex();
  const manager = await seedManager(complex);
  [reader, nonReader] = await Promise.all([
    seedResident(complex),
    seedResident(complex),
    seedResident(complex, { towerId: complex.towerB }),
  ]);
  const fields = { title: 'Water off', urgency: 'urgent', towerIds: [complex.towerA] };
  alert = await seedAnnouncement(manager, fields);
  await seedRead(alert, reader);
  context = createHandlerContext();
});

/** Applies `changes`, or deletes the document for null, and delivers the event twice. */
async function deliverChange(handler, path, changes) {
  const before = await readDocument(path);
  await (changes ? firestore.doc(path).update(changes) : firestore.doc(path).delete());
  const change = { id: before.id, before, after: await readDocument(path) };
  await handler(context, change);
  await handler(context, change);
}

const changeAlert = changes =>
  deliverChange(followUpAnnouncement, `announcements/${alert.id}`, changes);
const findNotifications = () => findDocuments('notifications', { complexId: complex.complexId });
const findReads = () => findDocuments('announcementReads', { announcementId: alert.id });

describe('a reminder', () => {
  it('notifies only the audience members who have not read, once', async () => {
    await changeAlert({ remindedAt: new Date() });

    expect(await findNotifications()).toMatchObject([
      { userId: nonReader.userId, type: 'urgent', title: 'Reminder: Water off' },
    ]);
  });

  it('notifies again for a later reminder', async () => {
    await changeAlert({ remindedAt: new Date(1) });
    await changeAlert({ remindedAt: new Date(2) });

    expect(await findNotifications()).toHaveLength(2);
  });

  it('notifies nobody when everyone has read', async () => {
    await seedRead(alert, nonReader);

    await changeAlert({ remindedAt: new Date() });

    expect(await findNotifications()).toEqual([]);
  });

  it('is dropped when its event arrives after the resolution', async () => {
    await firestore.doc(`announcements/${alert.id}`).update({ resolvedAt: new Date() });

    const after = { ...alert, remindedAt: Date.now() };
    await followUpAnnouncement(context, { id: alert.id, before: alert, after });

    expect(await findNotifications()).toEqual([]);
  });
});

describe('a resolution', () => {
  const resolveAlert = () => changeAlert({ resolvedAt: new Date(), resolverId: alert.authorId });

  it("notifies the alert's audience once", async () => {
    await resolveAlert();

    const userIds = (await findNotifications()).map(notification => notification.userId);
    expect(userIds.sort()).toEqual([reader.userId, nonReader.userId].sort());
  });

  it('is pushed to a resident who has turned announcements off', async () => {
    await seedDeviceToken(reader);
    await seedPreferences(reader, { types: { announcement: false } });

    await resolveAlert();

    expect(context.pushSender.getPushes(reader.userId)).toMatchObject([
      { title: 'Resolved: Water off', isUrgent: false },
    ]);
  });
});

describe('a correction', () => {
  const correctAlert = () => changeAlert({ title: 'Gas off', body: 'At 4', editedAt: new Date() });
  const findNonReaderNotifications = () =>
    findDocuments('notifications', { userId: nonReader.userId });

  it('notifies nobody', async () => {
    await correctAlert();

    expect(await findNotifications()).toEqual([]);
  });

  it('rewrites the notification that was already sent', async () => {
    await fanOutAnnouncement(context, alert);

    await correctAlert();

    expect(await findNonReaderNotifications()).toMatchObject([{ title: 'Gas off', text: 'At 4' }]);
  });

  it('rewrites a reminder, which stays marked as one', async () => {
    await changeAlert({ remindedAt: new Date() });

    await correctAlert();

    expect(await findNonReaderNotifications()).toMatchObject([{ title: 'Reminder: Gas off' }]);
  });

  it('applies to a fan-out that it has overtaken', async () => {
    await correctAlert();

    await fanOutAnnouncement(context, alert);

    expect(await findNonReaderNotifications()).toMatchObject([{ title: 'Gas off' }]);
  });
});

describe('a deletion', () => {
  it('deletes the notifications', async () => {
    await seedNotification(reader, { targetId: alert.id });

    await changeAlert(null);

    expect(await findNotifications()).toEqual([]);
  });

  it("keeps another announcement's notifications", async () => {
    await seedNotification(reader, { targetId: 'other' });

    await changeAlert(null);

    expect(await findNotifications()).toMatchObject([{ targetId: 'other' }]);
  });

  it('deletes the reads', async () => {
    await changeAlert(null);

    expect(await findReads()).toEqual([]);
  });
});

describe('syncMemberReads', () => {
  const changeReader = changes =>
    deliverChange(syncMemberReads, `memberships/${reader.userId}`, changes);

  it('moves the reads of a member who changes tower', async () => {
    await changeReader({ towerId: complex.towerB });

    expect(await findReads()).toMatchObject([{ towerId: complex.towerB }]);
  });

  it('deletes the reads of a removed member', async () => {
    await changeReader({ status: 'removed' });

    expect(await findReads()).toEqual([]);
  });

  it('keeps the reads when a removal event arrives after the member was approved again', async () => {
    const before = await readDocument(`memberships/${reader.userId}`);
    const after = { ...before, status: 'removed' };

    await syncMemberReads(context, { id: reader.userId, before, after });

    expect(await findReads()).toHaveLength(1);
  });

  it('keeps the reads of a member who changes unit', async () => {
    await changeReader({ unit: '202' });

    expect(await findReads()).toMatchObject([{ towerId: complex.towerA }]);
  });
});
