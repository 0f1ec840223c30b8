import { notifyAudience } from '../../functions/src/notifications/notifyAudience';
import { createId } from '../../src/domain/ids';
import { MAX_IN_FILTER_SIZE } from '../../src/domain/queryLimits';
import {
  seedBlock,
  seedComplex,
  seedDeviceToken,
  seedPreferences,
  seedResident,
} from '../support/builders';
import { OUTSIDER_KINDS, seedCaller } from '../support/callers';
import { findDocuments } from '../support/documents';
import { createHandlerContext, firestore, server } from '../support/server';

let context;
let complex;
let actor;
let recipient;

beforeEach(async () => {
  context = createHandlerContext();
  complex = await seedComplex();
  actor = await seedResident(complex, { displayName: 'Sam Ortiz' });
  recipient = await seedResident(complex);
  await seedDeviceToken(recipient);
});

function buildEvent(overrides = {}) {
  return {
    id: createId(),
    type: 'reply',
    complexId: complex.complexId,
    actorId: actor.userId,
    targetType: 'post',
    targetId: 'post',
    title: 'replied',
    text: 'Hello',
    ...overrides,
  };
}

async function notifyAndCount({ userId }, overrides) {
  await notifyAudience(context, { userIds: [userId] }, buildEvent(overrides));
  const listedCount = (await findDocuments('notifications', { userId })).length;
  return { listedCount, pushCount: context.pushSender.getPushes(userId).length };
}

it('lists and pushes by default', async () => {
  expect(await notifyAndCount(recipient)).toEqual({ listedCount: 1, pushCount: 1 });
});

it("puts the actor's name in the push", async () => {
  await notifyAndCount(recipient);

  expect(context.pushSender.getPushes(recipient.userId)[0].title).toBe('Sam Ortiz replied');
});

it("does not store the actor's name in the notification", async () => {
  await notifyAndCount(recipient);

  const notifications = await findDocuments('notifications', { userId: recipient.userId });
  expect(notifications).toMatchObject([{ title: 'replied', actorId: actor.userId }]);
});

it.each([
  ['reply', { listedCount: 1, pushCount: 0 }],
  ['mention', { listedCount: 0, pushCount: 0 }],
])('applies a %s preference that is off', async (type, expected) => {
  await seedPreferences(recipient, { types: { [type]: false } });

  expect(await notifyAndCount(recipient, { type })).toEqual(expected);
});

it('does not notify the actor', async () => {
  expect(await notifyAndCount(actor)).toMatchObject({ listedCount: 0 });
});

it.each(OUTSIDER_KINDS)('does not notify a %s user', async kind => {
  expect(await notifyAndCount(await seedCaller(complex, kind))).toMatchObject({ listedCount: 0 });
});

it('notifies only the members in userIds when they exceed one "in" filter', async () => {
  await seedResident(complex);
  const unknownIds = Array.from({ length: MAX_IN_FILTER_SIZE }, () => createId());

  await notifyAudience(context, { userIds: [recipient.userId, ...unknownIds] }, buildEvent());

  const notifications = await findDocuments('notifications', { complexId: complex.complexId });
  expect(notifications).toMatchObject([{ userId: recipient.userId }]);
});

it("suppresses a blocked neighbor's action", async () => {
  await seedBlock(recipient, actor);

  expect(await notifyAndCount(recipient)).toEqual({ listedCount: 0, pushCount: 0 });
});

it('delivers an announcement from a blocked author', async () => {
  await seedBlock(recipient, actor);

  const counts = await notifyAndCount(recipient, { type: 'announcement' });

  expect(counts).toEqual({ listedCount: 1, pushCount: 1 });
});

describe('with the release push sender', () => {
  it('queues one push that names all the devices of a recipient', async () => {
    await seedDeviceToken(recipient);

    await notifyAudience(server, {}, buildEvent());

    const pushes = await findDocuments('pushes', { complexId: complex.complexId });
    expect(pushes.map(push => push.tokens.length)).toEqual([2]);
  });

  it('does not queue an acknowledged push again', async () => {
    const event = buildEvent();
    await notifyAudience(server, {}, event);
    const [push] = await findDocuments('pushes', { userId: recipient.userId });
    await firestore.doc(`pushes/${push.id}`).update({ tokens: [] });

    await notifyAudience(server, {}, event);

    const pushes = await findDocuments('pushes', { userId: recipient.userId });
    expect(pushes).toMatchObject([{ tokens: [] }]);
  });
});
