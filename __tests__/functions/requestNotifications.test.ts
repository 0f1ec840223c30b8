import { handleRequestEvent } from '../../functions/src/maintenance/handleRequestEvent';
import { handleRequestWrite } from '../../functions/src/maintenance/handleRequestWrite';
import { seedArea, seedComplex, seedManager, seedResident } from '../support/builders';
import { findDocuments, readDocument } from '../support/documents';
import {
  seedIssueFollow,
  seedKnownIssue,
  seedRequest,
  seedRequestEvent,
} from '../support/maintenance';
import { createHandlerContext } from '../support/server';

const ACKNOWLEDGEMENT = { kind: 'status', fromStatus: 'submitted', toStatus: 'acknowledged' };

let complex;
let resident;
let manager;
let colleague;

beforeEach(async () => {
  complex = await seedComplex();
  [resident, manager, colleague] = await Promise.all([
    seedResident(complex),
    seedManager(complex),
    seedManager(complex),
  ]);
});

async function deliverEventTwice(handler, event) {
  await handler(createHandlerContext(), event);
  await handler(createHandlerContext(), event);
}

async function deliverEvent(request, fields) {
  await deliverEventTwice(handleRequestEvent, await seedRequestEvent(request, fields));
}

const findNotifications = ({ userId }) => findDocuments('notifications', { userId });

async function expectRecipients(members) {
  const notifications = await findDocuments('notifications', { complexId: complex.complexId });
  const listUserIds = rows => rows.map(row => row.userId).sort();
  expect(listUserIds(notifications)).toEqual(listUserIds(members));
}

describe('a new request', () => {
  async function deliverCreation(fields) {
    const after = await seedRequest(resident, fields);
    await deliverEventTwice(handleRequestWrite, { id: after.id, before: null, after });
  }

  it('notifies each manager once', async () => {
    await deliverCreation();

    await expectRecipients([manager, colleague]);
  });

  it('names its area and high priority', async () => {
    await deliverCreation({ areaId: (await seedArea(complex)).id, priority: 'high' });

    expect(await findNotifications(manager)).toMatchObject([
      { title: 'New high-priority request · Pool' },
    ]);
  });
});

it('notifies an assignee once', async () => {
  const before = await seedRequest(resident);
  const after = { ...before, assigneeId: colleague.userId, assignerId: manager.userId };

  await deliverEventTwice(handleRequestWrite, { id: before.id, before, after });

  await expectRecipients([colleague]);
});

it('notifies an assignee again when the request is reassigned to them', async () => {
  const before = await seedRequest(resident);
  const assignment = { ...before, assigneeId: colleague.userId, assignerId: manager.userId };

  for (const updatedAt of [1000, 2000]) {
    const after = { ...assignment, updatedAt };
    await deliverEventTwice(handleRequestWrite, { id: before.id, before, after });
  }

  expect(await findNotifications(colleague)).toHaveLength(2);
});

describe('a status change', () => {
  const deliverAcknowledgement = request =>
    deliverEvent(request, { ...ACKNOWLEDGEMENT, actorId: manager.userId, text: 'Private reply' });

  it('notifies the resident once', async () => {
    const request = await seedRequest(resident, { title: 'Cold pool' });

    await deliverAcknowledgement(request);

    expect(await findNotifications(resident)).toMatchObject([
      { title: 'Acknowledged: Cold pool', text: 'Private reply', targetId: request.id },
    ]);
  });

  it('gives a follower only the shared title and the status', async () => {
    const request = await seedRequest(resident, { title: 'Private title' });
    const follower = await seedResident(complex);
    await seedIssueFollow(await seedKnownIssue(request, { title: 'Pool closed' }), follower);

    await deliverAcknowledgement(request);

    expect(await findNotifications(follower)).toMatchObject([
      {
        title: 'Acknowledged: Pool closed',
        text: 'An update on an issue you follow.',
        targetType: 'knownIssue',
      },
    ]);
  });

  it('notifies a reporter who also follows the issue once', async () => {
    const request = await seedRequest(resident);
    await seedIssueFollow(await seedKnownIssue(request), resident);

    await deliverAcknowledgement(request);

    await expectRecipients([resident]);
  });

  it('does not identify a reporter who cancels to a follower', async () => {
    const request = await seedRequest(resident);
    const follower = await seedResident(complex);
    await seedIssueFollow(await seedKnownIssue(request), follower);

    await deliverEvent(request, { ...ACKNOWLEDGEMENT, toStatus: 'cancelled' });

    expect(await findNotifications(follower)).toMatchObject([{ actorId: null }]);
  });
});

describe('a comment', () => {
  it('by a manager notifies the resident and no follower', async () => {
    const request = await seedRequest(resident);
    await seedIssueFollow(await seedKnownIssue(request), await seedResident(complex));

    await deliverEvent(request, { actorId: manager.userId });

    await expectRecipients([resident]);
  });

  it('by the resident notifies only the assignee', async () => {
    await deliverEvent(await seedRequest(resident, { assigneeId: colleague.userId }));

    await expectRecipients([colleague]);
  });

  it('by the resident notifies the managers instead of a demoted assignee', async () => {
    const demotedAssignee = await seedResident(complex);

    await deliverEvent(await seedRequest(resident, { assigneeId: demotedAssignee.userId }));

    await expectRecipients([manager, colleague]);
  });

  it.each([null, 'formerManager'])(
    'by the resident notifies every manager when the assignee is %p',
    async assigneeId => {
      await deliverEvent(await seedRequest(resident, { assigneeId }));

      await expectRecipients([manager, colleague]);
    },
  );
});

describe('"Still broken"', () => {
  async function deliverStillBroken(fields) {
    const request = await seedRequest(resident, { status: 'resolved', ...fields });
    await deliverEvent(request, { isStillBroken: true, createdAt: new Date(2000) });
    return readDocument(`maintenanceRequests/${request.id}`);
  }

  it('notifies every manager, whoever is assigned', async () => {
    await deliverStillBroken({ assigneeId: colleague.userId });

    await expectRecipients([manager, colleague]);
  });

  it('flags the request', async () => {
    expect((await deliverStillBroken({ resolvedAt: new Date(1000) })).isStillBroken).toBe(true);
  });

  it('does not flag a later resolution', async () => {
    expect(
      (await deliverStillBroken({ resolvedAt: new Date(3000) })).isStillBroken,
    ).toBeUndefined();
  });
});
