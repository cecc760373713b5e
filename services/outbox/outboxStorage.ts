import { attempt, sortBy } from 'es-toolkit';
import { outboxItemSchema, type OutboxItem } from './outboxItem';

/** The part of AsyncStorage that the outbox uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface OutboxStorage {
  /** In queue order. */
  listItems(): Promise<OutboxItem[]>;
  saveItem(item: OutboxItem): Promise<void>;
  deleteItem(item: OutboxItem): Promise<void>;
}

/** One key per item, so that no write replaces the whole queue. */
export function createOutboxStorage(storage: KeyValueStorage, userId: string): OutboxStorage {
  const keyPrefix = `outbox/${userId}/`;
  const getKey = (item: OutboxItem): string => `${keyPrefix}${item.team_id}/${item.id}`;

  async function readItem(key: string): Promise<OutboxItem | null> {
    const json = await storage.getItem(key);
    const [error, item] = attempt(() => outboxItemSchema.parse(JSON.parse(json ?? '')));
    if (error) console.warn(`skipped the unreadable outbox item ${key}`, error);
    return item;
  }

  return {
    async listItems() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const items = await Promise.all(keys.map(readItem));
      return sortBy(
        items.filter((item) => item !== null),
        ['sequence'],
      );
    },
    saveItem: (item) => storage.setItem(getKey(item), JSON.stringify(outboxItemSchema.parse(item))),
    deleteItem: (item) => storage.removeItem(getKey(item)),
  };
}
