import { useNavigation } from '@react-navigation/native';
import { getContentType, isEditable, type Post, type Reply } from '../../../domain/post';
import { ActionList, type SheetAction } from '../../components/sheets/ActionList';
import { useMember } from '../../hooks/useAccount';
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

interface ContentMenuProps {
  content: Post | Reply;
  onDeleted?(): void;
}

/** The content of a sheet that lists what the member may do with a post or a reply. */
export function ContentMenu({ content, onDeleted }: ContentMenuProps) {
  const { id, authorId, hidden: isHidden, isRemoved } = content;
  const { navigate } = useNavigation();
  const isOwn = useMember().userId === authorId;
  const { clock } = useServices();
  const { community } = useMemberServices();
  const { closeSheet, confirmAction } = useSheet();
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

  const actions = isOwn
    ? getAuthorActions()
    : getContentActions({ targetType: type, targetId: id, authorId, isHidden, isRemoved });
  return <ActionList actions={actions} onClose={closeSheet} />;
}
