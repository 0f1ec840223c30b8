import { seedMessage } from '../support/conversations';
import { findDocuments } from '../support/documents';
import { launchApp } from '../support/launchApp';
import {
  launchInThread,
  openThread,
  seedBikeConversation,
  sendMessage,
} from '../support/launchConversation';
import { firestore } from '../support/server';

let buyer;
let seller;
let listing;
let conversation;

beforeEach(async () => {
  ({ buyer, seller, listing, conversation } = await seedBikeConversation());
  await seedMessage(conversation, seller, { text: 'Pay me first' });
});

it.each([
  ['withdrawn', reference => reference.update({ status: 'withdrawn' }), /Withdrawn$/],
  ['deleted', reference => reference.delete(), /No longer available$/],
])('continues a thread whose listing is %s', async (_state, changeListing, subjectLabel) => {
  await changeListing(firestore.doc(`listings/${listing.id}`));
  const app = await launchInThread(buyer);

  await sendMessage(app, 'Still there?');

  expect(await app.findByLabelText(/^You wrote: Still there\?, \d/)).toBeOnTheScreen();
  expect(await app.findByRole('button', { name: subjectLabel })).toBeOnTheScreen();
});

it("keeps a thread readable after the other person's account is gone", async () => {
  await firestore.doc(`memberships/${seller.userId}`).delete();
  await firestore.doc(`residentProfiles/${seller.userId}`).delete();

  const app = await openThread(await launchApp(buyer), /Former resident/);

  expect(await app.findByLabelText(/^They wrote: Pay me first/)).toBeOnTheScreen();
  expect(app.queryByLabelText('Message')).toBeNull();
});

it("stops a blocked participant's messages", async () => {
  const buyerApp = await launchInThread(buyer);
  const sellerApp = await launchInThread(seller);
  await buyerApp.press('Conversation options');
  await buyerApp.press(/^Block/);
  await buyerApp.press('Block neighbor');
  await buyerApp.findByText('Neighbor blocked');

  await sendMessage(sellerApp, 'Hello?');

  expect(await sellerApp.findByText("This couldn't be delivered.")).toBeOnTheScreen();
  expect(await findDocuments('messages', { conversationId: conversation.id })).toHaveLength(1);
});

describe('a report', () => {
  let app;

  beforeEach(async () => {
    await seedMessage(conversation, buyer, { text: 'My door code is private' });
    app = await launchInThread(buyer);
    await app.press('Conversation options');
    await app.press(/^Report/);
    await app.press(/Pay me first/, 'checkbox');
    await app.press('Continue with 1 message');
  });

  async function sendReport() {
    await app.press('Spam or scam', 'radio');
    await app.press('Send report');
    await app.findByText('Report sent to the office');
  }

  it('attaches only the chosen messages', async () => {
    await sendReport();

    const [report] = await findDocuments('reports', { targetId: conversation.id });
    expect(report.evidence.messages.map(message => message.text)).toEqual(['Pay me first']);
  });

  it('returns to the thread once it is sent', async () => {
    await sendReport();

    expect(await app.findByRole('button', { name: 'Conversation options' })).toBeOnTheScreen();
  });

  it('keeps the chosen messages when its sheet is closed', async () => {
    await app.press('Close sheet');

    expect(await app.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  });
});
