import { useNavigation } from '@react-navigation/native';
import type { LostFoundItem } from '../../../domain/lostFound';
import type { SheetAction } from '../../components/sheets/ActionList';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useToast } from '../../hooks/useToast';
import { useMemberServices } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';

export function usePosterActions(item: LostFoundItem): SheetAction[] {
  const { navigate } = useNavigation();
  const leaveScreen = useLeaveScreen();
  const { lostFound } = useMemberServices();
  const { confirmAction } = useSheet();
  const showToast = useToast();

  const editAction: SheetAction = {
    label: 'Edit item',
    icon: 'edit',
    onPress: () => navigate('EditLostFound', { itemId: item.id }),
  };
  const deleteAction: SheetAction = {
    label: 'Delete item',
    icon: 'delete-outline',
    isDestructive: true,
    onPress: () =>
      confirmAction({
        title: 'Delete this item?',
        message: "Its details and photos are deleted for good. You'll keep your conversations.",
        confirmLabel: 'Delete',
        isDestructive: true,
        onConfirm: async () => {
          await lostFound.deleteItem(item.id);
          showToast('Item deleted');
          leaveScreen();
        },
      }),
  };
  return item.isRemoved ? [deleteAction] : [editAction, deleteAction];
}
