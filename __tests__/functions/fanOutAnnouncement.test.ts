import { fanOutAnnouncement } from '../../functions/src/announcements/fanOutAnnouncement';
import { createFirestorePushSender } from '../../functions/src/notifications/firestorePushSender';
import {
  seedAnnouncement,
  seedBlock,
  seedComplex,
  seedDeviceToken,
  seedManager,
  seedPreferences,
  seedResident,
} from '../support/builders';
import { OUTSIDER_KINDS, seedCaller } from '../support/callers';
import { findDocuments } from '../support/documents';
import { createHandlerContext, firestore } from '../support/server';

let complex;
let manager;
let residentA;
let residentB;
let context;

beforeEach(async () => {
  complex = await seedComplex();
  [manager, residentA, residentB] = await Promise.all([
    seedManager(complex),
    seedResident(complex),
    seedResident(complex, { towerId: complex.towerB }),
  ]);
  await Promise.all([manager, residentA, residentB].map(seedDeviceToken));
  // The release sender, because its deduplication is part of what is tested.
  context = { ...createHandlerContext(), pushSender: createFirestorePushSender(firestore) };
});

async function publishAnnouncement(fields) {
  const announcement = await seedAnnouncement(manager, fields);
  await fanOutAnnouncement(context, announcement);
  return announcement;
}

async function findRecipientIds(collectionName) {
  const rows = await findDocuments(collectionName, { complexId: complex.complexId });
  return rows.map(row => row.userId).sort();
}

function getUserIds(...members) {
  return members.map(member => member.userId).sort();
}

describe.each(['notifications', 'pushes'])('%s', collectionName => {
  it('reach every tower, but not the author', async () => {
    await publishAnnouncement();

    expect(await findRecipientIds(collectionName)).toEqual(getUserIds(residentA, residentB));
  });

  it('reach only the chosen towers', async () => {
    await publishAnnouncement({ towerIds: [complex.towerB] });

    expect(await findRecipientIds(collectionName)).toEqual(getUserIds(residentB));
  });

  it('reach a resident who has blocked the author', async () => {
    await seedBlock(residentA, manager);

    await publishAnnouncement();

    expect(await findRecipientIds(collectionName)).toContain(residentA.userId);
  });

  it('are written once for a redelivered event', async () => {
    const announcement = await publishAnnouncement();

    await fanOutAnnouncement(context, announcement);

    expect(await findRecipientIds(collectionName)).toEqual(getUserIds(residentA, residentB));
  });

  it('do not outlive an announcement that was deleted during the fan-out', async () => {
    const announcement = await seedAnnouncement(manager);
    await firestore.doc(`announcements/${announcement.id}`).delete();

    await fanOutAnnouncement(context, announcement);

    expect(await findRecipientIds(collectionName)).toEqual([]);
  });

  it('are completed by a redelivery after the sender failed halfway', async () => {
    const announcement = await seedAnnouncement(manager);
    const failingSender = {
      send: async deliveries => {
        await context.pushSender.send(deliveries.slice(0, 1));
        throw new Error('Sender failed: sentCount=1');
      },
    };
    const failedRun = fanOutAnnouncement({ ...context, pushSender: failingSender }, announcement);
    await expect(failedRun).rejects.toThrow('Sender failed');

    await fanOutAnnouncement(context, announcement);

    expect(await findRecipientIds(collectionName)).toEqual(getUserIds(residentA, residentB));
  });
});

it.each(OUTSIDER_KINDS)('does not notify a %s user', async kind => {
  const { userId } = await seedCaller(complex, kind);

  await publishAnnouncement({ urgency: 'urgent' });

  expect(await findDocuments('notifications', { userId })).toEqual([]);
});

it('leaves a read notification read on redelivery', async () => {
  const announcement = await publishAnnouncement();
  const filters = { userId: residentA.userId };
  const [{ id }] = await findDocuments('notifications', filters);
  await firestore.doc(`notifications/${id}`).update({ read: true });

  await fanOutAnnouncement(context, announcement);

  expect(await findDocuments('notifications', filters)).toMatchObject([{ read: true }]);
});

describe('with announcements turned off', () => {
  beforeEach(() => seedPreferences(residentA, { types: { announcement: false } }));

  it('does not push a normal announcement', async () => {
    await publishAnnouncement();

    expect(await findRecipientIds('pushes')).toEqual(getUserIds(residentB));
  });

  it('still lists a normal announcement in the app', async () => {
    await publishAnnouncement();

    expect(await findRecipientIds('notifications')).toContain(residentA.userId);
  });

  it('pushes an urgent announcement', async () => {
    await publishAnnouncement({ urgency: 'urgent' });

    expect(await findRecipientIds('pushes')).toContain(residentA.userId);
  });
});
