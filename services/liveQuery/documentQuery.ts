import { identity } from 'es-toolkit';
import { doc, onSnapshot } from 'firebase/firestore';
import type { z } from 'zod';
import type { LiveQuery } from './liveQuery';
import { parseSnapshot } from './snapshots';

interface DocumentQueryOptions<Data> {
  path: string;
  teamId: string | null;
  schema: z.ZodType<Data>;
  isCached?: boolean;
}

export function defineDocumentQuery<Data>({
  path,
  teamId,
  schema,
  isCached,
}: DocumentQueryOptions<Data>): LiveQuery<Data> {
  return {
    key: path,
    teamId,
    cache: isCached ? { schema, truncate: identity } : undefined,
    subscribe: (db, observer) => ({
      unsubscribe: onSnapshot(
        doc(db, path),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (!snapshot.exists()) {
            return snapshot.metadata.fromCache ? observer.onUnreachable() : observer.onMissing();
          }
          try {
            observer.onData(() => parseSnapshot(snapshot, schema));
          } catch (error) {
            observer.onError(error);
          }
        },
        observer.onError,
      ),
    }),
  };
}
