import type { AppError } from '@clubform/domain/errors';
import type { Firestore } from 'firebase/firestore';
import type { z } from 'zod';

export interface QueryObserver<Data> {
  /** update receives the current data, which may have come from the cache. */
  onData(update: (current: Data | undefined) => Data, hasMore?: boolean): void;
  onMissing(): void;
  /** The server has not answered; the listener stays open. */
  onUnreachable(): void;
  /** The listener has closed. */
  onError(error: unknown): void;
}

export interface QuerySubscription {
  unsubscribe(): void;
  /** Lists only: opens the next page. */
  loadMore?(): void;
  /** Lookups only: adds ids to the result. */
  request?(ids: string[]): void;
}

export interface LiveQuery<Data> {
  /** Identifies the query, with all of its parameters, within teamId. */
  key: string;
  /** null for data that belongs to the account. */
  teamId: string | null;
  /** Present when the result is kept for offline use. */
  cache?: { schema: z.ZodType<Data>; truncate(data: Data): Data };
  subscribe(db: Firestore, observer: QueryObserver<Data>): QuerySubscription;
}

export type QueryState<Data> =
  | { status: 'loading' }
  | { status: 'ready'; data: Data; hasMore: boolean; isFromCache: boolean }
  | { status: 'not-found' }
  | { status: 'error'; error: AppError };
