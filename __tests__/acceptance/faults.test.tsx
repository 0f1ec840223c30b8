import { within } from '@testing-library/react-native/pure';
import { Modal } from 'react-native';
import { createId } from '../../src/domain/ids';
import { OFFLINE_MESSAGE } from '../../src/presentation/errorMessages';
import { seedAnnouncement } from '../support/builders';
import { seedPost } from '../support/community';
import { findDocuments } from '../support/documents';
import { startFaultProxy } from '../support/faultProxy';
import { launchApp } from '../support/launchApp';
import { seedPopulatedComplex } from '../support/populatedComplex';
import { waitUntil } from '../support/waitUntil';

let complex;

beforeEach(async () => {
  complex = await seedPopulatedComplex();
});

async function openCommunity(app) {
  await app.press('Community', 'tab');
  return app.findByText('Piano tuner?');
}

it.each([
  ['truncated JSON', '{"rows":[{"id'],
  ['values of another shape', '[{"id":7},null]'],
  ['null', 'null'],
])('opens a feed when the storage holds %s', async (_description, corruptValue) => {
  const app = await launchApp(complex.resident);
  await openCommunity(app);
  const { storedEntries } = app.device;
  const userKeys = [...storedEntries.keys()].filter(key => key.includes(':user:'));
  userKeys.forEach(key => storedEntries.set(key, corruptValue));

  const restarted = await app.restart();

  expect(await openCommunity(restarted)).toBeOnTheScreen();
});

it('opens a feed when the storage is full', async () => {
  const app = await launchApp(complex.resident);
  app.device.storage.setItem = () => Promise.reject(new Error('database or disk is full'));

  expect(await openCommunity(app)).toBeOnTheScreen();
});

it('shows the rest of a feed that has a malformed document', async () => {
  await seedPost(complex.neighbor, { category: 'unknown', imageUrls: 7 });

  expect(await openCommunity(await launchApp(complex.resident))).toBeOnTheScreen();
});

it('offers a way back from a screen that throws', async () => {
  // React logs the error that the boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await seedAnnouncement(complex.manager, { title: 'Photos', imageUrls: ['cover', 'invalid'] });
  const getImageSource = url => {
    if (url === 'invalid') {
      throw new Error(`Simulated failure: url=${url}`);
    }
    return null;
  };
  const app = await launchApp(complex.resident, { mediaStore: { getImageSource } });

  await app.press(/Photos/);
  await app.press('Go back');

  expect(await app.findByText('Window cleaning')).toBeOnTheScreen();
  consoleError.mockRestore();
});

describe('a form whose request fails', () => {
  let proxy;
  let app;

  async function publishAnnouncement(title) {
    await app.fill('Title', title);
    await app.fill('Message', 'Details follow.');
    await app.press('Publish');
  }

  async function leaveDuringRequest() {
    const title = createId();
    proxy.delayResponsesAfter(title);
    await publishAnnouncement(title);
    await waitUntil(async () => (await findDocuments('announcements', { title })).length > 0);
    await app.press('Close');
  }

  beforeEach(async () => {
    proxy = await startFaultProxy();
    app = await launchApp(complex.manager, { ports: proxy.ports });
    await app.findByText('Window cleaning');
    await app.press('New announcement');
  });

  it('is not sent when the connection returns', async () => {
    proxy.cutConnection();
    await publishAnnouncement('Unsent');
    await app.findByText(OFFLINE_MESSAGE);
    await app.findByRole('button', { name: 'Publish', busy: false });

    proxy.restoreConnection();
    await app.press('Close');
    // Firestore sends queued writes in order, so this read receipt would follow the announcement.
    await app.press(/Window cleaning/);
    const filters = { userId: complex.manager.userId };
    await waitUntil(async () => (await findDocuments('announcementReads', filters)).length > 0);

    expect(await findDocuments('announcements', { title: 'Unsent' })).toEqual([]);
  });

  it('reports the failure after the user has left it', async () => {
    await leaveDuringRequest();

    proxy.cutConnection();

    expect(await app.findByText(/couldn't reach the server/)).toBeOnTheScreen();
  });

  it('reports the failure above a sheet that the user has opened since', async () => {
    await leaveDuringRequest();
    await app.press(/Window cleaning/);
    await app.press('Announcement options');
    await app.findByText('Make a correction');

    proxy.cutConnection();

    const sheet = within(app.UNSAFE_getByType(Modal));
    expect(await sheet.findByText(/couldn't reach the server/)).toBeOnTheScreen();
  });
});

it('stays on the screen that the user opened during a slow deletion', async () => {
  const proxy = await startFaultProxy();
  const app = await launchApp(complex.manager, { ports: proxy.ports });
  await app.press(/Window cleaning/);
  await app.press('Announcement options');
  await app.press('Delete');
  proxy.delayResponsesAfter('deleteAnnouncement');
  await app.press('Delete announcement');
  await app.press('Close sheet');
  await app.press('Back');
  await app.press('New announcement');

  proxy.restoreConnection();
  await app.findByText('Announcement deleted');

  expect(app.getByRole('button', { name: 'Publish' })).toBeOnTheScreen();
});
