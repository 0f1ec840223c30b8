import { seedComplex, seedResident } from './builders';
import { seedConversation } from './conversations';
import { launchApp } from './launchApp';
import { seedListing } from './marketplace';

/** Maria Buyer, and Daniel Seller with his listing "Red bike". */
export async function seedBikeListing() {
  const complex = await seedComplex();
  const buyer = await seedResident(complex, { displayName: 'Maria Buyer' });
  const seller = await seedResident(complex, { displayName: 'Daniel Seller' });
  return { buyer, seller, listing: await seedListing(seller, { title: 'Red bike' }) };
}

/** Adds their conversation about the listing, without messages. */
export async function seedBikeConversation() {
  const { buyer, seller, listing } = await seedBikeListing();
  const subject = { subjectId: listing.id, subjectTitle: listing.title };
  return { buyer, seller, listing, conversation: await seedConversation(buyer, seller, subject) };
}

export async function openThread(app, rowName = /Red bike/) {
  await app.press(/^Conversations/);
  await app.press(rowName);
  await app.findByRole('button', { name: 'Conversation options' });
  return app;
}

export async function launchInThread(member) {
  return openThread(await launchApp(member));
}

export async function sendMessage(app, text) {
  await app.fill('Message', text);
  await app.press('Send');
}
