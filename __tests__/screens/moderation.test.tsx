import { seedBlock, seedComplex, seedManager, seedResident } from '../support/builders';
import { seedPost } from '../support/community';
import { seedConversation, seedMessage } from '../support/conversations';
import { findDocuments, readDocument } from '../support/documents';
import { launchApp } from '../support/launchApp';
import { launchFeed } from '../support/launchFeed';
import { seedConversationReport, seedReport } from '../support/moderation';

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

async function openQueue() {
  const app = await launchApp(await seedManager(complex));
  await app.press(/^Management/);
  await app.press(/^Reports/, 'radio');
  return app;
}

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

    await app.press('Block');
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

  expect(app.queryByRole('button', { name: 'Block' })).toBeNull();
});

it('lets a manager restore a removed post', async () => {
  const post = await seedPost(author, { hidden: true, isRemoved: true });
  const app = await openPostMenu(await seedManager(complex));

  await app.press('Restore');
  await app.press('Show again');

  await app.findByText('Visible to neighbors again');
  expect(await readDocument(`posts/${post.id}`)).toMatchObject({ hidden: false });
});

describe('the report queue', () => {
  it('groups the reports on one target', async () => {
    const post = await seedPost(author, { text: 'Buy now' });
    await seedReport(resident, post);
    await seedReport(await seedResident(complex), post);

    const app = await openQueue();

    expect(await app.findByText('2 reports')).toBeOnTheScreen();
    expect(app.getAllByText('Buy now')).toHaveLength(1);
  });

  it('shows each version that was reported', async () => {
    const post = await seedPost(author, { text: 'Edited' });
    await seedReport(resident, { ...post, text: 'Original' });
    await seedReport(await seedResident(complex), post);

    const app = await openQueue();

    expect(await app.findByText('Original')).toBeOnTheScreen();
    expect(await app.findByText('Edited')).toBeOnTheScreen();
  });

  it('names a mentioned resident', async () => {
    const evidence = { mentionUserIds: [resident.userId] };
    await seedReport(resident, await seedPost(author), { evidence });

    const app = await openQueue();

    expect(await app.findByText('Mentions Li Wei')).toBeOnTheScreen();
  });

  it('removes the content on Hide', async () => {
    const post = await seedPost(author);
    await seedReport(resident, post);
    const app = await openQueue();

    await app.press("Hide Sam Ortiz's post");
    await app.press('Hide from neighbors');

    await app.findByText('Nothing to review');
    expect(await readDocument(`posts/${post.id}`)).toMatchObject({ isRemoved: true });
  });

  it('restores the content on Dismiss', async () => {
    const post = await seedPost(author, { hidden: true });
    await seedReport(resident, post);
    const app = await openQueue();

    await app.press("Dismiss reports on Sam Ortiz's post");
    await app.press('Dismiss reports');

    await app.findByText('Nothing to review');
    expect(await readDocument(`posts/${post.id}`)).toMatchObject({ hidden: false });
  });

  it('closes the report on a conversation as handled', async () => {
    const conversation = await seedConversation(resident, author);
    const message = await seedMessage(conversation, author, { text: 'Pay first' });
    await seedConversationReport(resident, conversation, [message]);
    const app = await openQueue();
    await app.findByText('Pay first');

    await app.press("Mark Sam Ortiz's conversation as handled");
    await app.press('Mark as handled');

    expect(await app.findByText('Nothing to review')).toBeOnTheScreen();
  });

  it("opens from a manager's notification", async () => {
    const manager = await seedManager(complex);
    await seedReport(resident, await seedPost(author, { text: 'Buy now' }));
    const app = await launchApp(manager);

    await app.press(/^Notifications/);
    await app.press(/Reported post to review/);

    expect(await app.findByText('As reported')).toBeOnTheScreen();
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
