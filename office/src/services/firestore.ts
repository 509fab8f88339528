import { COLLECTIONS } from '@glazeday/domain/collections';
import {
  collection,
  doc,
  getDocsFromServer,
  getFirestore,
  onSnapshot,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
  type Unsubscribe,
} from 'firebase/firestore';
import type { z } from 'zod';

export interface Observer<Data> {
  onData: (data: Data) => void;
  onError: (error: Error) => void;
}

// Without this, no event tells that the server has confirmed a cached result.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function getCollection(name: keyof typeof COLLECTIONS) {
  return collection(getFirestore(), COLLECTIONS[name]);
}

/** Rejects while offline, where `getDocs` would resolve to an empty list. */
export async function fetchDocuments<Item>(query: Query, schema: z.ZodType<Item>): Promise<Item[]> {
  const snapshot = await getDocsFromServer(query);
  return snapshot.docs.map((document) => schema.parse(document.data()));
}

/** Skips cached snapshots: they can be partial or empty although the server has documents. */
function createSnapshotHandler<Data>(schema: z.ZodType<Data>, observer: Observer<Data>) {
  return (snapshot: QuerySnapshot | DocumentSnapshot) => {
    if (snapshot.metadata.fromCache) return;
    const content =
      'docs' in snapshot ? snapshot.docs.map((document) => document.data()) : snapshot.data();
    const result = schema.safeParse(content ?? null);
    if (result.success) observer.onData(result.data);
    else observer.onError(result.error);
  };
}

export function subscribeToQuery<Item>(
  query: Query,
  schema: z.ZodType<Item>,
  observer: Observer<Item[]>,
): Unsubscribe {
  const handleSnapshot = createSnapshotHandler(schema.array(), observer);
  return onSnapshot(query, LISTEN_OPTIONS, handleSnapshot, observer.onError);
}

/** Reports null while the document does not exist. */
export function subscribeToDocument<Data>(
  path: string,
  schema: z.ZodType<Data>,
  observer: Observer<Data | null>,
): Unsubscribe {
  const handleSnapshot = createSnapshotHandler(schema.nullable(), observer);
  return onSnapshot(doc(getFirestore(), path), LISTEN_OPTIONS, handleSnapshot, observer.onError);
}

/** Firestore has no connection API, but it marks snapshots as cached while it is disconnected. */
export function subscribeToConnection(path: string, observer: Observer<boolean>): Unsubscribe {
  return onSnapshot(
    doc(getFirestore(), path),
    LISTEN_OPTIONS,
    (snapshot) => observer.onData(!snapshot.metadata.fromCache),
    observer.onError,
  );
}
