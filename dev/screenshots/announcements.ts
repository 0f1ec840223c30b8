import { TEST_LOGINS } from '../testLogins';
import type { Scene } from './scene';

export const announcementScenes: Scene[] = [
  {
    email: TEST_LOGINS.resident.email,
    deny: 'notifications',
    run: async (phone, capture) => {
      await phone.waitForText('Water off');
      await capture('list');
      await phone.press(/The pool reopens/);
      await capture('detail');
      await phone.press('Open photo 2 of 2');
      await capture('photo-viewer');
      await phone.press('Close photo');
      await phone.press('Back');
      await phone.press(/^Notifications/);
      await capture('notifications');
      await phone.press('Back');
      await phone.setOffline(true);
      await capture('offline');
    },
  },
  {
    email: 'li@example.com',
    run: async (phone, capture) => {
      await phone.getControl(/^Urgent alert/).waitFor();
      await capture('urgent-banner');
      await phone.press(/^Urgent alert/);
      await capture('urgent-detail');
    },
  },
  {
    email: TEST_LOGINS.manager.email,
    deny: 'camera',
    run: async (phone, capture) => {
      await phone.waitForText('Water off');
      await capture('manager-list');
      await phone.press('New announcement');
      await phone.press('Publish');
      await capture('form-errors');
      await phone.fill('Title', 'Garage closed tonight');
      await phone.fill('Message', 'Please move your car by 8 PM.');
      await phone.press('Urgent', 'radio');
      await phone.press('Tower B', 'checkbox');
      await phone.addPhoto('construction');
      await phone.press('Add photo from camera');
      await capture('form-camera-denied');
      await phone.press('Publish');
      await phone.waitForText('Nobody can silence it');
      await capture('form-confirmation');
    },
  },
];
