import { StackActions, useNavigation } from '@react-navigation/native';
import { defineListingInput, type ListingInput } from '../../../domain/listing';
import { FormScreen } from '../../components/forms/FormScreen';
import { useComplex } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useToast } from '../../hooks/useToast';
import { useMemberServices } from '../../providers/contexts';
import { ListingFields } from './ListingFields';

const INITIAL_VALUES: ListingInput = {
  photoUris: [],
  title: '',
  type: 'sell',
  price: '',
  tradeWish: '',
  condition: 'good',
  description: '',
};

export function NewListingScreen() {
  const { dispatch } = useNavigation();
  const { marketplace } = useMemberServices();
  const { currency } = useComplex();
  const showToast = useToast();
  const form = useForm({
    draftKey: 'listing',
    initialValues: INITIAL_VALUES,
    schema: defineListingInput(currency),
    onSubmit: (input, id) => marketplace.publishListing(id, input, currency),
    onSuccess: (_input, listingId) => {
      showToast('Listing published');
      // The grid's filter or search may exclude the new listing.
      dispatch(StackActions.replace('ListingDetail', { listingId }));
    },
  });
  return (
    <FormScreen title="New listing" form={form} submitLabel="Publish listing">
      <ListingFields form={form} currency={currency} />
    </FormScreen>
  );
}
