import { seedBlock, seedComplex, seedManager, seedResident } from '../support/builders';
import { seedPost, seedReply } from '../support/community';
import { findDocuments, readDocument } from '../support/documents';
import { launchApp } from '../support/launchApp';
import { launchFeed } from '../support/launchFeed';
import { seedReport } from '../support/moderation';

let complex;
let author;
let resident;

beforeEach(async () => {
  complex = await seedComplex();
  [author, resident] = await Promise.all([
    seedResident(complex, { displayName: 'Sam Ortiz' }),
    seedResident(complex, { displayName: 'Li Wei' }),
  ]);
});

async function openPostMenu(member) {
  const app = await launchFeed(member);
  await app.press("Options for Sam Ortiz's post");
  return app;
}

describe("the menu of a neighbor's post", () => {
  let post;
  beforeEach(async () => {
    post = await seedPost(author, { text: 'Buy now' });
  });

  it('sends a report with its reason and details', async () => {
    const app = await openPostMenu(resident);

    await app.press('Report');
    await app.press('Harassment', 'radio');
    await app.fill('Details', ' Every day. ');
    await app.press('Send report');

    await app.findByText('Report sent to the office');
    expect(await findDocuments('reports', { targetId: post.id })).toMatchObject([
      { reason: 'harassment', note: 'Every day.' },
    ]);
  });

  it('asks for a missing reason', async () => {
    const app = await openPostMenu(resident);

    await app.press('Report');
    await app.press('Send report');

    expect(await app.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('tells a resident who has already reported it', async () => {
    await seedReport(resident, post);
    const app = await openPostMenu(resident);

    await app.press('Report');
    await app.press('Spam or scam', 'radio');
    await app.press('Send report');

    expect(await app.findByText("You've already reported this")).toBeOnTheScreen();
  });

  it("blocks the author, which removes the author's post from the feed", async () => {
    const app = await openPostMenu(resident);

    await app.press(/^Block.*Sam Ortiz/);
    await app.press('Block neighbor');

    await app.findByText('Neighbor blocked');
    await app.waitForAbsence('Buy now');
  });

  it('does not offer Hide to a resident', async () => {
    const app = await openPostMenu(resident);

    await app.findByRole('button', { name: 'Report' });

    expect(app.queryByRole('button', { name: 'Hide' })).toBeNull();
  });

  it('lets a manager hide it, which its author sees', async () => {
    const authorApp = await launchFeed(author);
    const app = await openPostMenu(await seedManager(complex));

    await app.press('Hide');
    await app.press('Hide from neighbors');

    expect(await authorApp.findByText(/^Removed by management/)).toBeOnTheScreen();
  });
});

it.each([
  ['staff', 'Test Manager', () => seedManager(complex)],
  ['a former resident', 'Former resident', () => seedResident(complex, { status: 'removed' })],
])('does not offer to block %s', async (_description, name, seedAuthor) => {
  await seedPost(await seedAuthor());
  const app = await launchFeed(resident);

  await app.press(`Options for ${name}'s post`);
  await app.findByRole('button', { name: 'Report' });

  expect(app.queryByRole('button', { name: /^Block/ })).toBeNull();
});

it('lets a manager restore a removed post', async () => {
  const post = await seedPost(author, { hidden: true, isRemoved: true });
  const app = await openPostMenu(await seedManager(complex));

  await app.press('Restore');
  await app.press('Show again');

  await app.findByText('Visible to neighbors again');
  expect(await readDocument(`posts/${post.id}`)).toMatchObject({ hidden: false });
});

it('lets a manager remove a post that is under review', async () => {
  await seedPost(author, { hidden: true });
  const app = await openPostMenu(await seedManager(complex));

  await app.press('Keep hidden');
  await app.press('Hide from neighbors');

  expect(await app.findByText(/^Removed by management/)).toBeOnTheScreen();
});

it('does not offer Hide for a removed post', async () => {
  await seedPost(author, { hidden: true, isRemoved: true });
  const app = await openPostMenu(await seedManager(complex));

  await app.findByRole('button', { name: 'Restore' });

  expect(app.queryByRole('button', { name: /^(Hide|Keep hidden)$/ })).toBeNull();
});

describe('a thread, for a resident who blocks an author', () => {
  async function openThread() {
    const app = await launchFeed(resident);
    await app.press(/^Open .*'s post/);
    await app.findByText('Test reply');
    return app;
  }

  it("omits the author's reply", async () => {
    await seedReply(author, await seedPost(resident));
    const app = await openThread();

    await seedBlock(resident, author);

    expect(await app.findByText('No replies yet')).toBeOnTheScreen();
  });

  it("replaces the author's post with the reason", async () => {
    await seedReply(resident, await seedPost(author));
    const app = await openThread();

    await seedBlock(resident, author);

    expect(await app.findByText(/from a neighbor you have blocked/)).toBeOnTheScreen();
  });
});

describe('Blocked neighbors', () => {
  it('unblocks a neighbor', async () => {
    await seedBlock(resident, author);
    const app = await launchApp(resident);
    await app.press('Profile');
    await app.press('Blocked neighbors');

    await app.press('Unblock Sam Ortiz');
    await app.press('Unblock neighbor');

    await app.findByText('Neighbor unblocked');
    expect(await findDocuments('blocks', { blockerId: resident.userId })).toEqual([]);
  });
});
