import { orderBy, query, where } from 'firebase/firestore';
import { callFunction } from '../../data/callFunction';
import { listings } from '../../data/collections/marketplace';
import { createDocumentSource } from '../../data/live/documentSource';
import { createListSource } from '../../data/live/listSource';
import { updateDocument } from '../../data/writes';
import type { DocumentSource, ListSource } from '../../domain/interfaces/LiveSource';
import {
  buildListingContent,
  type Listing,
  type ListingInput,
  type ListingStatus,
  type ListingType,
} from '../../domain/listing';
import { getListingQueryToken } from '../../domain/listingSearch';
import type { MemberDependencies } from '../dependencies';
import { createPhotosService } from './photos.service';

/** `mine` is the member's own listings in every status. The others are open listings. */
export type ListingFilter = 'all' | ListingType | 'mine';

export function createMarketplaceService(dependencies: MemberDependencies) {
  const { client, complexId, member } = dependencies;
  const photos = createPhotosService(dependencies);

  function getFilterConstraints(filter: ListingFilter) {
    if (filter === 'mine') {
      return [where('sellerId', '==', member.userId)];
    }
    const isOpen = [where('hidden', '==', false), where('status', '==', 'open')];
    return filter === 'all' ? isOpen : [...isOpen, where('type', '==', filter)];
  }

  return {
    /** The rows include every match of `searchText`. The caller drops the rest with `matchesQuery`. */
    watchListings(filter: ListingFilter, searchText: string): ListSource<Listing> {
      const token = getListingQueryToken(searchText);
      return createListSource({
        collection: listings,
        key: `${filter}&token=${token ?? ''}`,
        query: query(
          listings.getReference(client),
          where('complexId', '==', complexId),
          ...getFilterConstraints(filter),
          ...(token ? [where('searchTokens', 'array-contains', token)] : []),
          orderBy('createdAt', 'desc'),
        ),
      });
    },

    watchListing(listingId: string): DocumentSource<Listing> {
      return createDocumentSource(client, listings, listingId);
    },

    publishListing(id: string, input: ListingInput, currency: string): Promise<void> {
      const attachments = { kind: 'listings', parentId: id, uris: input.photoUris } as const;
      return photos.saveWithPhotos(attachments, photoUrls =>
        callFunction(client, 'publishListing', {
          id,
          ...buildListingContent(input, currency, photoUrls),
        }),
      );
    },

    updateListing({ id, currency }: Listing, input: ListingInput): Promise<void> {
      const attachments = { kind: 'listings', parentId: id, uris: input.photoUris } as const;
      return photos.saveWithPhotos(attachments, photoUrls =>
        updateDocument(
          listings.getDocumentReference(client, id),
          buildListingContent(input, currency, photoUrls),
        ),
      );
    },

    setListingStatus(listingId: string, status: ListingStatus): Promise<void> {
      return updateDocument(listings.getDocumentReference(client, listingId), { status });
    },
  };
}
