import type { LiveQuery } from './liveQuery';
import { LiveQueryEntry, type ConnectQuery } from './liveQueryEntry';
import type { QueryCache } from './queryCache';

export interface LiveQueryClient {
  /** Returns the same entry for the same user, team and query key. */
  getEntry<Data>(userId: string, query: LiveQuery<Data>): LiveQueryEntry<Data>;
  retainCache: QueryCache['retain'];
}

export function createLiveQueryClient(
  connectQuery: ConnectQuery,
  cache: QueryCache,
): LiveQueryClient {
  // An entry without readers holds no data and no listener.
  const entries = new Map<string, unknown>();
  return {
    getEntry<Data>(userId: string, query: LiveQuery<Data>): LiveQueryEntry<Data> {
      const address = { userId, teamId: query.teamId, key: query.key };
      const entryKey = JSON.stringify(address);
      if (!entries.has(entryKey)) {
        entries.set(entryKey, new LiveQueryEntry(address, query, connectQuery, cache));
      }
      // A query's key determines its Data, which a Map cannot express.
      return entries.get(entryKey) as LiveQueryEntry<Data>;
    },
    retainCache: cache.retain,
  };
}
