import { seedAnnouncement } from '../support/builders';
import { seedPost } from '../support/community';
import { launchApp } from '../support/launchApp';
import { seedPopulatedComplex } from '../support/populatedComplex';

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
