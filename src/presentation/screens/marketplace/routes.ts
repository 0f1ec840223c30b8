import type { RouteDefinition } from '../../navigation/types';
import { EditListingScreen } from './EditListingScreen';
import { ListingDetailScreen } from './ListingDetailScreen';
import { NewListingScreen } from './NewListingScreen';

export type MarketplaceRoutes = {
  ListingDetail: { listingId: string };
  NewListing: undefined;
  EditListing: { listingId: string };
};

export const marketplaceRoutes: RouteDefinition[] = [
  { name: 'ListingDetail', component: ListingDetailScreen },
  { name: 'NewListing', component: NewListingScreen, isForm: true },
  { name: 'EditListing', component: EditListingScreen, isForm: true },
];
