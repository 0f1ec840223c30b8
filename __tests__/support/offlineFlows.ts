// The ways to read and to write in the complex of `seedPopulatedComplex`.
import { JOIN_TITLE } from './account';
import { seedPost } from './community';
import { seedApplicant } from './management';

async function pressInTab(app, tab, name) {
  await app.press(tab, 'tab');
  await app.press(name);
}

async function openThread(app) {
  await app.press(/^Conversations/);
  await app.press(/Old lamp/);
}

const openPost = app => pressInTab(app, 'Community', /^Open Sam Ortiz's post/);
// The pattern excludes an announcement's byline, which also starts with this word.
const openManagement = app => app.press(/^Management(,|$)/);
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
 * Each kind of write. A text goes into the input `inputLabel` and is stored in `field`;
 * `seedTarget` adds what the write changes; `fillOtherFields` completes the form; `recipient` is
 * notified. A write that leaves no draft to send again after a restart has `findResult`.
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
    name: 'a correction',
    author: 'manager',
    openForm: async app => {
      await app.press(/Window cleaning/);
      await app.press('Announcement options');
      await app.press(/^Make a correction/);
    },
    inputLabel: 'Title',
    submitLabel: 'Save correction',
    collectionName: 'announcements',
    field: 'title',
    findResult: (app, text) => app.findByText(text),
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
    name: 'an edit of a post',
    seedTarget: ({ resident }) => seedPost(resident),
    openForm: async app => {
      await pressInTab(app, 'Community', "Options for Test Resident's post");
      await app.press(/^Edit post/);
    },
    textPrefix: '@Sam Ortiz ',
    inputLabel: 'Your post',
    submitLabel: 'Save changes',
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
    name: 'an internal note',
    author: 'manager',
    openForm: async app => {
      await openRequest(app);
      await app.press('Internal notes', 'radio');
    },
    inputLabel: 'Add an internal note',
    submitLabel: 'Send',
    collectionName: 'requestNotes',
    field: 'text',
  },
  {
    name: 'a status change',
    author: 'manager',
    openForm: async app => {
      await openRequest(app);
      await app.press('Acknowledge');
    },
    inputLabel: 'Comment',
    submitLabel: 'Update status',
    // The comment bar stays mounted under the sheet.
    mountedFormCount: 2,
    collectionName: 'requestEvents',
    field: 'text',
    recipient: 'resident',
    findResult: async app => {
      await openRequest(app);
      await app.findByRole('button', { name: 'Start work' });
    },
  },
  {
    name: 'an application',
    author: 'applicant',
    openForm: app => app.findByText(JOIN_TITLE),
    fillOtherFields: async app => {
      await app.press('Tower A', 'radio');
      await app.fill('Unit', '101');
      await app.press(/^I agree/, 'switch');
    },
    inputLabel: 'Name',
    submitLabel: 'Ask to join',
    collectionName: 'memberships',
    field: 'displayName',
    recipient: 'manager',
    findResult: app => app.findByText('Awaiting verification by management'),
  },
  {
    name: 'a rejection',
    author: 'manager',
    seedTarget: complex => seedApplicant(complex, { displayName: 'Ana Lima' }),
    openForm: async app => {
      await openManagement(app);
      await app.press('Reject Ana Lima');
    },
    inputLabel: 'Reason',
    submitLabel: 'Reject request',
    collectionName: 'memberships',
    field: 'rejectReason',
    findResult: async app => {
      await openManagement(app);
      await app.findByText('Nobody is waiting');
    },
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
