import type { ServerContext } from '../../functions/src/core/context';
import { DAILY_LIMITS } from '../../src/domain/dailyLimits';
import { getCalendarDate } from '../../src/domain/time';
import type { PreviewPhone } from '../automation/previewPhone';
import { connectToEmulators } from '../emulatorServer';
import { writeDemoDocument } from '../seed/demoContext';
import { TEST_LOGINS } from '../testLogins';
import { holdQueries } from './holdQueries';
import type { Scene } from './scene';

const UNUSUAL_TEXT = `<b>hi</b> 👋🏽 مرحبا بالجيران\n${'Sooo'.padEnd(300, 'o')}`;

async function changeDemoData(change: (context: ServerContext) => Promise<unknown>): Promise<void> {
  const context = connectToEmulators();
  await change(context);
  await context.firestore.terminate();
}

async function exhaustDailyLimit(context: ServerContext, userId: string): Promise<void> {
  const date = getCalendarDate(Date.now(), 'America/New_York');
  const counter = { userId, count: DAILY_LIMITS.publications };
  await writeDemoDocument(context, `dailyCounters/${userId}_publications_${date}`, counter);
}

async function openFeed(phone: PreviewPhone): Promise<void> {
  await phone.press('Community', 'tab');
  await phone.waitForText('Daniel Okafor');
}

export const communityScenes: Scene[] = [
  {
    email: TEST_LOGINS.resident.email,
    run: async (phone, capture) => {
      await openFeed(phone);
      await capture('feed');
      await phone.press(/^Open Daniel Okafor's post/);
      await phone.waitForText('front desk');
      await capture('thread');
      await phone.fill('Write a reply', 'Count on us, @ma');
      await phone.getControl(/^Mention Marcus/).waitFor();
      await capture('reply-suggestions');
      await phone.press('Close suggestions');
      await phone.press("Options for María García's reply");
      await capture('own-menu');
      await phone.press(/^Edit reply/);
      await capture('edit-reply');
      await phone.press('Close');
      await phone.press(/^Daniel Okafor/);
      await capture('resident-card');
      await phone.press('Close sheet');
      await phone.setOffline(true);
      await capture('thread-offline');
    },
  },
  {
    email: 'maximiliana@example.com',
    run: async (phone, capture) => {
      await openFeed(phone);
      await phone.press('New post');
      await phone.press('Post');
      await capture('composer-error');
      await phone.fill('Your post', 'Thank you @ren');
      await phone.getControl(/^Mention Renée/).waitFor();
      await capture('composer-suggestions');
      await phone.press(/^Mention Renée/);
      await phone.page.keyboard.type('for the tarts!');
      await phone.addPhoto('pie');
      await changeDemoData(context => exhaustDailyLimit(context, 'maximiliana'));
      await phone.press('Post');
      await phone.waitForText('Daily limit reached');
      await capture('daily-limit');
      await phone.press('Close');
      await phone.press('New post');
      await capture('restored-draft');
      await phone.press('Close');
      await phone.press('Recommendations', 'radio');
      await phone.press(/^Open Maximiliana/);
      await capture('long-post');
      await phone.press(/^Options for Maximiliana/);
      await phone.press('Delete post');
      await capture('delete-confirmation');
    },
  },
  {
    email: 'sam@example.com',
    run: async (phone, capture) => {
      await openFeed(phone);
      await phone.press('General', 'radio');
      await phone.waitForText('crypto club');
      await capture('under-review');
      await changeDemoData(async ({ firestore }) => {
        const template = await firestore.doc('posts/bookSwap').get();
        const changes = { authorId: 'maximiliana', text: UNUSUAL_TEXT, createdAt: new Date() };
        await firestore.doc('posts/unusualText').set({ ...template.data(), ...changes });
      });
      await phone.getControl('1 new post').waitFor();
      await capture('new-post-pill');
      await phone.press('1 new post');
      await capture('unusual-text');
      await phone.press(/^Open Maximiliana/);
      await changeDemoData(({ firestore }) => firestore.doc('posts/unusualText').delete());
      await phone.waitForText('No longer available');
      await capture('unavailable');
    },
  },
  {
    email: 'noor@example.com',
    run: async (phone, capture) => {
      await openFeed(phone);
      await phone.press('Safety', 'radio');
      await phone.press("Options for Li Wei's post");
      await capture('neighbor-menu');
      await phone.press(/^Block /);
      await phone.press('Block neighbor');
      await phone.waitForText('Nothing in Safety yet');
      await capture('empty');
    },
  },
  {
    email: TEST_LOGINS.resident.email,
    run: async (phone, capture) => {
      await openFeed(phone);
      await holdQueries(phone);
      await phone.press('Questions', 'radio');
      await capture('feed-loading');
      await phone.getControl('Try again').waitFor();
      await capture('feed-error');
    },
  },
  {
    email: TEST_LOGINS.resident.email,
    run: async (phone, capture) => {
      await openFeed(phone);
      await holdQueries(phone);
      await phone.press(/^Open Daniel Okafor's post/);
      await capture('thread-loading');
      await phone.getControl('Try again').waitFor();
      await capture('thread-error');
    },
  },
];
