import { fireEvent } from '@testing-library/react-native/pure';
import { Linking, ScrollView } from 'react-native';
import { seedArea, seedComplex, seedManager, seedResident } from '../support/builders';
import { findDocuments, readDocument } from '../support/documents';
import { launchApp } from '../support/launchApp';
import { launchMaintenance, openRequest } from '../support/launchMaintenance';
import { seedKnownIssue, seedRequest } from '../support/maintenance';
import { waitUntil } from '../support/waitUntil';

let complex;
let resident;
let manager;

beforeEach(async () => {
  complex = await seedComplex();
  [resident, manager] = await Promise.all([seedResident(complex), seedManager(complex)]);
});

async function waitForNotifications({ userId }, count) {
  const findRows = () => findDocuments('notifications', { userId });
  await waitUntil(async () => (await findRows()).length >= count);
  return findRows();
}

async function moveRequest(app, actionLabel, comment) {
  await app.press(actionLabel);
  await app.fill('Comment', comment);
  await app.press('Update status');
  await app.waitForAbsence('Update status');
}

describe('check 2: approval', () => {
  it('shows an empty prompt on all five tabs', async () => {
    const promptsByTab = {
      Announcements: 'No announcements yet',
      Community: 'No posts yet',
      Marketplace: 'No listings yet',
      'Lost & Found': 'Nothing lost yet',
      Maintenance: 'No open requests',
    };
    const applicant = await seedResident(complex, { status: 'pending', displayName: 'Sofia' });
    const app = await launchApp(applicant);
    const managerApp = await launchApp(manager);

    await managerApp.press(/^Management/);
    await managerApp.press('Approve Sofia');

    for (const [tab, prompt] of Object.entries(promptsByTab)) {
      await app.press(tab, 'tab');
      expect(await app.findByText(prompt)).toBeOnTheScreen();
    }
  });
});

describe('check 9: maintenance lifecycle', () => {
  it('shows both status changes to the resident, with two notifications', async () => {
    const request = await seedRequest(resident, { areaId: (await seedArea(complex)).id });
    const app = await openRequest(resident, request);
    const managerApp = await openRequest(manager, request);

    await moveRequest(managerApp, 'Acknowledge', '');
    await moveRequest(managerApp, 'Start work', 'The part arrived.');

    expect(await app.findByText('The part arrived.')).toBeOnTheScreen();
    expect(app.getByText('Acknowledged')).toBeOnTheScreen();
    expect(app.getAllByText(/^Management · /)).toHaveLength(2);
    const notifications = await waitForNotifications(resident, 2);
    expect(notifications.map(notification => notification.title).sort()).toEqual([
      'Acknowledged: Test request',
      'In progress: Test request',
    ]);
  });
});

describe('check 10: cancellation limit', () => {
  it('offers no cancellation of an acknowledged request', async () => {
    const app = await openRequest(
      resident,
      await seedRequest(resident, { status: 'acknowledged' }),
    );

    await app.findByText('Timeline');

    expect(app.queryByRole('button', { name: 'Cancel request' })).toBeNull();
  });

  it('cancels a submitted request', async () => {
    const app = await openRequest(resident, await seedRequest(resident));

    await app.press('Cancel request');
    await app.press('Yes, cancel it');

    expect(await app.findAllByText('Cancelled')).not.toHaveLength(0);
  });
});

describe('the request form', () => {
  async function openForm() {
    const app = await launchMaintenance(resident);
    await app.findByText('No open requests');
    await app.press('New request');
    return app;
  }

  async function fillForm(app, description) {
    await app.press('Pool', 'radio');
    await app.fill('Title', 'Cold water');
    await app.fill('Description', description);
  }

  it("files a request under the area's tower, with the resident's unit", async () => {
    await seedArea(complex, { towerId: complex.towerB });
    const app = await openForm();

    await fillForm(app, 'The heater shows E4.');
    await app.press('Send request');

    await app.findByRole('button', { name: /^Cold water · Submitted · Pool/ });
    expect(
      await findDocuments('maintenanceRequests', { residentId: resident.userId }),
    ).toMatchObject([{ towerId: complex.towerB, residentTowerId: complex.towerA, unit: '101' }]);
  });

  it('refuses a description of under 10 characters', async () => {
    await seedArea(complex);
    const app = await openForm();

    await fillForm(app, 'Cold');
    await app.press('Send request');

    expect(await app.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  });

  it('refuses a request without an area', async () => {
    await seedArea(complex);
    const app = await openForm();
    await app.fill('Title', 'Cold water');
    await app.fill('Description', 'The heater shows E4.');

    await app.press('Send request');

    expect(await app.findByText('Choose an area.')).toBeOnTheScreen();
  });

  it('asks for areas when none is active', async () => {
    await seedArea(complex, { active: false });

    const app = await openForm();

    expect(await app.findByText('Ask management to add areas')).toBeOnTheScreen();
  });

  it('calls the office in an emergency', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const app = await openForm();

    await app.press('Call the office');

    expect(openUrl).toHaveBeenCalledWith('tel:+12025550100');
  });

  it("names the complex's emergency number when it has one", async () => {
    resident = await seedResident(await seedComplex({ emergencyPhone: '911' }));

    const app = await openForm();

    expect(await app.findByText('Call the emergency number')).toBeOnTheScreen();
  });

  it('follows a known issue instead of filing a duplicate', async () => {
    const areaId = (await seedArea(complex)).id;
    const request = await seedRequest(await seedResident(complex), { areaId });
    await seedKnownIssue(request, { title: 'Pool closed' });
    const app = await openForm();

    await app.press('Pool', 'radio');
    await app.press('Me too: Pool closed');

    expect(await app.findByText('1 follower')).toBeOnTheScreen();
    expect(await findDocuments('maintenanceRequests', { residentId: resident.userId })).toEqual([]);
  });
});

it("lists only the resident's own requests", async () => {
  await seedRequest(await seedResident(complex), { title: "A neighbor's request" });
  await seedRequest(resident);

  const app = await launchMaintenance(resident);

  await app.findByRole('button', { name: /^Test request · Submitted/ });
  expect(app.queryByText("A neighbor's request")).toBeNull();
});

describe('the timeline', () => {
  it("shows the resident's comment to a manager at once", async () => {
    const request = await seedRequest(resident);
    const app = await openRequest(resident, request);
    const managerApp = await openRequest(manager, request);

    await app.fill('Add a comment', 'It is worse today.');
    await app.press('Send');

    expect(await managerApp.findByText('It is worse today.')).toBeOnTheScreen();
  });

  it('sends "Still broken" to management', async () => {
    await seedRequest(resident, { status: 'resolved' });
    const app = await launchMaintenance(resident);
    await app.press('Resolved', 'radio');
    await app.press(/^Test request/);

    await app.press('Still broken');
    await app.fill('What is still wrong?', 'Cold again.');
    await app.press('Tell the office');

    expect(await waitForNotifications(manager, 2)).toContainEqual(
      expect.objectContaining({ title: 'Still broken: Test request', text: 'Cold again.' }),
    );
  });

  it('scrolls to a sent comment when the timeline grows', async () => {
    const app = await openRequest(resident, await seedRequest(resident));
    await app.fill('Add a comment', 'It is worse today.');
    await app.press('Send');
    const entry = await app.findByText('It is worse today.');
    ScrollView.prototype.scrollToEnd.mockClear();

    fireEvent(entry, 'layout');

    await waitUntil(() => ScrollView.prototype.scrollToEnd.mock.calls.length > 0);
    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
  });

  it('keeps an internal note out of the events', async () => {
    const request = await seedRequest(resident);
    const app = await openRequest(manager, request);

    await app.press('Internal notes', 'radio');
    await app.fill('Add an internal note', 'Under warranty');
    await app.press('Send');

    await app.findByText('Under warranty');
    expect(await findDocuments('requestEvents', { requestId: request.id })).toEqual([]);
  });
});

it('tells a manager whose colleague changed the status first', async () => {
  const request = await seedRequest(resident);
  const app = await openRequest(manager, request);
  const colleagueApp = await openRequest(await seedManager(complex), request);
  await app.press('Acknowledge');

  await moveRequest(colleagueApp, 'Acknowledge', '');
  await app.press('Update status');

  expect(await app.findByText(/^Someone else just changed this request/)).toBeOnTheScreen();
});

it("shares a request under the manager's title", async () => {
  const request = await seedRequest(resident);
  const app = await openRequest(manager, request);

  await app.press(/^Share as a known issue/);
  await app.fill('Title for residents', 'Pool closed');
  await app.press('Share');

  const issue = await waitUntil(() => readDocument(`knownIssues/${request.id}`));
  expect(issue.title).toBe('Pool closed');
});
