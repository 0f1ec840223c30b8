import * as functionCalls from '../../src/data/callFunction';
import { DAILY_LIMITS } from '../../src/domain/dailyLimits';
import { AppError } from '../../src/domain/errors';
import { POST_LIMITS } from '../../src/domain/post';
import { OFFLINE_MESSAGE } from '../../src/presentation/errorMessages';
import { seedComplex, seedResident } from '../support/builders';
import { seedPost, seedPublicationCount, seedReply } from '../support/community';
import { findDocuments } from '../support/documents';
import { launchFeed } from '../support/launchFeed';
import { waitUntil } from '../support/waitUntil';

let complex;
let author;

beforeEach(async () => {
  complex = await seedComplex();
  author = await seedResident(complex, { displayName: 'Ana Silva' });
});
afterEach(() => jest.restoreAllMocks());

function findInComplex(collectionName) {
  return findDocuments(collectionName, { complexId: complex.complexId });
}

async function writePost(text) {
  const app = await launchFeed(author);
  await app.press('New post');
  await app.fill('Your post', text);
  return app;
}

async function openThread() {
  const app = await launchFeed(author);
  await app.press(/^Open Ana Silva's post/);
  return app;
}

describe('a new post', () => {
  it('is refused when it is blank', async () => {
    const app = await writePost(' \n ');

    await app.press('Post');

    expect(await app.findByText('Write something to post.')).toBeOnTheScreen();
  });

  it('is shown as typed', async () => {
    const app = await writePost('<b>hi</b> 👋🏽 مرحبا');

    await app.press('Post');

    expect(await app.findByText('<b>hi</b> 👋🏽 مرحبا')).toBeOnTheScreen();
  });

  it('mentions a name typed in full, with the suggestions closed', async () => {
    await seedResident(complex, { displayName: 'Li Wei' });
    const app = await writePost('Thanks @li wei');

    await app.press('Close suggestions');
    await app.press('Post');

    expect(await app.findByRole('link', { name: '@Li Wei' })).toBeOnTheScreen();
  });

  it('is restored after a restart', async () => {
    const firstRun = await writePost('Half a thought');
    await firstRun.findByText('Draft saved');

    const app = await firstRun.restart();
    await app.press('Community', 'tab');
    await app.press('New post');

    expect(await app.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('is kept when the daily limit refuses it', async () => {
    await seedPublicationCount(author, DAILY_LIMITS.publications);
    const app = await writePost('One too many');

    await app.press('Post');
    await app.findByText(/^Daily limit reached/);

    expect(app.getByDisplayValue('One too many')).toBeOnTheScreen();
  });

  it('is stored once when it is retried after a lost response', async () => {
    const app = await writePost('Only once');
    const { callFunction } = functionCalls;
    jest.spyOn(functionCalls, 'callFunction').mockImplementationOnce(async (...parameters) => {
      await callFunction(...parameters);
      throw new AppError('unavailable', 'The test dropped the response');
    });

    await app.press('Post');
    await app.findByText(/couldn't reach the server/);
    await app.press('Post');
    await app.findByText('Posted in General');

    expect(await findInComplex('posts')).toHaveLength(1);
  });
});

it('marks an edited post', async () => {
  await seedPost(author);
  const app = await launchFeed(author);

  await app.press("Options for Ana Silva's post");
  await app.press(/^Edit post/);
  await app.fill('Your post', 'Corrected');
  await app.press('Save changes');

  expect(await app.findByText(/· Edited$/)).toBeOnTheScreen();
});

it('says so when the edit window has ended during an edit', async () => {
  await seedPost(author);
  const app = await launchFeed(author);
  await app.press("Options for Ana Silva's post");
  await app.press(/^Edit post/);
  await app.fill('Your post', 'Corrected');
  const { clock } = app.client;
  jest.spyOn(clock, 'getNow').mockReturnValue(clock.getNow() + POST_LIMITS.editWindowMs);

  await app.press('Save changes');

  expect(await app.findByText('The 24 hours for editing have passed.')).toBeOnTheScreen();
});

it("deletes a post's photo with the post", async () => {
  const app = await writePost('With a photo');
  await app.press('Add photo from library');
  await app.findByRole('button', { name: 'Remove photo 1' });
  await app.press('Post');
  await waitUntil(async () => (await findInComplex('media'))[0]?.expiresAt === null);

  await app.press("Options for Ana Silva's post");
  await app.press('Delete post');
  await app.press('Delete');

  await waitUntil(async () => (await findInComplex('media')).length === 0);
});

describe('a thread', () => {
  let post;

  beforeEach(async () => {
    post = await seedPost(author);
  });

  it('shows a sent reply and empties the composer', async () => {
    const app = await openThread();

    await app.fill('Write a reply', 'Found it');
    await app.press('Send');

    expect(await app.findByText('Found it')).toBeOnTheScreen();
    expect(await app.findByDisplayValue('')).toBeOnTheScreen();
  });

  it('keeps a reply that cannot be sent offline', async () => {
    const app = await openThread();
    await app.fill('Write a reply', 'From the elevator');

    app.device.network.setConnected(false);
    await app.findByText(OFFLINE_MESSAGE);

    expect(app.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(app.getByDisplayValue('From the elevator')).toBeOnTheScreen();
  });

  it('shows an edited reply', async () => {
    await seedReply(author, post);
    const app = await openThread();

    await app.press("Options for Ana Silva's reply");
    await app.press(/^Edit reply/);
    await app.fill('Your reply', 'Corrected');
    await app.press('Save changes');

    expect(await app.findByText('Corrected')).toBeOnTheScreen();
  });

  it("removes the author's reply when they delete it", async () => {
    await seedReply(author, post);
    const app = await openThread();

    await app.press("Options for Ana Silva's reply");
    await app.press('Delete reply');
    await app.press('Delete');

    expect(await app.findByText('No replies yet')).toBeOnTheScreen();
  });
});
