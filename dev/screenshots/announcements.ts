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
    email: TEST_LOGINS.manager.email,
    run: async (phone, capture) => {
      await phone.press(/The pool reopens/);
      await phone.setOffline(true);
      await phone.press('Announcement options');
      await phone.press(/^(Pin|Unpin)/);
      await phone.press('Announcement options');
      await capture('failure-over-sheet');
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
  {
    email: TEST_LOGINS.manager.email,
    run: async (phone, capture) => {
      await phone.press(/^Urgent · Water off/);
      await phone.waitForText('Read by');
      await capture('alert-reach');
      await phone.press(/^Remind/);
      await capture('reminder-confirmation');
      await phone.press('Cancel');
      await phone.press('Mark as resolved');
      await capture('resolution-form');
      await phone.press('Close sheet');
      await phone.press('Announcement options');
      await capture('options');
      await phone.press('Make a correction');
      await capture('correction-form');
      await phone.press('Close');
      await phone.press('Announcement options');
      await phone.press('Delete');
      await capture('deletion-confirmation');
      await phone.press('Cancel');
      await phone.press('Back');
      await phone.press(/^Resolved · Elevators/);
      await phone.waitForText('Read by');
      await capture('resolved-reach');
      await phone.press(/^Tower D/);
      await phone.waitForText('Nobody here');
      await capture('unread-units');
      await phone.press('Back');
      await phone.press(/^Tower A/);
      await phone.waitForText('Someone else');
      await capture('unread-units-partial');
      await phone.press('Back');
      await phone.press(/^Tower B/);
      await phone.getControl('Call Daniel Okafor').waitFor();
      await capture('unread-units-call');
      await phone.press('Back');
      await phone.press(/^Tower C/);
      await phone.waitForText('Everyone has read it');
      await capture('unread-units-empty');
    },
  },
  {
    email: TEST_LOGINS.manager.email,
    run: async (phone, capture) => {
      // The read counts are aggregation queries, which time out while they are unanswered.
      await phone.page.route(/runAggregationQuery/, () => {});
      await phone.press(/^Resolved · Elevators/);
      await capture('reach-loading');
      await phone.waitForText("The read counts didn't load");
      await capture('reach-error');
    },
  },
];
