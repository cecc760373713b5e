import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { orderBy } from 'es-toolkit';
import { z } from 'zod';

const KEY_PREFIX = 'cache/v1/';
export const MAX_CACHE_ENTRY_COUNT = 80;

export interface CacheAddress {
  userId: string;
  teamId: string | null;
  key: string;
}

export interface QueryCache {
  /** Returns null when there is no entry that satisfies schema. */
  read<Data>(address: CacheAddress, schema: z.ZodType<Data>): Promise<Data | null>;
  write(address: CacheAddress, data: unknown): Promise<void>;
  remove(address: CacheAddress): Promise<void>;
  /** Protects an entry from eviction until the returned function is called. */
  pin(address: CacheAddress): () => void;
  /** Removes every entry except those of userId's account and teamIds. */
  retain(userId: string | null, teamIds: string[]): Promise<void>;
}

type Storage = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'>;

const entrySchema = z.object({ savedAtMs: z.number(), data: z.unknown() });

function getScopePrefix(userId: string, teamId: string | null): string {
  return `${KEY_PREFIX}${userId}/${teamId ?? 'account'}/`;
}

function getStorageKey({ userId, teamId, key }: CacheAddress): string {
  return getScopePrefix(userId, teamId) + key;
}

export function createQueryCache(storage: Storage): QueryCache {
  const pinnedKeys = new Set<string>();

  async function readEntry(key: string): Promise<z.infer<typeof entrySchema> | undefined> {
    return entrySchema.safeParse(JSON.parse((await storage.getItem(key)) ?? 'null')).data;
  }

  async function removeKeys(keys: string[]): Promise<void> {
    await Promise.all(keys.map((key) => storage.removeItem(key)));
  }

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  /** Evicts the older half at once, so that the entries are seldom read for it. */
  async function evictOldEntries(): Promise<void> {
    const keys = (await listKeys()).filter((key) => !pinnedKeys.has(key));
    if (keys.length <= MAX_CACHE_ENTRY_COUNT) return;
    const entries = await Promise.all(
      keys.map(async (key) => ({ key, savedAtMs: (await readEntry(key))?.savedAtMs ?? 0 })),
    );
    const newestFirst = orderBy(entries, ['savedAtMs'], ['desc']).map(({ key }) => key);
    await removeKeys(newestFirst.slice(MAX_CACHE_ENTRY_COUNT / 2));
  }

  return {
    async read<Data>(address: CacheAddress, schema: z.ZodType<Data>): Promise<Data | null> {
      const entry = await readEntry(getStorageKey(address));
      return schema.safeParse(entry?.data).data ?? null;
    },
    async write(address, data): Promise<void> {
      await storage.setItem(
        getStorageKey(address),
        JSON.stringify({ savedAtMs: Date.now(), data }),
      );
      await evictOldEntries();
    },
    remove: (address) => storage.removeItem(getStorageKey(address)),
    pin(address): () => void {
      pinnedKeys.add(getStorageKey(address));
      return () => pinnedKeys.delete(getStorageKey(address));
    },
    async retain(userId, teamIds): Promise<void> {
      const prefixes = userId ? [null, ...teamIds].map((id) => getScopePrefix(userId, id)) : [];
      const keys = await listKeys();
      await removeKeys(keys.filter((key) => !prefixes.some((prefix) => key.startsWith(prefix))));
    },
  };
}
