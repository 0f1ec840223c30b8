import { StyleSheet } from 'react-native';
import { NEXT_LISTING_STATUSES, type Listing, type ListingStatus } from '../../../domain/listing';
import { Button, type ButtonProps } from '../../components/Button';
import { Row } from '../../components/Stack';
import { useRequest } from '../../hooks/useRequest';
import { useToast } from '../../hooks/useToast';
import { useMemberServices } from '../../providers/contexts';
import { SOLD_LABELS } from './listingDisplay';

interface StatusButton extends Pick<ButtonProps, 'label' | 'variant'> {
  status: ListingStatus;
  successMessage: string;
}

/** Withdrawing is in the header's menu. */
function getStatusButtons({ type }: Listing): StatusButton[] {
  const soldLabel = SOLD_LABELS[type].toLowerCase();
  return [
    {
      status: 'reserved',
      label: 'Reserve',
      variant: 'tonal',
      successMessage: 'Marked as reserved',
    },
    { status: 'open', label: 'Reopen', variant: 'tonal', successMessage: 'Listing reopened' },
    {
      status: 'sold',
      label: `Mark as ${soldLabel}`,
      variant: 'primary',
      successMessage: `Marked as ${soldLabel}`,
    },
  ];
}

export function SellerButtons({ listing }: { listing: Listing }) {
  const { marketplace } = useMemberServices();
  const { runRequest, isRunning } = useRequest();
  const showToast = useToast();
  const nextStatuses = NEXT_LISTING_STATUSES[listing.status];
  const buttons = getStatusButtons(listing).filter(button => nextStatuses.includes(button.status));

  async function changeStatus({ status, successMessage }: StatusButton): Promise<void> {
    if (await runRequest(() => marketplace.setListingStatus(listing.id, status))) {
      showToast(successMessage);
    }
  }

  return (
    <Row gap="sm" align="stretch">
      {buttons.map(button => (
        <Button
          key={button.status}
          label={button.label}
          variant={button.variant}
          isDisabled={isRunning}
          onPress={() => changeStatus(button)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
