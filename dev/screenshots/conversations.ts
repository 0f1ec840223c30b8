import type { PreviewPhone } from '../automation/previewPhone';
import { TEST_LOGINS } from '../testLogins';
import { holdQueries } from './holdQueries';
import type { Scene } from './scene';

async function sendMessage(phone: PreviewPhone, text: string): Promise<void> {
  await phone.fill('Message', text);
  await phone.press('Send');
}

export const conversationScenes: Scene[] = [
  {
    email: TEST_LOGINS.resident.email,
    run: async (phone, capture) => {
      await phone.press(/^Conversations/);
      await phone.waitForText(/Reserved · /);
      await capture('list');
      await phone.press(/Former resident/);
      await capture('former-resident');
      await phone.press('Back');
      await phone.press(/Maximiliana.*sofa/);
      await capture('long-texts');
      await phone.press('Conversation options');
      await capture('options');
      await phone.press(/^Report/);
      await phone.press(/Is it this model/, 'checkbox');
      await capture('report-picker');
      await phone.press('Continue with 1 message');
      await capture('report-form');
    },
  },
  {
    email: 'noor@example.com',
    run: async (phone, capture) => {
      await phone.press(/^Conversations/);
      await phone.press(/María García.*skates/);
      await phone.press(/^About Roller skates/);
      await capture('sold-listing');
      await phone.press('Back');
      await phone.press('Conversation options');
      await phone.press(/^Block/);
      await phone.press('Block neighbor');
      await phone.waitForText('Neighbor blocked');
      await capture('blocked');
    },
  },
  {
    // Follows the scene in which Noor blocks María.
    email: TEST_LOGINS.resident.email,
    run: async (phone, capture) => {
      await phone.press(/^Conversations/);
      await phone.press(/Noor Haddad.*skates/);
      await sendMessage(phone, 'I found the spare laces, if you want them.');
      await phone.waitForText("This couldn't be delivered.");
      await capture('refused');
      await phone.press('Back');
      await capture('list-not-sent');
      await phone.press(/Priya Nair.*Keys/);
      await capture('found-item-thread');
    },
  },
  {
    // Removes the block, so that later scenes start from the demo data.
    email: 'noor@example.com',
    run: async phone => {
      await phone.press('Profile');
      await phone.press('Blocked neighbors');
      await phone.press(/^Unblock María/);
      await phone.press('Unblock neighbor');
      await phone.waitForText('Neighbor unblocked');
    },
  },
  {
    email: TEST_LOGINS.resident.email,
    run: async (phone, capture) => {
      await phone.press(/^Conversations/);
      await phone.press(/Daniel Okafor.*bike/);
      await phone.waitForText('Perfect. 6:30?');
      await capture('thread');
      await phone.press(/^About Kids' bike/);
      await capture('reserved-listing');
      await phone.press('Back');
      // Reads continue, so the app is online and the write times out.
      await phone.page.route(/Firestore\/Write/, route => route.abort());
      await sendMessage(phone, 'I’ll bring cash.');
      await capture('sending');
      await phone.waitForText('Not sent. Tap to retry.');
      await capture('not-sent');
      await phone.fill('Message', 'And a pump, in case');
      await phone.setOffline(true);
      await capture('offline');
    },
  },
  {
    email: 'sam@example.com',
    run: async (phone, capture) => {
      await phone.press(/^Conversations/);
      await phone.waitForText('No conversations yet');
      await capture('empty-list');
      await phone.press('Browse the marketplace');
      await phone.press(/Film camera/);
      await phone.press('Message seller');
      await phone.waitForText('Say hello');
      await capture('empty-thread');
    },
  },
  {
    email: TEST_LOGINS.resident.email,
    run: async (phone, capture) => {
      await holdQueries(phone, 'conversations');
      await phone.press(/^Conversations/);
      await capture('list-loading');
      await phone.getControl('Try again').waitFor();
      await capture('list-error');
    },
  },
  {
    email: TEST_LOGINS.resident.email,
    run: async (phone, capture) => {
      await holdQueries(phone, 'messages');
      await phone.press(/^Conversations/);
      await phone.waitForText(/Reserved · /);
      await phone.press(/Daniel Okafor.*bike/);
      await capture('thread-loading');
      await phone.getControl('Try again').waitFor();
      await capture('thread-error');
    },
  },
];
