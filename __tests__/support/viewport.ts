import { waitUntil } from './waitUntil';

export const SMALL_VIEWPORT = { width: 360, height: 640 };

/** Runs in the page. Both ends of `node` are on screen, and nothing is drawn over them. */
function isUncovered(node) {
  const { left, right, top, bottom } = node.getBoundingClientRect();
  return [
    [left + 1, top + 1],
    [right - 1, bottom - 1],
  ].every(([x, y]) => node.contains(node.ownerDocument.elementFromPoint(x, y)));
}

/** Unlike `waitForText`, this is not satisfied by text that is scrolled away or under a button. */
export function waitForUncoveredText(phone, text) {
  const element = phone.page.getByText(text).filter({ visible: true }).last();
  return waitUntil(() => element.evaluate(isUncovered));
}
