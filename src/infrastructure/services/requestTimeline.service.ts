import { orderBy, query, serverTimestamp, where } from 'firebase/firestore';
import type { Collection } from '../../data/collection';
import { requestEvents, requestNotes } from '../../data/collections/maintenance';
import { createListSource } from '../../data/live/listSource';
import { createDocument } from '../../data/writes';
import type { ListSource } from '../../domain/interfaces/LiveSource';
import type { RequestEvent, RequestNote } from '../../domain/maintenance';
import type { MemberDependencies } from '../dependencies';

export function createRequestTimelineService({ client, complexId, member }: MemberDependencies) {
  function watchNewestFirst<Row extends { id: string }>(
    collection: Collection<Row>,
    requestId: string,
  ): ListSource<Row> {
    return createListSource({
      collection,
      key: `request=${requestId}`,
      query: query(
        collection.getReference(client),
        where('complexId', '==', complexId),
        where('requestId', '==', requestId),
        orderBy('createdAt', 'desc'),
      ),
    });
  }

  return {
    watchEvents(requestId: string): ListSource<RequestEvent> {
      return watchNewestFirst(requestEvents, requestId);
    },

    watchNotes(requestId: string): ListSource<RequestNote> {
      return watchNewestFirst(requestNotes, requestId);
    },

    addComment(
      id: string,
      comment: { requestId: string; text: string; isStillBroken?: boolean },
    ): Promise<void> {
      return createDocument(requestEvents.getDocumentReference(client, id), {
        isStillBroken: false,
        ...comment,
        complexId,
        actorId: member.userId,
        kind: 'comment',
        fromStatus: null,
        toStatus: null,
        createdAt: serverTimestamp(),
      });
    },

    addNote(id: string, note: { requestId: string; text: string }): Promise<void> {
      return createDocument(requestNotes.getDocumentReference(client, id), {
        ...note,
        complexId,
        authorId: member.userId,
        createdAt: serverTimestamp(),
      });
    },
  };
}
