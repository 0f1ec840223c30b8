import { deleteDoc, orderBy, query, serverTimestamp, where } from 'firebase/firestore';
import { lostFoundItems } from '../../data/collections/lostFound';
import { createDocumentSource } from '../../data/live/documentSource';
import { createListSource } from '../../data/live/listSource';
import { withTimeout } from '../../data/timeout';
import { createDocument, updateDocument } from '../../data/writes';
import type { DocumentSource, ListSource } from '../../domain/interfaces/LiveSource';
import type {
  LostFoundInput,
  LostFoundItem,
  LostFoundKind,
  LostFoundStatus,
} from '../../domain/lostFound';
import type { MemberDependencies } from '../dependencies';
import { createPhotosService } from './photos.service';

/** `mine` is the member's own items in every status. The others are open items. */
export type LostFoundFilter = LostFoundKind | 'mine';

export function createLostFoundService(dependencies: MemberDependencies) {
  const { client, complexId, member } = dependencies;
  const photos = createPhotosService(dependencies);
  const getItemReference = (id: string) => lostFoundItems.getDocumentReference(client, id);

  function getFilterConstraints(filter: LostFoundFilter) {
    if (filter === 'mine') {
      return [where('posterId', '==', member.userId)];
    }
    return [
      where('hidden', '==', false),
      where('status', '==', 'open'),
      where('kind', '==', filter),
    ];
  }

  return {
    watchItems(filter: LostFoundFilter): ListSource<LostFoundItem> {
      return createListSource({
        collection: lostFoundItems,
        key: filter,
        query: query(
          lostFoundItems.getReference(client),
          where('complexId', '==', complexId),
          ...getFilterConstraints(filter),
          orderBy('createdAt', 'desc'),
        ),
      });
    },

    watchItem(itemId: string): DocumentSource<LostFoundItem> {
      return createDocumentSource(client, lostFoundItems, itemId);
    },

    publishItem(id: string, { photoUris, ...fields }: LostFoundInput): Promise<void> {
      const attachments = { kind: 'lostFoundItems', parentId: id, uris: photoUris } as const;
      return photos.saveWithPhotos(attachments, photoUrls =>
        createDocument(getItemReference(id), {
          ...fields,
          complexId,
          posterId: member.userId,
          photoUrls,
          status: 'open',
          hidden: false,
          isRemoved: false,
          createdAt: serverTimestamp(),
        }),
      );
    },

    updateItem(id: string, { photoUris, ...fields }: LostFoundInput): Promise<void> {
      const attachments = { kind: 'lostFoundItems', parentId: id, uris: photoUris } as const;
      return photos.saveWithPhotos(attachments, photoUrls =>
        updateDocument(getItemReference(id), { ...fields, photoUrls }),
      );
    },

    setItemStatus(itemId: string, status: LostFoundStatus): Promise<void> {
      return updateDocument(getItemReference(itemId), { status });
    },

    deleteItem(itemId: string): Promise<void> {
      return withTimeout(deleteDoc(getItemReference(itemId)));
    },
  };
}
