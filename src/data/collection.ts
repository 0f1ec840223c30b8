import {
  collection,
  doc,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase/firestore';
import type { Schema } from 'yup';
import { castRow } from '../domain/schema';
import { convertTimestamps } from '../domain/timestamps';
import type { FirebaseClient } from './firebaseClient';

/** A Firestore collection and the converter that types its documents. */
export interface Collection<Row> {
  name: string;
  getReference(client: FirebaseClient): CollectionReference;
  getDocumentReference(client: FirebaseClient, id: string): DocumentReference;
  /** Returns null for a malformed row, so that one bad document cannot break a screen. */
  parseRow(value: unknown): Row | null;
  parseSnapshot(snapshot: DocumentSnapshot): Row | null;
}

export function defineCollection<Row>(name: string, schema: Schema<Row>): Collection<Row> {
  const parseRow = (value: unknown) => castRow(schema, value);
  return {
    name,
    getReference: client => collection(client.firestore, name),
    getDocumentReference: (client, id) => doc(client.firestore, name, id),
    parseRow,
    parseSnapshot: snapshot => {
      // A pending server timestamp reads as null, so a create stays hidden until it commits.
      const data = snapshot.data({ serverTimestamps: 'previous' });
      return data ? parseRow({ ...convertTimestamps(data), id: snapshot.id }) : null;
    },
  };
}
