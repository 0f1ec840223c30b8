import { useNavigation } from '@react-navigation/native';
import { isEditable, type Post, type Reply } from '../../../domain/post';
import type { SheetAction } from '../../components/sheets/ActionList';
import { useMember } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useToast';
import { useMemberServices, useServices } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';
import { useModerationActions } from '../moderation/useModerationActions';

const TEXTS = {
  post: {
    title: 'Post',
    deletionWarning: "Its replies and photos will be deleted too. This can't be undone.",
  },
  reply: { title: 'Reply', deletionWarning: "This can't be undone." },
};

export function getContentType(content: Post | Reply): 'post' | 'reply' {
  return 'postId' in content ? 'reply' : 'post';
}

/** Returns a function that shows what the member may do with a post or a reply. */
export function useContentMenu(content: Post | Reply, onDeleted?: () => void): () => void {
  const { id, authorId, hidden } = content;
  const { navigate } = useNavigation();
  const { userId } = useMember();
  const { clock } = useServices();
  const { community } = useMemberServices();
  const { showActions, confirmAction } = useSheet();
  const { getContentActions } = useModerationActions();
  const showToast = useToast();
  const type = getContentType(content);
  const { title, deletionWarning } = TEXTS[type];

  async function deleteContent(): Promise<void> {
    await (type === 'post' ? community.deletePost(id) : community.deleteReply(id));
    showToast(`${title} deleted`);
    onDeleted?.();
  }

  function getAuthorActions(): SheetAction[] {
    const editAction: SheetAction = {
      label: `Edit ${type}`,
      description: 'Possible for 24 hours after posting',
      icon: 'edit',
      onPress: () =>
        type === 'post'
          ? navigate('EditPost', { postId: id })
          : navigate('EditReply', { replyId: id }),
    };
    const deleteAction: SheetAction = {
      label: `Delete ${type}`,
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () =>
        confirmAction({
          title: `Delete this ${type}?`,
          message: deletionWarning,
          confirmLabel: 'Delete',
          isDestructive: true,
          onConfirm: deleteContent,
        }),
    };
    return isEditable(content, clock.getNow()) ? [editAction, deleteAction] : [deleteAction];
  }

  return () =>
    showActions(title, [
      ...(authorId === userId ? getAuthorActions() : []),
      ...getContentActions({ targetType: type, targetId: id, authorId, isHidden: hidden }),
    ]);
}
