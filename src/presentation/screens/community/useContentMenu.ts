import { useNavigation } from '@react-navigation/native';
import { isEditable, type Post, type Reply } from '../../../domain/post';
import type { SheetAction } from '../../components/sheets/ActionList';
import { useMember } from '../../hooks/useAccount';
import { useResident } from '../../hooks/useResident';
import { useToast } from '../../hooks/useToast';
import { useMemberServices, useServices } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';
import { useModerationActions } from '../moderation/useModerationActions';

const TEXTS = {
  post: {
    deletedMessage: 'Post deleted',
    deletionWarning: "Its replies and photos will be deleted too. This can't be undone.",
  },
  reply: { deletedMessage: 'Reply deleted', deletionWarning: "This can't be undone." },
};

export function getContentType(content: Post | Reply): 'post' | 'reply' {
  return 'postId' in content ? 'reply' : 'post';
}

/** Returns a function that shows what the member may do with a post or a reply. */
export function useContentMenu(content: Post | Reply, onDeleted?: () => void): () => void {
  const { id, authorId, hidden } = content;
  const { navigate } = useNavigation();
  const isOwn = useMember().userId === authorId;
  const { displayName } = useResident(authorId);
  const { clock } = useServices();
  const { community } = useMemberServices();
  const { showActions, confirmAction } = useSheet();
  const { getContentActions } = useModerationActions();
  const showToast = useToast();
  const type = getContentType(content);
  const { deletedMessage, deletionWarning } = TEXTS[type];

  async function deleteContent(): Promise<void> {
    await (type === 'post' ? community.deletePost(id) : community.deleteReply(id));
    showToast(deletedMessage);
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
    showActions(isOwn ? `Your ${type}` : `${displayName}'s ${type}`, [
      ...(isOwn ? getAuthorActions() : []),
      ...getContentActions({ targetType: type, targetId: id, authorId, isHidden: hidden }),
    ]);
}
