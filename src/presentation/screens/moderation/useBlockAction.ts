import type { SheetAction } from '../../components/sheets/ActionList';
import { useToast } from '../../hooks/useToast';
import { useMemberSession } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';
import { useBlockedIds } from './useBlockedIds';

/** Returns a builder of Block or Unblock, whichever applies to the user. */
export function useBlockAction(): (userId: string) => SheetAction {
  const { services, residents } = useMemberSession();
  const { confirmAction } = useSheet();
  const showToast = useToast();
  const blockedIds = useBlockedIds();

  function getName(userId: string): string {
    return residents.getState().profiles[userId]?.displayName ?? 'this neighbor';
  }

  function confirmBlock(userId: string): void {
    confirmAction({
      title: `Block ${getName(userId)}?`,
      message:
        "You won't see their posts, replies or items, and they can't message you. We won't notify them. You can undo this in your profile.",
      confirmLabel: 'Block neighbor',
      isDestructive: true,
      onConfirm: async () => {
        await services.blocks.blockNeighbor(userId);
        showToast('Neighbor blocked');
      },
    });
  }

  function confirmUnblock(userId: string): void {
    confirmAction({
      title: `Unblock ${getName(userId)}?`,
      message: "You'll see what they share again, and they can message you.",
      confirmLabel: 'Unblock neighbor',
      onConfirm: async () => {
        await services.blocks.unblockNeighbor(userId);
        showToast('Neighbor unblocked');
      },
    });
  }

  return userId =>
    blockedIds.has(userId)
      ? { label: 'Unblock', icon: 'undo', onPress: () => confirmUnblock(userId) }
      : {
          label: 'Block',
          description: `Stop hearing from ${getName(userId)}`,
          icon: 'block',
          isDestructive: true,
          onPress: () => confirmBlock(userId),
        };
}
