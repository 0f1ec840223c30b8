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
import { REQUEST_LIMITS } from '../../src/domain/maintenance';
import { seedComplex, seedManager, seedResident } from '../support/builders';
import {
  seedNeighborRequest,
  seedOwnRequest,
  seedRequest,
  seedRequestEvent,
  seedRequestNote,
} from '../support/maintenance';
import { connectAs, describeAccess, MEMBER_KINDS } from '../support/rules';

const { maxCommentLength } = REQUEST_LIMITS;

function createComment(firestore, request, { userId }, { id = createId(), ...fields } = {}) {
  return setDoc(doc(firestore, 'requestEvents', id), {
    complexId: request.complexId,
    requestId: request.id,
    actorId: userId,
    kind: 'comment',
    fromStatus: null,
    toStatus: null,
    text: 'Comment',
    isStillBroken: false,
    createdAt: serverTimestamp(),
    ...fields,
  });
}

function createNote(firestore, request, { userId }, fields = {}) {
  return setDoc(doc(firestore, 'requestNotes', createId()), {
    complexId: request.complexId,
    requestId: request.id,
    authorId: userId,
    text: 'Note',
    createdAt: serverTimestamp(),
    ...fields,
  });
}

function listRows(firestore, collectionName, { id, complexId }) {
  const filters = [where('complexId', '==', complexId), where('requestId', '==', id)];
  return getDocs(query(collection(firestore, collectionName), ...filters));
}

describeAccess('listing own events', MEMBER_KINDS, async ({ complex, caller, firestore }) =>
  listRows(firestore, 'requestEvents', await seedOwnRequest(complex, caller)),
);

describeAccess("listing a neighbor's events", ['manager'], async ({ complex, firestore }) =>
  listRows(firestore, 'requestEvents', await seedNeighborRequest(complex)),
);

describeAccess("reading a neighbor's event", ['manager'], async ({ complex, firestore }) => {
  const { id } = await seedRequestEvent(await seedNeighborRequest(complex));
  return getDoc(doc(firestore, 'requestEvents', id));
});

describeAccess('commenting as the reporter', MEMBER_KINDS, async ({ complex, caller, firestore }) =>
  createComment(firestore, await seedOwnRequest(complex, caller), caller),
);

describeAccess("commenting on another's", ['manager'], async ({ complex, caller, firestore }) =>
  createComment(firestore, await seedNeighborRequest(complex), caller),
);

describeAccess('forging a status event', [], async ({ complex, caller, firestore }) => {
  const fields = { kind: 'status', fromStatus: 'submitted', toStatus: 'acknowledged' };
  return createComment(firestore, await seedOwnRequest(complex, caller), caller, fields);
});

describeAccess('editing an own comment', [], async ({ complex, caller, firestore }) => {
  const { id } = await seedRequestEvent(await seedOwnRequest(complex, caller));
  return updateDoc(doc(firestore, 'requestEvents', id), { kind: 'status' });
});

describeAccess('deleting an own comment', [], async ({ complex, caller, firestore }) => {
  const { id } = await seedRequestEvent(await seedOwnRequest(complex, caller));
  return deleteDoc(doc(firestore, 'requestEvents', id));
});

describeAccess("listing own request's notes", ['manager'], async ({ complex, caller, firestore }) =>
  listRows(firestore, 'requestNotes', await seedOwnRequest(complex, caller)),
);

describeAccess(
  "reading own request's note",
  ['manager'],
  async ({ complex, caller, firestore }) => {
    const request = await seedOwnRequest(complex, caller);
    const { id } = await seedRequestNote(request, { userId: 'manager' });
    return getDoc(doc(firestore, 'requestNotes', id));
  },
);

describeAccess('writing a note', ['manager'], async ({ complex, caller, firestore }) =>
  createNote(firestore, await seedOwnRequest(complex, caller), caller),
);

describe('fields', () => {
  let resident;
  let manager;
  let request;
  beforeAll(async () => {
    const complex = await seedComplex();
    [resident, manager] = await Promise.all([seedResident(complex), seedManager(complex)]);
    request = await seedRequest(resident);
  });

  it('allows a comment at the limit', () => {
    const fields = { text: 'a'.repeat(maxCommentLength) };
    return assertSucceeds(createComment(connectAs(resident), request, resident, fields));
  });

  it.each([
    ['blank text', { text: ' ' }],
    ['text over the limit', { text: 'a'.repeat(maxCommentLength + 1) }],
    ['statuses', { fromStatus: 'submitted', toStatus: 'resolved' }],
    ["a status event's id", { id: 'request_change' }],
    ['another actor', { actorId: 'manager' }],
    ['another complex', { complexId: 'other' }],
    ['a client timestamp', { createdAt: new Date() }],
  ])('denies a comment with %s', (_description, fields) =>
    assertFails(createComment(connectAs(resident), request, resident, fields)),
  );

  it('allows a note at the limit', () => {
    const fields = { text: 'a'.repeat(maxCommentLength) };
    return assertSucceeds(createNote(connectAs(manager), request, manager, fields));
  });

  it.each([
    ['text over the limit', { text: 'a'.repeat(maxCommentLength + 1) }],
    ['another author', { authorId: 'other' }],
    ['a missing request', { requestId: 'missing' }],
  ])('denies a note with %s', (_description, fields) =>
    assertFails(createNote(connectAs(manager), request, manager, fields)),
  );

  describe('"Still broken"', () => {
    async function reportStillBroken(actor, status) {
      const target = await seedRequest(resident, { status });
      return createComment(connectAs(actor), target, actor, { isStillBroken: true });
    }

    it('allows the reporter of a resolved request', () =>
      assertSucceeds(reportStillBroken(resident, 'resolved')));

    it('denies the reporter of an open request', () =>
      assertFails(reportStillBroken(resident, 'in_progress')));

    it('denies a manager', () => assertFails(reportStillBroken(manager, 'resolved')));
  });
});
