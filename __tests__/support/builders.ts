import { writeMember } from '../../dev/seed/writeMember';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createId } from '../../src/domain/ids';
import { writeDocument } from './documents';
import { firestore, server } from './server';

/** One complex per test isolates tests without clearing the database. */
export async function seedComplex(overrides = {}) {
  const complexId = createId();
  const complex = { complexId, towerA: `${complexId}A`, towerB: `${complexId}B` };
  await firestore
    .batch()
    .set(firestore.doc(`complexes/${complexId}`), {
      complexId,
      name: 'Test Complex',
      timezone: 'America/New_York',
      currency: 'USD',
      countryCode: 'US',
      officePhone: '+12025550100',
      ...overrides,
    })
    .set(firestore.doc(`towers/${complex.towerA}`), { complexId, name: 'Tower A', sort: 0 })
    .set(firestore.doc(`towers/${complex.towerB}`), { complexId, name: 'Tower B', sort: 1 })
    .commit();
  return complex;
}

/** A user who can sign in but has not applied. */
export async function seedAccount({ complexId }, { emailVerified = true } = {}) {
  const userId = createId();
  const email = `${userId.toLowerCase()}@example.com`;
  await server.auth.createUser({ uid: userId, email, emailVerified, password: TEST_PASSWORD });
  return { complexId, userId, email };
}

/** An approved resident of Tower A, unless `overrides` sets `status`, `towerId` or another field. */
export async function seedResident(complex, overrides = {}) {
  const account = await seedAccount(complex);
  const defaults = { displayName: 'Test Resident', towerId: complex.towerA, unit: '101' };
  const member = { ...account, ...defaults, ...overrides };
  await writeMember(server, member);
  return member;
}

export function seedManager(complex, overrides = {}) {
  return seedResident(complex, { displayName: 'Test Manager', role: 'manager', ...overrides });
}

export function seedArea({ complexId }, overrides = {}) {
  const defaults = { complexId, name: 'Pool', towerId: null, active: true, sort: 0 };
  return writeDocument(`areas/${createId()}`, { ...defaults, ...overrides });
}

export function seedDeviceToken({ complexId, userId }) {
  const token = createId();
  const data = { complexId, userId, token, platform: 'test', updatedAt: new Date() };
  return writeDocument(`deviceTokens/${token}`, data);
}

export function seedPreferences({ complexId, userId }, overrides) {
  return writeDocument(`notificationPrefs/${userId}`, { complexId, userId, ...overrides });
}

export function seedBlock(blocker, blocked) {
  return writeDocument(`blocks/${blocker.userId}_${blocked.userId}`, {
    complexId: blocker.complexId,
    blockerId: blocker.userId,
    blockedId: blocked.userId,
    createdAt: new Date(),
  });
}

export function seedAnnouncement(manager, { id = createId(), ...overrides } = {}) {
  return writeDocument(`announcements/${id}`, {
    complexId: manager.complexId,
    authorId: manager.userId,
    title: 'Test announcement',
    body: 'Test body',
    urgency: 'normal',
    towerIds: [],
    pinned: false,
    imageUrls: [],
    createdAt: new Date(),
    ...overrides,
  });
}

export function seedNotification({ complexId, userId }, overrides = {}) {
  return writeDocument(`notifications/${createId()}`, {
    complexId,
    userId,
    type: 'announcement',
    targetType: 'announcement',
    targetId: 'missing',
    actorId: null,
    title: 'Test notification',
    text: '',
    read: false,
    createdAt: new Date(),
    ...overrides,
  });
}
