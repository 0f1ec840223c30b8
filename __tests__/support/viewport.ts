import { waitUntil } from './waitUntil';

export const SMALL_VIEWPORT = { width: 360, height: 640 };

/**
 * Both ends of `node` are on screen, and nothing is drawn over them. It runs in the page, so it
 * avoids syntax that Babel compiles to a helper, such as array destructuring.
 */
function isUncovered(node) {
  const box = node.getBoundingClientRect();
  const isOnTopAt = (x, y) => node.contains(node.ownerDocument.elementFromPoint(x, y));
  return isOnTopAt(box.left + 1, box.top + 1) && isOnTopAt(box.right - 1, box.bottom - 1);
}

/** Unlike `waitForText`, this is not satisfied by text that is scrolled away or under a button. */
export function waitForUncoveredText(phone, text) {
  const element = phone.page.getByText(text).filter({ visible: true }).last();
  return waitUntil(() => element.evaluate(isUncovered));
}
