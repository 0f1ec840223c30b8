import { MINUTE_MS } from '../../src/domain/time';
import { openPhone } from '../support/browser';
import { seedComplex, seedResident } from '../support/builders';
import { seedConversation, seedMessage } from '../support/conversations';
import { waitUntil } from '../support/waitUntil';

const LONG_THREAD_LENGTH = 70;
const SHORT_THREAD_LENGTH = 6;
/** The part of a phone's screen that an open keyboard leaves. */
const KEYBOARD_VIEWPORT = { width: 390, height: 480 };

let buyer;
let seller;

beforeEach(async () => {
  const complex = await seedComplex();
  [buyer, seller] = await Promise.all([seedResident(complex), seedResident(complex)]);
});

/** Seeds "Message 0" and its successors, and resolves to the text of the newest. */
async function seedThread(messageCount) {
  const conversation = await seedConversation(buyer, seller, { subjectTitle: 'Red bike' });
  const startTime = Date.now() - messageCount * MINUTE_MS;
  await Promise.all(
    Array.from({ length: messageCount }, (_, index) =>
      seedMessage(conversation, buyer, {
        text: `Message ${index}`,
        createdAt: new Date(startTime + index * MINUTE_MS),
      }),
    ),
  );
  return `Message ${messageCount - 1}`;
}

async function openThread(member, newestText) {
  const phone = await openPhone(member);
  await phone.press(/^Conversations/);
  await phone.press(/Red bike/);
  await waitUntil(() => isInViewport(phone, newestText));
  return phone;
}

/** Whether a bubble with `text` is the topmost element at its own bottom edge. */
function isInViewport({ page }, text) {
  return page.getByLabel(new RegExp(`wrote: ${text},`)).evaluateAll(bubbles =>
    bubbles.some(bubble => {
      const { x, y, width, height } = bubble.getBoundingClientRect();
      return bubble.contains(bubble.ownerDocument.elementFromPoint(x + width / 2, y + height - 1));
    }),
  );
}

function scrollToFirstMessage(phone) {
  return waitUntil(async () => {
    await phone.page.mouse.move(195, 400);
    await phone.page.mouse.wheel(0, -500);
    return isInViewport(phone, 'Message 0');
  });
}

it('scrolls a new message into view for both participants', async () => {
  const newestText = await seedThread(LONG_THREAD_LENGTH);
  const buyerPhone = await openThread(buyer, newestText);
  const sellerPhone = await openThread(seller, newestText);

  await sellerPhone.fill('Message', 'See you at six');
  await sellerPhone.press('Send');
  await waitUntil(() => isInViewport(sellerPhone, 'See you at six'));
  await waitUntil(() => isInViewport(buyerPhone, 'See you at six'));

  expect([...buyerPhone.consoleErrors, ...sellerPhone.consoleErrors]).toEqual([]);
});

it('returns from the earliest page to the end on sending', async () => {
  const phone = await openThread(seller, await seedThread(LONG_THREAD_LENGTH));

  await scrollToFirstMessage(phone);
  await phone.fill('Message', 'See you at six');
  await phone.press('Send');

  expect(await waitUntil(() => isInViewport(phone, 'See you at six'))).toBe(true);
});

it.each([SHORT_THREAD_LENGTH, LONG_THREAD_LENGTH])(
  'keeps the newest of %i messages in view when the screen shrinks',
  async messageCount => {
    const newestText = await seedThread(messageCount);
    const phone = await openThread(seller, newestText);

    await phone.page.setViewportSize(KEYBOARD_VIEWPORT);

    expect(await waitUntil(() => isInViewport(phone, newestText))).toBe(true);
  },
);
