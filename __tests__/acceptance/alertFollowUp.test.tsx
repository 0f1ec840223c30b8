import { Linking } from 'react-native';
import { seedRead } from '../support/announcements';
import { seedAnnouncement, seedComplex, seedManager, seedResident } from '../support/builders';
import { findDocuments, readDocument } from '../support/documents';
import { launchApp, launchRegisteredApp } from '../support/launchApp';
import { firestore } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const ALERT_BANNER = { name: /^Urgent alert:/ };
const ALERT_CARD = /Urgent · Water off/;

let complex;
let manager;
let reader;
let nonReader;
let alert;

beforeEach(async () => {
  complex = await seedComplex();
  [manager, reader, nonReader] = await Promise.all([
    seedManager(complex),
    seedResident(complex, { unit: '101' }),
    seedResident(complex, { unit: '202', displayName: 'Li Wei', phone: '+12025550143' }),
    seedResident(complex, { unit: '303', towerId: complex.towerB }),
  ]);
  alert = await seedAnnouncement(manager, { title: 'Water off', urgency: 'urgent' });
  await seedRead(alert, reader);
});

async function openAlert(member) {
  const app = await launchApp(member);
  await app.press(ALERT_CARD);
  return app;
}

async function chooseOption(app, label) {
  await app.press('Announcement options');
  await app.press(label);
}

async function resolveAlert(note = '') {
  const app = await openAlert(manager);
  await app.press('Mark as resolved');
  await app.fill('Update for residents', note);
  await app.press('Resolve and notify');
}

describe('read counts', () => {
  it('show a manager each tower, without the author', async () => {
    await seedRead(alert, manager);

    const app = await openAlert(manager);

    expect(await app.findByText('Read by 1 of 3 residents')).toBeOnTheScreen();
    expect(app.getByLabelText('Tower A: 1 of 2 read')).toBeOnTheScreen();
    expect(app.getByLabelText('Tower B: 0 of 1 read')).toBeOnTheScreen();
  });

  it('cover only the towers of a targeted announcement', async () => {
    await seedAnnouncement(manager, { title: 'Painting', towerIds: [complex.towerB] });
    const app = await launchApp(manager);

    await app.press(/^Painting/);

    expect(await app.findByText('Read by 0 of 1 resident')).toBeOnTheScreen();
  });

  it('lead to the units that have not read an urgent alert', async () => {
    const app = await openAlert(manager);

    await app.press(/^Tower A:/);

    expect(await app.findByText('Unit 202')).toBeOnTheScreen();
    expect(app.getAllByText(/^Unit /)).toHaveLength(1);
  });
});

it('calls a resident who has not read the alert', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const app = await openAlert(manager);

  await app.press(/^Tower A:/);
  await app.press('Call Li Wei');

  expect(openUrl).toHaveBeenCalledWith('tel:+12025550143');
});

it('offers a resident no follow-up', async () => {
  const app = await openAlert(reader);

  await app.findByRole('heading', { name: 'Water off' });

  expect(app.queryByText('Who has read it')).toBeNull();
  expect(
    app.queryByRole('button', { name: /^(Announcement options|Mark as resolved)/ }),
  ).toBeNull();
});

it('reminds only the residents who have not read the alert', async () => {
  const app = await openAlert(manager);

  await app.press('Remind 2 residents');
  await app.press('Send reminder');

  const filters = { complexId: complex.complexId, title: 'Reminder: Water off' };
  await waitUntil(async () => (await findDocuments('notifications', filters)).length === 2);
  expect(await findDocuments('notifications', { ...filters, userId: reader.userId })).toEqual([]);
});

it('shows a correction to a resident who has the alert open', async () => {
  const residentApp = await openAlert(reader);
  const app = await openAlert(manager);

  await chooseOption(app, 'Make a correction');
  await app.fill('Title', 'Water off until 4 PM');
  await app.press('Save correction');

  expect(await residentApp.findByText(/^Corrected/)).toBeOnTheScreen();
  expect(residentApp.getByRole('heading', { name: 'Water off until 4 PM' })).toBeOnTheScreen();
});

it.each([
  ['Pin to the top', true],
  ['Unpin', false],
])('on "%s", sets pinned=%s', async (label, pinned) => {
  await firestore.doc(`announcements/${alert.id}`).update({ pinned: !pinned });
  const app = await openAlert(manager);

  await chooseOption(app, label);

  await app.findByText(/^Announcement (un)?pinned$/);
  expect(await readDocument(`announcements/${alert.id}`)).toMatchObject({ pinned });
});

it('tells a resident who has the alert open that it was deleted', async () => {
  const residentApp = await openAlert(reader);
  const app = await openAlert(manager);

  await chooseOption(app, 'Delete');
  await app.press('Delete announcement');

  expect(await residentApp.findByText('No longer available')).toBeOnTheScreen();
});

describe('resolving the alert', () => {
  it('clears the red banner and the urgent strip', async () => {
    const app = await launchApp(nonReader);
    await app.findByRole('button', ALERT_BANNER);

    await resolveAlert();

    expect(await app.findByText('Resolved · All towers')).toBeOnTheScreen();
    await app.waitForAbsence(/^Urgent/);
  });

  it('tells the audience, with the note', async () => {
    const app = await launchRegisteredApp(reader);

    await resolveAlert('Water is back.');

    const name = 'New notification: Resolved: Water off';
    expect(await app.findByRole('button', { name })).toHaveTextContent(/Water is back\./);
  });
});
