import { handleUpdateRequestStatus } from '../../functions/src/maintenance/updateRequestStatus';
import { createId } from '../../src/domain/ids';
import { REQUEST_LIMITS } from '../../src/domain/maintenance';
import { REQUEST_STATUSES } from '../../src/domain/requestStatus';
import { seedComplex, seedManager, seedResident } from '../support/builders';
import { OUTSIDER_KINDS, seedCaller } from '../support/callers';
import { findDocuments, readDocument } from '../support/documents';
import { seedKnownIssue, seedRequest } from '../support/maintenance';
import { createHandlerContext } from '../support/server';

const ALLOWED_PAIRS = {
  resident: ['submitted>cancelled'],
  neighbor: [],
  manager: [
    'submitted>acknowledged',
    'acknowledged>in_progress',
    'in_progress>resolved',
    'resolved>closed',
    'resolved>in_progress',
  ],
};

const ALL_PAIRS = REQUEST_STATUSES.flatMap(from => REQUEST_STATUSES.map(to => [from, to]));

let complex;
let resident;
let neighbor;
let manager;

beforeAll(async () => {
  complex = await seedComplex();
  resident = await seedResident(complex);
  neighbor = await seedResident(complex);
  manager = await seedManager(complex);
});

function updateStatus({ userId }, requests, fields = {}) {
  const data = {
    changeId: createId(),
    requestIds: requests.map(request => request.id),
    fromStatus: 'submitted',
    toStatus: 'acknowledged',
    ...fields,
  };
  return handleUpdateRequestStatus(createHandlerContext(), { userId, data });
}

const readRequest = ({ id }) => readDocument(`maintenanceRequests/${id}`);
const findEvents = ({ id }) => findDocuments('requestEvents', { requestId: id });

describe.each(Object.entries(ALLOWED_PAIRS))('as the %s', (actorName, allowedPairs) => {
  const isAllowed = pair => allowedPairs.includes(pair.join('>'));

  async function attemptTransition(fromStatus, toStatus) {
    const actor = { resident, neighbor, manager }[actorName];
    const request = await seedRequest(resident, { status: fromStatus });
    await updateStatus(actor, [request], { fromStatus, toStatus, text: 'Reason' });
    return readRequest(request);
  }

  ALL_PAIRS.filter(isAllowed).forEach(([fromStatus, toStatus]) =>
    it(`allows ${fromStatus} to ${toStatus}`, async () => {
      expect((await attemptTransition(fromStatus, toStatus)).status).toBe(toStatus);
    }),
  );

  it.each(ALL_PAIRS.filter(pair => !isAllowed(pair)))('denies %s to %s', (fromStatus, toStatus) =>
    expect(attemptTransition(fromStatus, toStatus)).rejects.toMatchObject({
      code: 'permission-denied',
    }),
  );
});

it.each(OUTSIDER_KINDS)('refuses a %s user', async kind => {
  const [caller, request] = await Promise.all([seedCaller(complex, kind), seedRequest(resident)]);

  await expect(updateStatus(caller, [request])).rejects.toMatchObject({
    code: kind === 'other-complex' ? 'not-found' : 'permission-denied',
  });
});

it('refuses a cancellation that claims an acknowledged request is still submitted', async () => {
  const request = await seedRequest(resident, { status: 'acknowledged' });

  await expect(updateStatus(resident, [request], { toStatus: 'cancelled' })).rejects.toMatchObject({
    code: 'failed-precondition',
  });
});

it('writes the event in the commit that changes the status', async () => {
  const request = await seedRequest(resident);

  await updateStatus(manager, [request], { text: ' On it ' });

  expect(await findEvents(request)).toMatchObject([
    {
      kind: 'status',
      actorId: manager.userId,
      fromStatus: 'submitted',
      toStatus: 'acknowledged',
      text: 'On it',
      createdAt: (await readRequest(request)).acknowledgedAt,
    },
  ]);
});

it('writes one event when a committed change is retried', async () => {
  const request = await seedRequest(resident);
  await updateStatus(manager, [request], { changeId: 'change' });

  await updateStatus(manager, [request], { changeId: 'change' });

  expect(await findEvents(request)).toHaveLength(1);
});

it("updates the request's known issue", async () => {
  const issue = await seedKnownIssue(await seedRequest(resident));

  await updateStatus(manager, [issue]);

  expect((await readDocument(`knownIssues/${issue.id}`)).status).toBe('acknowledged');
});

it('lets one of two simultaneous managers win, and tells the other', async () => {
  const [colleague, request] = await Promise.all([seedManager(complex), seedRequest(resident)]);

  const outcomes = await Promise.allSettled([
    updateStatus(manager, [request]),
    updateStatus(colleague, [request]),
  ]);

  expect(outcomes.flatMap(outcome => outcome.reason?.userMessage ?? [])).toEqual([
    'Someone else just changed this request. It is now acknowledged.',
  ]);
  expect(await findEvents(request)).toHaveLength(1);
});

describe('reopening', () => {
  const REOPENING = { fromStatus: 'resolved', toStatus: 'in_progress' };
  const RESOLVED = { status: 'resolved', resolvedAt: new Date(), isStillBroken: true };

  it.each([undefined, ' \n'])('refuses the comment %j', async text => {
    const request = await seedRequest(resident, RESOLVED);

    await expect(updateStatus(manager, [request], { ...REOPENING, text })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  it('clears the resolution', async () => {
    const request = await seedRequest(resident, RESOLVED);

    await updateStatus(manager, [request], { ...REOPENING, text: 'Leaking again' });

    expect(await readRequest(request)).toMatchObject({ resolvedAt: null, isStillBroken: false });
  });

  it('records the withdrawn resolution', async () => {
    const request = await seedRequest(resident, RESOLVED);

    await updateStatus(manager, [request], { ...REOPENING, text: 'Leaking again' });

    expect((await readRequest(request)).reopenings).toEqual([
      { resolvedAt: RESOLVED.resolvedAt.getTime(), reopenedAt: expect.any(Number) },
    ]);
  });
});

describe('many requests', () => {
  it('moves the largest batch with one comment', async () => {
    const { maxBatchSize: length } = REQUEST_LIMITS;
    const requests = await Promise.all(Array.from({ length }, () => seedRequest(resident)));
    const text = createId();

    await updateStatus(manager, requests, { text });

    expect(await findDocuments('requestEvents', { text })).toHaveLength(length);
  });

  it('refuses a batch over the limit', async () => {
    const length = REQUEST_LIMITS.maxBatchSize + 1;
    const requests = Array.from({ length }, () => ({ id: createId() }));

    await expect(updateStatus(manager, requests)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  it("refuses a resident's cancellation that includes a neighbor's request", async () => {
    const requests = await Promise.all([seedRequest(resident), seedRequest(neighbor)]);

    const cancellation = updateStatus(resident, requests, { toStatus: 'cancelled' });

    await expect(cancellation).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('moves the rest and reports a request that has changed', async () => {
    const submitted = await seedRequest(resident);
    const cancelled = await seedRequest(resident, { status: 'cancelled' });

    const result = await updateStatus(manager, [submitted, cancelled]);

    expect(result).toEqual({ conflictIds: [cancelled.id] });
    expect((await readRequest(submitted)).status).toBe('acknowledged');
  });
});
