import type { PreviewPhone } from '../automation/previewPhone';
import { TEST_LOGINS } from '../testLogins';
import { holdQueries } from './holdQueries';
import type { Scene } from './scene';

async function openBlockedNeighbors(phone: PreviewPhone): Promise<void> {
  await phone.press('Profile');
  await phone.press('Blocked neighbors');
}

async function openQueue(phone: PreviewPhone): Promise<void> {
  await phone.press(/^Management/);
  await phone.press(/^Reports/, 'radio');
}

export const moderationScenes: Scene[] = [
  {
    email: TEST_LOGINS.resident.email,
    run: async (phone, capture) => {
      await phone.press('Community', 'tab');
      await phone.press("Options for Daniel Okafor's post");
      await capture('content-actions');
      await phone.press('Report');
      await phone.press('Send report');
      await capture('report-form-error');
      await phone.press('Spam or scam', 'radio');
      await capture('report-form');
      await phone.press('Close sheet');
      await phone.press("Options for Daniel Okafor's post");
      await phone.press(/^Block /);
      await capture('block-confirmation');
      await phone.press('Cancel');
      await openBlockedNeighbors(phone);
      await phone.waitForText("You haven't blocked anyone");
      await capture('blocked-empty');
    },
  },
  {
    email: 'renee@example.com',
    run: async (phone, capture) => {
      await openBlockedNeighbors(phone);
      await phone.waitForText('Sam Ortiz');
      await capture('blocked');
    },
  },
  {
    email: TEST_LOGINS.manager.email,
    run: async (phone, capture) => {
      await holdQueries(phone, 'reports');
      await openQueue(phone);
      await capture('queue-loading');
      await phone.getControl('Try again').waitFor();
      await capture('queue-error');
    },
  },
  {
    email: TEST_LOGINS.manager.email,
    run: async (phone, capture) => {
      await openQueue(phone);
      await phone.waitForText('Priya Nair');
      await capture('queue');
      await phone.press('Open the reported post');
      await phone.waitForText('Under review');
      await capture('under-review');
      await phone.press("Options for Sam Ortiz's post");
      await capture('under-review-menu');
      await phone.press('Close sheet');
      await phone.press('Back');
      await phone.press(/^Hide Maximiliana/);
      await capture('hide-confirmation');
      await phone.press('Cancel');
      await capture('queue-listing');
      await phone.getControl(/as handled$/).scrollIntoViewIfNeeded();
      await capture('queue-conversation');
      await phone.press(/as handled$/);
      await phone.press('Mark as handled');
      await phone.press(/^Dismiss reports on Maximiliana/);
      await capture('dismiss-confirmation');
      await phone.press('Dismiss reports');
      await phone.press("Keep hidden Sam Ortiz's post");
      await phone.press('Hide from neighbors');
      await phone.waitForText('Nothing to review');
      await capture('queue-empty');
    },
  },
];
