import { MINUTE_MS } from '../../src/domain/time';
import { openPhone } from '../support/browser';
import { seedComplex, seedResident } from '../support/builders';
import { seedConversation, seedMessage } from '../support/conversations';
import { waitUntil } from '../support/waitUntil';

const HISTORY_MESSAGE_COUNT = 70;

let buyer;
let seller;
let conversation;

beforeEach(async () => {
  const complex = await seedComplex();
  [buyer, seller] = await Promise.all([seedResident(complex), seedResident(complex)]);
  conversation = await seedConversation(buyer, seller, { subjectTitle: 'Red bike' });
  const startTime = Date.now() - HISTORY_MESSAGE_COUNT * MINUTE_MS;
  await Promise.all(
    Array.from({ length: HISTORY_MESSAGE_COUNT }, (_, index) =>
      seedMessage(conversation, buyer, {
        text: `Message ${index}`,
        createdAt: new Date(startTime + index * MINUTE_MS),
      }),
    ),
  );
});

async function openThread(member) {
  const phone = await openPhone(member);
  await phone.press(/^Conversations/);
  await phone.press(/Red bike/);
  await waitUntil(() => isInViewport(phone, `Message ${HISTORY_MESSAGE_COUNT - 1}`));
  return phone;
}

/** Whether a bubble with `text` is the topmost element at its own center. */
function isInViewport({ page }, text) {
  return page.getByLabel(new RegExp(`wrote: ${text},`)).evaluateAll(bubbles =>
    bubbles.some(bubble => {
      const { x, y, width, height } = bubble.getBoundingClientRect();
      return bubble.contains(bubble.ownerDocument.elementFromPoint(x + width / 2, y + height / 2));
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
  const buyerPhone = await openThread(buyer);
  const sellerPhone = await openThread(seller);

  await sellerPhone.fill('Message', 'See you at six');
  await sellerPhone.press('Send');
  await waitUntil(() => isInViewport(sellerPhone, 'See you at six'));
  await waitUntil(() => isInViewport(buyerPhone, 'See you at six'));

  expect([...buyerPhone.consoleErrors, ...sellerPhone.consoleErrors]).toEqual([]);
});

it('loads earlier pages at the top, and returns to the end on sending', async () => {
  const phone = await openThread(seller);

  await scrollToFirstMessage(phone);
  await phone.fill('Message', 'See you at six');
  await phone.press('Send');

  expect(await waitUntil(() => isInViewport(phone, 'See you at six'))).toBe(true);
});
