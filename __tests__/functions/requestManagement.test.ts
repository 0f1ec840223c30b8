import { handleAssignRequest } from '../../functions/src/maintenance/assignRequest';
import {
  handleShareRequest,
  handleUnshareRequest,
  recountFollowers,
} from '../../functions/src/maintenance/knownIssues';
import { seedComplex, seedManager, seedNotification, seedResident } from '../support/builders';
import { NON_MANAGER_KINDS, seedCaller } from '../support/callers';
import { findDocuments, readDocument } from '../support/documents';
import { seedIssueFollow, seedKnownIssue, seedNeighborRequest } from '../support/maintenance';
import { createHandlerContext, firestore } from '../support/server';

let complex;
let manager;
let request;

beforeEach(async () => {
  complex = await seedComplex();
  [manager, request] = await Promise.all([seedManager(complex), seedNeighborRequest(complex)]);
});

function callHandler({ userId }, handler, fields) {
  return handler(createHandlerContext(), { userId, data: { requestId: request.id, ...fields } });
}

const readRequest = () => readDocument(`maintenanceRequests/${request.id}`);
const readIssue = () => readDocument(`knownIssues/${request.id}`);

describe.each([
  ['assignRequest', handleAssignRequest],
  ['shareRequest', handleShareRequest],
  ['unshareRequest', handleUnshareRequest],
])('%s', (_name, handler) => {
  it.each(NON_MANAGER_KINDS)('refuses a %s user', async kind => {
    const caller = await seedCaller(complex, kind);

    await expect(
      callHandler(caller, handler, { assigneeId: null, title: 'A' }),
    ).rejects.toMatchObject({
      code: kind === 'other-complex' ? 'not-found' : 'permission-denied',
    });
  });
});

describe('assigning', () => {
  const assignRequest = assigneeId => callHandler(manager, handleAssignRequest, { assigneeId });

  it('records a colleague', async () => {
    const colleague = await seedManager(complex);

    await assignRequest(colleague.userId);

    expect((await readRequest()).assigneeId).toBe(colleague.userId);
  });

  it('removes the assignee', async () => {
    await assignRequest(manager.userId);

    await assignRequest(null);

    expect((await readRequest()).assigneeId).toBeNull();
  });

  it('writes nothing when an assignment is repeated', async () => {
    await assignRequest(manager.userId);
    const assignedRequest = await readRequest();

    await callHandler(await seedManager(complex), handleAssignRequest, {
      assigneeId: manager.userId,
    });

    expect(await readRequest()).toEqual(assignedRequest);
  });

  it.each(NON_MANAGER_KINDS)('refuses a %s assignee', async kind => {
    const { userId } = await seedCaller(complex, kind);

    await expect(assignRequest(userId)).rejects.toMatchObject({ code: 'failed-precondition' });
  });
});

describe('sharing', () => {
  const shareRequest = title => callHandler(manager, handleShareRequest, { title });

  it('publishes nothing of the request but its area and status', async () => {
    await shareRequest('Pool closed');

    expect(await readIssue()).toEqual({
      id: request.id,
      complexId: complex.complexId,
      title: 'Pool closed',
      areaId: request.areaId,
      status: 'submitted',
      followerCount: 0,
      createdAt: expect.any(Number),
      updatedAt: expect.any(Number),
    });
  });

  it('keeps the followers when it renames an issue', async () => {
    await seedKnownIssue(request, { followerCount: 4 });

    await shareRequest('New title');

    expect(await readIssue()).toMatchObject({ title: 'New title', followerCount: 4 });
  });

  it('refuses a blank title', () =>
    expect(shareRequest(' ')).rejects.toMatchObject({ code: 'invalid-argument' }));

  it('refuses a closed request', async () => {
    request = await seedNeighborRequest(complex, { status: 'closed' });

    await expect(shareRequest('Title')).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  it("ends with the deletion of the followers' notifications", async () => {
    const { id } = await seedKnownIssue(request);
    await seedNotification(await seedResident(complex), { targetType: 'knownIssue', targetId: id });

    await callHandler(manager, handleUnshareRequest);

    expect(await findDocuments('notifications', { targetId: id })).toEqual([]);
  });

  it('ends with the deletion of the issue and its follows', async () => {
    await seedIssueFollow(await seedKnownIssue(request), await seedResident(complex));

    await callHandler(manager, handleUnshareRequest);

    expect(await readIssue()).toBeNull();
    expect(await findDocuments('issueFollows', { knownIssueId: request.id })).toEqual([]);
  });
});

describe('the follower count', () => {
  const deliverChange = (before, after) =>
    recountFollowers(createHandlerContext(), { before, after });

  it('is exact after 30 simultaneous follows, each delivered twice', async () => {
    const issue = await seedKnownIssue(request);
    const follows = await Promise.all(
      Array.from({ length: 30 }, (_, index) => seedIssueFollow(issue, { userId: `user${index}` })),
    );

    await Promise.all([...follows, ...follows].map(follow => deliverChange(null, follow)));

    expect((await readIssue()).followerCount).toBe(30);
  });

  it('is zero when a follow is delivered after its deletion', async () => {
    const follow = await seedIssueFollow(await seedKnownIssue(request), manager);
    await firestore.doc(`issueFollows/${follow.id}`).delete();

    await deliverChange(follow, null);
    await deliverChange(null, follow);

    expect((await readIssue()).followerCount).toBe(0);
  });

  it('does not recreate an issue that is no longer shared', async () => {
    await deliverChange(await seedIssueFollow(request, manager), null);

    expect(await readIssue()).toBeNull();
  });
});
