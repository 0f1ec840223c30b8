import { useNavigation } from '@react-navigation/native';
import { NEXT_LISTING_STATUSES, type Listing } from '../../../domain/listing';
import type { SheetAction } from '../../components/sheets/ActionList';
import { useToast } from '../../hooks/useToast';
import { useMemberServices } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';

export function useSellerActions(listing: Listing): SheetAction[] {
  const { navigate } = useNavigation();
  const { marketplace } = useMemberServices();
  const { confirmAction } = useSheet();
  const showToast = useToast();

  const editAction: SheetAction = {
    label: 'Edit listing',
    icon: 'edit',
    onPress: () => navigate('EditListing', { listingId: listing.id }),
  };
  const withdrawAction: SheetAction = {
    label: 'Withdraw listing',
    icon: 'remove-shopping-cart',
    isDestructive: true,
    onPress: () =>
      confirmAction({
        title: 'Withdraw this listing?',
        message:
          "It leaves the Marketplace, and nobody new can message you about it. You'll keep your conversations, and can reopen it from Mine.",
        confirmLabel: 'Withdraw',
        isDestructive: true,
        onConfirm: async () => {
          await marketplace.setListingStatus(listing.id, 'withdrawn');
          showToast('Listing withdrawn');
        },
      }),
  };

  if (listing.isRemoved) {
    return [];
  }
  const canWithdraw = NEXT_LISTING_STATUSES[listing.status].includes('withdrawn');
  return canWithdraw ? [editAction, withdrawAction] : [editAction];
}
