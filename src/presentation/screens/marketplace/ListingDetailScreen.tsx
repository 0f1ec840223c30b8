import { isListingActive, type Listing, type ListingStatus } from '../../../domain/listing';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { DocumentFallback } from '../../components/states/DocumentFallback';
import { Text } from '../../components/Text';
import { useMember } from '../../hooks/useAccount';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useColors } from '../../hooks/useTheme';
import { useViewedTarget } from '../../hooks/useViewedTarget';
import { useRouteParams } from '../../navigation/types';
import { useMemberServices } from '../../providers/contexts';
import { ContactButton } from './item/ContactButton';
import { ItemScreen } from './item/ItemScreen';
import { OwnerCard } from './item/OwnerCard';
import {
  CONDITION_LABELS,
  formatListingTerms,
  getListingStatusBadge,
  UNAVAILABLE_MESSAGE,
} from './listingDisplay';
import { SellerButtons } from './SellerButtons';
import { useSellerActions } from './useSellerActions';

const TITLE = 'Listing';
const SAFETY_ADVICE = 'Meet in a common area such as the lobby. No payments go through this app.';

const NEIGHBOR_STATUS_MESSAGES: Record<ListingStatus, string | null> = {
  open: null,
  reserved: 'The seller is holding this item. You can still message them.',
  sold: 'This item has found a new home.',
  withdrawn: 'The seller has withdrawn this listing.',
};

const SELLER_STATUS_MESSAGES: Record<ListingStatus, string | null> = {
  open: null,
  reserved: "While it's reserved, neighbors won't find it in the Marketplace.",
  sold: "It's no longer in the Marketplace. Your conversations stay open.",
  withdrawn: "Neighbors won't find it in the Marketplace until you reopen it.",
};

function ListingSummary({ listing }: { listing: Listing }) {
  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="display" color={useColors().primary}>
          {formatListingTerms(listing)}
        </Text>
        <Row gap="sm" isWrapping>
          {!listing.hidden && <Badge {...getListingStatusBadge(listing)} />}
          <Badge label={CONDITION_LABELS[listing.condition]} tone="neutral" />
        </Row>
      </Row>
      <Text role="heading" variant="heading" selectable>
        {listing.title}
      </Text>
      {listing.description !== '' && (
        <Text isSecondary selectable>
          {listing.description}
        </Text>
      )}
    </Column>
  );
}

function ListingDetail({ listing }: { listing: Listing }) {
  const { id, sellerId, tradeWish } = listing;
  const isSeller = useMember().userId === sellerId;
  const isActive = isListingActive(listing);
  const statusMessages = isSeller ? SELLER_STATUS_MESSAGES : NEIGHBOR_STATUS_MESSAGES;
  // A hidden listing has the moderation notice instead.
  const statusMessage = !listing.hidden && statusMessages[listing.status];

  const sellerFooter = !listing.isRemoved && <SellerButtons listing={listing} />;
  const neighborFooter = isActive && (
    <ContactButton label="Message seller" subjectType="listing" subjectId={id} ownerId={sellerId} />
  );
  return (
    <ItemScreen
      title={TITLE}
      item={listing}
      targetType="listing"
      ownerId={sellerId}
      ownerActions={useSellerActions(listing)}
      footer={isSeller ? sellerFooter : neighborFooter}
    >
      <ListingSummary listing={listing} />
      {statusMessage && <Notice tone={isActive ? 'warning' : 'neutral'} message={statusMessage} />}
      {tradeWish && (
        <Section>
          <ListRow icon="swap-horiz" title={tradeWish} subtitle="Wanted in return" />
        </Section>
      )}
      <OwnerCard ownerId={sellerId} verb="Listed" createdAt={listing.createdAt} />
      {isActive && <Notice icon="shield" message={SAFETY_ADVICE} />}
    </ItemScreen>
  );
}

export function ListingDetailScreen() {
  const { listingId } = useRouteParams<'ListingDetail'>();
  const document = useLiveDocument(useMemberServices().marketplace.watchListing(listingId));
  useViewedTarget(listingId);
  return document.row ? (
    <ListingDetail listing={document.row} />
  ) : (
    <DocumentFallback title={TITLE} document={document} unavailableMessage={UNAVAILABLE_MESSAGE} />
  );
}
