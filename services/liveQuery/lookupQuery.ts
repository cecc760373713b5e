import { chunk, omit } from 'es-toolkit';
import { query, where, type Firestore, type Query, type Unsubscribe } from 'firebase/firestore';
import { z } from 'zod';
import type { LiveQuery, QuerySubscription } from './liveQuery';
import { listenToQuery } from './snapshots';

// Firestore's limit for an "in" filter.
const MAX_IDS_PER_QUERY = 30;
const MAX_CACHED_ID_COUNT = 200;

/** The documents per requested id. An id is absent until loaded, and [] when nothing matches. */
export type Lookup<Item> = Record<string, Item[]>;

interface LookupQueryOptions<Item> {
  key: string;
  teamId: string;
  schema: z.ZodType<Item>;
  build(db: Firestore): Query;
  /** The field that holds the requested id. */
  field: keyof Item & string;
  isCached?: boolean;
}

/** Loads documents by id on demand. Ids requested in the same render share one listener. */
export function defineLookupQuery<Item>(
  options: LookupQueryOptions<Item>,
): LiveQuery<Lookup<Item>> {
  const { key, teamId, schema, build, field, isCached } = options;
  return {
    key,
    teamId,
    cache: isCached
      ? {
          schema: z.record(z.string(), z.array(schema)),
          truncate: (lookup) =>
            Object.fromEntries(Object.entries(lookup).slice(-MAX_CACHED_ID_COUNT)),
        }
      : undefined,
    subscribe(db, observer): QuerySubscription {
      const unsubscribes: Unsubscribe[] = [];
      const queuedIds: string[] = [];
      let flushTimer: ReturnType<typeof setTimeout> | undefined;

      function listenToIds(ids: string[]): Unsubscribe {
        return listenToQuery(
          query(build(db), where(field, 'in', ids)),
          schema,
          observer,
          (items) => {
            const entries = ids.map((id) => [id, items.filter((item) => item[field] === id)]);
            // Fresh ids go last, where truncate keeps them.
            observer.onData((current = {}) => ({
              ...omit(current, ids),
              ...Object.fromEntries(entries),
            }));
          },
        );
      }

      return {
        request(ids): void {
          queuedIds.push(...ids);
          clearTimeout(flushTimer);
          flushTimer = setTimeout(() => {
            unsubscribes.push(...chunk(queuedIds.splice(0), MAX_IDS_PER_QUERY).map(listenToIds));
          });
        },
        unsubscribe(): void {
          clearTimeout(flushTimer);
          unsubscribes.forEach((unsubscribe) => unsubscribe());
        },
      };
    },
  };
}
