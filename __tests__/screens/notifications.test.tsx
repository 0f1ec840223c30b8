import { FakePushGateway } from '../../dev/FakePushGateway';
import { seedAnnouncement, seedComplex, seedNotification, seedResident } from '../support/builders';
import { launchApp } from '../support/launchApp';
import { waitUntil } from '../support/waitUntil';

let resident;
let announcement;

beforeEach(async () => {
  resident = await seedResident(await seedComplex());
  // An author is not notified, so the resident has only the notifications that a test seeds.
  announcement = await seedAnnouncement(resident);
});

function buildPush() {
  const target = { targetType: 'announcement', targetId: announcement.id };
  return { ...target, id: 'push', title: 'Pool news', text: '', isUrgent: false, collapseKey: '' };
}

async function launchWithGateway(permission) {
  const pushGateway = new FakePushGateway(permission);
  const app = await launchApp(resident, { pushGateway });
  await waitUntil(() => pushGateway.receiveListeners.size > 0);
  return { app, pushGateway };
}

const findDetailHeading = app => app.findByRole('heading', { name: 'Announcement' });

it('opens the target of a tapped notification', async () => {
  await seedNotification(resident, { targetId: announcement.id });
  const { app } = await launchWithGateway();

  await app.press('Notifications, 1 new');
  await app.press(/Test notification/);

  expect(await findDetailHeading(app)).toBeOnTheScreen();
});

it('says so when the target is gone', async () => {
  await seedNotification(resident, { targetId: 'deleted' });
  const { app } = await launchWithGateway();

  await app.press(/^Notifications/);
  await app.press(/Test notification/);

  expect(await app.findByText('No longer available')).toBeOnTheScreen();
});

it('tells a screen reader that a notification is urgent', async () => {
  await seedNotification(resident, { type: 'urgent' });
  const { app } = await launchWithGateway();

  await app.press(/^Notifications/);

  const name = /^Unread · Urgent · Test notification/;
  expect(await app.findByRole('button', { name })).toBeOnTheScreen();
});

it('marks all notifications as read', async () => {
  await Promise.all([seedNotification(resident), seedNotification(resident)]);
  const { app } = await launchWithGateway();

  await app.press('Notifications, 2 new');
  await app.press('Mark all as read');
  await app.press('Back');

  expect(await app.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

describe('when the permission is denied', () => {
  it('offers Settings', async () => {
    const { app } = await launchWithGateway('denied');

    await app.press(/^Notifications/);
    await app.press('Open Settings');

    expect(app.device.openSettings).toHaveBeenCalled();
  });

  it('still lists notifications', async () => {
    await seedNotification(resident);
    const { app } = await launchWithGateway('denied');

    await app.press(/^Notifications/);

    expect(await app.findByText('Test notification')).toBeOnTheScreen();
  });
});

it('opens the target of a foreground push from its banner', async () => {
  const { app, pushGateway } = await launchWithGateway();

  pushGateway.emitPush(buildPush());
  await app.press('New notification: Pool news');

  expect(await findDetailHeading(app)).toBeOnTheScreen();
});

it('opens the target of the system notification that launched the app', async () => {
  const pushGateway = new FakePushGateway();
  pushGateway.onOpen = listener => {
    listener(buildPush());
    return () => {};
  };

  const app = await launchApp(resident, { pushGateway });

  expect(await findDetailHeading(app)).toBeOnTheScreen();
});
