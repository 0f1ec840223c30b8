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
import { seedArea, seedComplex, seedResident } from '../support/builders';
import { writeDocument } from '../support/documents';
import { seedNeighborRequest, seedOwnRequest } from '../support/maintenance';
import { connectAs, describeAccess, MEMBER_KINDS } from '../support/rules';

const { maxTitleLength, minDescriptionLength, maxDescriptionLength, maxPhotoCount } =
  REQUEST_LIMITS;

function createRequest(firestore, resident, area, fields = {}) {
  return setDoc(doc(firestore, 'maintenanceRequests', createId()), {
    complexId: area.complexId,
    residentId: resident.userId,
    residentTowerId: resident.towerId ?? null,
    unit: resident.unit ?? null,
    areaId: area.id,
    towerId: area.towerId ?? resident.towerId ?? null,
    title: 'Title',
    description: 'Test description',
    priority: 'normal',
    photoUrls: [],
    status: 'submitted',
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    ...fields,
  });
}

describeAccess('reading an own request', MEMBER_KINDS, async ({ complex, caller, firestore }) => {
  const { id } = await seedOwnRequest(complex, caller);
  return getDoc(doc(firestore, 'maintenanceRequests', id));
});

describeAccess("reading a neighbor's request", ['manager'], async ({ complex, firestore }) => {
  const { id } = await seedNeighborRequest(complex);
  return getDoc(doc(firestore, 'maintenanceRequests', id));
});

describeAccess('listing every request', ['manager'], ({ complex, firestore }) => {
  const inComplex = where('complexId', '==', complex.complexId);
  return getDocs(query(collection(firestore, 'maintenanceRequests'), inComplex));
});

describeAccess('creating a request', MEMBER_KINDS, async ({ complex, caller, firestore }) =>
  createRequest(firestore, caller, await seedArea(complex)),
);

describeAccess('writing a status directly', [], async ({ complex, caller, firestore }) => {
  const { id } = await seedOwnRequest(complex, caller);
  return updateDoc(doc(firestore, 'maintenanceRequests', id), { status: 'cancelled' });
});

describeAccess('deleting a request', [], async ({ complex, caller, firestore }) => {
  const { id } = await seedOwnRequest(complex, caller);
  return deleteDoc(doc(firestore, 'maintenanceRequests', id));
});

describe.each([
  ['requestSummaries', ['manager']],
  ['requestBacklogs', ['manager']],
  ['requestTallies', []],
  ['countedRequests', []],
])('%s', (collectionName, readerKinds) => {
  describeAccess('reading', readerKinds, async ({ complex: { complexId }, firestore }) => {
    await writeDocument(`${collectionName}/${complexId}`, { complexId });
    return getDoc(doc(firestore, collectionName, complexId));
  });

  describeAccess('writing', [], ({ complex: { complexId }, firestore }) =>
    setDoc(doc(firestore, collectionName, complexId), { complexId }),
  );
});

describe('request fields', () => {
  let complex;
  let resident;
  let sharedArea;
  beforeAll(async () => {
    complex = await seedComplex();
    [resident, sharedArea] = await Promise.all([seedResident(complex), seedArea(complex)]);
  });

  const createOwnRequest = (area, fields) =>
    createRequest(connectAs(resident), resident, area, fields);

  it.each([
    ['a title at the limit', { title: 'a'.repeat(maxTitleLength) }],
    ['the shortest description', { description: 'a'.repeat(minDescriptionLength) }],
    ['the longest description', { description: 'a'.repeat(maxDescriptionLength) }],
    ['the most photos', { photoUrls: Array(maxPhotoCount).fill('fake://image') }],
  ])('allows %s', (_description, fields) => assertSucceeds(createOwnRequest(sharedArea, fields)));

  it.each([
    ['a blank title', { title: ' \n' }],
    ['a title over the limit', { title: 'a'.repeat(maxTitleLength + 1) }],
    ['a description under the limit', { description: 'a'.repeat(minDescriptionLength - 1) }],
    ['a description over the limit', { description: 'a'.repeat(maxDescriptionLength + 1) }],
    ['too many photos', { photoUrls: Array(maxPhotoCount + 1).fill('fake://image') }],
    ["another uploader's photo", { photoUrls: ['media://other-maintenanceRequests-id.a1'] }],
    ['an unknown priority', { priority: 'urgent' }],
    ['a later status', { status: 'acknowledged' }],
    ['another resident', { residentId: 'other' }],
    ['another unit', { unit: '999' }],
    ["a tower other than the resident's", { residentTowerId: 'other', towerId: 'other' }],
    ['a client timestamp', { createdAt: new Date() }],
    ['an assignee', { assigneeId: 'manager' }],
  ])('denies %s', (_description, fields) => assertFails(createOwnRequest(sharedArea, fields)));

  it("allows the area's tower when it differs from the resident's", async () => {
    await assertSucceeds(createOwnRequest(await seedArea(complex, { towerId: complex.towerB })));
  });

  it("denies the resident's tower when the area has its own", async () => {
    const area = await seedArea(complex, { towerId: complex.towerB });

    await assertFails(createOwnRequest(area, { towerId: complex.towerA }));
  });

  it('denies an inactive area', async () => {
    await assertFails(createOwnRequest(await seedArea(complex, { active: false })));
  });

  it("denies another complex's area", async () => {
    const area = await seedArea(await seedComplex());

    await assertFails(createOwnRequest(area, { complexId: complex.complexId }));
  });
});
