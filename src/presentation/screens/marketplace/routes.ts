import type { RouteDefinition } from '../../navigation/types';

export type MarketplaceRoutes = {
  ListingDetail: { listingId: string };
};

export const marketplaceRoutes: RouteDefinition[] = [];
