import { onSnapshot } from 'firebase/firestore';
import type { DocumentSource } from '../../domain/interfaces/LiveSource';
import type { Collection } from '../collection';
import type { FirebaseClient } from '../firebaseClient';

export function createDocumentSource<Row>(
  client: FirebaseClient,
  collection: Collection<Row>,
  id: string,
): DocumentSource<Row> {
  return {
    key: `${collection.name}/${id}`,
    id,
    collectionName: collection.name,
    parseRow: collection.parseRow,
    subscribe: observer =>
      onSnapshot(
        collection.getDocumentReference(client, id),
        { includeMetadataChanges: true },
        snapshot => {
          // Offline, Firestore reports a document that it has not loaded as missing.
          if (snapshot.metadata.fromCache) {
            observer.onDisconnect();
          } else {
            observer.onValue(collection.parseSnapshot(snapshot));
          }
        },
        observer.onError,
      ),
  };
}
