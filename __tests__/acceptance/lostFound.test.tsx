import { fireEvent } from '@testing-library/react-native/pure';
import { getCalendarDate } from '../../src/domain/time';
import { seedBlock, seedComplex, seedResident } from '../support/builders';
import { findDocuments, readDocument } from '../support/documents';
import { launchApp } from '../support/launchApp';
import { seedLostFoundItem } from '../support/marketplace';
import { waitUntil } from '../support/waitUntil';

const TIMEZONE = 'America/Los_Angeles';

let poster;
let neighbor;

beforeEach(async () => {
  const complex = await seedComplex({ timezone: TIMEZONE });
  poster = await seedResident(complex);
  neighbor = await seedResident(complex);
});

async function openLostFound(member, filterLabel) {
  const app = await launchApp(member);
  await app.press('Lost & Found', 'tab');
  await app.press(filterLabel, 'radio');
  return app;
}

async function openItem(member, filterLabel) {
  const app = await openLostFound(member, filterLabel);
  await app.press(/^Test item/);
  return app;
}

async function editTitle(app, title) {
  await app.press('Options');
  await app.press('Edit item');
  await app.fill('Item', title);
  await app.press('Save changes');
  await app.waitForAbsence('Save changes');
}

it("adds a found item to a neighbor's open Found tab", async () => {
  const neighborApp = await openLostFound(neighbor, 'Found');
  await neighborApp.findByText('Nothing found yet');
  const app = await openLostFound(poster, 'Found');

  await app.press('Report a found item');
  await app.fill('Item', 'Keys');
  await app.fill('Where you found it', 'Mail room');
  await app.press('Post item');

  const card = await neighborApp.findByRole('button', { name: 'Keys · Mail room · Today' });
  expect(card).toBeOnTheScreen();
});

it('leaves found items out of the Lost tab', async () => {
  await seedLostFoundItem(poster, { kind: 'found' });
  await seedLostFoundItem(poster, { kind: 'lost', title: 'Glove' });

  const app = await openLostFound(neighbor, 'Lost');

  await app.findByText('Glove');
  expect(app.queryByText('Test item')).toBeNull();
});

it('advises a finder to keep one detail back', async () => {
  const app = await openLostFound(poster, 'Lost');
  await app.press('Report a lost item');

  await app.press('I found something', 'radio');

  expect(await app.findByText(/^Keep one identifying detail/)).toBeOnTheScreen();
});

it("offers no date after the complex's today", async () => {
  const app = await openLostFound(poster, 'Lost');
  await app.press('Report a lost item');

  await app.press('Date lost: Today');

  const picker = await app.findByTestId('date-picker');
  expect(picker.props.maximumDate).toBe(getCalendarDate(Date.now(), TIMEZONE));
});

it('keeps the picked date through two edits', async () => {
  const app = await openLostFound(poster, 'Lost');
  await app.press('Report a lost item');
  await app.fill('Item', 'Glove');
  await app.fill('Where you last had it', 'Gym');
  await app.press('Date lost: Today');
  fireEvent(await app.findByTestId('date-picker'), 'confirm', '2025-03-01');
  await app.press('Post item');

  await editTitle(app, 'Red glove');
  await editTitle(app, 'Red wool glove');

  expect(await app.findByText('Mar 1, 2025')).toBeOnTheScreen();
  expect(await findDocuments('lostFoundItems', { posterId: poster.userId })).toMatchObject([
    { title: 'Red wool glove', date: '2025-03-01' },
  ]);
});

it.each([
  ['found', 'Found', 'I think this is mine'],
  ['lost', 'Lost', 'I found this'],
])('opens a conversation with the poster of a %s item', async (kind, filterLabel, buttonLabel) => {
  await seedLostFoundItem(poster, { kind });
  const app = await openItem(neighbor, filterLabel);
  const posterApp = await launchApp(poster);

  await app.press(buttonLabel);
  await app.fill('Message', 'It has a blue tag');
  await app.press('Send');

  await posterApp.press(/^Conversations/);
  expect(await posterApp.findAllByText('It has a blue tag')).not.toHaveLength(0);
});

it('stops new conversations when the poster resolves the item', async () => {
  await seedLostFoundItem(poster);
  const neighborApp = await openItem(neighbor, 'Found');
  await neighborApp.findByText('I think this is mine');
  const app = await openItem(poster, 'Found');

  await app.press('Mark as resolved');

  await neighborApp.findByText('Resolved');
  expect(neighborApp.queryByText('I think this is mine')).toBeNull();
});

it('lets the poster reopen a resolved item from Mine', async () => {
  const { id } = await seedLostFoundItem(poster, { status: 'resolved' });
  const app = await openItem(poster, 'Mine');

  await app.press('Reopen');

  await app.findByText('Back in Lost & Found');
  expect(await readDocument(`lostFoundItems/${id}`)).toMatchObject({ status: 'open' });
});

it('tells a neighbor that the open item was deleted', async () => {
  await seedLostFoundItem(poster);
  const neighborApp = await openItem(neighbor, 'Found');
  const app = await openItem(poster, 'Found');

  await app.press('Options');
  await app.press('Delete item');
  await app.press('Delete');

  expect(await neighborApp.findByText('No longer available')).toBeOnTheScreen();
});

it('reports an item to the office', async () => {
  const { id } = await seedLostFoundItem(poster);
  const app = await openItem(neighbor, 'Found');

  await app.press('Report or block');
  await app.press('Report');
  await app.press('Spam or scam', 'radio');
  await app.press('Send report');

  const report = await waitUntil(async () => (await findDocuments('reports', { targetId: id }))[0]);
  expect(report).toMatchObject({ targetType: 'lostfound', reporterId: neighbor.userId });
});

it("leaves out a blocked neighbor's items", async () => {
  await seedLostFoundItem(poster);
  await seedBlock(neighbor, poster);

  const app = await openLostFound(neighbor, 'Found');

  expect(await app.findByText('Nothing found yet')).toBeOnTheScreen();
});
