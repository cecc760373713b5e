import {
  onSnapshot,
  type DocumentSnapshot,
  type Query,
  type QueryDocumentSnapshot,
  type Unsubscribe,
} from 'firebase/firestore';
import type { z } from 'zod';
import type { QueryObserver } from './liveQuery';

export function parseSnapshot<Data>(snapshot: DocumentSnapshot, schema: z.ZodType<Data>): Data {
  return schema.parse(snapshot.data({ serverTimestamps: 'estimate' }));
}

/**
 * Listens to query from the server's first answer on. Before it, Firestore reports only what other
 * listeners happen to hold, which must not replace the app's own cached result.
 */
export function listenToQuery<Item>(
  query: Query,
  schema: z.ZodType<Item>,
  observer: Pick<QueryObserver<unknown>, 'onUnreachable' | 'onError'>,
  onItems: (items: Item[], lastDocument: QueryDocumentSnapshot | undefined) => void,
): Unsubscribe {
  // Unchanged documents keep their identity, so memoized rows do not render again.
  const itemsById = new Map<string, Item>();
  let hasServerResult = false;

  function getItem(document: QueryDocumentSnapshot): Item {
    const item = itemsById.get(document.id) ?? parseSnapshot(document, schema);
    itemsById.set(document.id, item);
    return item;
  }

  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!hasServerResult && snapshot.metadata.fromCache) {
        if (snapshot.empty) observer.onUnreachable();
        return;
      }
      const changes = snapshot.docChanges();
      if (hasServerResult && changes.length === 0) return;
      hasServerResult = true;
      for (const change of changes) itemsById.delete(change.doc.id);
      try {
        onItems(snapshot.docs.map(getItem), snapshot.docs.at(-1));
      } catch (error) {
        observer.onError(error);
      }
    },
    observer.onError,
  );
}
