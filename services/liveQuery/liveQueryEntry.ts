import { AppError } from '@clubform/domain/errors';
import { isEqual } from 'es-toolkit';
import { toAppError } from '../firebaseErrors';
import { getRetryDelayMs } from '../retryDelay';
import type { LiveQuery, QueryObserver, QueryState, QuerySubscription } from './liveQuery';
import type { CacheAddress, QueryCache } from './queryCache';

export type ConnectQuery = <Data>(
  query: LiveQuery<Data>,
  observer: QueryObserver<Data>,
) => QuerySubscription;

/** The state of one query, shared by all of its readers. It listens only while it has one. */
export class LiveQueryEntry<Data> {
  private state: QueryState<Data> = { status: 'loading' };
  private readonly listeners = new Set<() => void>();
  private readonly requestedIds = new Set<string>();
  private subscription?: QuerySubscription;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private unpin?: () => void;
  private failureCount = 0;
  private refreshCallbacks: (() => void)[] = [];

  constructor(
    readonly address: CacheAddress,
    private readonly query: LiveQuery<Data>,
    private readonly connectQuery: ConnectQuery,
    private readonly cache: QueryCache,
  ) {}

  getState = (): QueryState<Data> => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    if (this.listeners.size === 1) {
      // The session and the timeline are seldom rewritten, yet an offline start needs them.
      this.unpin = this.cache.pin(this.address);
      this.restoreFromCache().catch(console.error);
      this.connect();
    }
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) this.reset();
    };
  };

  loadMore = (): void => this.subscription?.loadMore?.();

  /** Listens again from the first page; resolves at the next result or failure. */
  refresh = (): Promise<void> =>
    new Promise((resolve) => {
      if (this.state.status === 'error') this.setState({ status: 'loading' });
      this.refreshCallbacks.push(resolve);
      this.connect();
    });

  request(ids: string[]): void {
    const newIds = [...new Set(ids)].filter((id) => !this.requestedIds.has(id));
    if (newIds.length === 0) return;
    newIds.forEach((id) => this.requestedIds.add(id));
    this.subscription?.request?.(newIds);
  }

  private connect(): void {
    this.disconnect();
    this.subscription = this.connectQuery(this.query, {
      onData: (update, hasMore = false) => this.handleData(update, hasMore),
      onMissing: () => this.handleMissing(),
      onUnreachable: () => this.handleFailure(new AppError('unavailable', 'Firestore is offline')),
      onError: (error) => this.handleClosed(toAppError(error)),
    });
    if (this.requestedIds.size > 0) this.subscription.request?.([...this.requestedIds]);
  }

  private disconnect(): void {
    clearTimeout(this.retryTimer);
    this.subscription?.unsubscribe();
    this.subscription = undefined;
  }

  private reset(): void {
    this.disconnect();
    this.unpin?.();
    this.requestedIds.clear();
    this.failureCount = 0;
    this.setState({ status: 'loading' });
  }

  private async restoreFromCache(): Promise<void> {
    if (!this.query.cache) return;
    const data = await this.cache.read(this.address, this.query.cache.schema);
    const hasServerResult = this.state.status === 'ready' || this.state.status === 'not-found';
    if (data === null || hasServerResult || this.listeners.size === 0) return;
    this.setState({ status: 'ready', data, hasMore: false, isFromCache: true });
  }

  private handleData(update: (current: Data | undefined) => Data, hasMore: boolean): void {
    this.failureCount = 0;
    const current = this.state.status === 'ready' ? this.state.data : undefined;
    const updated = update(current);
    const data = current !== undefined && isEqual(current, updated) ? current : updated;
    this.setState({ status: 'ready', data, hasMore, isFromCache: false });
    if (this.query.cache) {
      this.cache.write(this.address, this.query.cache.truncate(data)).catch(console.error);
    }
  }

  private handleMissing(): void {
    this.setState({ status: 'not-found' });
    if (this.query.cache) this.cache.remove(this.address).catch(console.error);
  }

  private handleFailure(error: AppError): void {
    this.setState(this.state.status === 'ready' ? this.state : { status: 'error', error });
  }

  private handleClosed(error: AppError): void {
    this.disconnect();
    // The rules deny a missing document and another team's document alike.
    if (error.code === 'forbidden') {
      this.handleMissing();
    } else {
      console.warn(`Listener ${this.query.key} closed: ${error.message}`);
      this.handleFailure(error);
    }
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.connect(), getRetryDelayMs(this.failureCount));
  }

  private setState(state: QueryState<Data>): void {
    this.refreshCallbacks.splice(0).forEach((resolve) => resolve());
    if (isEqual(this.state, state)) return;
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
