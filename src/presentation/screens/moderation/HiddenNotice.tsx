import { Notice } from '../../components/Notice';

/** Tells the author, or a manager, why neighbors cannot see hidden content. */
export function HiddenNotice({ content }: { content: { hidden: boolean; isRemoved: boolean } }) {
  if (!content.hidden) {
    return null;
  }
  return content.isRemoved ? (
    <Notice
      tone="neutral"
      icon="visibility-off"
      message="Removed by management. Neighbors can't see this."
    />
  ) : (
    <Notice
      tone="warning"
      icon="visibility-off"
      message="Under review. Neighbors can't see this until the office has looked at it."
    />
  );
}
