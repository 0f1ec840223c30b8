/** Tells the author, or a manager, why neighbors cannot see hidden content. */
export function HiddenNotice(_props: { content: { hidden: boolean; isRemoved: boolean } }) {
  return null;
}
