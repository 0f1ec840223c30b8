import { seedAnnouncement, seedArea, seedComplex, seedManager, seedResident } from './builders';
import { seedPost, seedReply } from './community';
import { seedConversation, seedMessage } from './conversations';
import { seedRequest, seedRequestEvent } from './maintenance';
import { seedListing, seedLostFoundItem } from './marketplace';
import { server } from './server';
import { waitUntil } from './waitUntil';

/** The Functions emulator runs triggers in order, so a new one finishes after all earlier ones. */
export async function waitForTriggers() {
  const { userId } = await seedResident(await seedComplex(), { status: 'rejected' });
  await waitUntil(async () => (await server.auth.getUser(userId)).customClaims);
}

/** A complex with one item of each kind, all of which `resident` can open. */
export async function seedPopulatedComplex() {
  const complex = await seedComplex();
  const [resident, neighbor, manager, area] = await Promise.all([
    seedResident(complex),
    seedResident(complex, { displayName: 'Sam Ortiz' }),
    seedManager(complex),
    seedArea(complex),
  ]);
  const [post, request, conversation] = await Promise.all([
    seedPost(neighbor, { text: 'Piano tuner?' }),
    seedRequest(resident, { title: 'Cold pool', areaId: area.id }),
    seedConversation(resident, neighbor, { subjectTitle: 'Old lamp' }),
    seedAnnouncement(manager, { title: 'Window cleaning', body: 'Clear your balcony.' }),
    seedListing(neighbor, { title: 'Red bike', description: 'New brake pads.' }),
    seedLostFoundItem(neighbor, { kind: 'lost', title: 'Blue scarf', description: 'Wool.' }),
  ]);
  await Promise.all([
    seedReply(resident, post, { text: 'Try Ana.' }),
    seedRequestEvent(request, { text: 'Still cold today.' }),
    seedMessage(conversation, neighbor, { text: 'Lobby at six?' }),
  ]);
  await waitForTriggers();
  return { ...complex, resident, neighbor, manager };
}

async function pressInTab(app, tab, name) {
  await app.press(tab, 'tab');
  await app.press(name);
}

async function openThread(app) {
  await app.press(/^Conversations/);
  await app.press(/Old lamp/);
}

const openPost = app => pressInTab(app, 'Community', /^Open Sam Ortiz's post/);
const openRequest = app => pressInTab(app, 'Maintenance', /Cold pool/);

/** Each list, detail and thread of the populated complex: how to open it, and a text in it. */
export const READ_FLOWS = [
  ['Announcements', app => app.press('Announcements', 'tab'), 'Window cleaning'],
  ['Community', app => app.press('Community', 'tab'), 'Piano tuner?'],
  ['Marketplace', app => app.press('Marketplace', 'tab'), 'Red bike'],
  ['Lost & Found', app => app.press('Lost & Found', 'tab'), 'Blue scarf'],
  ['Maintenance', app => app.press('Maintenance', 'tab'), 'Cold pool'],
  ['Conversations', app => app.press(/^Conversations/), /Old lamp/],
  ['Notifications', app => app.press(/^Notifications/), /^Sam Ortiz/],
  ['an announcement', app => app.press(/Window cleaning/), 'All towers'],
  ['a post and its replies', openPost, 'Try Ana.'],
  ['a listing', app => pressInTab(app, 'Marketplace', /Red bike/), 'New brake pads.'],
  ['a lost item', app => pressInTab(app, 'Lost & Found', /Blue scarf/), 'Wool.'],
  ['a request and its timeline', openRequest, 'Still cold today.'],
  ['a conversation', openThread, 'Lobby at six?'],
];

/**
 * Each kind of write. `text` goes into the input `inputLabel` and ends up in `field`;
 * `fillOtherFields` completes the form; `recipient` is notified.
 */
export const WRITE_FLOWS = [
  {
    name: 'an announcement',
    author: 'manager',
    openForm: app => app.press('New announcement'),
    fillOtherFields: app => app.fill('Message', 'Details follow.'),
    inputLabel: 'Title',
    submitLabel: 'Publish',
    collectionName: 'announcements',
    field: 'title',
    recipient: 'resident',
  },
  {
    name: 'a post',
    openForm: app => pressInTab(app, 'Community', 'New post'),
    textPrefix: '@Sam Ortiz ',
    inputLabel: 'Your post',
    submitLabel: 'Post',
    collectionName: 'posts',
    field: 'text',
    recipient: 'neighbor',
  },
  {
    name: 'a reply',
    openForm: openPost,
    inputLabel: 'Write a reply',
    submitLabel: 'Send',
    collectionName: 'replies',
    field: 'text',
    recipient: 'neighbor',
  },
  {
    name: 'a report',
    openForm: async app => {
      await pressInTab(app, 'Community', "Options for Sam Ortiz's post");
      await app.press(/^Report/);
    },
    fillOtherFields: app => app.press('Harassment', 'radio'),
    inputLabel: 'Details',
    submitLabel: 'Send report',
    collectionName: 'reports',
    field: 'note',
    recipient: 'manager',
  },
  {
    name: 'a listing',
    openForm: app => pressInTab(app, 'Marketplace', 'List an item'),
    fillOtherFields: async app => {
      await app.fill('Price', '5');
      await app.press('Add photo from library');
      await app.findByRole('button', { name: 'Remove photo 1' });
    },
    inputLabel: 'Title',
    submitLabel: 'Publish listing',
    collectionName: 'listings',
    field: 'title',
  },
  {
    name: 'a lost item',
    openForm: app => pressInTab(app, 'Lost & Found', /^Report /),
    fillOtherFields: app => app.fill('Where you last had it', 'Lobby'),
    inputLabel: 'Item',
    submitLabel: 'Post item',
    collectionName: 'lostFoundItems',
    field: 'title',
  },
  {
    name: 'a request',
    openForm: app => pressInTab(app, 'Maintenance', 'New request'),
    fillOtherFields: async app => {
      await app.press('Pool', 'radio');
      await app.fill('Description', 'It has been like this for days.');
    },
    inputLabel: 'Title',
    submitLabel: 'Send request',
    collectionName: 'maintenanceRequests',
    field: 'title',
    recipient: 'manager',
  },
  {
    name: 'a request comment',
    author: 'manager',
    openForm: openRequest,
    inputLabel: 'Write to the resident',
    submitLabel: 'Send',
    collectionName: 'requestEvents',
    field: 'text',
    recipient: 'resident',
  },
  {
    name: 'a message',
    openForm: openThread,
    inputLabel: 'Message',
    submitLabel: 'Send',
    collectionName: 'messages',
    field: 'text',
    recipient: 'neighbor',
    hasOutbox: true,
  },
];
