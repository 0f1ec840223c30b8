import { buildMemberDocuments } from '../../dev/seed/writeMember';
import { buildRosterDocument } from '../../functions/src/roster/saveRosterEntries';
import { createId } from '../../src/domain/ids';
import { seedResident } from './builders';
import { writeDocument } from './documents';
import { firestore, server } from './server';

export function seedApplicant(complex, overrides = {}) {
  return seedResident(complex, { status: 'pending', ...overrides });
}

export function buildRosterEntries(complex, entryCount) {
  const prefix = createId().toLowerCase();
  return Array.from({ length: entryCount }, (_, index) => ({
    displayName: `Resident ${index}`,
    email: `${prefix}.${index}@example.com`,
    towerId: complex.towerA,
    unit: String(index).padStart(4, '0'),
  }));
}

/** Seeds a member without an Auth user for each of `entries`, in one batch. */
export async function seedMembers({ complexId }, entries, status = 'approved') {
  const members = entries.map(entry => ({ ...entry, complexId, userId: createId(), status }));
  const batch = firestore.batch();
  members
    .flatMap(member => Object.entries(buildMemberDocuments(member)))
    .forEach(([path, data]) => batch.set(firestore.doc(path), data));
  await batch.commit();
  return members;
}

/** Seeds an applicant with a verified e-mail for each of `entries`, which number at most 1,000. */
export async function seedApplicants(complex, entries) {
  const applicants = await seedMembers(complex, entries, 'pending');
  await server.auth.importUsers(
    applicants.map(({ userId, email }) => ({ uid: userId, email, emailVerified: true })),
  );
  return applicants;
}

export function seedRosterEntry({ complexId, displayName, email, towerId, unit }) {
  const { id, data } = buildRosterDocument(complexId, { displayName, email, towerId, unit });
  return writeDocument(`roster/${id}`, data);
}

export function seedAuditEntry({ complexId }, overrides = {}) {
  return writeDocument(`auditLog/${createId()}`, {
    complexId,
    action: 'memberApproved',
    actorId: createId(),
    subjectUserId: createId(),
    createdAt: new Date(),
    ...overrides,
  });
}

/** Puts everyone in Tower A. */
export function buildRosterCsv(entries) {
  const lines = entries.map(({ displayName, email, unit }) => `${displayName},${email},A,${unit}`);
  return ['Name,E-mail,Tower,Unit', ...lines].join('\n');
}
