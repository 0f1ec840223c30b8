import { assertFails } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { createId } from '../../src/domain/ids';
import { seedComplex, seedDeviceToken, seedNotification, seedResident } from '../support/builders';
import { writeDocument } from '../support/documents';
import { connectAs, describeAccess, MEMBER_KINDS, SIGNED_IN_KINDS } from '../support/rules';

function seedPush({ complexId, userId }) {
  return writeDocument(`pushes/${createId()}`, { complexId, userId, tokens: ['token'] });
}

function savePreferences(firestore, { complexId, userId }, fields = {}) {
  const data = { complexId, userId, types: { reply: false }, ...fields };
  return setDoc(doc(firestore, 'notificationPrefs', String(userId)), data);
}

function saveToken(firestore, { complexId, userId }, token = createId()) {
  const data = { complexId, userId, token, platform: 'ios', updatedAt: serverTimestamp() };
  return setDoc(doc(firestore, 'deviceTokens', token), data);
}

const getNeighbor = ({ complexId }) => ({ complexId, userId: 'neighbor' });
const inComplex = (caller, { complexId }) => ({ ...caller, complexId });

describe.each([
  ['notifications', seedNotification, { read: true }],
  ['pushes', seedPush, { tokens: [] }],
])('%s', (collectionName, seedRow, acknowledgement) => {
  const seedReference = async (firestore, owner) =>
    doc(firestore, collectionName, (await seedRow(owner)).id);

  describeAccess(
    "reading one's own",
    [...MEMBER_KINDS, 'other-complex'],
    async ({ caller, firestore }) => getDoc(await seedReference(firestore, caller)),
  );

  describeAccess("reading a neighbor's", [], async ({ complex, firestore }) =>
    getDoc(await seedReference(firestore, getNeighbor(complex))),
  );

  describeAccess("acknowledging one's own", MEMBER_KINDS, async ({ complex, caller, firestore }) =>
    updateDoc(await seedReference(firestore, inComplex(caller, complex)), acknowledgement),
  );

  describeAccess("acknowledging a neighbor's", [], async ({ complex, firestore }) =>
    updateDoc(await seedReference(firestore, getNeighbor(complex)), acknowledgement),
  );

  describeAccess('creating one', [], ({ caller: { complexId, userId }, firestore }) =>
    setDoc(doc(firestore, collectionName, createId()), { complexId, userId }),
  );

  it('denies changing the recipient', async () => {
    const resident = await seedResident(await seedComplex());
    const reference = await seedReference(connectAs(resident), resident);

    await assertFails(updateDoc(reference, { userId: 'neighbor' }));
  });
});

it("denies adding a token to one's own push", async () => {
  const resident = await seedResident(await seedComplex());
  const reference = doc(connectAs(resident), 'pushes', (await seedPush(resident)).id);

  await assertFails(updateDoc(reference, { tokens: ['token', 'otherToken'] }));
});

describe('notificationPrefs', () => {
  describeAccess("saving one's own", MEMBER_KINDS, ({ complex, caller, firestore }) =>
    savePreferences(firestore, inComplex(caller, complex)),
  );

  describeAccess("saving a neighbor's", [], ({ complex, firestore }) =>
    savePreferences(firestore, getNeighbor(complex)),
  );

  describeAccess("reading a neighbor's", [], ({ firestore }) =>
    getDoc(doc(firestore, 'notificationPrefs', 'neighbor')),
  );

  it.each([
    ['a switch for urgent alerts', { types: { urgent: false } }],
    ["a neighbor's userId", { userId: 'neighbor' }],
    ['an unknown category', { categories: { gossip: false } }],
    ['a value that is not a boolean', { types: { reply: 'off' } }],
  ])('denies %s', async (_description, fields) => {
    const resident = await seedResident(await seedComplex());

    await assertFails(savePreferences(connectAs(resident), resident, fields));
  });
});

describe('deviceTokens', () => {
  describeAccess("registering one's own", MEMBER_KINDS, ({ complex, caller, firestore }) =>
    saveToken(firestore, inComplex(caller, complex)),
  );

  describeAccess('registering one for a neighbor', [], ({ complex, firestore }) =>
    saveToken(firestore, getNeighbor(complex)),
  );

  describeAccess("overwriting a neighbor's", [], async ({ complex, caller, firestore }) =>
    saveToken(firestore, caller, (await seedDeviceToken(getNeighbor(complex))).id),
  );

  describeAccess("reading a neighbor's", [], async ({ complex, firestore }) =>
    getDoc(doc(firestore, 'deviceTokens', (await seedDeviceToken(getNeighbor(complex))).id)),
  );

  describeAccess("deleting one's own", SIGNED_IN_KINDS, async ({ caller, firestore }) =>
    deleteDoc(doc(firestore, 'deviceTokens', (await seedDeviceToken(caller)).id)),
  );
});
