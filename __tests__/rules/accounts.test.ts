import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { ACCOUNT_LIMITS } from '../../src/domain/account';
import { createId } from '../../src/domain/ids';
import { seedAccount, seedComplex, seedManager, seedResident } from '../support/builders';
import { seedAuditEntry, seedRosterEntry } from '../support/management';
import { connectAs, describeAccess, MEMBER_KINDS, SIGNED_IN_KINDS } from '../support/rules';

const { minNameLength, maxNameLength } = ACCOUNT_LIMITS;

async function seedNeighborId(complex) {
  return (await seedResident(complex)).userId;
}

describe.each([
  ['users', ['manager'], seedNeighborId],
  ['memberships', ['manager'], seedNeighborId],
  ['residentProfiles', MEMBER_KINDS, seedNeighborId],
  ['auditLog', ['manager'], async complex => (await seedAuditEntry(complex)).id],
  ['roster', ['manager'], async complex => (await seedRosterEntry(await seedResident(complex))).id],
])('%s', (name, readerKinds, seedDocumentId) => {
  describeAccess("reading another person's", readerKinds, async ({ complex, firestore }) =>
    getDoc(doc(firestore, name, await seedDocumentId(complex))),
  );

  describeAccess('listing', readerKinds, ({ complex, firestore }) =>
    getDocs(query(collection(firestore, name), where('complexId', '==', complex.complexId))),
  );

  it.each([
    ['creates one', (reference, complexId) => setDoc(doc(reference.parent), { complexId })],
    ["edits another person's", reference => updateDoc(reference, { displayName: 'Edited' })],
    ["deletes another person's", reference => deleteDoc(reference)],
  ])('denies even a manager who %s', async (_description, writeDocument) => {
    const complex = await seedComplex();
    const reference = doc(
      connectAs(await seedManager(complex)),
      name,
      await seedDocumentId(complex),
    );

    await assertFails(writeDocument(reference, complex.complexId));
  });
});

describe.each(['users', 'memberships'])('own document in %s', name => {
  describeAccess('reading', SIGNED_IN_KINDS, ({ caller, firestore }) =>
    getDoc(doc(firestore, name, caller.userId ?? createId())),
  );

  it('denies a new account that creates it', async () => {
    const { complexId, userId } = await seedAccount(await seedComplex());
    const data = { complexId, userId, role: 'manager', status: 'approved' };

    await assertFails(setDoc(doc(connectAs({ complexId, userId }), name, userId), data));
  });
});

describe('editing own documents', () => {
  async function updateOwnDocument(name, changes, overrides = {}) {
    const resident = await seedResident(await seedComplex(), overrides);
    return updateDoc(doc(connectAs(resident), name, resident.userId), changes);
  }

  it.each([
    ['the shortest name', { displayName: 'x'.repeat(minNameLength) }],
    ['the longest name', { displayName: 'x'.repeat(maxNameLength) }],
    ['a phone number', { phone: '+12025550143' }],
    ['showing the phone', { showPhone: true }],
  ])('allows %s', (_description, changes) => assertSucceeds(updateOwnDocument('users', changes)));

  it.each([
    ['too short a name', { displayName: 'x'.repeat(minNameLength - 1) }],
    ['too long a name', { displayName: 'x'.repeat(maxNameLength + 1) }],
    ['a blank name', { displayName: '   ' }],
    ['a phone number outside E.164', { phone: '555-0143' }],
    ['a showPhone that is not a boolean', { showPhone: 'yes' }],
    ['another e-mail', { email: 'other@example.com' }],
    ['another complex', { complexId: 'other' }],
    ['an unknown field', { role: 'manager' }],
  ])('denies %s', (_description, changes) => assertFails(updateOwnDocument('users', changes)));

  it.each(['memberships', 'residentProfiles'])('denies setting the role in %s', name =>
    assertFails(updateOwnDocument(name, { role: 'manager' })),
  );

  it('denies an applicant who approves themself', () =>
    assertFails(updateOwnDocument('memberships', { status: 'approved' }, { status: 'pending' })));
});
