import { DocumentFallback } from '../../components/states/DocumentFallback';
import { useMember } from '../../hooks/useAccount';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useViewedTarget } from '../../hooks/useViewedTarget';
import { useRouteParams } from '../../navigation/types';
import { useMemberServices } from '../../providers/contexts';
import { useBlockedIds } from '../moderation/useBlockedIds';
import { Thread } from './Thread';

export function PostDetailScreen() {
  const { postId } = useRouteParams<'PostDetail'>();
  const document = useLiveDocument(useMemberServices().community.watchPost(postId));
  const blockedIds = useBlockedIds();
  const { isManager } = useMember();
  useViewedTarget(postId);

  if (!document.row) {
    return (
      <DocumentFallback
        title="Post"
        document={document}
        unavailableMessage="This post has been deleted or hidden."
      />
    );
  }
  // A manager reviews a reported post here, whoever wrote it.
  if (!isManager && blockedIds.has(document.row.authorId)) {
    return (
      <DocumentFallback
        title="Post"
        document={{ ...document, status: 'unavailable' }}
        unavailableMessage="This post is from a neighbor you have blocked."
      />
    );
  }
  return <Thread post={document.row} />;
}
