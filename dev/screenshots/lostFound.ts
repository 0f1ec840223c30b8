import { TEST_LOGINS } from '../testLogins';
import type { Scene } from './scene';

export const lostFoundScenes: Scene[] = [
  {
    email: TEST_LOGINS.resident.email,
    run: async (phone, capture) => {
      await phone.press('Lost & Found', 'tab');
      await phone.waitForText('Miso');
      await capture('lost');
      await phone.press(/^My grandmother/);
      await capture('detail-long');
      await phone.press('Back');
      await phone.press('Found', 'radio');
      await phone.press(/^Keys on a ring/);
      await capture('detail');
      await phone.press('Back');
      await phone.press('Mine', 'radio');
      await phone.waitForText('Wool scarf');
      await capture('mine');
      await phone.press(/^Wool scarf/);
      await capture('own-resolved');
      await phone.press('Back');
      await phone.press(/^Reading glasses/);
      await phone.press('Options');
      await capture('own-options');
      await phone.press('Edit item');
      await capture('edit');
      await phone.press('Close');
      await phone.press('Options');
      await phone.press('Delete item');
      await capture('delete');
    },
  },
  {
    email: TEST_LOGINS.manager.email,
    run: async (phone, capture) => {
      await phone.press('Lost & Found', 'tab');
      await phone.press('Mine', 'radio');
      await phone.waitForText("You haven't reported anything");
      await capture('empty');
      await phone.press('Found', 'radio');
      await phone.waitForText('Keys on a ring');
      await capture('found');
      await phone.press('Report a found item');
      await phone.press('Post item');
      await capture('form-errors');
    },
  },
  {
    email: 'sam@example.com',
    run: async (phone, capture) => {
      await phone.press('Lost & Found', 'tab');
      await phone.waitForText('Miso');
      await phone.setOffline(true);
      await capture('offline');
      await phone.press('Found', 'radio');
      await phone.waitForText('Try again');
      await capture('offline-not-saved');
    },
  },
];
