import { useNavigation } from '@react-navigation/native';
import { defineListingInput, type Listing, type ListingInput } from '../../../domain/listing';
import { formatPriceInput } from '../../../domain/price';
import { FormScreen } from '../../components/forms/FormScreen';
import { DocumentFallback } from '../../components/states/DocumentFallback';
import { useForm } from '../../hooks/useForm';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useToast } from '../../hooks/useToast';
import { useRouteParams } from '../../navigation/types';
import { useMemberServices } from '../../providers/contexts';
import { UNAVAILABLE_MESSAGE } from './listingDisplay';
import { ListingFields } from './ListingFields';

const TITLE = 'Edit listing';

function buildInitialValues(listing: Listing): ListingInput {
  const { photoUrls, title, type, priceMinor, currency, condition, description } = listing;
  return {
    photoUris: photoUrls,
    title,
    type,
    price: priceMinor === null ? '' : formatPriceInput(priceMinor, currency),
    tradeWish: listing.tradeWish ?? '',
    condition,
    description,
  };
}

function EditListingForm({ listing }: { listing: Listing }) {
  const { goBack } = useNavigation();
  const { marketplace } = useMemberServices();
  const showToast = useToast();
  const form = useForm({
    initialValues: buildInitialValues(listing),
    schema: defineListingInput(listing.currency),
    onSubmit: input => marketplace.updateListing(listing, input),
    onSuccess: () => {
      showToast('Changes saved');
      goBack();
    },
  });
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save changes">
      <ListingFields form={form} currency={listing.currency} />
    </FormScreen>
  );
}

export function EditListingScreen() {
  const { listingId } = useRouteParams<'EditListing'>();
  const document = useLiveDocument(useMemberServices().marketplace.watchListing(listingId));
  return document.row ? (
    <EditListingForm listing={document.row} />
  ) : (
    <DocumentFallback title={TITLE} document={document} unavailableMessage={UNAVAILABLE_MESSAGE} />
  );
}
