import { seedBlock, seedComplex, seedManager, seedResident } from '../support/builders';
import { seedPost, seedReply } from '../support/community';
import { seedConversation, seedMessage } from '../support/conversations';
import { readDocument } from '../support/documents';
import { launchApp } from '../support/launchApp';
import { seedConversationReport, seedReport } from '../support/moderation';

let complex;
let author;
let resident;
let manager;

beforeEach(async () => {
  complex = await seedComplex();
  [author, resident, manager] = await Promise.all([
    seedResident(complex, { displayName: 'Sam Ortiz' }),
    seedResident(complex, { displayName: 'Li Wei' }),
    seedManager(complex),
  ]);
});

async function openQueue() {
  const app = await launchApp(manager);
  await app.press(/^Management/);
  await app.press(/^Reports/, 'radio');
  return app;
}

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
  await seedReport(resident, await seedPost(author, { text: 'Buy now' }));
  const app = await launchApp(manager);

  await app.press(/^Notifications/);
  await app.press(/Reported post to review/);

  expect(await app.findByText('As reported')).toBeOnTheScreen();
});

describe('for a manager who has blocked the author', () => {
  beforeEach(() => seedBlock(manager, author));

  it('opens the reported post', async () => {
    await seedReport(resident, await seedPost(author));
    const app = await openQueue();

    await app.press('Open the reported post');

    expect(await app.findByLabelText("Options for Sam Ortiz's post")).toBeOnTheScreen();
  });

  it('opens the reported reply', async () => {
    const reply = await seedReply(author, await seedPost(resident));
    await seedReport(resident, reply, { targetType: 'reply', postId: reply.postId });
    const app = await openQueue();

    await app.press('Open the reported reply');

    expect(await app.findByLabelText("Options for Sam Ortiz's reply")).toBeOnTheScreen();
  });
});
