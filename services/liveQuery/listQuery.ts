import {
  endAt,
  limit,
  query,
  startAfter,
  type Firestore,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type Unsubscribe,
} from 'firebase/firestore';
import { z } from 'zod';
import type { LiveQuery, QueryObserver, QuerySubscription } from './liveQuery';
import { listenToQuery } from './snapshots';

const MAX_CACHED_ITEM_COUNT = 50;

interface ListQueryOptions<Item> {
  key: string;
  teamId: string | null;
  schema: z.ZodType<Item>;
  build(db: Firestore): Query;
  /** Omit to listen to the whole result. */
  pageSize?: number;
  isCached?: boolean;
}

interface Page<Item> {
  start: QueryConstraint[];
  items: Item[];
  /** undefined until the server answers, and for an empty page. */
  lastDocument?: QueryDocumentSnapshot;
  unsubscribe?: Unsubscribe;
}

/**
 * Keeps one listener per page. Only the last page has a limit; earlier ones are bounded by
 * cursors, so an inserted or deleted document opens no gap and repeats no item.
 */
function subscribeToPages<Item>(
  baseQuery: Query,
  schema: z.ZodType<Item>,
  pageSize: number,
  observer: QueryObserver<Item[]>,
): QuerySubscription {
  const pages: Page<Item>[] = [];
  let hasMore = false;

  function listenToPage(page: Page<Item>, end: QueryConstraint): void {
    const unsubscribePrevious = page.unsubscribe;
    const pageQuery = query(baseQuery, ...page.start, end);
    page.unsubscribe = listenToQuery(pageQuery, schema, observer, (items, lastDocument) => {
      page.items = items;
      page.lastDocument = lastDocument;
      if (page === pages.at(-1)) hasMore = items.length === pageSize;
      observer.onData(() => pages.flatMap((loadedPage) => loadedPage.items), hasMore);
    });
    unsubscribePrevious?.();
  }

  function appendPage(start: QueryConstraint[]): void {
    const page: Page<Item> = { start, items: [] };
    pages.push(page);
    listenToPage(page, limit(pageSize));
  }

  appendPage([]);
  return {
    unsubscribe: () => pages.forEach((page) => page.unsubscribe?.()),
    loadMore(): void {
      const lastPage = pages.at(-1);
      const cursor = lastPage?.lastDocument;
      if (!hasMore || !cursor || cursor.metadata.hasPendingWrites) return;
      listenToPage(lastPage, endAt(cursor));
      appendPage([startAfter(cursor)]);
    },
  };
}

export function defineListQuery<Item>(options: ListQueryOptions<Item>): LiveQuery<Item[]> {
  const { key, teamId, schema, build, pageSize, isCached } = options;
  return {
    key,
    teamId,
    cache: isCached
      ? {
          schema: z.array(schema),
          truncate: (items) => items.slice(0, pageSize ?? MAX_CACHED_ITEM_COUNT),
        }
      : undefined,
    subscribe(db, observer): QuerySubscription {
      if (pageSize) return subscribeToPages(build(db), schema, pageSize, observer);
      return {
        unsubscribe: listenToQuery(build(db), schema, observer, (items) =>
          observer.onData(() => items),
        ),
      };
    },
  };
}
