import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { createId } from '../../src/domain/ids';
import { seedBlock, seedComplex, seedResident } from '../support/builders';
import { seedReport } from '../support/moderation';
import { connectAs, describeAccess, MEMBER_KINDS } from '../support/rules';

const NEIGHBOR = { userId: 'neighbor' };

function seedOwnReport({ complexId }, { userId }) {
  return seedReport({ complexId, userId }, { id: createId(), authorId: NEIGHBOR.userId });
}

function createBlock(firestore, { complexId, userId }, blockedId, fields = {}) {
  return setDoc(doc(firestore, 'blocks', `${userId}_${blockedId}`), {
    complexId,
    blockerId: userId,
    blockedId,
    createdAt: serverTimestamp(),
    ...fields,
  });
}

function listBlocks(firestore, { complexId }, fieldName, userId) {
  const filters = [where('complexId', '==', complexId), where(fieldName, '==', userId)];
  return getDocs(query(collection(firestore, 'blocks'), ...filters));
}

describeAccess("reading one's own report", ['manager'], async ({ complex, caller, firestore }) => {
  const { id } = await seedOwnReport(complex, caller);
  return getDoc(doc(firestore, 'reports', id));
});

describeAccess('listing reports', ['manager'], ({ complex, firestore }) =>
  getDocs(query(collection(firestore, 'reports'), where('complexId', '==', complex.complexId))),
);

describeAccess('creating a report', [], ({ complex, caller, firestore }) =>
  setDoc(doc(firestore, 'reports', createId()), {
    complexId: complex.complexId,
    reporterId: caller.userId,
  }),
);

describeAccess('resolving a report', [], async ({ complex, caller, firestore }) => {
  const { id } = await seedOwnReport(complex, caller);
  return updateDoc(doc(firestore, 'reports', id), { status: 'dismissed' });
});

describeAccess('blocking a neighbor', MEMBER_KINDS, ({ complex, caller, firestore }) =>
  createBlock(firestore, { ...caller, complexId: complex.complexId }, NEIGHBOR.userId),
);

describeAccess("listing one's own blocks", MEMBER_KINDS, ({ complex, caller, firestore }) =>
  listBlocks(firestore, complex, 'blockerId', caller.userId),
);

describeAccess('listing who has blocked the caller', [], ({ complex, caller, firestore }) =>
  listBlocks(firestore, complex, 'blockedId', caller.userId),
);

describeAccess('deleting a block on the caller', [], async ({ complex, caller, firestore }) => {
  const { id } = await seedBlock({ complexId: complex.complexId, userId: createId() }, caller);
  return deleteDoc(doc(firestore, 'blocks', id));
});

describe('blocks of an approved resident', () => {
  let resident;
  let firestore;
  beforeEach(async () => {
    resident = await seedResident(await seedComplex());
    firestore = connectAs(resident);
  });

  it('allows unblocking', async () => {
    const { id } = await seedBlock(resident, NEIGHBOR);

    await assertSucceeds(deleteDoc(doc(firestore, 'blocks', id)));
  });

  it('allows a retried unblock', () =>
    assertSucceeds(deleteDoc(doc(firestore, 'blocks', `${resident.userId}_${NEIGHBOR.userId}`))));

  it('denies reading a block on the resident', async () => {
    const { id } = await seedBlock({ ...resident, ...NEIGHBOR }, resident);

    await assertFails(getDoc(doc(firestore, 'blocks', id)));
  });

  it('denies reading a missing block on the resident, so that a denial reveals nothing', () =>
    assertFails(getDoc(doc(firestore, 'blocks', `${NEIGHBOR.userId}_${resident.userId}`))));

  it('denies blocking oneself', () =>
    assertFails(createBlock(firestore, resident, resident.userId)));

  it("denies a block in a neighbor's name", () =>
    assertFails(createBlock(firestore, { ...resident, ...NEIGHBOR }, 'other')));

  it.each([
    ['a blockedId that differs from the document id', { blockedId: 'other' }],
    ['a client timestamp', { createdAt: new Date() }],
    ['an extra field', { reason: 'rude' }],
  ])('denies %s', (_description, fields) =>
    assertFails(createBlock(firestore, resident, NEIGHBOR.userId, fields)),
  );
});
