import { defineCallable, defineWriteTrigger } from '../core/wiring';
import { handlePublishListing } from './publishListing';
import { reindexListing } from './reindexListing';
import { withdrawRemovedMemberListings } from './withdrawRemovedMemberListings';

export const publishListing = defineCallable(handlePublishListing);
export const onListingWritten = defineWriteTrigger('listings', reindexListing);
export const onSellerMembershipWritten = defineWriteTrigger(
  'memberships',
  withdrawRemovedMemberListings,
);
