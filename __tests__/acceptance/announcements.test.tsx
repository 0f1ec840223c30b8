import { seedAnnouncement, seedComplex, seedManager, seedResident } from '../support/builders';
import { findDocuments, readDocument } from '../support/documents';
import { launchApp, launchRegisteredApp } from '../support/launchApp';
import { setAppState } from '../support/nativeModules';
import { waitUntil } from '../support/waitUntil';

const ALERT_BANNER = { name: /^Urgent alert:/ };

let complex;
let manager;

beforeEach(async () => {
  complex = await seedComplex();
  manager = await seedManager(complex);
});

async function fillAnnouncement(app, title) {
  await app.press('New announcement');
  await app.fill('Title', title);
  await app.fill('Message', 'Details follow.');
}

async function sendUrgentAlert(app) {
  await app.press('Urgent', 'radio');
  await app.press('Publish');
  await app.press('Send urgent alert');
}

function getPushTitles(app) {
  return app.device.notifier.showNotification.mock.calls.map(([push]) => push.title);
}

async function waitForNotificationCount({ userId }, count) {
  await waitUntil(async () => (await findDocuments('notifications', { userId })).length === count);
}

describe('check 3: tower-targeted urgent alert', () => {
  it('pushes and shows the red banner in Tower A only', async () => {
    const residentB = await seedResident(complex, { towerId: complex.towerB });
    const appA = await launchRegisteredApp(await seedResident(complex));
    const appB = await launchRegisteredApp(residentB);
    const managerApp = await launchApp(manager);
    setAppState('background');

    await fillAnnouncement(managerApp, 'Water off');
    await managerApp.press('Tower A', 'checkbox');
    await sendUrgentAlert(managerApp);
    await waitUntil(() => getPushTitles(appA).length > 0);

    expect(getPushTitles(appA)).toEqual(['Water off']);
    expect(await appA.findByRole('button', ALERT_BANNER)).toBeOnTheScreen();
    expect(await findDocuments('pushes', { userId: residentB.userId })).toEqual([]);
    expect(appB.queryByText('Water off')).toBeNull();
  });
});

describe('check 4: urgent cannot be silenced', () => {
  it('pushes only the urgent announcement when announcements are off', async () => {
    const resident = await seedResident(complex);
    const app = await launchRegisteredApp(resident);
    const managerApp = await launchApp(manager);
    await app.press('Profile');
    await app.press('Announcements', 'switch');
    await waitUntil(() => readDocument(`notificationPrefs/${resident.userId}`));
    setAppState('background');

    await fillAnnouncement(managerApp, 'Pool hours');
    await managerApp.press('Publish');
    await managerApp.waitForAbsence('Send to');
    await waitForNotificationCount(resident, 1);
    await fillAnnouncement(managerApp, 'Gas leak');
    await sendUrgentAlert(managerApp);
    await waitUntil(() => getPushTitles(app).length > 0);

    expect(getPushTitles(app)).toEqual(['Gas leak']);
  });
});

describe('an unread urgent alert', () => {
  it('shows at launch', async () => {
    await seedAnnouncement(manager, { urgency: 'urgent' });

    const app = await launchApp(await seedResident(complex));

    expect(await app.findByRole('button', ALERT_BANNER)).toBeOnTheScreen();
  });

  it.each(['Community', 'Marketplace', 'Lost & Found', 'Maintenance'])('shows on %s', async tab => {
    await seedAnnouncement(manager, { urgency: 'urgent' });
    const app = await launchApp(await seedResident(complex));

    await app.press(tab, 'tab');

    expect(await app.findByRole('heading', { name: tab })).toBeOnTheScreen();
    expect(await app.findByRole('button', ALERT_BANNER)).toBeOnTheScreen();
  });

  it('stays hidden after it is opened and the app restarts', async () => {
    const { id } = await seedAnnouncement(manager, { urgency: 'urgent', title: 'Gas leak' });
    const resident = await seedResident(complex);
    const app = await launchApp(resident);
    await app.press(ALERT_BANNER.name);
    await waitUntil(() => readDocument(`announcementReads/${id}_${resident.userId}`));

    const restarted = await app.restart();

    expect(await restarted.findByRole('button', { name: /^Urgent · Gas leak/ })).toBeOnTheScreen();
    expect(restarted.queryByRole('button', ALERT_BANNER)).toBeNull();
  });

  it('does not interrupt a resident approved after its publication', async () => {
    await seedAnnouncement(manager, { urgency: 'urgent', createdAt: new Date(0) });

    const app = await launchApp(await seedResident(complex));

    expect(await app.findByRole('button', { name: /^Unread · Urgent/ })).toBeOnTheScreen();
    expect(app.queryByRole('button', ALERT_BANNER)).toBeNull();
  });
});

it('asks the manager to confirm how many residents an urgent alert reaches', async () => {
  await Promise.all([seedResident(complex), seedResident(complex)]);
  await seedResident(complex, { towerId: complex.towerB });
  await seedResident(complex, { status: 'pending' });
  const app = await launchApp(manager);

  await fillAnnouncement(app, 'Water off');
  await app.press('Tower A', 'checkbox');
  await app.press('Urgent', 'radio');
  await app.press('Publish');

  expect(await app.findByText('Alert 2 residents?')).toBeOnTheScreen();
});

it('lists a pinned announcement above a newer one', async () => {
  await seedAnnouncement(manager, { title: 'Title 1', pinned: true, createdAt: new Date(0) });
  await seedAnnouncement(manager, { title: 'Title 2' });

  const app = await launchApp(await seedResident(complex));

  const titles = await app.findAllByText(/^Title/);
  expect(titles.map(title => title.props.children)).toEqual(['Title 1', 'Title 2']);
});

it('names the audience of an announcement whose tower was deleted', async () => {
  await seedAnnouncement(manager, { towerIds: ['deleted-tower'] });

  const app = await launchApp(manager);

  expect(await app.findByText(/^Management · A former tower/)).toBeOnTheScreen();
});

it('attaches an uploaded photo to its announcement', async () => {
  const app = await launchApp(manager);
  await fillAnnouncement(app, 'New lobby');
  await app.press('Add photo from library');
  await app.findByRole('button', { name: 'Remove photo 1' });

  await app.press('Publish');

  const filters = { complexId: complex.complexId, expiresAt: null };
  const media = await waitUntil(async () => (await findDocuments('media', filters))[0]);
  const announcement = await readDocument(`announcements/${media.parentId}`);
  expect(announcement.imageUrls).toEqual([`media://${media.id}`]);
});
