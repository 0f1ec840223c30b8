import { createId } from '../../src/domain/ids';
import { writeDocument } from './documents';

export function seedRequest(resident, { id = createId(), ...overrides } = {}) {
  return writeDocument(`maintenanceRequests/${id}`, {
    complexId: resident.complexId,
    residentId: resident.userId,
    residentTowerId: resident.towerId,
    unit: resident.unit,
    areaId: 'area',
    towerId: resident.towerId,
    title: 'Test request',
    description: 'Test description',
    priority: 'normal',
    photoUrls: [],
    status: 'submitted',
    createdAt: new Date(),
    updatedAt: new Date(),
    ...overrides,
  });
}

/** A comment by the request's resident, unless `overrides` sets another actor or kind. */
export function seedRequestEvent(request, overrides = {}) {
  return writeDocument(`requestEvents/${createId()}`, {
    complexId: request.complexId,
    requestId: request.id,
    actorId: request.residentId,
    kind: 'comment',
    fromStatus: null,
    toStatus: null,
    text: 'Test comment',
    isStillBroken: false,
    createdAt: new Date(),
    ...overrides,
  });
}

export function seedRequestNote(request, manager, overrides = {}) {
  return writeDocument(`requestNotes/${createId()}`, {
    complexId: request.complexId,
    requestId: request.id,
    authorId: manager.userId,
    text: 'Test note',
    createdAt: new Date(),
    ...overrides,
  });
}

export function seedKnownIssue({ id, complexId, areaId, status }, overrides = {}) {
  return writeDocument(`knownIssues/${id}`, {
    complexId,
    title: 'Test issue',
    areaId,
    status,
    followerCount: 0,
    createdAt: new Date(),
    updatedAt: new Date(),
    ...overrides,
  });
}

export function seedIssueFollow({ id, complexId }, { userId }) {
  const follow = { complexId, knownIssueId: id, userId, createdAt: new Date() };
  return writeDocument(`issueFollows/${id}_${userId}`, follow);
}

/** A request in `complex` filed by `caller`, who may be an outsider or signed out. */
export function seedOwnRequest({ complexId, towerA }, { userId }, overrides) {
  return seedRequest({ complexId, userId, towerId: towerA, unit: '101' }, overrides);
}

/** A request whose resident has no account. */
export function seedNeighborRequest(complex, overrides) {
  return seedOwnRequest(complex, { userId: createId() }, overrides);
}
